/** Recording, editing and deleting change orders. Any manager may, as with stages. */
import { CHANGE_ORDER, changeOrderChangesSchema, STAGE } from '#rules';

import { findOpenStageOf } from '../access/projects.js';
import { newRecord, refuseProjectChange, rowById } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { stageHasRecords } from '../books/deleting.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, findOfKind, valuesOf } from '../books/records.js';
import { Refusal } from '../http/answers.js';
import { filesNamed } from '../media/attachments.js';
import { addStage, removeStage } from '../stages/writes.js';
import { repricings } from './approval.js';
import { readChangeOrder } from './reads.js';

const ACTION_OF = { approved: 'approved', rejected: 'rejected', pending: 'reopened' };

/** Each change of status is logged, and so is an approval from the start, which moves figures that were there before. */
function actionOf(before, { status }) {
  return (before ? before.status !== status : status === 'approved') && ACTION_OF[status];
}

async function save(call, { before, values, files }) {
  const order = { ...before, ...values };
  const approvedOn = order.status === 'approved' ? (order.approvedOn ?? call.today) : null;
  const following = await repricings(call.db, before, { ...order, approvedOn });
  const change = { kind: CHANGE_ORDER, before, values: { ...values, approvedOn }, files };
  await changeBooks(call, [change, ...following], { action: actionOf(before, order) });
}

async function create(call) {
  const values = { ...newRecord(call, call.body.id), ...valuesOf(CHANGE_ORDER, call.body) };
  const { projectId, stageId, title } = values;
  const stage = stageId
    ? await findOpenStageOf(call, values)
    : await addStage(call, { ...newRecord(call), projectId, name: title, contractValue: 0, budget: 0 });
  const files = await filesNamed(call, call.body.attachmentIds);
  await save(call, { values: { ...values, stageId: stage.id, hasOwnStage: Number(!stageId) }, files });
  return readChangeOrder(call, values.id);
}

export const createChangeOrder = (call) =>
  createOfKind(call, CHANGE_ORDER, { create, read: readChangeOrder });

/** Its own stage follows its title, unless that stage has been given another name. */
async function renameOwnStage(call, order, title) {
  const stage = await rowById(call.db, 'stages', order.stageId);
  if (order.hasOwnStage && title && stage.name === order.title)
    await changeBooks(call, [{ kind: STAGE, before: stage, values: { name: title } }]);
}

async function change(call, fields) {
  const before = await findOfKind(call, CHANGE_ORDER, call.params.id);
  const { stageId, ...values } = valuesOf(CHANGE_ORDER, fields);
  refuseProjectChange(before, values);
  if (stageId && stageId !== before.stageId) throw new Refusal('stage_fixed', { field: 'stageId' });
  const files = fields.attachmentIds && (await filesNamed(call, fields.attachmentIds, before));
  await renameOwnStage(call, before, values.title);
  await save(call, { before, values, files });
}

export const editChangeOrder = (call) =>
  editOnce(call, CHANGE_ORDER, { schema: changeOrderChangesSchema, change, read: readChangeOrder });

export async function deleteChangeOrder(call) {
  const { db } = call;
  const before = await findOfKind(call, CHANGE_ORDER, call.params.id);
  await changeBooks(call, [{ kind: CHANGE_ORDER, before }, ...(await repricings(db, before))]);
  const stage = await rowById(db, 'stages', before.stageId);
  const isUntouched = !stage.contractValue && !stage.budget && !(await stageHasRecords(db, stage.id));
  if (before.hasOwnStage && isUntouched) await removeStage(call, stage);
}
