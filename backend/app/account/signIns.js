/** Seeing and ending sign-ins: one's own, and for the owner a member's. */
import { findRecord } from '../access/records.js';
import { endSessionsWhere, endSignIns, lapsedBefore } from '../access/sessions.js';
import { Refusal } from '../http/answers.js';
import { writeInAccount } from '../http/mount.js';
import { pageOf } from '../http/paging.js';

export function listSignIns({ db, member, query, now }) {
  const sessions = db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', member.userId)
    .where('lastUsedAt', '>=', lapsedBefore(now));
  const present = (rows) =>
    rows.map(({ id, publicId, deviceName, createdAt, lastUsedAt }) => ({
      id: publicId,
      deviceName,
      createdAt,
      lastUsedAt,
      current: id === member.sessionId,
    }));
  return pageOf(sessions, query, { keys: ['createdAt', 'publicId'] }, present);
}

export async function endOwnSignIn(call) {
  const named = (where) => where.and({ userId: call.member.userId, publicId: call.params.id });
  if ((await writeInAccount(call, (write) => endSessionsWhere(write, named))) === 0)
    throw new Refusal('not_found');
}

/** An owner who names themselves keeps the sign-in from which they ask. */
export async function signOutMember(call) {
  const { userId } = await findRecord(call, 'memberships', call.params.id);
  await endSignIns(call, userId, call.member.sessionId);
}
