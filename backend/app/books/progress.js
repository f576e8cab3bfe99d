/**
 * A stage's worth moves in steps: when its progress does, and when a change order is approved. Each step holds the
 * production value that it adds, so a change settles only the steps that it can reach, and moves the totals by the
 * difference.
 */
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { CHANGE_ORDER, productionValue, PROGRESS, STAGE, sumOf } from '#rules';

import { rowById } from '../access/records.js';
import { changesFrom, prepared, updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { edits, placesOf } from './places.js';

const ORDER = ['date', 'createdAt', 'id'];
const BEFORE_ANY_DAY = '';
const AFTER_ANY_DAY = '9999';

/** A stage's steps of progress in their order, or with 'desc' the last first. */
export const stepsOf = (db, stageId, direction = 'asc') =>
  ORDER.reduce(
    (query, column) => query.orderBy(column, direction),
    db.selectFrom('progress').selectAll().where('stageId', '=', stageId),
  );
const selectFrom = prepared((db, $) => stepsOf(db, $.stageId).where('date', '>=', $.day));
const selectOn = prepared((db, $) => stepsOf(db, $.stageId).where('date', '=', $.day));
const selectFirstAfter = prepared((db, $) =>
  stepsOf(db, $.stageId).where('date', '>', $.day).limit(sql.lit(1)),
);
const selectLastBefore = prepared((db, $) =>
  stepsOf(db, $.stageId, 'desc').where('date', '<', $.day).limit(sql.lit(1)),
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

const updateReported = prepared((db, $) =>
  db
    .updateTable('progress')
    .set({ fromPct: $.fromPct, production: $.production })
    .where((where) => where.and(pick($, PROGRESS.key))),
);

function updateStep(db, step, values) {
  if ('price' in step) return updateRow(db, 'changeOrders', step.id, { production: values.production });
  return updateReported(db, Object.assign(values, pick(step, PROGRESS.key)));
}

/** Progress on one day reaches only as far as the next step. A stage that `isRepriced` has all its later steps settled. */
async function settleFrom(db, tally, stage, { day, isRepriced }) {
  const stageId = stage.id;
  const approvals = await selectApprovalsFrom(db, { stageId, day });
  const [earlier] = await selectLastBefore(db, { stageId, day });
  const reported =
    isRepriced || approvals.length > 0
      ? await selectFrom(db, { stageId, day })
      : [...(await selectOn(db, { stageId, day })), ...(await selectFirstAfter(db, { stageId, day }))];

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
}

async function settleStage(db, tally, stageId, { days, isRepriced }) {
  const stage = await rowById(db, 'stages', stageId);
  if (!stage) return;
  const inOrder = [...days].sort();
  for (const day of isRepriced ? inOrder.slice(0, 1) : inOrder)
    await settleFrom(db, tally, stage, { day, isRepriced });
  const [last] = await selectLastBefore(db, { stageId, day: AFTER_ANY_DAY });
  const standing = { progressPct: last?.newPct ?? 0, progressDate: last?.date ?? null };
  await updateRow(db, 'stages', stageId, changesFrom(stage, standing));
}

/** A new contract value settles all of its stage's steps. Where a change order explains it, the earlier ones stay. */
export async function settleProgress(db, tally, changes) {
  const touched = new Map();
  for (const change of changes) {
    const isRepriced =
      change.kind === CHANGE_ORDER || (change.kind === STAGE && edits(change, 'contractValue'));
    if (change.kind !== PROGRESS && !isRepriced) continue;
    for (const { stageId, date = BEFORE_ANY_DAY } of placesOf(change)) {
      if (!touched.has(stageId)) touched.set(stageId, { days: new Set() });
      touched.get(stageId).days.add(date);
      touched.get(stageId).isRepriced ||= isRepriced;
    }
  }
  for (const [stageId, reach] of touched) await settleStage(db, tally, stageId, reach);
}
