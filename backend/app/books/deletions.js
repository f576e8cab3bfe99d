/** Deletions that come from a device's outbox: they may overtake their record, or be sent again after a restore. */
import { canChangeRecord } from '#rules';

import { deletionsOf, keepDeleted, newRecord, rowById } from '../access/records.js';
import { Refusal } from '../http/answers.js';
import { touchedSince } from './edits.js';
import { findChangeable } from './records.js';

/** The record may still be on its way, or this may be a repeat. Either way it must end up deleted. */
export async function deleteAbsent(call, id) {
  const earlier = (await deletionsOf(call.db, id)).find((deletion) => deletion.arrived);
  const authorId = call.query?.author;
  // Only a deletion in its author's name keeps the record out.
  const author = authorId && canChangeRecord(call.member, authorId) && { createdBy: authorId };
  if (!earlier) await keepDeleted(call.db, { ...newRecord(call, id), ...author }, { arrived: 0 });
  else if (earlier.companyId !== call.company.id) throw new Refusal('not_found');
}

export async function refuseIfEditedSince(call, details) {
  const { resentFrom } = call.query;
  if (resentFrom && (await touchedSince(call, resentFrom)).length > 0)
    throw new Refusal('stale_edit', { details });
}

/** Answers the call's DELETE of a cost with `remove(row)`. With `author`, the cost need not have arrived. */
export async function deleteOfKind(call, kind, remove) {
  const { db, params, query } = call;
  if (query.author && !(await rowById(db, kind.table, params.id))) return deleteAbsent(call, params.id);
  const before = await findChangeable(call, kind);
  await refuseIfEditedSince(call);
  await remove(before);
}
