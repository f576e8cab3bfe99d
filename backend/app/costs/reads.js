/** The costs as they are listed: expenses, timesheets and cost lines, each with a `title`. */
import { sql } from 'kysely';

import { firstDayOf, monthOf } from '#rules';

import { inScope, scopeOfList } from '../access/projects.js';
import { withFiles } from '../books/attached.js';
import { withNames } from '../books/names.js';
import { prepared } from '../database/queries.js';
import { inSnapshot } from '../database/transactions.js';
import { newestFirst, pageOf, preparedPages } from '../http/paging.js';
import { attachmentsOf } from '../media/attachments.js';
import { withReceipt } from '../reports/receipts.js';
import { withLabourCost } from '../timesheets/reads.js';
import { searchCosts } from './search.js';
import { costFilterOf, costTotal, ofCosts } from './selection.js';

const AFTER_ANY_DAY = '9999';

export const costRows = (db) => withNames(db, 'costs');

export async function costItems(db, rows) {
  const filesOf = await attachmentsOf(
    db,
    rows.filter((row) => row.kind === 'expense' || row.receiptId),
  );
  return rows.map((row) => {
    row.title = row.supplier ?? row.workerName ?? row.description;
    if (row.kind === 'timesheet') return withLabourCost(row);
    return (row.kind === 'expense' ? withFiles : withReceipt)(row, filesOf(row.id));
  });
}

const order = newestFirst('costs');
const pageOfCosts = preparedPages((db, $) => costRows(db).where(ofCosts($)), order);

async function listFiltered(call) {
  const page = await pageOfCosts(call, await costFilterOf(call), (rows) => costItems(call.db, rows));
  return { ...page, total: await costTotal(call) };
}

async function listFound(call) {
  const { ids, total } = await searchCosts(call);
  const found = costRows(call.db).where('costs.id', 'in', ids);
  const page =
    ids.length > 0
      ? await pageOf(found, { limit: call.query.limit }, order, (rows) => costItems(call.db, rows))
      : { items: [], next: null };
  return { ...page, total };
}

export function listCosts(call) {
  return call.query.q ? listFound(call) : inSnapshot(call.db, (db) => listFiltered({ ...call, db }));
}

const selectLatest = prepared((db, $) =>
  db
    .selectFrom('costs')
    .select('date')
    .where(inScope('costs', $))
    .where('isOpening', '=', 0)
    .where('date', '<', $.before)
    .orderBy('date', 'desc')
    .limit(sql.lit(1)),
);

/** Steps from each month to the one before through the date index, whatever lies between. */
export async function listMonths(call) {
  const scope = await scopeOfList(call);
  const items = [];
  let [row] = await selectLatest(call.db, { before: AFTER_ANY_DAY, ...scope });
  while (row) {
    items.push(monthOf(row.date));
    [row] = await selectLatest(call.db, { before: firstDayOf(items.at(-1)), ...scope });
  }
  return { items, next: null };
}
