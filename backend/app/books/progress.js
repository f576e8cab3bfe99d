/**
 * A stage's worth moves in steps: when its progress does, and when a change order is approved. Each step holds the
 * production value that it adds, so a change settles only the steps that it can reach, and moves the totals by the
 * difference.
 */
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { CHANGE_ORDER, productionValue, PROGRESS, STAGE, sumOf } from '#rules';

import { groupedBy, preparedRowsIn, updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { edits, placesOf } from './places.js';
import { store } from './storing.js';

const BEFORE_ANY_DAY = '';
const AFTER_ANY_DAY = '9999';

const inOrder = (steps, direction = 'asc') =>
  ['date', 'createdAt', 'id'].reduce(
    (query, column) => query.orderBy(`progress.${column}`, direction),
    steps,
  );

/** A stage's steps of progress in their order, or with 'desc' the last first. */
export const stepsOf = (db, stageId, direction) =>
  inOrder(db.selectFrom('progress').selectAll().where('stageId', '=', stageId), direction);

/** A subquery for a `column` of the stage's first step, or with 'desc' its last. */
const firstOfSteps = (db, column, direction) =>
  inOrder(db.selectFrom('progress').select(column).whereRef('stageId', '=', 'stages.id'), direction).limit(
    sql.lit(1),
  );

const selectStagesAround = preparedRowsIn(
  (db, day) =>
    db
      .selectFrom('stages')
      .select(['id', 'projectId', 'contractValue'])
      .select(firstOfSteps(db, 'newPct', 'desc').where('date', '<', day).as('pctBefore'))
      .select(firstOfSteps(db, 'date').where('date', '>', day).as('nextDay')),
  'id',
);

const selectSteps = preparedRowsIn(
  (db, firstDay, lastDay) =>
    inOrder(db.selectFrom('progress').selectAll().where('date', '>=', firstDay).where('date', '<=', lastDay)),
  'stageId',
);

// The dearest first, so that a day's reductions never dip below zero on their way.
const selectApprovalsFrom = preparedRowsIn(
  (db, day) =>
    db
      .selectFrom('changeOrders')
      .select(['id', 'stageId', 'approvedOn as date', 'price', 'production'])
      .where('approvedOn', '>=', day)
      .orderBy('price', 'desc')
      .orderBy('id'),
  'stageId',
);

const noteLastSteps = preparedRowsIn(
  (db) =>
    db.updateTable('stages').set({
      progressPct: db.fn.coalesce(firstOfSteps(db, 'newPct', 'desc'), sql.lit(0)),
      progressDate: firstOfSteps(db, 'date', 'desc'),
    }),
  'id',
);

/** Walks a stage's steps from some day on, and gives `{ before, after }` for each that no longer holds what it adds. */
function unsettledSteps(stage, approvals, reported) {
  const unsettled = [];
  let contractValue = stage.contractValue - sumOf(approvals, ({ price }) => price);
  let progressPct = stage.pctBefore ?? 0;
  for (const step of sortBy([...approvals, ...reported], 'date')) {
    if (contractValue < 0) throw new Refusal('change_below_zero');
    const [fromPct, worth] = [progressPct, productionValue({ contractValue, progressPct })];
    contractValue += step.price ?? 0;
    progressPct = step.newPct ?? progressPct;
    const production = productionValue({ contractValue, progressPct }) - worth;
    if (production !== step.production || fromPct !== (step.fromPct ?? fromPct))
      unsettled.push({ kind: PROGRESS, stage, before: step, after: { ...step, fromPct, production } });
  }
  return unsettled;
}

async function saveSteps(db, tally, steps) {
  for (const { stage, before, after } of steps) {
    const { date, isOpening, production } = after;
    tally.add(
      { projectId: stage.projectId, stageId: stage.id, date, isOpening },
      { production: production - before.production },
    );
    if ('price' in before) await updateRow(db, 'changeOrders', before.id, { production });
  }
  const reported = steps.filter(({ before }) => !('price' in before));
  if (reported.length > 0) await store(db, reported);
}

/**
 * Progress on one day reaches only as far as the next day that has any. A stage among `repricedIds` has all its later
 * steps settled. A report can have hundreds of lines, so its stages share their statements.
 */
async function settleFrom(db, tally, day, { stageIds, repricedIds }) {
  const approvalsOf = groupedBy(await selectApprovalsFrom(db, stageIds, day), 'stageId');
  const reachOf = ({ id, nextDay }) =>
    repricedIds.has(id) || approvalsOf(id).length > 0 ? AFTER_ANY_DAY : (nextDay ?? day);
  const byReach = groupBy(await selectStagesAround(db, stageIds, day), reachOf);
  for (const [lastDay, stages] of Object.entries(byReach)) {
    const ids = stages.map(({ id }) => id);
    const reportedOn = groupedBy(await selectSteps(db, ids, day, lastDay), 'stageId');
    const unsettled = stages.flatMap((stage) =>
      unsettledSteps(stage, approvalsOf(stage.id), reportedOn(stage.id)),
    );
    await saveSteps(db, tally, unsettled);
  }
}

/** A new contract value settles all of its stage's steps. Where a change order explains it, the earlier ones stay. */
export async function settleProgress(db, tally, changes) {
  const touched = [];
  const repricedIds = new Set();
  for (const change of changes) {
    const isRepriced =
      change.kind === CHANGE_ORDER || (change.kind === STAGE && edits(change, 'contractValue'));
    if (change.kind !== PROGRESS && !isRepriced) continue;
    for (const { stageId, date = BEFORE_ANY_DAY } of placesOf(change)) {
      touched.push({ stageId, date });
      if (isRepriced) repricedIds.add(stageId);
    }
  }
  const idsOf = (places) => places.map(({ stageId }) => stageId);
  const touchedOn = groupedBy(touched, 'date');
  for (const day of [...new Set(touched.map(({ date }) => date))].sort())
    await settleFrom(db, tally, day, { stageIds: idsOf(touchedOn(day)), repricedIds });
  await noteLastSteps(db, idsOf(touched));
}
