/** What a timesheet or an expense adds to the costs. */
import { divideHalfUp, scaleHalfUp, toUnits } from './exact.js';

export const HOUR_DECIMALS = 4;
export const TAX_DECIMALS = 2;

/** What a day rate pays for. */
export const HOURS_PER_DAY = 8;

const UNITS_PER_HOUR = 10_000;
const UNITS_PER_HUNDRED_PCT = 10_000;

/**
 * hours × hourlyRate × (1 + taxPct / 100), rounded once. `hourlyRate` and the answers are cents.
 * A `dayRate` goes before it, and is never rounded to an hour's. The tax is what the cost leaves over the wage, so the two always add up to it.
 */
export function labourCost({ hours, hourlyRate, dayRate = null, taxPct }) {
  const unitsPerRate = UNITS_PER_HOUR * (dayRate === null ? 1 : HOURS_PER_DAY);
  const exactWage = BigInt(toUnits(hours, HOUR_DECIMALS)) * BigInt(dayRate ?? hourlyRate);
  const withTax = UNITS_PER_HUNDRED_PCT + toUnits(taxPct, TAX_DECIMALS);
  const wage = divideHalfUp(exactWage, unitsPerRate);
  const cost = scaleHalfUp(exactWage, withTax, unitsPerRate * UNITS_PER_HUNDRED_PCT);
  return { wage, tax: cost - wage, cost };
}

/** A day rate by the hour, to be shown. No cost is worked out from it. */
export const hourlyShareOf = (dayRate) => divideHalfUp(BigInt(dayRate), HOURS_PER_DAY);

/** The cents of an amount that includes VAT, without it: 240.00 at 20% is 200.00. */
export const netOfVat = (cents, vatPct) =>
  scaleHalfUp(cents, UNITS_PER_HUNDRED_PCT, UNITS_PER_HUNDRED_PCT + toUnits(vatPct, TAX_DECIMALS));

/** A refund is entered as a positive amount and subtracted. */
export const signedAmount = ({ amount, isRefund }) => (isRefund ? 0 - amount : amount);
