/** Invoices as they are answered: each with its lines, its payments and its credit notes. */
import { INVOICE, isLocked } from '#rules';

import { inScope, scopeOfList } from '../access/projects.js';
import { findWithNames, withNames } from '../books/names.js';
import { groupedBy, preparedRowsIn } from '../database/queries.js';
import { together } from '../database/together.js';
import { newestFirst, preparedPages } from '../http/paging.js';

const oldestFirst = (table) => (db) => db.selectFrom(table).selectAll().orderBy('createdAt').orderBy('id');

/** Gives `(db, values)`, which gives a function from one of those values of `column` to its rows. */
function lookupBy(column, build) {
  const select = preparedRowsIn(build, column);
  return async (db, values) => groupedBy(await select(db, values), column);
}

export const linesByInvoice = lookupBy('invoiceId', (db) =>
  db
    .selectFrom('invoiceLines')
    .innerJoin('stages', 'stages.id', 'invoiceLines.stageId')
    .selectAll('invoiceLines')
    .select('stages.name as stageName')
    .orderBy('position'),
);
const paymentsByInvoice = lookupBy('invoiceId', oldestFirst('payments'));
const creditNotesByInvoice = lookupBy('creditsInvoiceId', oldestFirst('invoices'));
const invoicesById = lookupBy('id', oldestFirst('invoices'));

export async function withTheirParts(db, invoices) {
  const ids = invoices.map(({ id }) => id);
  const correctedIds = invoices.map(({ creditsInvoiceId }) => creditsInvoiceId).filter(Boolean);
  const [linesOf, paymentsOf, creditNotesOf, correctedBy] = await together(
    db,
    () => linesByInvoice(db, ids),
    () => paymentsByInvoice(db, ids),
    () => creditNotesByInvoice(db, ids),
    () => invoicesById(db, correctedIds),
  );

  return invoices.map((row) => {
    const invoice = Object.assign(row, {
      lines: linesOf(row.id),
      payments: paymentsOf(row.id),
      creditNotes: creditNotesOf(row.id),
      corrects: correctedBy(row.creditsInvoiceId)[0] ?? null,
    });
    invoice.isLocked = isLocked(invoice);
    return invoice;
  });
}

export async function readInvoice(call, id) {
  const [invoice] = await withTheirParts(call.db, [await findWithNames(call, INVOICE, id)]);
  return invoice;
}

const pageOfInvoices = preparedPages((db, $) => {
  const all = withNames(db, 'invoices');
  if (!$.stageId) return all.where(inScope('invoices', $));
  // An invoice belongs to a stage through its lines.
  return all.where(
    'invoices.id',
    'in',
    db.selectFrom('invoiceLines').select('invoiceId').where(inScope('invoiceLines', $)),
  );
}, newestFirst('invoices'));

export const listInvoices = async (call) =>
  pageOfInvoices(call, await scopeOfList(call), (rows) => withTheirParts(call.db, rows));
