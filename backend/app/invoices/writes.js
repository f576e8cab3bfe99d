/** Creating, editing and deleting invoices. A finalized stage can still be invoiced. */
import { invoiceCapProblem, invoiceShare, searchKey } from '#rules';

import { findStageOf } from '../access/projects.js';
import { createOnce, findRecord, keepDeleted, newRecord, refuseProjectChange } from '../access/records.js';
import { authorizeChange } from '../audit/log.js';
import { lockCurrency } from '../books/currency.js';
import { Tally, withTotals } from '../books/totals.js';
import { changesFrom, insertRows, updateRow } from '../database/queries.js';
import { hintManagers } from '../hints.js';
import { inCents } from '../http/amounts.js';
import { Refusal } from '../http/answers.js';
import { invoiceNumbered, suggestNumber } from './numbers.js';
import { readInvoice } from './reads.js';

/** Checks the stage, the cap and the number, and gives the row to store. `before` is the invoice being edited. */
async function checkedRow(call, invoice, before) {
  const { id } = await findStageOf(call, invoice);
  const stage = await withTotals(call.db, 'stages').where('id', '=', id).executeTakeFirstOrThrow();
  const billed = stage.billed - (before?.stageId === id ? invoiceShare(before).billed : 0);
  const problem = invoiceCapProblem({ amount: invoice.amount, contractValue: stage.contractValue, billed });
  if (problem) throw new Refusal(problem.code, problem);

  const holder = await invoiceNumbered(call, invoice.number);
  if (holder && holder.id !== invoice.id) throw new Refusal('invoice_number_taken', { field: 'number' });
  return { ...invoice, numberKey: searchKey(invoice.number) };
}

async function rebill(call, { before, after }) {
  const tally = new Tally();
  if (before) tally.add(before, invoiceShare(before), -1);
  if (after) tally.add(after, invoiceShare(after));
  await tally.save(call.db);
  hintManagers(call, (after ?? before).projectId);
}

export function createInvoice(call) {
  return createOnce(call, {
    table: 'invoices',
    repeat: ({ id }) => readInvoice(call, id),
    async create() {
      const { id, ...fields } = inCents(call.body, 'amount');
      const number = fields.number ?? (await suggestNumber(call));
      const after = await checkedRow(call, { ...newRecord(call, id), ...fields, number });
      await insertRows(call.db, 'invoices', [after]);
      await rebill(call, { after });
      await lockCurrency(call);
      return readInvoice(call, after.id);
    },
  });
}

export async function changeInvoice(call) {
  const before = await findRecord(call, 'invoices', call.params.id);
  const changes = changesFrom(before, {
    ...inCents(call.body, 'amount'),
    number: call.body.number ?? before.number,
  });
  const isEdit = Object.keys(changes).some((field) => field !== 'status');
  if (isEdit) await authorizeChange(call, 'edited', 'invoice', before);
  refuseProjectChange(before, changes);

  // A payment is recorded even if the contract value has been lowered since the invoice went out.
  const leavesDraft = before.status === 'draft' && 'status' in changes;
  const edited = { ...before, ...changes };
  const after = isEdit || leavesDraft ? await checkedRow(call, edited, before) : edited;
  await updateRow(call.db, 'invoices', before.id, after);
  await rebill(call, { before, after });
  return readInvoice(call, before.id);
}

export async function deleteInvoice(call) {
  const before = await findRecord(call, 'invoices', call.params.id);
  await authorizeChange(call, 'deleted', 'invoice', before);
  await call.db.deleteFrom('invoices').where('id', '=', before.id).execute();
  await keepDeleted(call.db, before);
  await rebill(call, { before });
}
