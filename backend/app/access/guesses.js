/**
 * Limits on guessing passwords and codes. They are kept in the database, so they hold across processes.
 * docs/accounts.md adds up what they let through in a year.
 */
import { sql } from 'kysely';

import { LIMITS } from '#rules';

import { Refusal } from '../http/answers.js';
import { acquaintanceWith, deviceOf, networkAddressOf } from './devices.js';
import { rowById } from './records.js';
import { hashOf } from './secrets.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const BURST = {
  max: LIMITS.wrongGuesses,
  windowMs: LIMITS.guessWindowMinutes * MINUTE_MS,
  code: 'too_many_guesses',
};
const BURST_PER_ADDRESS = { ...BURST, max: LIMITS.wrongGuessesPerAddress };
const CODES_IN_A_WEEK = {
  max: LIMITS.wrongEmailCodesPerWeek,
  windowMs: 7 * DAY_MS,
  code: 'email_codes_paused',
};
const INVITES_IN_A_DAY = {
  max: LIMITS.wrongInviteCodesPerDay,
  windowMs: DAY_MS,
  code: 'invite_codes_paused',
};

const LIMITS_BY_KIND = { password: [BURST], code: [BURST, CODES_IN_A_WEEK], 'code request': [BURST] };

/** Whoever once had the password may have made many devices known. Together they get this many devices' guesses. */
const DEVICES_TOGETHER = 4;

const subjectOf = (kind, email) => hashOf(`${kind} ${email}`);
const counter = (name, limit, subject = null) => ({
  ...limit,
  id: hashOf(`${name} ${limit.windowMs}`),
  subject,
});
const addressCounter = ({ request }, kind) =>
  counter(`${kind} from ${networkAddressOf(request)}`, BURST_PER_ADDRESS);

/**
 * An account has one allowance for each device that it knows, one for the networks that it knows, and one for
 * everybody else. The last two also share a looser one for their network address, across accounts.
 */
async function countersFor(call, kind, email) {
  const { isKnownDevice, isKnownNetwork } = await acquaintanceWith(call, email);
  const allowance = (holder, times = 1) =>
    LIMITS_BY_KIND[kind].map((limit) =>
      counter(`${kind} ${email} by ${holder}`, { ...limit, max: times * limit.max }, subjectOf(kind, email)),
    );
  return isKnownDevice
    ? [...allowance(deviceOf(call.request)), ...allowance('known devices', DEVICES_TOGETHER)]
    : [...allowance(isKnownNetwork ? 'known networks' : 'strangers'), addressCounter(call, kind)];
}

function tooMany({ now }, code, { resetAt }) {
  const retryAfterSeconds = Math.ceil((Date.parse(resetAt) - Date.parse(now)) / 1000);
  return new Refusal(code, { retryAfterSeconds });
}

async function refuseIfUsedUp(call, counters) {
  for (const { id, max, code } of counters) {
    const stored = await rowById(call.db, 'guesses', id);
    if (stored?.count >= max && stored.resetAt > call.now) throw tooMany(call, code, stored);
  }
}

async function count(call, counters) {
  await call.db.deleteFrom('guesses').where('resetAt', '<=', call.now).execute();
  for (const { id, subject, max, windowMs, code } of counters) {
    const stored = await call.db
      .insertInto('guesses')
      .values({ id, subject, count: 1, resetAt: new Date(Date.parse(call.now) + windowMs).toISOString() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ count: sql`guesses.count + 1` }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (stored.count > max) throw tooMany(call, code, stored);
  }
}

/** Uses up one attempt, or refuses when none is left. Gives a function that hands it back. */
async function takeAttempt(call, counters) {
  await refuseIfUsedUp(call, counters);
  await count(call, counters);
  const ids = counters.map(({ id }) => id);
  return () =>
    call.db
      .updateTable('guesses')
      .set({ count: sql`guesses.count - 1` })
      .where('id', 'in', ids)
      .execute();
}

/** Gives what `find` finds. It is counted before it is judged, so that guesses sent all at once gain nothing. */
async function guessAtCode(call, counters, find) {
  const handBack = await takeAttempt(call, counters);
  const found = await find();
  if (found) await handBack();
  return found;
}

export const countCodeRequest = async (call, email) =>
  takeAttempt(call, await countersFor(call, 'code request', email));

export const guessEmailCode = async (call, email, find) =>
  guessAtCode(call, await countersFor(call, 'code', email), find);

/** Counted only when wrong, since a check is slow and any number of right ones may be waiting for theirs. */
export async function guessPassword(call, email, find) {
  const counters = await countersFor(call, 'password', email);
  await refuseIfUsedUp(call, counters);
  const found = await find();
  // Guesses sent to several processes at once pass the first look together, so a right one is looked at again.
  await (found ? refuseIfUsedUp(call, counters) : count(call, counters));
  return found;
}

/**
 * Gives the invite that `find` finds. Accounts and network addresses are easy to come by, so wrong codes are also
 * counted for the whole server. When that count is used up, a code works only for the address that was invited.
 */
export async function guessInvite(call, find) {
  const { userId } = call.member;
  const own = [counter(`invite by ${userId}`, BURST), addressCounter(call, 'invite')];
  const invite = await guessAtCode(call, own, find);
  if (invite && invite.email === (await rowById(call.db, 'users', userId)).email) return invite;
  return guessAtCode(call, [counter('invite by anyone', INVITES_IN_A_DAY)], () => invite);
}

/** Wrong guesses at a secret that has been replaced say nothing about the new one. */
export const forgetGuesses = (db, kind, email) =>
  db.deleteFrom('guesses').where('subject', '=', subjectOf(kind, email)).execute();
