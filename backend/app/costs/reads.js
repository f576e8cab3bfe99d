/** The ledger as it is answered. An item is its expense or timesheet, with a signed `amount` and a `title`. */
import { firstDayOf, fromCents, monthOf } from '#rules';

import { findProject } from '../access/projects.js';
import { stageRecordAnswer, withNames } from '../books/named.js';
import { inSnapshot } from '../database/transactions.js';
import { expenseAnswers } from '../expenses/reads.js';
import { onWire } from '../http/amounts.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { timesheetAnswer } from '../timesheets/reads.js';
import { searchLedger } from './search.js';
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

const ledgerPage = (db, condition, query) =>
  pageOf(ledgerRows(db).where(condition), query, newestFirst('costs'), (rows) => ledgerItems(db, rows));

async function listFiltered(call) {
  const { scope } = await ledgerScope(call);
  return { ...(await ledgerPage(call.db, scope, call.query)), total: await ledgerTotal(call) };
}

async function listFound(call) {
  const { ids, total } = await searchLedger(call);
  const isFound = (where) => where('costs.id', 'in', ids);
  const page =
    ids.length > 0
      ? await ledgerPage(call.db, isFound, { limit: call.query.limit })
      : { items: [], next: null };
  return { ...page, total };
}

export async function listCosts(call) {
  const list = call.query.q ? listFound(call) : inSnapshot(call.db, (db) => listFiltered({ ...call, db }));
  return onWire(await list, 'total');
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
