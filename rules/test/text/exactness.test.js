/** From what is typed to what is shown, against long multiplication on decimal digits. */
import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  LIMITS,
  formatAmount,
  labourCost,
  parseAmount,
  parseHours,
  parsePercent,
  productionValue,
} from '#rules';
import { SEEDED } from '../support/locales.js';

const GERMAN_EUROS = { locale: 'de-DE', currency: 'EUR' };
const RUNS = { ...SEEDED, numRuns: 2000 };

const typed = (steps, decimals) =>
  String(steps)
    .padStart(decimals + 1, '0')
    .replace(new RegExp(`(?=\\d{${decimals}}$)`), ',');
const shownCents = (cents) => BigInt(formatAmount(cents, GERMAN_EUROS).replace(/\D/g, ''));
const amounts = fc.bigInt(0n, BigInt(LIMITS.amountCents));

/** Drops `places` digits, and goes up when the first of them is 5 or more. */
function roundOff(product, places) {
  const digits = String(product).padStart(places + 1, '0');
  return BigInt(digits.slice(0, -places)) + (digits.at(-places) >= '5' ? 1n : 0n);
}

test('a typed timesheet costs exactly hours × rate × (1 + tax), up to the largest amount', () => {
  const property = fc.property(fc.bigInt(1n, 240_000n), amounts, fc.bigInt(0n, 6000n), (hours, rate, tax) => {
    const { cost } = labourCost({
      hours: parseHours(typed(hours, 4)).hours,
      hourlyRate: parseAmount(typed(rate, 2), GERMAN_EUROS).cents,
      taxPct: parsePercent(typed(tax, 2)).percent,
    });
    expect(String(shownCents(cost))).toBe(String(roundOff(hours * rate * (10_000n + tax), 8)));
  });
  fc.assert(property, RUNS);
});

test('a typed stage produces exactly contract value × progress, up to the largest amount', () => {
  const property = fc.property(amounts, fc.integer({ min: 0, max: 100 }), (value, progressPct) => {
    const contractValue = parseAmount(typed(value, 2), GERMAN_EUROS).cents;
    const shown = shownCents(productionValue({ contractValue, progressPct }));
    expect(String(shown)).toBe(String(roundOff(value * BigInt(progressPct), 2)));
  });
  fc.assert(property, RUNS);
});
