import { describe, expect, test } from '@jest/globals';
import { readFileSync } from 'node:fs';
import {
  CURRENCIES,
  amountToText,
  currencyOfRegion,
  currencySymbol,
  formatAmount,
  formatCompactAmount,
  formatDay,
  formatInstant,
  formatMonth,
  formatNumber,
  formatPercent,
  numberSigns,
  resolveLocale,
} from '#rules';
import { ALL_LOCALES, HOME_LOCALES, plain } from '../support/locales.js';

const EUROS = { locale: 'en-US', currency: 'EUR' };

describe('an amount', () => {
  test('is written as the table in the manual says', () => {
    const manual = readFileSync(new URL('../../../docs/money.md', import.meta.url), 'utf8');
    const rows = manual
      .split('\n')
      .filter((line) => /^\| [a-z]{2}-[A-Z]{2} /.test(line))
      .map((line) =>
        line
          .split('|')
          .slice(1, -1)
          .map((cell) => cell.trim()),
      );
    expect(rows.map(([locale]) => locale)).toEqual(expect.arrayContaining(HOME_LOCALES));
    for (const [locale, ...cells] of rows) {
      const written = CURRENCIES.map((currency) => plain(formatAmount(1234567, { locale, currency })));
      // Releases of the Unicode data differ on the shape of the Swiss apostrophe.
      expect(cells).toEqual(written.map((text) => text.replace('’', "'")));
    }
  });

  test.each(ALL_LOCALES)('in %s has a different sign for each of the six currencies', (locale) => {
    expect(new Set(CURRENCIES.map((currency) => formatAmount(100, { locale, currency }))).size).toBe(6);
  });

  test.each([
    [0, {}, '€0.00'],
    [-0, {}, '€0.00'],
    [0, { signed: true }, '€0.00'],
    [-5, {}, '-€0.05'],
    [5, { signed: true }, '+€0.05'],
    [-100000, { signed: true }, '-€1,000.00'],
    [123456, { withCode: true }, 'EUR 1,234.56'],
    [Number.MAX_SAFE_INTEGER, {}, '€90,071,992,547,409.91'],
  ])('of %d cents with %j is %s', (cents, options, text) => {
    expect(plain(formatAmount(cents, { ...EUROS, ...options }))).toBe(text);
  });

  test.each([12.5, NaN, '12.50', undefined])('is never made of %p', (cents) => {
    expect(() => formatAmount(cents, EUROS)).toThrow('whole number of cents');
  });

  test.each([
    ['en-US', ['0', '12.5', '950', '1K', '12.5K', '-250K', '1M', '1.25M', '1B']],
    ['ro-RO', ['0', '12,5', '950', '1 K', '12,5 K', '-250 K', '1 mil.', '1,25 mil.', '1 mld.']],
    ['es-ES', ['0', '12,5', '950', '1 mil', '12,5 mil', '-250 mil', '1 M', '1,25 M', '1 mil M']],
    ['fr-FR', ['0', '12,5', '950', '1 k', '12,5 k', '-250 k', '1 M', '1,25 M', '1 Md']],
    ['de-DE', ['0', '12,5', '950', '1 Tsd.', '12,5 Tsd.', '-250 Tsd.', '1 Mio.', '1,25 Mio.', '1 Mrd.']],
  ])('on an axis in %s has the suffixes of the language', (locale, labels) => {
    const ticks = [-0, 1250, 95000, 100000, 1250000, -25000000, 99999999, 125000000, 99999999999];
    expect(ticks.map((cents) => plain(formatCompactAmount(cents, { locale })))).toEqual(labels);
  });

  test('on an axis keeps its symbol in place', () => {
    expect(formatCompactAmount(-1250000, EUROS)).toBe('-€12.5K');
    expect(plain(formatCompactAmount(125000000, { ...EUROS, locale: 'de-DE' }))).toBe('1,25 Mio. €');
  });

  test('in a field has no grouping and no idle decimals', () => {
    const texts = [123450, 123400, 5, 0].map((cents) => amountToText(cents, { locale: 'de-DE' }));
    expect(texts).toEqual(['1234,50', '1234', '0,05', '0']);
  });

  test.each([
    ['en-US', 'CAD', 'CA$', true],
    ['en-CA', 'CAD', '$', true],
    ['de-DE', 'EUR', '€', false],
    ['de-AT', 'EUR', '€', true],
    ['ro-RO', 'RON', 'RON', false],
  ])('in %s marks %s with %s', (locale, currency, symbol, before) => {
    expect(currencySymbol({ locale, currency })).toEqual({ symbol, before });
  });
});

describe('a number', () => {
  test('rounds halves away from zero, and never to a negative zero', () => {
    const texts = [1.005, -1.005, -0.001, 1e-9, 12345.678].map((value) =>
      formatNumber(value, { locale: 'de-DE' }),
    );
    expect(texts).toEqual(['1,01', '-1,01', '0', '0', '12.345,68']);
  });

  test.each([
    [20, { locale: 'en-US' }, '20%'],
    [19.45, { locale: 'de-DE' }, '19,5 %'],
    [-0.04, { locale: 'en-US', signed: true }, '0%'],
    [3.2, { locale: 'fr-FR', signed: true }, '+3,2 %'],
    [-1250.5, { locale: 'en-US', maxDecimals: 0 }, '-1,251%'],
  ])('of %d percent with %j is %s', (pct, options, text) => {
    expect(plain(formatPercent(pct, options))).toBe(text);
  });

  test('has the signs of its locale', () => {
    expect(numberSigns('es-ES')).toEqual({ decimal: ',', group: '.' });
    expect(numberSigns('es-MX')).toEqual({ decimal: '.', group: ',' });
  });
});

describe('a date', () => {
  test.each([
    ['en-US', 'short', 'Jan 31'],
    ['en-GB', 'medium', '31 Jan 2027'],
    ['ro-RO', undefined, '31 ian. 2027'],
    ['de-DE', 'long', 'Sonntag, 31. Januar 2027'],
  ])('in %s, %s, is %s', (locale, style, text) => {
    expect(formatDay('2027-01-31', { locale, style })).toBe(text);
  });

  test('names its month', () => {
    expect(formatMonth('2027-02', { locale: 'fr-FR', withYear: true })).toBe('février 2027');
    expect(formatMonth('2027-02', { locale: 'en-US', style: 'narrow' })).toBe('F');
  });

  test('with a time is on the clock of the device', () => {
    const iso = new Date(2027, 0, 31, 23, 30).toISOString();
    expect(formatInstant(iso, { locale: 'de-DE' })).toBe('31. Jan. 2027, 23:30');
  });
});

describe('the device', () => {
  const speaking = (...tags) =>
    tags
      .map((tag) => tag.split('-'))
      .map(([languageCode, regionCode = null]) => ({ languageCode, regionCode }));

  test.each([
    ['fr', ['en-CA', 'fr-CA'], 'fr-CA'],
    ['de', ['de', 'de-CH'], 'de-CH'],
    ['es', ['es-419'], 'es-419'],
    ['de', ['en-AU'], 'de-DE'],
    ['en', ['en-POSIX'], 'en-US'],
    ['ro', [], 'ro-RO'],
  ])('gives %s, when it speaks %j, the locale %s', (language, tags, locale) => {
    expect(resolveLocale(language, speaking(...tags))).toBe(locale);
  });

  test('suggests the currency of its region, and none where that is not one of the six', () => {
    const regions = ['US', 'AT', 'GB', 'ro', 'CA', 'AU', 'CH', null];
    expect(regions.map(currencyOfRegion)).toEqual(['USD', 'EUR', 'GBP', 'RON', 'CAD', 'AUD', null, null]);
  });
});
