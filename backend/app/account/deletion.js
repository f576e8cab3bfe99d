/** Deleting an account. A member's records stay in the company's books; an owner takes the company along. */
import { confirmsName } from '#rules';

import { forgetDevices } from '../access/devices.js';
import { rowById } from '../access/records.js';
import { endSignIns } from '../access/sessions.js';
import { NO_OWNER } from '../books/leftovers.js';
import { clearCompany } from '../cleanup/leftovers.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { endMembership } from '../team/members.js';
import { confirmIdentity } from './identity.js';

/** Someone who never proved the address must not be able to end other companies' invites to its real holder. */
async function eraseFromInvites({ db, user, member, now }) {
  const toAddress = db.updateTable('invites').where('email', '=', user.email);
  const mayEnd = (where) => where('companyId', '=', member.companyId ?? '').or('expiresAt', '<=', now);
  await (user.emailProvenAt ? toAddress : toAddress.where(mayEnd))
    .where('status', '=', 'open')
    .set({ status: 'revoked' })
    .execute();
  await db
    .updateTable('invites')
    .set({ email: '' })
    .where('status', '!=', 'open')
    .where((where) => where('email', '=', user.email).or('usedBy', '=', user.id))
    .execute();
  // They may have been invited at another address than their account's.
  await db.updateTable('invites').where('usedBy', '=', user.id).set({ email: '' }).execute();
}

async function closeAccount(call) {
  const { db, user } = call;
  await eraseFromInvites(call);
  await db.deleteFrom('emailCodes').where('email', '=', user.email).execute();
  await forgetDevices(db, user.id);
  await updateRow(db, 'users', user.id, { email: null, passwordHash: null, pushToken: null });
  await endSignIns(call, user.id);
}

async function deleteCompany(call) {
  const { db, company, member } = call;
  const ofCompany = (table) => db.selectFrom(table).select('id').where('companyId', '=', company.id);
  if (await ofCompany('memberships').where('userId', '!=', member.userId).executeTakeFirst()) {
    throw new Refusal('members_remain');
  }
  if (!confirmsName(call.query.confirmName, company.name))
    throw new Refusal('name_mismatch', { field: 'confirmName' });

  for (const table of ['memberships', 'invites'])
    await db.deleteFrom(table).where('companyId', '=', company.id).execute();
  await updateRow(db, 'companies', company.id, { ownerId: NO_OWNER });
  call.afterCommit((committed) => clearCompany(committed, company.id));
}

async function leaveCompany(call) {
  const { userId, companyId, role } = call.member;
  const inCompany = { ...call, company: await rowById(call.db, 'companies', companyId) };
  await (role === 'owner' ? deleteCompany(inCompany) : endMembership(inCompany, userId));
}

export async function deleteAccount(call) {
  const inWrite = await confirmIdentity(call);
  await inWrite(async (write) => {
    if (write.member.companyId) await leaveCompany(write);
    await closeAccount(write);
  });
}
