/** The `reset-password` command: the way back into an account on a server that sends no mail. */
import { randomInt } from 'node:crypto';

import { fieldRules, INVITE_ALPHABET, validate } from '#rules';

import { forgetGuesses } from '../access/guesses.js';
import { hashPassword } from '../auth/passwords.js';
import { userByEmail } from '../auth/users.js';
import { inAccountTurn } from '../database/accountTurn.js';
import { replacePassword } from './profile.js';

const PASSWORD_GROUPS = 4;
const GROUP_LENGTH = 4;

/** Easy to read out over the telephone. */
function randomPassword() {
  const character = () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)];
  const group = () => Array.from({ length: GROUP_LENGTH }, character).join('');
  return Array.from({ length: PASSWORD_GROUPS }, group).join('-').toLowerCase();
}

/** Gives the account a new password and ends its sign-ins. Gives `{ email, password }`. */
export async function resetPassword(outer, address) {
  const { value: email } = validate(fieldRules.email(), address);
  const found = email && (await userByEmail(outer, email));
  if (!found) throw new Error(`No account has the address ${address}.`);

  const password = randomPassword();
  const passwordHash = await hashPassword(password);
  await inAccountTurn(outer, found.id, async (db, user) => {
    // The sockets are another process's. They carry no data, and their apps' next request is refused.
    await replacePassword({ db, user, afterCommit() {} }, passwordHash);
    await forgetGuesses(db, 'code', email);
  });
  return { email, password };
}
