/** Expenses as they are answered. */
import { COMMITMENT, EXPENSE } from '#rules';

import { inScope, scopeOfList } from '../access/projects.js';
import { findWithFiles, withTheirFiles } from '../books/attached.js';
import { withNames } from '../books/names.js';
import { findOfKind } from '../books/records.js';
import { newestFirst, preparedPages } from '../http/paging.js';

export const readExpense = (call, id) => findWithFiles(call, EXPENSE, id);

const pageOfExpenses = preparedPages((db, $) => {
  const expenses = withNames(db, 'costs').where(inScope('costs', $)).where('kind', '=', 'expense');
  return $.commitmentId ? expenses.where('commitmentId', '=', $.commitmentId) : expenses;
}, newestFirst('costs'));

export async function listExpenses(call) {
  const { commitmentId } = call.query;
  const scope = await scopeOfList(call);
  if (commitmentId) await findOfKind(call, COMMITMENT, commitmentId);
  return pageOfExpenses(call, { ...scope, commitmentId }, (rows) => withTheirFiles(call.db, rows));
}
