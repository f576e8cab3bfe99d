/** Accounts with a password, hashed with Argon2id. */
import { hash, verify } from '@node-rs/argon2';

import { limitedGuess } from '../access/guesses.js';
import { startSession } from '../access/sessions.js';
import { created, Refusal } from '../http/answers.js';
import { oneAtATime } from '../turns.js';
import { addUser, userAnswer, userByEmail } from './users.js';

// Keyboards differ in how they compose a letter such as ș.
const composed = (password) => password.normalize('NFKC');

// Each hash takes 19 MiB.
const inTurn = oneAtATime();

export const hashPassword = (password) => inTurn(() => hash(composed(password)));

export async function signUp(call) {
  const { password, ...profile } = call.body;
  const passwordHash = await hashPassword(password);
  return call.db.transaction().execute(async (db) => {
    const user = await addUser({ ...call, db }, { ...profile, passwordHash });
    if (!user) throw new Refusal('email_taken', { field: 'email' });
    return created({ token: await startSession({ ...call, db }, user.id), user: userAnswer(user) });
  });
}

async function userWithPassword(db, { email, password }) {
  const user = await userByEmail(db, email);
  if (user?.passwordHash) return (await inTurn(() => verify(user.passwordHash, composed(password)))) && user;
  // Takes as long as a real check, so that the time does not tell who has an account.
  await hashPassword(password);
  return false;
}

export async function signIn(call) {
  const user = await limitedGuess(call, 'password', call.body.email, () =>
    userWithPassword(call.db, call.body),
  );
  if (!user) throw new Refusal('wrong_password');
  return call.db.transaction().execute(async (db) => {
    // The password may have been cleared or replaced while it was being checked.
    const { id, passwordHash } = user;
    const holding = db
      .updateTable('users')
      .set({ passwordHash })
      .where((where) => where.and({ id, passwordHash }));
    if (!(await holding.returning('id').executeTakeFirst())) throw new Refusal('wrong_password');
    return { token: await startSession({ ...call, db }, id), user: userAnswer(user) };
  });
}
