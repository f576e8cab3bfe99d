/** Mails an invite once it is stored. The invite stands whatever becomes of the mail; `mailStatus` says which. */
import { inviteLink, LIMITS } from '#rules';

import { rowById } from '../access/records.js';
import { liveCompanies } from '../books/leftovers.js';
import { updateRow } from '../database/queries.js';
import { rooms } from '../rooms.js';
import { wordsIn } from '../words.js';

const DAY_MS = 86_400_000;

/** So that a stranger's company cannot turn the firm's mail account into a source of spam. */
export async function mayMailInvite({ db, mail, company, now }) {
  if (!mail.isSent) return false;
  const { count } = await db
    .selectFrom('invites')
    .select(db.fn.countAll().as('count'))
    .where('companyId', '=', company.id)
    .where('createdAt', '>', new Date(Date.parse(now) - DAY_MS).toISOString())
    .executeTakeFirstOrThrow();
  return count < LIMITS.inviteMailsPerDay;
}

/**
 * Where the mailed link leads, or null. No header is believed, since a caller or a proxy can put anything there.
 * The owner's word counts on a server that holds no other company, because it is then theirs.
 */
async function addressForLink({ db, settings, request, member, body }) {
  if (settings.publicUrl) return settings.publicUrl;
  const another = liveCompanies(db).select('id').where('id', '!=', member.companyId).limit(1);
  if (body.serverUrl && !(await another.executeTakeFirst())) return body.serverUrl;
  const { localAddress, localPort } = request.socket;
  const ownHost = `${localAddress}:${localPort}`;
  return !settings.trustProxy && request.host === ownHost ? `http://${ownHost}` : null;
}

const onOneLine = (name) => name.replace(/\s+/g, ' ');

/** `link` may be null. */
export function inviteMail({ inviter, company, link, code }, language) {
  const t = wordsIn(language);
  const subject = t('mail.invited', { inviter: onOneLine(inviter), company: onOneLine(company) });
  const paragraphs = [
    `${subject}.`,
    link && `${t('mail.inviteLink')}\n${link}`,
    `${t('mail.inviteCode')}\n${code}`,
    t('mail.inviteTerms', { days: LIMITS.inviteDays }),
  ];
  return { subject, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}

async function send(call, { email, code, companyId, createdBy }) {
  const { db, mail } = call;
  const address = await addressForLink(call);
  const [company, inviter] = [
    await rowById(db, 'companies', companyId),
    await rowById(db, 'users', createdBy),
  ];
  const reader = await db
    .selectFrom('users')
    .select('language')
    .where('email', '=', email)
    .executeTakeFirst();
  const facts = {
    inviter: inviter.displayName,
    company: company.name,
    link: address && inviteLink(address, code),
    code,
  };
  await mail.send({ to: email, ...inviteMail(facts, (reader ?? inviter).language) });
}

/** Takes a call that is outside any transaction, and never rejects. */
export async function mailInvite(call, invite) {
  const logError = (error) => call.request.log.error({ err: error });
  let mailStatus = 'sent';
  await send(call, invite).catch((error) => {
    mailStatus = 'failed';
    logError(error);
  });
  await updateRow(call.db, 'invites', invite.id, { mailStatus }).catch(logError);
  call.live.hint(rooms.managers(invite.companyId));
}
