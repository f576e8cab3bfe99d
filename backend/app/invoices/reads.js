/** Invoices as they are answered: each with its lines, its payments and its credit notes. */
import { INVOICE, isLocked } from '#rules';

import { listScope } from '../access/projects.js';
import { findWithNames, withNames } from '../books/names.js';
import { groupedBy, rowsIn } from '../database/queries.js';
import { newestFirst, pageOf } from '../http/paging.js';

async function byColumn(query, column, values) {
  return groupedBy(await rowsIn(query, column, values), column.split('.').pop());
}

export function linesByInvoice(db, invoiceIds) {
  const lines = db
    .selectFrom('invoiceLines')
    .innerJoin('stages', 'stages.id', 'invoiceLines.stageId')
    .selectAll('invoiceLines')
    .select('stages.name as stageName');
  return byColumn(lines.orderBy('position'), 'invoiceId', invoiceIds);
}

export async function withTheirParts(db, invoices) {
  const ids = invoices.map(({ id }) => id);
  const oldestFirst = (table) => db.selectFrom(table).selectAll().orderBy('createdAt').orderBy('id');
  const linesOf = await linesByInvoice(db, ids);
  const paymentsOf = await byColumn(oldestFirst('payments'), 'invoiceId', ids);
  const creditNotesOf = await byColumn(oldestFirst('invoices'), 'creditsInvoiceId', ids);
  const correctedIds = invoices.map(({ creditsInvoiceId }) => creditsInvoiceId).filter(Boolean);
  const correctedBy = await byColumn(oldestFirst('invoices'), 'id', correctedIds);

  return invoices.map((row) => {
    const invoice = {
      ...row,
      lines: linesOf(row.id),
      payments: paymentsOf(row.id),
      creditNotes: creditNotesOf(row.id),
      corrects: correctedBy(row.creditsInvoiceId)[0] ?? null,
    };
    return { ...invoice, isLocked: isLocked(invoice) };
  });
}

export async function readInvoice(call, id) {
  const [invoice] = await withTheirParts(call.db, [await findWithNames(call, INVOICE, id)]);
  return invoice;
}

export async function listInvoices(call) {
  const { db, query } = call;
  // An invoice belongs to a stage through its lines.
  const scope = await listScope(call, query.stageId ? 'invoiceLines' : 'invoices');
  const withLine = () => db.selectFrom('invoiceLines').select('invoiceId').where(scope);
  const all = withNames(db, 'invoices');
  const invoices = query.stageId ? all.where('invoices.id', 'in', withLine()) : all.where(scope);
  return pageOf(invoices, query, newestFirst('invoices'), (rows) => withTheirParts(db, rows));
}
