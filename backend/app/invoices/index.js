/** Invoices to the client, each for one stage. */
import { fieldRules, INVOICE, invoiceChangesSchema, invoiceSchema, pageShape } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { suggestNumber } from './numbers.js';
import { invoicePdf } from './pdf.js';
import { listInvoices, readInvoice } from './reads.js';
import { changeInvoice, createInvoice, deleteInvoice } from './writes.js';

export const invoiceRoutes = [
  {
    route: 'POST /invoices',
    summary: 'Create an invoice, up to what is left of the stage’s contract value',
    permission: 'issueInvoices',
    body: invoiceSchema,
    answer: INVOICE,
    write: createInvoice,
  },
  {
    route: 'GET /invoices',
    summary: 'List invoices, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: fieldRules.id() }),
    answer: pageShape(INVOICE),
    read: listInvoices,
  },
  {
    route: 'GET /invoices/next-number',
    summary: 'Suggest the next free invoice number',
    permission: 'issueInvoices',
    query: fieldRules.record({ date: fieldRules.optional(fieldRules.day()) }),
    read: async (call) => ({ number: await suggestNumber(call, call.query.date ?? call.today) }),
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
    query: fieldRules.record({ locale: fieldRules.optional(fieldRules.locale()) }),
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
    summary: 'Delete an invoice',
    permission: 'issueInvoices',
    write: deleteInvoice,
  },
];
