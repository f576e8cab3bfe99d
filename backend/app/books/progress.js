/**
 * A stage's worth moves in steps: when its progress does, and when a change order is approved. Each step holds the
 * production value that it adds, so a change settles only the steps from its day on, and moves the totals by the
 * difference.
 */
import sortBy from 'lodash/sortBy.js';

import { CHANGE_ORDER, productionValue, PROGRESS, STAGE, sumOf } from '#rules';

import { rowById } from '../access/records.js';
import { prepared, updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { edits, placesOf } from './places.js';

const ORDER = ['date', 'createdAt', 'id'];
const BEFORE_ANY_DAY = '';

/** A stage's steps of progress in their order, or with 'desc' the last first. */
export const stepsOf = (db, stageId, direction = 'asc') =>
  ORDER.reduce(
    (query, column) => query.orderBy(column, direction),
    db.selectFrom('progress').selectAll().where('stageId', '=', stageId),
  );
const selectFrom = prepared((db, $) => stepsOf(db, $.stageId).where('date', '>=', $.day));
const selectLastBefore = prepared((db, $) =>
  stepsOf(db, $.stageId, 'desc').where('date', '<', $.day).limit(1),
);
// The dearest first, so that a day's reductions never dip below zero on their way.
const selectApprovalsFrom = prepared((db, $) =>
  db
    .selectFrom('changeOrders')
    .select(['id', 'approvedOn as date', 'price', 'production'])
    .where('stageId', '=', $.stageId)
    .where('approvedOn', '>=', $.day)
    .orderBy('price', 'desc')
    .orderBy('id'),
);

function updateStep(db, step, values) {
  if ('price' in step) return updateRow(db, 'changeOrders', step.id, { production: values.production });
  const isStep = (where) => where.and(PROGRESS.key.map((column) => where(column, '=', step[column])));
  return db.updateTable('progress').set(values).where(isStep).execute();
}

async function settleStage(db, tally, stageId, day) {
  const stage = await rowById(db, 'stages', stageId);
  if (!stage) return;
  const approvals = await selectApprovalsFrom(db, { stageId, day });
  const [earlier] = await selectLastBefore(db, { stageId, day });
  const reported = await selectFrom(db, { stageId, day });

  let contractValue = stage.contractValue - sumOf(approvals, ({ price }) => price);
  let progressPct = earlier?.newPct ?? 0;
  for (const step of sortBy([...approvals, ...reported], 'date')) {
    if (contractValue < 0) throw new Refusal('change_below_zero');
    const [fromPct, worth] = [progressPct, productionValue({ contractValue, progressPct })];
    contractValue += step.price ?? 0;
    progressPct = step.newPct ?? progressPct;
    const production = productionValue({ contractValue, progressPct }) - worth;
    if (production === step.production && fromPct === (step.fromPct ?? fromPct)) continue;
    await updateStep(db, step, { fromPct, production });
    tally.add(
      { projectId: stage.projectId, stageId, date: step.date, isOpening: step.isOpening },
      { production: production - step.production },
    );
  }
  await updateRow(db, 'stages', stageId, {
    progressPct,
    progressDate: (reported.at(-1) ?? earlier)?.date ?? null,
  });
}

/** A new contract value settles all of its stage's steps. Where a change order explains it, the earlier ones stay. */
export async function settleProgress(db, tally, changes) {
  const firstDays = new Map();
  for (const change of changes) {
    const isRestated = change.kind === STAGE && edits(change, 'contractValue');
    if (![PROGRESS, CHANGE_ORDER].includes(change.kind) && !isRestated) continue;
    for (const { stageId, date = BEFORE_ANY_DAY } of placesOf(change))
      if (!firstDays.has(stageId) || date < firstDays.get(stageId)) firstDays.set(stageId, date);
  }
  for (const [stageId, day] of firstDays) await settleStage(db, tally, stageId, day);
}
