/** Points out the rows of a preview that a project holds already, and finds the stages that costs name. */
import { setImmediate } from 'node:timers/promises';

import memoize from 'lodash/memoize.js';

import { invoiceKey, searchKey } from '#rules';

import { isInBooks } from '../books/leftovers.js';
import { batchesOf, groupedBy } from '../database/queries.js';
import { stageNamedIn, stagesOf } from './reads.js';

const DAYS_AT_ONCE = 30;

/** Each stored record answers for one row only, so a second like delivery on the same day is still new. */
function markOnce(rows, stored, keysOf) {
  const waiting = new Map();
  for (const record of stored)
    for (const key of keysOf(record, true)) (waiting.get(key) ?? waiting.set(key, []).get(key)).push(record);
  for (const row of rows) {
    for (const records of keysOf(row, false).map((key) => waiting.get(key) ?? [])) {
      while (records.at(-1)?.isMatched) records.pop();
      if (records.length > 0 && !row.alreadyThere) row.alreadyThere = records.pop().isMatched = true;
    }
  }
}

/** The same day and amount, and the same invoice number or, where either has none, the same supplier or text. */
function costKeys({ date, amount, invoiceNo, supplier, workerName, description }, isStored, keyOf) {
  const [same, who] = [`${date} ${amount}`, keyOf(supplier ?? workerName ?? description ?? '')];
  if (invoiceNo)
    return [`${same} number ${invoiceKey(invoiceNo)}`, `${same} ${isStored ? 'numbered' : 'plain'} ${who}`];
  return [`${same} plain ${who}`, ...(isStored ? [] : [`${same} numbered ${who}`])];
}

async function markCosts(db, projectId, rows) {
  const keyOf = memoize(searchKey);
  const rowsOn = groupedBy(rows, 'date');
  for (const days of batchesOf([...new Set(rows.map(({ date }) => date))], DAYS_AT_ONCE)) {
    const stored = await db
      .selectFrom('costs')
      .select(['date', 'counted as amount', 'invoiceNo', 'supplier', 'workerName', 'description'])
      .where('projectId', '=', projectId)
      .where('date', 'in', days)
      .where(isInBooks('costs'))
      .execute();
    if (stored.length > 0)
      markOnce(days.flatMap(rowsOn), stored, (cost, isStored) => costKeys(cost, isStored, keyOf));
    await setImmediate();
  }
}

/** Sets `alreadyThere` and `stageId` on the rows themselves. */
export async function compareWithProject(db, { projectId, kind }, rows) {
  const stages = await stagesOf(db, projectId);
  if (kind === 'stages') return markOnce(rows, stages, ({ name }) => [searchKey(name)]);
  const stageNamed = memoize(stageNamedIn(stages));
  for (const row of rows) row.stageId = stageNamed(row.stage)?.id;
  return markCosts(db, projectId, rows);
}
