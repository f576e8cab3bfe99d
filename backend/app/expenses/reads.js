/** Expenses as they are answered. */
import { EXPENSE } from '#rules';

import { listScope } from '../access/projects.js';
import { findWithNames, withNames } from '../books/names.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { attachmentsOf, hasArrived } from '../media/attachments.js';
import { fileAnswer } from '../media/reads.js';

/** A file that is still to be uploaded is among the `attachmentIds`, and not yet among the `attachments`. */
export const withFiles = (row, files) => ({
  ...row,
  attachmentIds: files.map((file) => file.id),
  attachments: files.filter(hasArrived).map(fileAnswer),
});

async function withTheirFiles(db, rows) {
  const filesOf = await attachmentsOf(db, rows);
  return rows.map((row) => withFiles(row, filesOf(row.id)));
}

export async function readExpense(call, id) {
  const [expense] = await withTheirFiles(call.db, [await findWithNames(call, EXPENSE, id)]);
  return expense;
}

export async function listExpenses(call) {
  const expenses = withNames(call.db, 'costs')
    .where(await listScope(call, 'costs'))
    .where('kind', '=', 'expense');
  return pageOf(expenses, call.query, newestFirst('costs'), (rows) => withTheirFiles(call.db, rows));
}
