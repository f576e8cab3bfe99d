/** Money received on an invoice, and money paid back on one that a credit note has left overpaid. */
import { fieldRules, pageShape, PAYMENT, paymentChangesSchema, paymentSchema } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { listPayments, readPayment } from './reads.js';
import { changePayment, createPayment, deletePayment } from './writes.js';

export const paymentRoutes = [
  {
    route: 'POST /payments',
    summary:
      'Record a payment on an invoice, up to what is outstanding, or with `isRefund` up to what is overpaid',
    permission: 'issueInvoices',
    body: paymentSchema,
    answer: PAYMENT,
    write: createPayment,
  },
  {
    route: 'GET /payments',
    summary: 'List payments, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ invoiceId: fieldRules.id() }),
    answer: pageShape(PAYMENT),
    read: listPayments,
  },
  {
    route: 'GET /payments/:id',
    summary: 'Read a payment',
    permission: 'seeMoney',
    answer: PAYMENT,
    read: (call) => readPayment(call, call.params.id),
  },
  {
    route: 'PATCH /payments/:id',
    summary: 'Correct a payment’s date or amount',
    permission: 'issueInvoices',
    body: paymentChangesSchema,
    answer: PAYMENT,
    write: changePayment,
  },
  {
    route: 'DELETE /payments/:id',
    summary: 'Delete a payment, which is then outstanding again',
    permission: 'issueInvoices',
    write: deletePayment,
  },
];
