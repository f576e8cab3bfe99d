/** Accounts with a password, hashed with Argon2id. */
import { hash, verify } from '@node-rs/argon2';

import { guessPassword } from '../access/guesses.js';
import { created, Refusal } from '../http/answers.js';
import { writeInAccount } from '../http/mount.js';
import { oneAtATime } from '../turns.js';
import { addUser, enter, userByEmail } from './users.js';

// Keyboards differ in how they compose a letter such as ș.
const composed = (password) => password.normalize('NFKC');

// Each hash takes 19 MiB.
const inTurn = oneAtATime();

export const hashPassword = (password) => inTurn(() => hash(composed(password)));

export async function signUp(call) {
  const { email, displayName, language, password } = call.body;
  const passwordHash = await hashPassword(password);
  return call.db.transaction().execute(async (db) => {
    const user = await addUser({ ...call, db }, { email, displayName, language, passwordHash });
    if (!user) throw new Refusal('email_taken', { field: 'email' });
    return created(await enter({ ...call, db }, user));
  });
}

async function findByPassword(db, { email, password }) {
  const user = await userByEmail(db, email);
  if (user?.passwordHash) return (await verify(user.passwordHash, composed(password))) && user;
  // Takes as long as a real check, so that the time does not tell who has an account.
  await hash(composed(password));
  return false;
}

/**
 * The account that has this address and this password. Finding none counts as a wrong guess. The count is looked at
 * within the turn, so that a flood of guesses is refused unhashed and keeps nobody waiting.
 */
export const userWithPassword = (call, typed) =>
  inTurn(() => guessPassword(call, typed.email, () => findByPassword(call.db, typed)));

export async function signIn(call) {
  const checked = await userWithPassword(call, call.body);
  if (!checked) throw new Refusal('wrong_password');
  function enterIfUnchanged(write) {
    // The password may have been cleared or replaced while it was being checked.
    if (write.user.passwordHash !== checked.passwordHash) throw new Refusal('wrong_password');
    return enter(write, write.user);
  }
  return writeInAccount(call, enterIfUnchanged, checked.id);
}
