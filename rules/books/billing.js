/** What has been billed, what is left to bill, and how large an invoice may be. */
import { INVOICE_STATUSES } from '../records/choices.js';
import { fromCents } from './exact.js';

/** Unbilled never goes below zero; what that hides is overbilled. */
export function billingPosition({ productionValue, billed }) {
  return {
    billed,
    unbilled: Math.max(0, productionValue - billed),
    overbilled: Math.max(0, billed - productionValue),
  };
}

/** From paid to sent or draft, or from sent to draft. */
export const takesStatusBack = (from, to) => INVOICE_STATUSES.indexOf(to) < INVOICE_STATUSES.indexOf(from);

/**
 * Whether the caps apply to saving `wanted` over `stored`, which a new invoice lacks. Lowering an amount and
 * recording a payment always go through, even if the stage's progress or value has fallen since.
 */
export function billsMore(wanted, stored) {
  if (stored?.stageId !== wanted.stageId) return true;
  return wanted.amount > stored.amount || (stored.status === 'draft' && wanted.status !== 'draft');
}

/** The same for one line of an invoice. */
export function lineBillsMore(line, { status }, stored) {
  const storedLine = stored?.lines.find(({ stageId }) => stageId === line.stageId);
  return billsMore({ ...line, status }, storedLine && { ...storedLine, status: stored.status });
}

/**
 * The `{ field, code, details }` of an invoice that is too large for its stage, or null. `billed` leaves out
 * the invoice itself. Given `productionValue`, as in the form, it also stops at the unbilled amount.
 * `details.max` is always the lower cap.
 */
export function invoiceCapProblem({ amount, contractValue, billed, productionValue = contractValue }) {
  const contractLeft = Math.max(0, contractValue - billed);
  const max = Math.min(contractLeft, billingPosition({ productionValue, billed }).unbilled);
  if (amount <= max) return null;
  const problem = (code, more) => ({ field: 'amount', code, details: { max: fromCents(max), ...more } });
  if (max === contractLeft) return problem('invoice_over_contract');
  if (amount <= contractLeft) return problem('invoice_over_unbilled');
  return problem('invoice_over_both', { contractMax: fromCents(contractLeft) });
}
