/** Expenses as they are answered. */
import { COMMITMENT, EXPENSE } from '#rules';

import { listScope } from '../access/projects.js';
import { findWithFiles, withTheirFiles } from '../books/attached.js';
import { withNames } from '../books/names.js';
import { findOfKind } from '../books/records.js';
import { newestFirst, pageOf } from '../http/paging.js';

export const readExpense = (call, id) => findWithFiles(call, EXPENSE, id);

export async function listExpenses(call) {
  const { commitmentId } = call.query;
  let expenses = withNames(call.db, 'costs')
    .where(await listScope(call, 'costs'))
    .where('kind', '=', 'expense');
  if (commitmentId)
    expenses = expenses.where('commitmentId', '=', (await findOfKind(call, COMMITMENT, commitmentId)).id);
  return pageOf(expenses, call.query, newestFirst('costs'), (rows) => withTheirFiles(call.db, rows));
}
