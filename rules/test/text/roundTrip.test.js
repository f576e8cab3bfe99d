import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  CURRENCIES,
  LIMITS,
  amountToText,
  formatAmount,
  hoursToText,
  parseAmount,
  parseHours,
  parsePercent,
  percentToText,
} from '#rules';
import { ALL_LOCALES, SEEDED } from '../support/locales.js';

const upTo = (max) => fc.integer({ min: 0, max });
/** Every length of figure is as likely as the longest, and round thousands come often. */
const amounts = fc.oneof(
  upTo(11).chain((digits) => upTo(10 ** digits - 1)),
  upTo(999).map((thousands) => thousands * 100_000),
  fc.constant(LIMITS.amountCents),
);
const holds = (...property) => fc.assert(fc.property(...property), SEEDED);

describe.each(ALL_LOCALES)('in %s', (locale) => {
  test.each(CURRENCIES)('every way of showing %s is read back as the same cents', (currency) => {
    const options = { locale, currency };
    holds(amounts, (cents) => {
      const texts = [
        formatAmount(cents, options),
        formatAmount(cents, { ...options, withCode: true }),
        formatAmount(cents, { ...options, signed: true }),
        amountToText(cents, options),
      ];
      expect(texts.map((text) => parseAmount(text, options))).toEqual(texts.map(() => ({ cents })));
    });
  });

  test.each(CURRENCIES)('%s is shown as Intl shows it, and a loss is never read as a gain', (currency) => {
    const options = { locale, currency };
    const intl = new Intl.NumberFormat(locale, { style: 'currency', currency });
    holds(amounts.filter(Boolean), (cents) => {
      const [gain, loss] = [cents, -cents].map((signed) => formatAmount(signed, options));
      expect([gain, loss]).toEqual([intl.format(cents / 100), intl.format(-cents / 100)]);
      expect(parseAmount(loss, options)).toEqual({ error: 'negative' });
    });
  });

  test('an amount copied from any other locale keeps its value, and with its code no other company takes it', () => {
    const currencies = fc.shuffledSubarray([...CURRENCIES], { minLength: 2 });
    holds(
      amounts,
      fc.constantFrom(...ALL_LOCALES.filter((from) => from !== 'en-IN')),
      currencies,
      (cents, from, [currency, other]) => {
        const shown = formatAmount(cents, { locale: from, currency });
        const withCode = formatAmount(cents, { locale: from, currency, withCode: true });
        expect(parseAmount(shown, { locale, currency })).toEqual({ cents });
        expect(parseAmount(withCode, { locale, currency: other })).toEqual({ error: 'other_currency' });
      },
    );
  });

  test('stored hours and percentages come out of a field unchanged', () => {
    holds(fc.integer({ min: 1, max: 240_000 }), upTo(10_000), (hourSteps, percentSteps) => {
      const [hours, percent] = [hourSteps / 10_000, percentSteps / 100];
      expect(parseHours(hoursToText(hours, { locale }))).toEqual({ hours });
      expect(parsePercent(percentToText(percent, { locale }))).toEqual({ percent });
    });
  });
});

test('any keystrokes give an error, or an amount made of exactly the digits typed', () => {
  const keys = fc.string({ unit: fc.constantFrom(..."00123456789.,' -€$"), maxLength: 12 });
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(keys, fc.constantFrom(...ALL_LOCALES), (text, locale) => {
    const { cents, error } = parseAmount(text, { locale, currency: 'EUR' });
    return error ? cents === undefined : significant(String(cents)) === significant(text);
  });
  expect(fc.check(property, { ...SEEDED, numRuns: 10_000 }).counterexample).toBeNull();
});
