/** Creating, editing and deleting invoices. A finalized stage can still be invoiced. */
import { billsMore, INVOICE, invoiceCapProblem, invoiceChangesSchema, takesStatusBack } from '#rules';

import { findStageOf } from '../access/projects.js';
import { newRecord, refuseProjectChange } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, findOfKind, refuseUnlessAuthor, valuesOf } from '../books/records.js';
import { withTotals } from '../books/totals.js';
import { changesFrom } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { rememberIfIssued, suggestNumber, takeNumber } from './numbers.js';
import { readInvoice } from './reads.js';

async function refuseOverCap(call, invoice, before) {
  const { id } = await findStageOf(call, invoice);
  const stage = await withTotals(call.db, 'stages').where('id', '=', id).executeTakeFirstOrThrow();
  const billed = stage.billed - (before?.stageId === id ? INVOICE.share(before).billed : 0);
  const problem = invoiceCapProblem({ amount: invoice.amount, contractValue: stage.contractValue, billed });
  if (problem) throw new Refusal(problem.code, problem);
}

const billsNothing = (invoice) => invoice?.amount === 0 && invoice.status !== 'draft';

async function save(call, values, before) {
  const invoice = { ...before, ...values };
  if (billsMore(invoice, before)) await refuseOverCap(call, invoice, before);
  if (billsNothing(invoice) && !billsNothing(before)) throw new Refusal('invoice_empty', { field: 'amount' });
  const numbered = values.number && (await takeNumber(call, values.number, invoice.id));
  const [saved] = await changeBooks(call, [{ kind: INVOICE, before, values: { ...values, ...numbered } }]);
  await rememberIfIssued(call.db, saved);
}

async function create(call) {
  const values = { ...newRecord(call, call.body.id), ...valuesOf(INVOICE, call.body) };
  values.number ??= await suggestNumber(call, values.date);
  await save(call, values);
  return readInvoice(call, values.id);
}

export const createInvoice = (call) => createOfKind(call, INVOICE, { create, read: readInvoice });

/** Any manager may mark it sent or paid. */
async function change(call, fields) {
  const before = await findOfKind(call, INVOICE, call.params.id);
  const values = changesFrom(
    before,
    valuesOf(INVOICE, { ...fields, number: fields.number ?? before.number }),
  );
  const { status = before.status, ...edited } = values;
  if (Object.keys(edited).length > 0 || takesStatusBack(before.status, status))
    refuseUnlessAuthor(call, before);
  refuseProjectChange(before, values);
  await save(call, values, before);
}

export const changeInvoice = (call) =>
  editOnce(call, INVOICE, { schema: invoiceChangesSchema, change, read: readInvoice });

export async function deleteInvoice(call) {
  const before = await findOfKind(call, INVOICE, call.params.id);
  refuseUnlessAuthor(call, before);
  await changeBooks(call, [{ kind: INVOICE, before }]);
}
