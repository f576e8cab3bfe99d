/** Expenses: materials, supplier invoices and other costs, with their attachments. */
import { expenseChangesSchema, expenseSchema, fieldRules } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { listExpenses, readExpense } from './reads.js';
import { changeExpense, createExpense, deleteExpense } from './writes.js';

export const expenseRoutes = [
  {
    route: 'POST /expenses',
    summary: 'Log an expense',
    permission: 'logCosts',
    body: expenseSchema,
    write: createExpense,
  },
  {
    route: 'GET /expenses',
    summary: 'List expenses, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: fieldRules.id() }),
    read: listExpenses,
  },
  {
    route: 'GET /expenses/:id',
    summary: 'Read an expense',
    permission: 'seeMoney',
    read: (call) => readExpense(call, call.params.id),
  },
  {
    route: 'PATCH /expenses/:id',
    summary: 'Edit an expense',
    permission: 'logCosts',
    body: expenseChangesSchema,
    write: changeExpense,
  },
  {
    route: 'DELETE /expenses/:id',
    summary: 'Delete an expense',
    permission: 'logCosts',
    write: deleteExpense,
  },
];
