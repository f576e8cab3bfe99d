/**
 * Mailing a code, and checking one. A code belongs to the device that asked for it, so that nobody else can
 * replace it or use up its tries.
 */
import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { LIMITS } from '#rules';

import { deviceOf } from '../access/devices.js';
import { countCodeRequest, guessEmailCode } from '../access/guesses.js';
import { hashOf } from '../access/secrets.js';
import { liveCompanies } from '../books/leftovers.js';
import { Answer } from '../http/answers.js';
import { wordsIn } from '../words.js';
import { userByEmail } from './users.js';

function codeMail(code, language) {
  const t = wordsIn(language);
  const subject = t('mail.codeSubject');
  return {
    subject,
    text: `${subject}\n\n${code}\n\n${t('mail.codeAdvice', { minutes: LIMITS.emailCodeMinutes })}\n`,
  };
}

export const DEFAULT_LANGUAGE = 'en';

const slotOf = ({ request }, email) => hashOf(`${email} ${deviceOf(request)}`);
const exists = async (query) =>
  Boolean(
    await query
      .select(sql`1`.as('found'))
      .limit(1)
      .executeTakeFirst(),
  );

/** Until it has its company, a server that takes only one must still let the first owner in. */
const isClosed = async ({ db, settings }) => settings.newCompanies === 'first' && exists(liveCompanies(db));

async function isExpected({ db, now }, email) {
  const members = db.selectFrom('memberships').innerJoin('users', 'users.id', 'memberships.userId');
  const invites = db.selectFrom('invites').where('status', '=', 'open').where('expiresAt', '>', now);
  return (await exists(members.where('email', '=', email))) || exists(invites.where('email', '=', email));
}

async function mailCode(call, { email, language }) {
  const { db, now } = call;
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  // Sent before it is stored, so that a mail which fails leaves the earlier code working.
  await call.mail.send({ to: email, ...codeMail(code, language) });

  const expiresAt = new Date(Date.parse(now) + LIMITS.emailCodeMinutes * 60_000).toISOString();
  const pending = { codeHash: hashOf(`${email} ${code}`), tries: 0, expiresAt };
  await db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('emailCodes')
    .values({ id: slotOf(call, email), email, ...pending })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(pending))
    .execute();
}

/** `isOwnAddress` is for a signed-in user who has proven theirs, and who gets a code on any server. */
export async function requestCode(call, { email, language, isOwnAddress = false }) {
  await countCodeRequest(call, email);
  const membersOnly = !isOwnAddress && (await isClosed(call));
  if (membersOnly && !(await isExpected(call, email))) {
    // With the mail server down this fails as a member's request does, so the answer tells nobody apart.
    await call.mail.reach();
  } else {
    const spoken = language ?? (await userByEmail(call.db, email))?.language ?? DEFAULT_LANGUAGE;
    await mailCode(call, { email, language: spoken });
  }
  return new Answer(202, { sendsMail: call.mail.isSent, membersOnly: membersOnly || undefined });
}

/** Whether the code is right. One that is wrong counts as a guess, and uses one of the code's tries. */
export function isRightCode(call, { email, code }) {
  const id = slotOf(call, email);
  return guessEmailCode(call, email, async () => {
    const pending = await call.db
      .updateTable('emailCodes')
      .set({ tries: sql`tries + 1` })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    const isLive = pending?.tries <= LIMITS.emailCodeTries && pending.expiresAt > call.now;
    return isLive && pending.codeHash === hashOf(`${email} ${code}`);
  });
}

/** Call it in the write that the code allows, so that a refusal leaves it unspent. True for only one such write. */
export async function spendCode(call, { email, code }) {
  const matching = { id: slotOf(call, email), codeHash: hashOf(`${email} ${code}`) };
  const spent = call.db.deleteFrom('emailCodes').where((where) => where.and(matching));
  return Boolean(await spent.returning('id').executeTakeFirst());
}
