/** User rows, how they are answered, and the sign-in that every way in ends with. */
import { randomUUID } from 'node:crypto';

import { LIMITS } from '#rules';

import { deviceNameOf, rememberDevice } from '../access/devices.js';
import { startSession } from '../access/sessions.js';

export function userAnswer({ id, email, displayName, language, pushToken, passwordHash, claim, createdAt }) {
  const [hasPassword, needsClaim] = [passwordHash !== null, claim !== null];
  return { id, email, displayName, language, pushToken, hasPassword, needsClaim, createdAt };
}

export const userByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** The new row, or nothing if the address already has an account. */
export function addUser({ db, now }, user) {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), createdAt: now, ...user })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** The same for someone who has given nothing but a proven address. */
export function addProvenUser(call, { email, language }) {
  const displayName = email.split('@')[0].slice(0, LIMITS.nameLength);
  return addUser(call, { email, displayName, language, emailProvenAt: call.now });
}

/** Signs the user in on the calling device, and gives `{ token, user }`. */
export async function enter(call, user, { byCode = false } = {}) {
  await rememberDevice(call, user.id);
  const token = await startSession(call, user.id, { deviceName: deviceNameOf(call), byCode });
  return { token, user: userAnswer(user) };
}
