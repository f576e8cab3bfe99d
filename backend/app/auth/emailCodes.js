/** Signing in with a mailed code, which also proves the address and replaces a forgotten password. */
import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { LIMITS } from '#rules';

import { countAttempt, limitedGuess } from '../access/guesses.js';
import { endSessions, hashOf, startSession } from '../access/sessions.js';
import { updateRow } from '../database/queries.js';
import { Answer, Refusal } from '../http/answers.js';
import { rooms } from '../live.js';
import { codeMail } from './codeMail.js';
import { addUser, userAnswer, userByEmail } from './users.js';

const DEFAULT_LANGUAGE = 'en';

export async function requestCode(call) {
  const { db, body, now } = call;
  const { email } = body;
  await countAttempt(call, 'code request', email);

  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  const expiresAt = new Date(Date.parse(now) + LIMITS.emailCodeMinutes * 60_000).toISOString();
  const pending = { codeHash: hashOf(`${email} ${code}`), tries: 0, expiresAt };
  await db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('emailCodes')
    .values({ email, ...pending })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(pending))
    .execute();

  const language = body.language ?? (await userByEmail(db, email))?.language ?? DEFAULT_LANGUAGE;
  await call.mail.send({ to: email, ...codeMail(code, language) });
  return new Answer(202, { sendsMail: call.mail.isSent });
}

/** True for only one of several requests that bring the right code. */
async function spendCode({ db, body: { email, code }, now }) {
  const pending = await db
    .updateTable('emailCodes')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
  if (!pending || pending.tries > LIMITS.emailCodeTries || pending.expiresAt <= now) return false;
  const matching = { email, codeHash: hashOf(`${email} ${code}`) };
  const spent = db.deleteFrom('emailCodes').where((where) => where.and(matching));
  return Boolean(await spent.returning('email').executeTakeFirst());
}

/** Anyone could have signed up under an address that was not proven, so the first proof shuts them out. */
async function enterProven(call) {
  const { db, body, now } = call;
  const displayName = body.email.split('@')[0].slice(0, LIMITS.nameLength);
  const profile = { email: body.email, displayName, language: body.language ?? DEFAULT_LANGUAGE };
  const user =
    (await addUser(call, { ...profile, emailProvenAt: now })) ?? (await userByEmail(db, body.email));

  let endedIds = [];
  if (!user.emailProvenAt) {
    const proof = { emailProvenAt: now, passwordHash: null, pushToken: null };
    await updateRow(db, 'users', user.id, proof);
    Object.assign(user, proof);
    endedIds = await endSessions(db, user.id);
  }
  return { endedIds, token: await startSession(call, user.id), user: userAnswer(user) };
}

export async function verifyCode(call) {
  if (!(await limitedGuess(call, 'code', call.body.email, () => spendCode(call)))) {
    throw new Refusal('wrong_code', { field: 'code' });
  }
  const { endedIds, ...answer } = await call.db.transaction().execute((db) => enterProven({ ...call, db }));
  for (const sessionId of endedIds) call.live.drop(rooms.session(sessionId));
  return answer;
}
