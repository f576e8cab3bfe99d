/** Limits on guessing passwords and codes. They are kept in the database, so they hold across processes. */
import rateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';

import { LIMITS } from '#rules';

import { Refusal } from '../http/answers.js';
import { hashOf } from './sessions.js';

const WINDOW_MS = LIMITS.guessWindowMinutes * 60_000;

/** One count for the account, and a looser one for the network address, which a whole office may share. */
function countersFor({ request }, kind, subject) {
  return [
    { id: hashOf(`${kind} ${subject}`), max: LIMITS.wrongGuesses },
    {
      id: hashOf(`${kind} from ${rateLimit.normalizeIP(request.ip ?? '')}`),
      max: LIMITS.wrongGuessesPerAddress,
    },
  ];
}

function tooMany({ now }, { resetAt }) {
  const retryAfterSeconds = Math.ceil((Date.parse(resetAt) - Date.parse(now)) / 1000);
  return new Refusal('too_many_guesses', { retryAfterSeconds });
}

async function refuseIfUsedUp(call, counters) {
  for (const { id, max } of counters) {
    const counter = await call.db.selectFrom('guesses').selectAll().where('id', '=', id).executeTakeFirst();
    if (counter?.count >= max && counter.resetAt > call.now) throw tooMany(call, counter);
  }
}

/** Uses up one of the `kind` of attempts that `subject` has, and refuses when none was left. */
export async function countAttempt(call, kind, subject) {
  await call.db.deleteFrom('guesses').where('resetAt', '<=', call.now).execute();
  const resetAt = new Date(Date.parse(call.now) + WINDOW_MS).toISOString();
  for (const { id, max } of countersFor(call, kind, subject)) {
    const counter = await call.db
      .insertInto('guesses')
      .values({ id, count: 1, resetAt })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ count: sql`guesses.count + 1` }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (counter.count > max) throw tooMany(call, counter);
  }
}

/** Gives what `check` finds. When it finds nothing, that counts as a wrong guess. */
export async function limitedGuess(call, kind, subject, check) {
  const counters = countersFor(call, kind, subject);
  await refuseIfUsedUp(call, counters);
  const found = await check();
  // Guesses sent all at once pass the first look together, so a right one is looked at again.
  await (found ? refuseIfUsedUp(call, counters) : countAttempt(call, kind, subject));
  return found;
}
