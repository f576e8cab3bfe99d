/** The costs as they are listed: expenses, timesheets and cost lines, each with a `title`. */
import { sql } from 'kysely';

import { firstDayOf, monthOf } from '#rules';

import { inScope, scopeOfList } from '../access/projects.js';
import { withFiles } from '../books/attached.js';
import { withNames } from '../books/names.js';
import { prepared } from '../database/queries.js';
import { together } from '../database/together.js';
import { inSnapshot } from '../database/transactions.js';
import { newestFirst, pageOf, preparedPages } from '../http/paging.js';
import { attachmentsOf } from '../media/attachments.js';
import { withReceipt } from '../reports/receipts.js';
import { withLabourCost } from '../timesheets/reads.js';
import { searchCosts } from './search.js';
import { costTotal, ofCosts, withCostFilter } from './selection.js';

const AFTER_ANY_DAY = '9999';

// Not `exists`, for which PostgreSQL may read every attachment.
const HAS_FILES = sql`(select 1 from attachments where "ownerId" = costs.id limit 1)`.as('hasFiles');

export const costRows = (db) => withNames(db, 'costs').select(HAS_FILES);

/** Rows that do not say whether they have files are all looked up. */
export async function costItems(db, rows) {
  const filesOf = await attachmentsOf(
    db,
    rows.filter((row) => row.hasFiles !== null),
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
  const pageOfFilter = (filter) => pageOfCosts(call, filter, (rows) => costItems(call.db, rows));
  const [page, total] = await together(
    call.db,
    () => withCostFilter(call, pageOfFilter),
    () => costTotal(call),
  );
  return { ...page, total };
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
