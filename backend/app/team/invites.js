/** Invite codes. A code works once, for whoever enters it. */
import { randomInt } from 'node:crypto';

import { can, INVITE_ALPHABET, LIMITS } from '#rules';

import { guessInvite } from '../access/guesses.js';
import { createOnce, findRecord, newRecord } from '../access/records.js';
import { endSignIns } from '../access/sessions.js';
import { companyAnswer } from '../company/answer.js';
import { updateRow } from '../database/queries.js';
import { hintManagers } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { writeInCompany } from '../http/mount.js';
import { pageOf } from '../http/paging.js';
import { notify } from '../notifications/notify.js';
import { addMember } from './members.js';

const LIFETIME_MS = LIMITS.inviteDays * 86_400_000;

const inviteAnswer = ({ code, ...invite }, role) => (can(role, 'manageTeam') ? { ...invite, code } : invite);
const isUsable = (now) => (where) => where('status', '=', 'open').and('expiresAt', '>', now);

function randomCode() {
  return Array.from(
    { length: LIMITS.codeLength },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
}

async function insertInvite(call) {
  const { id, email, role } = call.body;
  const expiresAt = new Date(Date.parse(call.now) + LIFETIME_MS).toISOString();
  const invite = await call.db
    .insertInto('invites')
    .values({ ...newRecord(call, id), email, role, code: randomCode(), status: 'open', expiresAt })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return invite ?? insertInvite(call);
}

export function createInvite(call) {
  hintManagers(call);
  return createOnce(call, {
    table: 'invites',
    create: () => insertInvite(call),
    repeat(invite) {
      if (invite.status === 'revoked') throw new Refusal('deleted');
      return invite;
    },
  });
}

/** The filter `open` leaves out invites that have expired. */
export function listInvites({ db, member, query, now }) {
  let invites = db.selectFrom('invites').selectAll().where('companyId', '=', member.companyId);
  if (query.status === 'open') invites = invites.where(isUsable(now));
  else if (query.status) invites = invites.where('status', '=', query.status);
  const present = (rows) => rows.map((invite) => inviteAnswer(invite, member.role));
  return pageOf(invites, query, { keys: ['createdAt', 'id'] }, present);
}

export async function revokeInvite(call) {
  const invite = await findRecord(call, 'invites', call.params.id);
  if (invite.status === 'open') await updateRow(call.db, 'invites', invite.id, { status: 'revoked' });
  hintManagers(call);
}

const usableInvite = ({ db, body, now }) =>
  db.selectFrom('invites').selectAll().where('code', '=', body.code).where(isUsable(now)).executeTakeFirst();

async function join(call) {
  // Looked up again under the company's lock, since two people may be racing for the code.
  const invite = await usableInvite(call);
  if (!invite) throw new Refusal('invite_invalid', { field: 'code' });
  const { companyId, role } = invite;
  const membershipId = await addMember(call, companyId, role);
  await updateRow(call.db, 'invites', invite.id, { status: 'used' });
  // Whoever else is signed in to this account was not invited.
  await endSignIns(call, call.member.userId, call.member.sessionId);
  await notify(call, { type: 'member_joined', targetId: membershipId, facts: { role } });
  hintManagers(call);
  call.afterCommit(() => call.live.admit({ ...call.member, companyId, role }));
  return { company: companyAnswer(call.company, role), role };
}

export async function acceptInvite(call) {
  if (call.member.companyId) throw new Refusal('already_member');
  const invite = await guessInvite(call, () => usableInvite(call));
  if (!invite) throw new Refusal('invite_invalid', { field: 'code' });
  return writeInCompany(call, invite.companyId, join);
}
