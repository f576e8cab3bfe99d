/** A text search of the cost list. It has to visit the records. */
import { sql } from 'kysely';

import { LIMITS, sumOf } from '#rules';

import { isPostgres } from '../database/queries.js';
import { newestFirst, pageOf, slicesOf, sortedBy } from '../http/paging.js';
import { costScope, sumUp } from './selection.js';

export const SEARCH_SLICE_ROWS = 5000;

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

/** SQLite runs in the server's own thread, so it takes a slice at a time. */
async function searchInSlices(call, { scope, candidates }, limit) {
  const { cursor } = call.query;
  const ids = [];
  let wanted = limit;
  let total = 0;

  for await (const slice of slicesOf(candidates, order, { size: SEARCH_SLICE_ROWS, cursor })) {
    const matches = call.db.selectFrom('costs').where(scope).where(slice);
    const found = wanted
      ? await sortedBy(matches, order).select(['id', 'counted']).limit(wanted).execute()
      : [];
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
  const search = isPostgres(call.db) ? searchAtOnce : searchInSlices;
  const { ids, total } = await search(call, await costScope(call), (limit ?? LIMITS.pageSize) + 1);
  return { ids, total: cursor ? null : total };
}
