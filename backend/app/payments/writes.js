/** Recording, correcting and deleting payments. Each is logged on its invoice, whose figures it moves. */
import { INVOICE, PAYMENT, paymentChangesSchema, paymentProblem } from '#rules';

import { newRecord } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, findOfKind, refuseUnlessAuthor, valuesOf } from '../books/records.js';
import { changesFrom } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { paidAfter } from '../invoices/settling.js';
import { readPayment } from './reads.js';

function save(call, invoice, change, action) {
  const { before, values } = change;
  const problem = values && paymentProblem({ ...before, ...values }, invoice, before);
  if (problem) throw new Refusal(problem.code, problem);
  const settled = { kind: INVOICE, before: invoice, values: paidAfter(invoice, change) };
  return changeBooks(call, [settled, { kind: PAYMENT, ...change }], { action });
}

async function create(call) {
  const field = 'invoiceId';
  const invoice = await findOfKind(call, INVOICE, call.body.invoiceId, field);
  if (invoice.kind === 'credit') throw new Refusal('unknown_invoice', { field });
  if (invoice.status === 'draft') throw new Refusal('invoice_not_sent', { field });
  const values = {
    ...newRecord(call, call.body.id),
    ...valuesOf(PAYMENT, call.body),
    projectId: invoice.projectId,
    isMark: 0,
  };
  const [, payment] = await save(
    call,
    invoice,
    { values },
    values.isRefund ? 'refund_recorded' : 'payment_recorded',
  );
  return payment;
}

export const createPayment = (call) => createOfKind(call, PAYMENT, { create, read: readPayment });

/** The payment that marked an invoice paid belongs to that invoice's author, who alone may take the mark back. */
async function findChangeable(call) {
  const before = await readPayment(call, call.params.id);
  const invoice = await findOfKind(call, INVOICE, before.invoiceId);
  refuseUnlessAuthor(call, before.isMark ? invoice : before);
  return { before, invoice };
}

async function change(call, fields) {
  const { before, invoice } = await findChangeable(call);
  const values = changesFrom(before, valuesOf(PAYMENT, fields));
  const fixed = ['invoiceId', 'isRefund'].find((field) => field in values);
  if (fixed) throw new Refusal('payment_fixed', { field: fixed });
  if (Object.keys(values).length === 0) return;
  if ('amount' in values) values.isMark = 0;
  await save(call, invoice, { before, values }, 'payment_changed');
}

export const changePayment = (call) =>
  editOnce(call, PAYMENT, { schema: paymentChangesSchema, change, read: readPayment });

export async function deletePayment(call) {
  const { before, invoice } = await findChangeable(call);
  await save(call, invoice, { before }, 'payment_deleted');
}
