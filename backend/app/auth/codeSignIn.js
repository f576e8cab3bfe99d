/** Signing in with a mailed code, which also proves the address and replaces a forgotten password. */
import { forgetDevices } from '../access/devices.js';
import { endSignIns } from '../access/sessions.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { writeInAccount } from '../http/mount.js';
import { DEFAULT_LANGUAGE, isRightCode, spendCode } from './emailCodes.js';
import { addProvenUser, enter, userByEmail } from './users.js';

const wrongCode = () => new Refusal('wrong_code', { field: 'code' });

const hasColleagues = (db, userId) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.companyId', 'own.companyId')
    .select('other.id')
    .where('own.userId', '=', userId)
    .where('other.userId', '!=', userId)
    .limit(1)
    .executeTakeFirst();

/**
 * Anyone could have signed up under an address that was not proven, so the first proof closes each way back that
 * they may have kept. A colleague could be that stranger too, so with any the account writes nothing into the
 * company until its new holder has claimed it.
 */
async function shutOutEarlierHolder(call) {
  const { db, user, now } = call;
  await endSignIns(call, user.id);
  await forgetDevices(db, user.id);
  await db
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where((where) => where.and({ createdBy: user.id, status: 'open' }))
    .execute();
  const claim = (await hasColleagues(db, user.id)) ? 'held' : 'asked';
  const proof = { emailProvenAt: now, passwordHash: null, pushToken: null, claim };
  await updateRow(db, 'users', user.id, proof);
  return { ...user, ...proof };
}

async function enterProven(call) {
  const { user, body } = call;
  // The account may have been deleted, or have taken another address, since it was looked up.
  if (user.email !== body.email || !(await spendCode(call, body))) throw wrongCode();
  return enter(call, user.emailProvenAt ? user : await shutOutEarlierHolder(call), { byCode: true });
}

export async function signInWithCode(call) {
  const { email, language, createAccount } = call.body;
  if (!(await isRightCode(call, call.body))) throw wrongCode();
  if (createAccount) await addProvenUser(call, { email, language: language ?? DEFAULT_LANGUAGE });
  const user = await userByEmail(call.db, email);
  if (!user) throw new Refusal('no_account', { field: 'email' });
  return writeInAccount(call, enterProven, user.id);
}
