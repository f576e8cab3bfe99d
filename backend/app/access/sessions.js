/** Sign-in tokens. Only their hashes are stored, and each request looks its caller up afresh. */
import { createHash, randomBytes } from 'node:crypto';

import { prepared } from '../database/queries.js';

export const hashOf = (secret) => createHash('sha256').update(secret).digest('base64url');

const selectMember = prepared((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', 'memberships.userId', 'users.id')
    .select(['sessions.id as sessionId', 'users.id as userId', 'displayName', 'companyId', 'role'])
    .where('sessions.id', '=', $.sessionId),
);

/** `{ sessionId, userId, displayName, companyId, role }`, the last two null outside a company. */
export async function findMember(db, token) {
  if (typeof token !== 'string') return undefined;
  const [member] = await selectMember(db, { sessionId: hashOf(token) });
  return member;
}

/** Gives the new session's token. */
export async function startSession({ db, now }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: hashOf(token), userId, createdAt: now })
    .execute();
  return token;
}

/** Ends a user's sessions, but for `keptId`, and gives their ids so that their sockets can be closed. */
export async function endSessions(db, userId, keptId = '') {
  const ended = db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptId);
  return (await ended.returning('id').execute()).map((session) => session.id);
}
