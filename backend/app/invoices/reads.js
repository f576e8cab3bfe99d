/** Invoices as they are answered. */
import { INVOICE } from '#rules';

import { listScope } from '../access/projects.js';
import { findWithNames, withNames } from '../books/names.js';
import { newestFirst, pageOf } from '../http/paging.js';

export const readInvoice = (call, id) => findWithNames(call, INVOICE, id);

export async function listInvoices(call) {
  const invoices = withNames(call.db, 'invoices').where(await listScope(call, 'invoices'));
  return pageOf(invoices, call.query, newestFirst('invoices'));
}
