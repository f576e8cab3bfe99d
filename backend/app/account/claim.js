/** The question that follows an address's first proof: did its holder make the account that was there? */
import { forgetDevices } from '../access/devices.js';
import { endSignIns } from '../access/sessions.js';
import { addProvenUser, enter, userAnswer } from '../auth/users.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { writeInAccount } from '../http/mount.js';
import { confirmIdentity } from './identity.js';

async function keepAccount({ db, user }) {
  await updateRow(db, 'users', user.id, { claim: null });
  return { user: userAnswer({ ...user, claim: null }) };
}

/**
 * The earlier account may be that of someone who mistyped their address, so nothing of it is deleted. It gets an
 * address to which no mail can go, under which `reset-password` can give it back to them.
 */
async function startClean(call) {
  const { db, user, body } = call;
  if (!user.claim) throw new Refusal('already_claimed');
  const email = `${user.id}@unclaimed.invalid`;
  await updateRow(db, 'users', user.id, {
    email,
    emailProvenAt: null,
    passwordHash: null,
    pushToken: null,
    claim: null,
  });
  await endSignIns(call, user.id);
  await forgetDevices(db, user.id);
  call.afterCommit(() =>
    call.request.log.warn(`The holder of an address has disowned its account, which is now ${email}.`),
  );
  const clean = await addProvenUser(call, { email: user.email, language: body.language ?? user.language });
  return enter(call, clean, { byCode: true });
}

export async function answerClaim(call) {
  if (call.body.isMine) return writeInAccount(call, keepAccount);
  const inWrite = await confirmIdentity(call);
  return inWrite(startClean);
}
