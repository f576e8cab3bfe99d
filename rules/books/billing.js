/** What has been billed, what is left to bill, and how large an invoice may be. */
import { fromCents } from './exact.js';

/** What an invoice adds to the billed total, and to the part of it that is sent and not yet paid. */
export function invoiceShare({ amount, status }) {
  return { billed: status === 'draft' ? 0 : amount, unpaid: status === 'sent' ? amount : 0 };
}

/** Unbilled never goes below zero; what that hides is overbilled. */
export function billingPosition({ productionValue, billed }) {
  return {
    billed,
    unbilled: Math.max(0, productionValue - billed),
    overbilled: Math.max(0, billed - productionValue),
  };
}

/**
 * The `{ field, code, details }` of an invoice that is too large for its stage, or null. `billed` leaves out
 * the invoice itself. Given `productionValue`, as in the form, it also stops at the unbilled amount.
 */
export function invoiceCapProblem({ amount, contractValue, billed, productionValue = Infinity }) {
  const caps = [
    ['invoice_over_contract', Math.max(0, contractValue - billed)],
    ['invoice_over_unbilled', billingPosition({ productionValue, billed }).unbilled],
  ];
  const passed = caps.find(([, max]) => amount > max);
  return passed ? { field: 'amount', code: passed[0], details: { max: fromCents(passed[1]) } } : null;
}

/** The number after `last`, in the firm's own pattern: "F-2027/009" gives "F-2027/010". */
export function invoiceNumberAfter(last = 'INV-0000') {
  // In "14/2027" the year stands last, and the count before it.
  const counter =
    /\d+(?=[/-]20\d\d$)/.exec(/^\D*20\d\d[/-]/.test(last) ? '' : last) ?? /\d+(?=\D*$)/.exec(last);
  if (!counter) return `${last}-2`;
  const next = String(BigInt(counter[0]) + 1n).padStart(counter[0].length, '0');
  return last.slice(0, counter.index) + next + last.slice(counter.index + counter[0].length);
}
