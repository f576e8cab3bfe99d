/** Memberships. A change to one counts from the next request, and closes the member's open sockets. */
import { randomUUID } from 'node:crypto';

import { findRecord } from '../access/records.js';
import { updateRow } from '../database/queries.js';
import { hintManagers } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { pageOf } from '../http/paging.js';
import { rooms } from '../rooms.js';
import { revokeInvitesOf } from './spareInvites.js';

const selectMembers = ({ db, member }) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['displayName', 'email'])
    .where('companyId', '=', member.companyId);

export function listMembers(call) {
  return pageOf(selectMembers(call), call.query, { keys: ['joinedAt', 'memberships.id'], direction: 'asc' });
}

/** Makes the caller a member, and gives the membership's id. */
export async function addMember({ db, member, now }, companyId, role) {
  const added = await db
    .insertInto('memberships')
    .values({ id: randomUUID(), companyId, userId: member.userId, role, joinedAt: now })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw new Refusal('already_member');
  return added.id;
}

function announceChange(call, userId) {
  call.afterCommit(() => call.live.drop(rooms.user(userId)));
  hintManagers(call);
}

export async function endMembership(call, userId) {
  await call.db.deleteFrom('memberships').where('userId', '=', userId).execute();
  await call.db.deleteFrom('assignments').where('userId', '=', userId).execute();
  await call.db.deleteFrom('notifications').where('recipientId', '=', userId).execute();
  await revokeInvitesOf(call, userId);
  announceChange(call, userId);
}

async function findOtherThanOwner(call) {
  const membership = await findRecord(call, 'memberships', call.params.id);
  if (membership.role === 'owner') throw new Refusal('owner_stays');
  return membership;
}

export async function changeRole(call) {
  const { id, userId, role } = await findOtherThanOwner(call);
  if (role !== call.body.role) {
    await updateRow(call.db, 'memberships', id, call.body);
    announceChange(call, userId);
  }
  return selectMembers(call).where('memberships.id', '=', id).executeTakeFirstOrThrow();
}

export async function removeMember(call) {
  const { userId } = await findOtherThanOwner(call);
  await endMembership(call, userId);
}
