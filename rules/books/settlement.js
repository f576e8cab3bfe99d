/** When an invoice falls due, and how far payments and credit notes have settled it. */
import { LIMITS } from '../records/limits.js';
import { addDays } from './calendar.js';
import { fromCents } from './exact.js';

/** Null for a firm that has set no days to pay. */
export function dueDateAfter(date, days) {
  if (days === null) return null;
  const dueDate = addDays(date, days);
  return dueDate < LIMITS.lastDay ? dueDate : LIMITS.lastDay;
}

/** What the client has still to pay on an invoice, and below 0 what is theirs to get back. */
export const restOf = ({ due, paid, credited, refunded = 0 }) => due - paid - credited + refunded;

/** An invoice is paid once payments and credits cover what is due. What they come to beyond that is `overpaid`. */
export function settlementOf(invoice) {
  const { kind, status } = invoice;
  if (status === 'draft' || kind === 'credit') return { status, outstanding: 0, overpaid: 0 };
  const rest = restOf(invoice);
  return {
    status: rest > 0 ? 'sent' : 'paid',
    outstanding: Math.max(0, rest),
    overpaid: Math.max(0, 0 - rest),
  };
}

/** An invoice or a supplier's bill is overdue from the day after its due date. */
export const isPastDue = (dueDate, today) => Boolean(dueDate) && dueDate < today;

/**
 * An invoice with payments or credit notes is corrected by a credit note. One that was only marked as paid is not
 * held to that, since the mark can be taken back as easily as it was made.
 */
export function isLocked({ status, payments, creditNotes }) {
  const isOnlyMarked = status === 'paid' && payments.length === 1 && payments[0].isMark;
  return creditNotes.length > 0 || (payments.length > 0 && !isOnlyMarked);
}

/** The `{ field, code, details }` of a payment that is empty or too large, or null. Lowering `stored` always passes. */
export function paymentProblem({ amount, isRefund }, { outstanding, overpaid }, stored) {
  if (amount === 0) return { field: 'amount', code: 'payment_empty' };
  const max = (isRefund ? overpaid : outstanding) + (stored?.amount ?? 0);
  if (amount <= max) return null;
  const code = isRefund ? 'refund_over_overpaid' : 'payment_over_outstanding';
  return { field: 'amount', code, details: { max: fromCents(max) } };
}
