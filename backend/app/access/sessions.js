/** Sign-in tokens. Only their hashes are stored, and each request looks its caller up afresh. */
import { randomBytes, randomUUID } from 'node:crypto';

import { LIMITS } from '#rules';

import { prepared } from '../database/queries.js';
import { rooms } from '../rooms.js';
import { deviceNameOf, rememberDevice } from './devices.js';
import { hashOf } from './secrets.js';

const LAPSE_MS = LIMITS.signInIdleDays * 86_400_000;
const USE_NOTED_EVERY_MS = 3_600_000;

/** A sign-in that was last used before this instant has lapsed. */
export const lapsedBefore = (now) => new Date(Date.parse(now) - LAPSE_MS).toISOString();

const selectMember = prepared((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', 'memberships.userId', 'users.id')
    .select(['sessions.id as sessionId', 'users.id as userId', 'displayName', 'companyId', 'role'])
    .select(['claim', 'lastUsedAt'])
    .where('sessions.id', '=', $.sessionId),
);

/** `{ sessionId, userId, displayName, claim, lastUsedAt, companyId, role }`, the last two null outside a company. */
export async function memberOfSession({ db, now }, sessionId) {
  const [member] = await selectMember(db, { sessionId });
  return member?.lastUsedAt >= lapsedBefore(now) ? member : undefined;
}

export const findMember = async (call, token) =>
  typeof token === 'string' ? memberOfSession(call, hashOf(token)) : undefined;

/** Keeps a sign-in from lapsing, and its device known and named, with one write an hour at most. */
export async function noteUse(call, { sessionId, userId, lastUsedAt }) {
  if (Date.parse(call.now) - Date.parse(lastUsedAt) < USE_NOTED_EVERY_MS) return;
  await call.db.transaction().execute(async (db) => {
    const stillThere = await db
      .updateTable('sessions')
      .set(({ fn, val }) => ({
        lastUsedAt: call.now,
        deviceName: fn.coalesce('deviceName', val(deviceNameOf(call))),
      }))
      .where('id', '=', sessionId)
      .returning('id')
      .executeTakeFirst();
    if (stillThere) await rememberDevice({ ...call, db }, userId);
  });
}

/** Gives the new session's token. */
export async function startSession({ db, now }, userId, { deviceName = null, byCode = false } = {}) {
  const token = randomBytes(32).toString('base64url');
  const session = { id: hashOf(token), publicId: randomUUID(), userId, deviceName, byCode: Number(byCode) };
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('lastUsedAt', '<', lapsedBefore(now))
    .execute();
  await db
    .insertInto('sessions')
    .values({ ...session, createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** Ends the sessions for which `condition` holds, closes their sockets after the commit, and gives their number. */
export async function endSessionsWhere(call, condition) {
  const ended = await call.db.deleteFrom('sessions').where(condition).returning('id').execute();
  for (const { id } of ended) call.afterCommit(() => call.live.drop(rooms.session(id)));
  return ended.length;
}

/** Ends a user's sessions, but for `keptId`. */
export const endSignIns = (call, userId, keptId = '') =>
  endSessionsWhere(call, (where) => where('userId', '=', userId).and('id', '!=', keptId));
