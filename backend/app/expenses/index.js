/** Expenses: materials, supplier invoices and other costs, with their attachments. */
import {
  COST_ITEM,
  deletionSchema,
  EXPENSE,
  expenseChangesSchema,
  expenseSchema,
  fieldRules,
  pageShape,
  sameInvoiceQuery,
  SUPPLIER,
} from '#rules';

import { namesQuery } from '../costs/names.js';
import { projectListQuery } from '../http/paging.js';
import { listExpenses, readExpense } from './reads.js';
import { listSameInvoice, listSuppliers } from './suppliers.js';
import { changeExpense, createExpense, deleteExpense } from './writes.js';

export const expenseRoutes = [
  {
    route: 'POST /expenses',
    summary: 'Log an expense; with `costLineId` it counts in place of that cost line of a report',
    permission: 'logCosts',
    body: expenseSchema,
    answer: EXPENSE,
    write: createExpense,
  },
  {
    route: 'GET /expenses',
    summary: 'List expenses, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: fieldRules.id(), commitmentId: fieldRules.id() }),
    answer: pageShape(EXPENSE),
    read: listExpenses,
  },
  {
    route: 'GET /expenses/:id',
    summary: 'Read an expense',
    permission: 'seeMoney',
    answer: EXPENSE,
    read: (call) => readExpense(call, call.params.id),
  },
  {
    route: 'PATCH /expenses/:id',
    summary: 'Edit an expense, or move it to another project',
    permission: 'logCosts',
    body: expenseChangesSchema,
    answer: EXPENSE,
    write: changeExpense,
  },
  {
    route: 'DELETE /expenses/:id',
    summary: 'Delete an expense',
    permission: 'logCosts',
    query: deletionSchema,
    write: deleteExpense,
  },
  {
    route: 'GET /expenses/same-invoice',
    summary: 'List the expenses that have this supplier and invoice number, on any project',
    permission: 'seeMoney',
    query: sameInvoiceQuery,
    answer: pageShape(COST_ITEM),
    read: listSameInvoice,
  },
  {
    route: 'GET /suppliers',
    summary: 'Suggest suppliers from earlier expenses, the latest first',
    permission: 'seeMoney',
    query: namesQuery,
    answer: pageShape(SUPPLIER),
    read: listSuppliers,
  },
];
