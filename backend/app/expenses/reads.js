/** Expenses as they are answered. */
import { fromCents } from '#rules';

import { listScope } from '../access/projects.js';
import { findNamed, stageRecordAnswer, withNames } from '../books/named.js';
import { groupedBy, rowsIn } from '../database/queries.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { fileAnswer } from '../media/reads.js';

export function expenseAnswer(row, files) {
  const { category, supplier, invoiceNo, description } = row;
  return {
    ...stageRecordAnswer(row),
    ...{ category, supplier, invoiceNo, description },
    amount: fromCents(row.amount),
    isRefund: Boolean(row.isRefund),
    attachmentIds: files.map((file) => file.id),
    attachments: files.map(fileAnswer),
  };
}

export async function expenseAnswers(db, rows) {
  const attached = db
    .selectFrom('attachments')
    .innerJoin('media', 'media.id', 'attachments.mediaId')
    .selectAll('media')
    .select('expenseId')
    .orderBy('position');
  const ids = rows.map((row) => row.id);
  const filesOf = groupedBy(await rowsIn(attached, 'expenseId', ids), 'expenseId');
  return rows.map((row) => expenseAnswer(row, filesOf(row.id)));
}

export async function readExpense(call, id) {
  const [answer] = await expenseAnswers(call.db, [await findNamed(call, 'costs', id, 'expense')]);
  return answer;
}

export async function listExpenses(call) {
  const expenses = withNames(call.db, 'costs')
    .where(await listScope(call, 'costs'))
    .where('kind', '=', 'expense');
  return pageOf(expenses, call.query, newestFirst('costs'), (rows) => expenseAnswers(call.db, rows));
}
