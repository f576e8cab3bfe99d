/** Reading and changing one's own account. */
import { COMPANY, toWire } from '#rules';
import { forgetGuesses } from '../access/guesses.js';
import { rowById } from '../access/records.js';
import { endSignIns } from '../access/sessions.js';
import { hashPassword } from '../auth/passwords.js';
import { userAnswer, userByEmail } from '../auth/users.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { writeInAccount } from '../http/mount.js';
import { confirmIdentity } from './identity.js';

export async function readAccount({ db, member }) {
  const user = await rowById(db, 'users', member.userId);
  const company = member.companyId && (await rowById(db, 'companies', member.companyId));
  return {
    user: userAnswer(user),
    company: company ? toWire(COMPANY, company, member) : null,
    role: member.role,
  };
}

/** Ends the user's sign-ins but for `keptId`, and lets the new password be tried at once. */
export async function replacePassword(call, passwordHash, keptId) {
  const { db, user } = call;
  await updateRow(db, 'users', user.id, { passwordHash });
  await endSignIns(call, user.id, keptId);
  await forgetGuesses(db, 'password', user.email);
}

async function changeAddress({ db, user, member }, email) {
  // The new address is not proven. Were it mistyped, only a password would still open the account.
  if (!user.passwordHash) throw new Refusal('password_needed');
  if (await userByEmail(db, email)) throw new Refusal('email_taken', { field: 'newEmail' });
  await updateRow(db, 'users', user.id, { email, emailProvenAt: null });
  await db
    .updateTable('invites')
    .set({ email })
    .where((where) => where.and({ companyId: member.companyId ?? '', email: user.email, status: 'used' }))
    .execute();
}

export async function changeAccount(call) {
  const { password, newEmail, currentPassword, code, ...changes } = call.body;
  const inWrite =
    password || newEmail ? await confirmIdentity(call) : (change) => writeInAccount(call, change);
  const passwordHash = password && (await hashPassword(password));

  return inWrite(async (write) => {
    const { db, user, member } = write;
    await updateRow(db, 'users', user.id, changes);
    if (passwordHash) await replacePassword(write, passwordHash, member.sessionId);
    if (newEmail && newEmail !== user.email) await changeAddress(write, newEmail);
    return readAccount(write);
  });
}
