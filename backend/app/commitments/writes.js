/** Placing, editing, closing and deleting orders and subcontracts. */
import { COMMITMENT, commitmentChangesSchema, EXPENSE } from '#rules';

import { findOpenStageOf } from '../access/projects.js';
import { newRecord } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { deleteOfKind } from '../books/deletions.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, findOfKind, refuseUnlessAuthor, valuesOf } from '../books/records.js';
import { changesFrom } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { filesNamed } from '../media/attachments.js';
import { readCommitment } from './reads.js';

const billsOf = (db, { id }) => db.selectFrom('costs').selectAll().where('commitmentId', '=', id).execute();

async function create(call) {
  const values = { ...newRecord(call, call.body.id), ...valuesOf(COMMITMENT, call.body), billed: 0 };
  await findOpenStageOf(call, values);
  const files = await filesNamed(call, call.body.attachmentIds);
  await changeBooks(call, [{ kind: COMMITMENT, values, files }]);
  return readCommitment(call, values.id);
}

export const createCommitment = (call) => createOfKind(call, COMMITMENT, { create, read: readCommitment });

/** Any manager may close it or open it again. Its bills are on its stage, so with any it stays there. */
async function change(call, fields) {
  const before = await findOfKind(call, COMMITMENT, call.params.id);
  const values = changesFrom(before, valuesOf(COMMITMENT, fields));
  const { status, ...edited } = values;
  if (Object.keys(edited).length > 0 || fields.attachmentIds) refuseUnlessAuthor(call, before);
  for (const place of [before, { ...before, ...values }]) await findOpenStageOf(call, place);
  if (values.stageId && (await billsOf(call.db, before)).length > 0)
    throw new Refusal('commitment_has_bills', { field: 'stageId' });
  const files = fields.attachmentIds && (await filesNamed(call, fields.attachmentIds, before));
  await changeBooks(call, [{ kind: COMMITMENT, before, values, files }]);
}

export const changeCommitment = (call) =>
  editOnce(call, COMMITMENT, { schema: commitmentChangesSchema, change, read: readCommitment });

/** Its bills stay, as ordinary expenses. */
export const deleteCommitment = (call) =>
  deleteOfKind(call, COMMITMENT, async (before) => {
    const bills = await billsOf(call.db, before);
    const released = bills.map((bill) => ({ kind: EXPENSE, before: bill, values: { commitmentId: null } }));
    await changeBooks(call, [{ kind: COMMITMENT, before }, ...released]);
  });
