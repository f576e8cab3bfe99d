/** How an invoice comes to be paid: by the payment that marking it records, and by its credit notes. */
import { INVOICE, isLocked, PAYMENT, restOf } from '#rules';

import { newRecord } from '../access/records.js';
import { Refusal } from '../http/answers.js';

export const markOf = (invoice) => invoice.payments.findLast(({ isMark }) => isMark);

/** The log has the invoice's new status, which says the same. */
const paymentChange = (before, values) => ({ kind: PAYMENT, before, values, isUnlisted: true });

function newMark(call, { id, projectId }, amount) {
  const date = call.body.paidOn ?? call.today;
  const values = { ...newRecord(call), invoiceId: id, projectId, date, amount, isRefund: 0, isMark: 1 };
  return paymentChange(undefined, values);
}

/**
 * The change to its payments, if any, that gives `invoice` the status that it asks for. Marking it paid records the
 * rest, and taking that back removes it. While that is its only payment, it follows the amount due.
 */
export function markChange(call, invoice, stored) {
  const rest = restOf(invoice);
  if (stored?.status !== 'paid')
    return invoice.status === 'paid' && rest > 0 ? newMark(call, invoice, rest) : null;

  const mark = markOf(stored);
  if (!mark && invoice.status === 'sent' && rest <= 0)
    throw new Refusal('invoice_settled', { field: 'status' });
  if (!mark) return null;
  if (invoice.status !== 'paid' || invoice.due === 0) return paymentChange(mark);
  return isLocked(stored) ? null : paymentChange(mark, { amount: invoice.due });
}

/**
 * An invoice's `paid` or `refunded` once this change is made to one of its payments. A refund rests on what was
 * paid on it, and on what its credit notes gave back of a release.
 */
export function paidAfter(invoice, { before, values }) {
  const after = values && { ...before, ...values };
  const moved = (after?.amount ?? 0) - (before?.amount ?? 0);
  if ((after ?? before).isRefund) return { refunded: invoice.refunded + moved };
  const paid = invoice.paid + moved;
  if (moved < 0 && invoice.refunded > paid + Math.max(0, invoice.credited - invoice.due))
    throw new Refusal('refund_relied_on');
  return { paid };
}

/** The change to the invoice that a credit note corrects, when the note goes from `stored` to `note`. */
export function creditedChange(corrected, note, stored) {
  const counted = (each) => (each && each.status !== 'draft' ? each.due : 0);
  const credited = corrected.credited - counted(stored) + counted(note);
  return { kind: INVOICE, before: corrected, values: { credited } };
}
