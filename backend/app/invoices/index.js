/** Invoices to the client: for work, deposits and released retention, and credit notes on those. */
import {
  fieldRules,
  INVOICE,
  INVOICE_STANDING,
  invoiceChangesSchema,
  invoiceSchema,
  pageShape,
} from '#rules';

import { projectListQuery } from '../http/paging.js';
import { suggestNumber } from './numbers.js';
import { invoicePdf } from './pdf.js';
import { listInvoices, readInvoice } from './reads.js';
import { readStanding } from './standing.js';
import { changeInvoice, createInvoice, deleteInvoice } from './writes.js';

const { day, id, locale, optional, record } = fieldRules;

export const invoiceRoutes = [
  {
    route: 'POST /invoices',
    summary:
      'Create an invoice or a credit note; each line is capped by what is left of its stage’s contract value',
    permission: 'issueInvoices',
    body: invoiceSchema,
    answer: INVOICE,
    write: createInvoice,
  },
  {
    route: 'GET /invoices',
    summary: 'List invoices, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: id() }),
    answer: pageShape(INVOICE),
    read: listInvoices,
  },
  {
    route: 'GET /invoices/next-number',
    summary: 'Suggest the next free invoice number',
    permission: 'issueInvoices',
    query: record({ date: optional(day()) }),
    read: async (call) => ({ number: await suggestNumber(call, call.query.date ?? call.today) }),
  },
  {
    route: 'GET /invoices/standing',
    summary:
      'Read the terms and caps of a project’s next invoice, of a credit note on one, or of an edit to `invoiceId`',
    permission: 'issueInvoices',
    query: record({ projectId: id(), creditsInvoiceId: optional(id()), invoiceId: optional(id()) }),
    answer: INVOICE_STANDING,
    read: readStanding,
  },
  {
    route: 'GET /invoices/:id',
    summary: 'Read an invoice',
    permission: 'seeMoney',
    answer: INVOICE,
    read: (call) => readInvoice(call, call.params.id),
  },
  {
    route: 'GET /invoices/:id/pdf',
    summary: 'Download an invoice as a PDF, in the given locale or else the user’s language',
    permission: 'seeMoney',
    query: record({ locale: optional(locale()) }),
    handle: invoicePdf,
  },
  {
    route: 'PATCH /invoices/:id',
    summary: 'Edit an invoice; any manager may mark it sent or paid',
    permission: 'issueInvoices',
    body: invoiceChangesSchema,
    answer: INVOICE,
    write: changeInvoice,
  },
  {
    route: 'DELETE /invoices/:id',
    summary: 'Delete an invoice that has no payments or credit notes',
    permission: 'issueInvoices',
    write: deleteInvoice,
  },
];
