/** A text search of the cost list. It has to visit the records, so it takes them a slice at a time. */
import { sql } from 'kysely';

import { LIMITS, sumOf } from '#rules';

import { newestFirst, slicesOf, sortedBy } from '../http/paging.js';
import { costScope, sumUp } from './selection.js';

export const SEARCH_SLICE_ROWS = 5000;

/** The `ids` of the page's matches and of one more, and for the first page the `total` of all, in cents. */
export async function searchCosts(call) {
  const { limit, cursor } = call.query;
  const { scope, candidates } = await costScope(call);
  const order = newestFirst('costs');
  const ids = [];
  let wanted = (limit ?? LIMITS.pageSize) + 1;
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
  return { ids, total: cursor ? null : total };
}
