/** Founding a company, with the caller as its owner. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { COMPANY, toWire } from '#rules';
import { rowById } from '../access/records.js';
import { liveCompanies } from '../books/leftovers.js';
import { valuesOf } from '../books/records.js';
import { isPostgres } from '../database/queries.js';
import { created, Refusal } from '../http/answers.js';
import { writeInAccount } from '../http/mount.js';
import { addMember } from '../team/members.js';
import { saveLanguage } from './language.js';

/** With NEW_COMPANIES=first, a company other than the one with `ownId` closes the server to new ones. */
export async function takesNewCompany({ db, settings }, ownId = '') {
  if (settings.newCompanies === 'open') return true;
  return !(await liveCompanies(db).select('id').where('id', '!=', ownId).limit(1).executeTakeFirst());
}

async function found(call) {
  const { db, member, body, now } = call;
  const id = body.id ?? randomUUID();
  // Racing founders have no row to take turns on. SQLite has one writer anyway.
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(hashtext('founding'))`.execute(db);
  const company = await db
    .insertInto('companies')
    .values({ id, ...valuesOf(COMPANY, body), currencyLocked: 0, ownerId: member.userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!company) {
    const stored = await rowById(db, 'companies', id);
    if (stored.ownerId !== member.userId) throw new Refusal('id_taken');
    return { company: stored, isRepeat: true };
  }
  if (!(await takesNewCompany(call, id))) throw new Refusal('new_companies_closed');
  await addMember(call, id, 'owner');
  await saveLanguage(call);
  return { company };
}

export async function createCompany(call) {
  const { company, isRepeat } = await writeInAccount(call, found);
  call.live.admit({ ...call.member, companyId: company.id, role: 'owner' });
  const answer = toWire(COMPANY, company, { role: 'owner' });
  return isRepeat ? answer : created(answer);
}
