/** Logging, editing and deleting expenses. */
import { findOpenStageOf } from '../access/projects.js';
import { createOnce, findRecord, newRecord } from '../access/records.js';
import { findChangeableCost } from '../books/changeable.js';
import { changeCosts } from '../books/costs.js';
import { named } from '../books/named.js';
import { insertRows, rowsIn } from '../database/queries.js';
import { inCents } from '../http/amounts.js';
import { Refusal } from '../http/answers.js';
import { releaseFiles } from '../media/claims.js';
import { expenseAnswer, readExpense } from './reads.js';

/** Attaches the company's uploads in this order, and gives their rows. */
async function attach({ db, company }, expenseId, mediaIds) {
  if (mediaIds.length === 0) return [];
  const files = await rowsIn(
    db.selectFrom('media').selectAll().where('companyId', '=', company.id),
    'id',
    mediaIds,
  );
  if (files.length < mediaIds.length) throw new Refusal('unknown_attachment', { field: 'attachmentIds' });
  const attachments = mediaIds.map((mediaId, position) => ({ expenseId, mediaId, position }));
  await insertRows(db, 'attachments', attachments);
  return mediaIds.map((id) => files.find((file) => file.id === id));
}

async function detachAll(db, expenseId) {
  const detached = db.deleteFrom('attachments').where('expenseId', '=', expenseId);
  return (await detached.returning('mediaId').execute()).map((attachment) => attachment.mediaId);
}

/** The change by which a report's cost line stays, and no longer counts. */
async function replaceLine(call, costLineId, expense) {
  const line = await findRecord(call, 'costs', costLineId, { kind: 'cost_line', field: 'costLineId' });
  if (line.projectId !== expense.projectId) throw new Refusal('project_fixed', { field: 'projectId' });
  if (line.expenseId) throw new Refusal('already_converted', { field: 'costLineId' });
  if (line.stageId) await findOpenStageOf(call, line);
  return { before: line, after: { ...line, expenseId: expense.id } };
}

export function createExpense(call) {
  return createOnce(call, {
    table: 'costs',
    kind: 'expense',
    repeat: ({ id }) => readExpense(call, id),
    async create() {
      const { id, attachmentIds, costLineId, ...fields } = inCents(call.body, 'amount');
      const stage = await findOpenStageOf(call, fields);
      const after = { ...newRecord(call, id), ...fields, kind: 'expense' };
      const replaced = costLineId ? [await replaceLine(call, costLineId, after)] : [];
      const [expense] = await changeCosts(call, [{ after }, ...replaced]);
      return expenseAnswer(named(expense, call, stage), await attach(call, expense.id, attachmentIds));
    },
  });
}

export async function changeExpense(call) {
  const before = await findChangeableCost(call, 'expense', 'edited');
  const { attachmentIds, ...changes } = inCents(call.body, 'amount');
  await changeCosts(call, [{ before, after: { ...before, ...changes } }]);
  if (attachmentIds) {
    await detachAll(call.db, before.id);
    await attach(call, before.id, attachmentIds);
  }
  return readExpense(call, before.id);
}

export async function deleteExpense(call) {
  const before = await findChangeableCost(call, 'expense', 'deleted');
  await releaseFiles(call, await detachAll(call.db, before.id));
  await changeCosts(call, [{ before }]);
}
