/** Creating, editing, ordering and deleting stages. */
import { amountColumnsOf, LIMITS, STAGE, stageChangesSchema } from '#rules';

import { findProject, refuseIfFinalized } from '../access/projects.js';
import { newRecord, refuseProjectChange } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { stageHasRecords } from '../books/deleting.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, findOfKind, valuesOf } from '../books/records.js';
import { refuseBelowApproved } from '../changeOrders/approval.js';
import { changesFrom } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { readStage } from './reads.js';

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

/** A manager's own figure is shown with who gave it, and when. */
function signed({ member, today }, values) {
  if (values.expectedCost === undefined) return values;
  const isGiven = values.expectedCost !== null;
  return { ...values, expectedBy: isGiven ? member.userId : null, expectedOn: isGiven ? today : null };
}

export async function addStage(call, stage) {
  await findProject(call, stage.projectId);
  const orders = await ordersIn(call.db, stage.projectId);
  const max = LIMITS.stagesPerProject;
  if (orders.length >= max) throw new Refusal('too_many_stages', { details: { max } });

  const order = stage.order ?? Math.max(0, ...orders) + 1;
  await makeRoom(call.db, stage.projectId, { to: order });
  const values = { ...signed(call, stage), order, progressPct: 0, status: 'open', alertLevel: 0 };
  const [added] = await changeBooks(call, [{ kind: STAGE, values }]);
  return added;
}

async function create(call) {
  const { id } = await addStage(call, { ...newRecord(call, call.body.id), ...valuesOf(STAGE, call.body) });
  return readStage(call, id);
}

export const createStage = (call) => createOfKind(call, STAGE, { create, read: readStage });

async function change(call, fields) {
  const before = await findOfKind(call, STAGE, call.params.id);
  refuseProjectChange(before, fields);
  const values = changesFrom(before, valuesOf(STAGE, { ...fields, order: fields.order ?? before.order }));
  const figure = amountColumnsOf(STAGE).find((name) => name in values);
  if (figure) refuseIfFinalized(before, figure);
  await refuseBelowApproved(call.db, { stageId: before.id }, values);
  if ('order' in values) await makeRoom(call.db, before.projectId, { from: before.order, to: values.order });
  // Giving the same figure again says that it still holds.
  if (fields.expectedCost && before.status === 'open') values.expectedCost ??= before.expectedCost;
  await changeBooks(call, [{ kind: STAGE, before, values: signed(call, values) }]);
}

export const changeStage = (call) =>
  editOnce(call, STAGE, { schema: stageChangesSchema, change, read: readStage });

export async function removeStage(call, before) {
  await changeBooks(call, [{ kind: STAGE, before }]);
  await shiftBetween(call.db, before.projectId, { from: before.order });
}

export async function deleteStage(call) {
  const stage = await findOfKind(call, STAGE, call.params.id);
  if (await stageHasRecords(call.db, stage.id)) throw new Refusal('stage_has_records');
  await removeStage(call, stage);
}
