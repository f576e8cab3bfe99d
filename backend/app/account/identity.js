/** Holding a signed-in phone is not enough to take its account over or to delete it. */
import { LIMITS } from '#rules';

import { rowById } from '../access/records.js';
import { isRightCode, requestCode, spendCode } from '../auth/emailCodes.js';
import { userWithPassword } from '../auth/passwords.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { writeInAccount } from '../http/mount.js';

const FRESH_MS = LIMITS.freshSignInMinutes * 60_000;

// Not 401, which tells a client that its sign-in has ended.
const wrongPassword = () => new Refusal('wrong_current_password', { field: 'currentPassword' });
const wrongCode = () => new Refusal('wrong_confirmation_code', { field: 'code' });

async function cameByCodeJustNow({ db, member, now }) {
  const session = await rowById(db, 'sessions', member.sessionId);
  return session?.byCode && Date.parse(now) - Date.parse(session.createdAt) < FRESH_MS;
}

/**
 * Refuses unless the caller gives the current password or a mailed code, or has just signed in by one. Gives a
 * function like `writeInAccount` for the change itself, which a code pays for only if it goes through.
 */
export async function confirmIdentity(call) {
  const { currentPassword: password, code } = call.body;
  const { email } = await rowById(call.db, 'users', call.member.userId);
  if (!email) throw new Refusal('not_signed_in');

  if (password) {
    if (!(await userWithPassword(call, { email, password }))) throw wrongPassword();
  } else if (code) {
    if (!(await isRightCode(call, { email, code }))) throw wrongCode();
    return (change) =>
      writeInAccount(call, async (write) => {
        const { id, email: current, emailProvenAt } = write.user;
        if (current !== email || !(await spendCode(write, { email, code }))) throw wrongCode();
        // The caller holds both the account and the mailbox, so there is no earlier holder to ask about.
        await updateRow(write.db, 'users', id, { emailProvenAt: emailProvenAt ?? write.now });
        return change(write);
      });
  } else if (!(await cameByCodeJustNow(call))) {
    throw new Refusal('confirmation_needed', { field: 'currentPassword' });
  }
  return (change) => writeInAccount(call, change);
}

export async function requestOwnCode(call) {
  const { email, language, emailProvenAt } = await rowById(call.db, 'users', call.member.userId);
  return requestCode(call, { email, language, isOwnAddress: Boolean(emailProvenAt) });
}
