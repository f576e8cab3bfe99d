/**
 * The one way to write progress. Each entry holds the production value that it adds to the one before, so a
 * change settles only the entries from its day on, and moves the totals by the difference.
 */
import { productionValue } from '#rules';

import { prepared, updateRow } from '../database/queries.js';
import { Tally } from './totals.js';

const ORDER = ['date', 'createdAt', 'id'];
const BEFORE_ANY_DAY = '';
const AFTER_ANY_DAY = '9';

const entriesOf = (db, stageId, direction) =>
  ORDER.reduce(
    (query, column) => query.orderBy(column, direction),
    db.selectFrom('progress').selectAll().where('stageId', '=', stageId),
  );
const selectFrom = prepared((db, $) => entriesOf(db, $.stageId, 'asc').where('date', '>=', $.day));
const selectLastBefore = prepared((db, $) =>
  entriesOf(db, $.stageId, 'desc').where('date', '<', $.day).limit(1),
);

const isEntry = (entry) => (where) =>
  where.and(['stageId', ...ORDER].map((key) => where(key, '=', entry[key])));
const placeOf = (stage, date) => ({
  companyId: stage.companyId,
  projectId: stage.projectId,
  stageId: stage.id,
  date,
});

export async function lastEntryOf(db, stageId) {
  const [entry] = await selectLastBefore(db, { stageId, day: AFTER_ANY_DAY });
  return entry;
}

async function settle(db, tally, stage, day) {
  const worthAt = (progressPct) => productionValue({ contractValue: stage.contractValue, progressPct });
  let [previous] = await selectLastBefore(db, { stageId: stage.id, day });
  for (const entry of await selectFrom(db, { stageId: stage.id, day })) {
    const fromPct = previous?.newPct ?? 0;
    const production = worthAt(entry.newPct) - worthAt(fromPct);
    if (fromPct !== entry.fromPct || production !== entry.production) {
      await db.updateTable('progress').set({ fromPct, production }).where(isEntry(entry)).execute();
      tally.add(placeOf(stage, entry.date), { production: production - entry.production });
    }
    previous = entry;
  }
  await updateRow(db, 'stages', stage.id, {
    progressPct: previous?.newPct ?? 0,
    progressDate: previous?.date ?? null,
  });
}

/**
 * Applies `{ stage, before, after }` changes, at most one for each stage. `before` is a stored entry to remove, and
 * `after` is `{ id, date, createdAt, newPct, reportId?, lineId? }` to add. With neither, the whole stage is
 * settled again, as a new contract value requires. Callers check the stages' locks.
 */
export async function changeProgress({ db }, changes) {
  const tally = new Tally();
  for (const { stage, before, after } of changes) {
    if (before) {
      await db.deleteFrom('progress').where(isEntry(before)).execute();
      tally.add(placeOf(stage, before.date), before, -1);
    }
    if (after) {
      await db
        .insertInto('progress')
        .values({ ...after, stageId: stage.id, fromPct: 0, production: 0 })
        .execute();
    }
    const [firstDay = BEFORE_ANY_DAY] = [before?.date, after?.date].filter(Boolean).sort();
    await settle(db, tally, stage, firstDay);
  }
  await tally.save(db);
}
