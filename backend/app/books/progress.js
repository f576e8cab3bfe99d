/**
 * Each step of a stage's progress holds the production value that it adds to the one before, so a change settles
 * only the steps from its day on, and moves the totals by the difference.
 */
import { productionValue, PROGRESS, STAGE } from '#rules';

import { rowById } from '../access/records.js';
import { prepared, updateRow } from '../database/queries.js';
import { edits, placesOf } from './places.js';

const ORDER = ['date', 'createdAt', 'id'];
const BEFORE_ANY_DAY = '';

/** A stage's steps in their order, or with 'desc' the last first. */
export const stepsOf = (db, stageId, direction = 'asc') =>
  ORDER.reduce(
    (query, column) => query.orderBy(column, direction),
    db.selectFrom('progress').selectAll().where('stageId', '=', stageId),
  );
const selectFrom = prepared((db, $) => stepsOf(db, $.stageId).where('date', '>=', $.day));
const selectLastBefore = prepared((db, $) =>
  stepsOf(db, $.stageId, 'desc').where('date', '<', $.day).limit(1),
);

async function settleStage(db, tally, stageId, day) {
  const { projectId, contractValue } = await rowById(db, 'stages', stageId);
  const worthAt = (progressPct) => productionValue({ contractValue, progressPct });
  let [previous] = await selectLastBefore(db, { stageId, day });
  for (const step of await selectFrom(db, { stageId, day })) {
    const fromPct = previous?.newPct ?? 0;
    const production = worthAt(step.newPct) - worthAt(fromPct);
    if (fromPct !== step.fromPct || production !== step.production) {
      const isStep = (where) => where.and(PROGRESS.key.map((column) => where(column, '=', step[column])));
      await db.updateTable('progress').set({ fromPct, production }).where(isStep).execute();
      tally.add({ projectId, stageId, date: step.date }, { production: production - step.production });
    }
    previous = step;
  }
  await updateRow(db, 'stages', stageId, {
    progressPct: previous?.newPct ?? 0,
    progressDate: previous?.date ?? null,
  });
}

/** A corrected contract value restates all of its stage's steps. */
export async function settleProgress(db, tally, changes) {
  const firstDays = new Map();
  for (const change of changes) {
    const isRestated = change.kind === STAGE && edits(change, 'contractValue');
    if (change.kind !== PROGRESS && !isRestated) continue;
    for (const { stageId, date = BEFORE_ANY_DAY } of placesOf(change))
      if (!firstDays.has(stageId) || date < firstDays.get(stageId)) firstDays.set(stageId, date);
  }
  for (const [stageId, day] of firstDays) await settleStage(db, tally, stageId, day);
}
