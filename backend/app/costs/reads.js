/** The ledger as it is answered. An item is its expense or timesheet, with a signed `amount` and a `title`. */
import { firstDayOf, fromCents, monthOf, sumOf, toCents } from '#rules';

import { findProject } from '../access/projects.js';
import { stageRecordAnswer, withNames } from '../books/named.js';
import { expenseAnswers } from '../expenses/reads.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { timesheetAnswer } from '../timesheets/reads.js';
import { ledgerScope, ledgerTotal } from './selection.js';

/** Selects whole cost rows with the names of their project, stage and author. */
export const ledgerRows = (db) =>
  withNames(db, 'costs')
    .leftJoin('projects', 'projects.id', 'costs.projectId')
    .select('projects.name as projectName');

export async function ledgerItems(db, rows) {
  const expenses = await expenseAnswers(
    db,
    rows.filter((row) => row.kind === 'expense'),
  );
  const recordOf = {
    expense: (row) => expenses.find(({ id }) => id === row.id),
    timesheet: timesheetAnswer,
    cost_line: (row) => ({ ...stageRecordAnswer(row), description: row.description, reportId: row.reportId }),
  };
  return rows.map((row) => ({
    ...recordOf[row.kind](row),
    kind: row.kind,
    category: row.category,
    projectName: row.projectName,
    title: row.supplier ?? row.workerName ?? row.description,
    amount: fromCents(row.counted),
  }));
}

export async function listCosts(call) {
  const { db, query } = call;
  const scope = await ledgerScope(call);
  const page = await pageOf(ledgerRows(db).where(scope), query, newestFirst('costs'), (rows) =>
    ledgerItems(db, rows),
  );
  if (query.q && query.cursor) return { ...page, total: null };
  // A search's total visits every record again, which is not needed when one page holds all that it found.
  const isAllFound = query.q && !page.next;
  const total = isAllFound
    ? sumOf(page.items, (item) => toCents(item.amount))
    : await ledgerTotal(call, scope);
  return { ...page, total: fromCents(total) };
}

/** Steps from each month to the one before through the date index, whatever lies between. */
export async function listMonths(call) {
  const { id } = await findProject(call, call.query.projectId);
  const latest = call.db
    .selectFrom('costs')
    .select('date')
    .where('projectId', '=', id)
    .orderBy('date', 'desc')
    .limit(1);
  const items = [];
  let row = await latest.executeTakeFirst();
  while (row) {
    items.push(monthOf(row.date));
    row = await latest.where('date', '<', firstDayOf(items.at(-1))).executeTakeFirst();
  }
  return { items, next: null };
}
