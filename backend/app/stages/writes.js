/** Creating, editing, ordering and deleting stages. */
import { LIMITS } from '#rules';

import { findProject } from '../access/projects.js';
import { createOnce, findRecord, keepDeleted, newRecord, refuseProjectChange } from '../access/records.js';
import { settleAlerts } from '../books/alerts.js';
import { lockCurrencyIfPriced } from '../books/currency.js';
import { changeProgress } from '../books/progress.js';
import { changesFrom, insertRows, updateRow } from '../database/queries.js';
import { hintProject } from '../hints.js';
import { inCents } from '../http/amounts.js';
import { Refusal } from '../http/answers.js';
import { readStage } from './reads.js';

const FIGURES = ['contractValue', 'budget'];
const PAST_THE_LAST = 2_000_000_000;

async function ordersIn(db, projectId) {
  const stages = await db.selectFrom('stages').select('order').where('projectId', '=', projectId).execute();
  return stages.map((stage) => stage.order);
}

/** Moves the stages between two places by one, towards the place that a stage is leaving. */
function shiftBetween(db, projectId, { from = PAST_THE_LAST, to = PAST_THE_LAST }) {
  return db
    .updateTable('stages')
    .set((stage) => ({ order: stage('order', from < to ? '-' : '+', 1) }))
    .where('projectId', '=', projectId)
    .where((where) => where.between('order', Math.min(from, to), Math.max(from, to)))
    .execute();
}

async function makeRoom(db, projectId, move) {
  if ((await ordersIn(db, projectId)).includes(move.to)) await shiftBetween(db, projectId, move);
}

export function createStage(call) {
  return createOnce(call, {
    table: 'stages',
    repeat: ({ id }) => readStage(call, id),
    async create() {
      const { id, order, ...fields } = inCents(call.body, ...FIGURES);
      await findProject(call, fields.projectId);
      const orders = await ordersIn(call.db, fields.projectId);
      const max = LIMITS.stagesPerProject;
      if (orders.length >= max) throw new Refusal('too_many_stages', { details: { max } });

      const stage = { ...newRecord(call, id), ...fields, order: order ?? Math.max(0, ...orders) + 1 };
      await makeRoom(call.db, stage.projectId, { to: stage.order });
      await insertRows(call.db, 'stages', [{ ...stage, progressPct: 0, status: 'open', alertLevel: 0 }]);
      await lockCurrencyIfPriced(call, stage);
      await hintProject(call, stage.projectId);
      return readStage(call, stage.id);
    },
  });
}

export async function changeStage(call) {
  const stage = await findRecord(call, 'stages', call.params.id);
  refuseProjectChange(stage, call.body);
  const changes = changesFrom(stage, {
    ...inCents(call.body, ...FIGURES),
    order: call.body.order ?? stage.order,
  });
  const field = FIGURES.find((figure) => figure in changes);
  if (field && stage.status === 'finalized') throw new Refusal('stage_finalized', { field });

  if ('order' in changes) await makeRoom(call.db, stage.projectId, { from: stage.order, to: changes.order });
  await updateRow(call.db, 'stages', stage.id, changes);
  if ('contractValue' in changes) await changeProgress(call, [{ stage: { ...stage, ...changes } }]);
  if ('budget' in changes) await settleAlerts(call, stage.projectId, [stage.id]);
  await lockCurrencyIfPriced(call, changes);
  await hintProject(call, stage.projectId);
  return readStage(call, stage.id);
}

export async function deleteStage(call) {
  const { db } = call;
  const stage = await findRecord(call, 'stages', call.params.id);
  for (const table of ['progress', 'costs', 'invoices']) {
    const records = db.selectFrom(table).select('id').where('stageId', '=', stage.id);
    if (await records.limit(1).executeTakeFirst()) throw new Refusal('stage_has_records');
  }
  await db.deleteFrom('stages').where('id', '=', stage.id).execute();
  await db.deleteFrom('totals').where('scopeId', '=', stage.id).execute();
  await shiftBetween(db, stage.projectId, { from: stage.order });
  await keepDeleted(db, stage);
  await hintProject(call, stage.projectId);
}
