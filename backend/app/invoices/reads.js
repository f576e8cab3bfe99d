/** Invoices as they are answered. */
import { fromCents } from '#rules';

import { listScope } from '../access/projects.js';
import { findNamed, stageRecordAnswer, withNames } from '../books/named.js';
import { newestFirst, pageOf } from '../http/paging.js';

function invoiceAnswer(row) {
  return { ...stageRecordAnswer(row), number: row.number, amount: fromCents(row.amount), status: row.status };
}

export const readInvoice = async (call, id) => invoiceAnswer(await findNamed(call, 'invoices', id));

export async function listInvoices(call) {
  const invoices = withNames(call.db, 'invoices').where(await listScope(call, 'invoices'));
  return pageOf(invoices, call.query, newestFirst('invoices'), (rows) => rows.map(invoiceAnswer));
}
