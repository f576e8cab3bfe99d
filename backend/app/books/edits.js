/**
 * An edit is laid over what is stored, and applied once however often it is sent. Each is remembered with its time and
 * the values that it touched, so that one sent again after a restore can leave later work alone.
 */
import { randomUUID } from 'node:crypto';

import pick from 'lodash/pick.js';

import { editBetween, editSparing, mergeEdit, toWire, valuesTouchedBy } from '#rules';

import { deletionsOf } from '../access/records.js';
import { insertIfNew, prepared } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { accepted } from '../http/accepting.js';
import { refuseOtherCurrency } from './currency.js';

const selectEdit = prepared((db, $) =>
  db.selectFrom('edits').selectAll().where('id', '=', $.id).where('createdBy', '=', $.createdBy),
);

function editRow({ member, now }, { id, recordId, createdAt = now, touched = [], replaced = [] }) {
  const lists = { touched: JSON.stringify(touched), replaced: JSON.stringify(replaced) };
  return { id, recordId, createdAt, createdBy: member.userId, companyId: member.companyId, ...lists };
}

/** Remembers `edits`, and as applied those that the call's body `supersedes`. */
export async function rememberEdits(call, recordId, edits = []) {
  const all = [...edits, ...(call.body.supersedes ?? []).map((id) => ({ id }))];
  for (const edit of all) await insertIfNew(call.db, 'edits', editRow(call, { ...edit, recordId }));
}

/** Remembers an edit that reached this record by another's route. */
export async function rememberEditOf(call, recordId, edit) {
  const row = editRow(call, { id: randomUUID(), recordId, touched: valuesTouchedBy(edit) });
  await insertIfNew(call.db, 'edits', row);
}

/** The values of the route's record that were edited after this instant. */
export async function touchedSince({ db, params }, instant) {
  const later = db
    .selectFrom('edits')
    .select('touched')
    .where('recordId', '=', params.id)
    .where('createdAt', '>', instant);
  return (await later.execute()).flatMap(({ touched }) => JSON.parse(touched));
}

/** A device gives up on a record that was deleted, but waits for one that a restore took. */
async function refuseIfDeleted({ db, member, params }) {
  const deletions = await deletionsOf(db, params.id);
  if (deletions.some(({ companyId }) => companyId === member.companyId)) throw new Refusal('deleted');
}

/**
 * Answers the call's PATCH. `read(call, id)` gives the record as it is answered, and `change(call, fields,
 * replaced)` checks and stores the fields as they are to be. A repeat meets none of those checks, having passed them.
 */
export async function editOnce(call, kind, { schema, read, change }) {
  const { db, member, params } = call;
  const { editId, supersedes: _, resentFrom, ...sent } = call.body;
  const record = await read(call, params.id).catch(async (error) => {
    if (editId && error.code === 'not_found') await refuseIfDeleted(call);
    throw error;
  });
  const [earlier] = editId ? await selectEdit(db, { id: editId, createdBy: member.userId }) : [];
  if (earlier) return { ...record, replaced: JSON.parse(earlier.replaced), editedAt: earlier.createdAt };

  refuseOtherCurrency(call, kind);
  const stored = toWire(kind, record, member);
  const asEdit = sent.before
    ? sent
    : (editBetween(stored, pick(sent, Object.keys(kind.sent))) ?? { before: {} });
  const edit = resentFrom ? editSparing(asEdit, await touchedSince(call, resentFrom)) : asEdit;
  const merged = sent.before || resentFrom ? mergeEdit(stored, edit) : undefined;
  const replaced = merged?.replaced;
  // Two people's lines together may be more than a list takes.
  await change(call, merged ? accepted(schema, merged.changes, call.today) : sent, replaced);

  const createdAt = resentFrom && resentFrom < call.now ? resentFrom : call.now;
  await rememberEdits(call, params.id, [
    { id: editId ?? randomUUID(), createdAt, touched: valuesTouchedBy(edit), replaced },
  ]);
  return { ...(await read(call, params.id)), replaced, ...(editId && { editedAt: createdAt }) };
}
