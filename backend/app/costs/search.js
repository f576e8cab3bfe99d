/** A text search of the cost list. It has to visit the records. */
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { sql } from 'kysely';

import { firstDayOf, LIMITS, monthOf, sumOf } from '#rules';

import { isPostgres } from '../database/queries.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { costScope, sumUp } from './selection.js';

const order = newestFirst('costs');

/** The sum makes PostgreSQL read the table straight through, on several cores, rather than hop about it by date. */
async function searchAtOnce({ db, query: { cursor } }, { scope }, limit) {
  const matches = db
    .selectFrom('costs')
    .where(scope)
    .select([...order.keys, sql`sum(counted) over ()`.as('total')]);
  const { items } = await pageOf(matches, { limit, cursor }, order);
  return { ids: items.map((row) => row.id), total: items[0]?.total ?? 0 };
}

const firstOf = async (rows, limit, cursor) =>
  (await pageOf(rows.select(order.keys), { limit, cursor }, order)).items;

/**
 * Yields the condition for each `month` that has rows, the latest first, and with the first the cursor to go on
 * `after`. Slices of a set size would each have to be read twice.
 */
async function* monthsOf(rows, cursor) {
  let [latest] = await firstOf(rows, 1, cursor);
  for (let after = cursor; latest; after = undefined) {
    const [firstDay, lastDay] = [firstDayOf(monthOf(latest.date)), latest.date];
    yield { month: (where) => where.between('costs.date', firstDay, lastDay), after };
    await letOthersRun();
    [latest] = await firstOf(rows.where('costs.date', '<', firstDay), 1);
  }
}

/** SQLite runs in the server's own thread, so it takes a month at a time. */
async function searchByMonth(call, { scope, candidates }, limit) {
  const { cursor } = call.query;
  const ids = [];
  let wanted = limit;
  let total = 0;

  for await (const { month, after } of monthsOf(candidates, cursor)) {
    const matches = call.db.selectFrom('costs').where(scope).where(month);
    const found = wanted ? await firstOf(matches.select('counted'), wanted, after) : [];
    ids.push(...found.map((row) => row.id));
    wanted -= found.length;
    if (!wanted && cursor) break;
    // While the page has room, what was found is all that the slice holds.
    total += wanted ? sumOf(found, (row) => row.counted) : await sumUp(matches, sql.ref('counted'));
  }
  return { ids, total };
}

/** The `ids` of the page's matches and of one more, and for the first page the `total` of all, in cents. */
export async function searchCosts(call) {
  const { limit, cursor } = call.query;
  const search = isPostgres(call.db) ? searchAtOnce : searchByMonth;
  const { ids, total } = await search(call, await costScope(call), (limit ?? LIMITS.pageSize) + 1);
  return { ids, total: cursor ? null : total };
}
