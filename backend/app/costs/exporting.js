/** What the exports share: one moment's books, and the costs in them, a slice at a time. */
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { batchesOf } from '../database/queries.js';
import { newestFirst, slicesOf, sortedBy } from '../http/paging.js';
import { someAtATime } from '../turns.js';
import { EXPORTED_COLUMNS } from './columns.js';
import { costRows } from './reads.js';
import { costScope } from './selection.js';

const SLICE_ROWS = 2500;
// Each holds a connection to the database.
const EXPORTS_AT_ONCE = 8;

const inExportTurn = someAtATime(EXPORTS_AT_ONCE);

/** Runs `read(call)` on the books as they stand when it begins, however long it takes and whatever is written meanwhile. */
export const inOneMoment = (call, read) => inExportTurn(() => call.inLongRead((db) => read({ ...call, db })));

/** Yields the rows that the call's query selects, newest first, in short lists. Other requests run between two of them. */
export async function* exportedCosts(call) {
  const { scope, candidates } = await costScope(call);
  const order = newestFirst('costs');
  const rows = sortedBy(costRows(call.db).clearSelect().select(EXPORTED_COLUMNS).where(scope), order);
  for await (const slice of slicesOf(candidates, order, { size: SLICE_ROWS })) {
    for (const list of batchesOf(await rows.where(slice).execute())) {
      await letOthersRun();
      yield list;
    }
  }
}
