/** What a timesheet or an expense adds to the costs. */
import { divideHalfUp, scaleHalfUp, toUnits } from './exact.js';

export const HOUR_DECIMALS = 4;
export const TAX_DECIMALS = 2;

const UNITS_PER_HOUR = 10_000;
const UNITS_PER_HUNDRED_PCT = 10_000;

/**
 * hours × hourlyRate × (1 + taxPct / 100), rounded once. `hourlyRate` and the answers are cents.
 * The tax is what the cost leaves over the wage, so the two always add up to it.
 */
export function labourCost({ hours, hourlyRate, taxPct }) {
  const exactWage = BigInt(toUnits(hours, HOUR_DECIMALS)) * BigInt(hourlyRate);
  const withTax = UNITS_PER_HUNDRED_PCT + toUnits(taxPct, TAX_DECIMALS);
  const wage = divideHalfUp(exactWage, UNITS_PER_HOUR);
  const cost = scaleHalfUp(exactWage, withTax, UNITS_PER_HOUR * UNITS_PER_HUNDRED_PCT);
  return { wage, tax: cost - wage, cost };
}

/** A refund is entered as a positive amount and subtracted. */
export const signedAmount = ({ amount, isRefund }) => (isRefund ? 0 - amount : amount);
