/** Invites. A code works once, for whoever enters it, and an address has one open invite in a company. */
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { can, COMPANY, INVITE_ALPHABET, inviteLink, LIMITS, toWire } from '#rules';

import { guessInvite } from '../access/guesses.js';
import { findRecord, findRepeat, newRecord } from '../access/records.js';
import { endSignIns } from '../access/sessions.js';
import { groupedBy, insertRows, rowsIn, updateRow } from '../database/queries.js';
import { hintManagers } from '../hints.js';
import { created, Refusal } from '../http/answers.js';
import { writeInCompany } from '../http/mount.js';
import { pageOf } from '../http/paging.js';
import { notify } from '../notifications/notify.js';
import { mailInvite, mayMailInvite } from './inviteMailing.js';
import { addMember } from './members.js';
import { revokeInvitesOf, revokeInvitesTo } from './spareInvites.js';

const LIFETIME_MS = LIMITS.inviteDays * 86_400_000;
const WAIT_FOR_MAIL_MS = 2000;

const isUsable = (now) => (where) => where('status', '=', 'open').and('expiresAt', '>', now);

const sitesOf = (db, inviteIds) =>
  rowsIn(db.selectFrom('inviteSites').selectAll().orderBy('projectId'), 'inviteId', inviteIds);

/** Only the owner gets what lets someone in: the code, and the link if the server knows its own address. */
async function inviteAnswers({ db, member, settings: { publicUrl } }, invites) {
  const sites = groupedBy(
    await sitesOf(
      db,
      invites.map(({ id }) => id),
    ),
    'inviteId',
  );
  return invites.map(({ code, ...invite }) => {
    const answer = { ...invite, projectIds: sites(invite.id).map(({ projectId }) => projectId) };
    if (!can(member.role, 'manageTeam')) return answer;
    return { ...answer, code, link: publicUrl ? inviteLink(publicUrl, code) : undefined };
  });
}

function randomCode() {
  return Array.from(
    { length: LIMITS.codeLength },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
}

async function insertInvite(call, mailStatus) {
  const { id, email, role } = call.body;
  const expiresAt = new Date(Date.parse(call.now) + LIFETIME_MS).toISOString();
  const invite = await call.db
    .insertInto('invites')
    .values({
      ...newRecord(call, id),
      email,
      role,
      code: randomCode(),
      status: 'open',
      expiresAt,
      mailStatus,
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return invite ?? insertInvite(call, mailStatus);
}

/** The new invite takes the place of any that is open for its address. */
async function storeInvite(call) {
  const { db, body } = call;
  for (const projectId of body.projectIds)
    await findRecord(call, 'projects', projectId, { field: 'projectIds' });
  await revokeInvitesTo(call, body.email);
  const invite = await insertInvite(call, (await mayMailInvite(call)) ? 'sending' : null);
  await insertRows(
    db,
    'inviteSites',
    body.projectIds.map((projectId) => ({ inviteId: invite.id, projectId })),
  );
  hintManagers(call);
  return invite;
}

export async function createInvite(call) {
  const { invite, isNew } = await writeInCompany(call, call.member.companyId, async (write) => {
    const stored = write.body.id && (await findRepeat(write, 'invites', write.body.id));
    if (stored?.status === 'revoked') throw new Refusal('deleted');
    return { invite: stored || (await storeInvite(write)), isNew: !stored };
  });
  if (isNew && invite.mailStatus) {
    // A slow mail server finishes behind the answer, and the owner's app hears of it.
    await Promise.race([mailInvite(call, invite), sleep(WAIT_FOR_MAIL_MS, null, { ref: false })]);
  }
  const [answer] = await inviteAnswers(call, [await findRecord(call, 'invites', invite.id)]);
  return isNew ? created(answer) : answer;
}

/** The filter `open` leaves out invites that have expired. */
export function listInvites(call) {
  const { db, member, query, now } = call;
  let invites = db.selectFrom('invites').selectAll().where('companyId', '=', member.companyId);
  if (query.status === 'open') invites = invites.where(isUsable(now));
  else if (query.status) invites = invites.where('status', '=', query.status);
  return pageOf(invites, query, { keys: ['createdAt', 'id'] }, (rows) => inviteAnswers(call, rows));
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
  const { userId } = call.member;
  const membershipId = await addMember(call, companyId, role);
  await updateRow(call.db, 'invites', invite.id, { status: 'used', usedBy: userId });
  await revokeInvitesOf(call, userId);
  // Whoever else is signed in to this account was not invited.
  await endSignIns(call, userId, call.member.sessionId);
  const sites = await sitesOf(call.db, [invite.id]);
  const assignments = sites.map(({ projectId }) => ({ projectId, userId }));
  await insertRows(call.db, 'assignments', assignments);
  await notify(call, { type: 'member_joined', targetId: membershipId, facts: { role } });
  hintManagers(call);
  call.afterCommit(() => call.live.admit({ ...call.member, companyId, role }));
  return { company: toWire(COMPANY, call.company, { role }), role };
}

export async function acceptInvite(call) {
  if (call.member.companyId) throw new Refusal('already_member');
  const invite = await guessInvite(call, () => usableInvite(call));
  if (!invite) throw new Refusal('invite_invalid', { field: 'code' });
  return writeInCompany(call, invite.companyId, join);
}
