/** The caller's company: founding it, reading it and changing its settings. */
import { randomUUID } from 'node:crypto';

import { companyChangesSchema, companySchema, TAX_DECIMALS, toUnits } from '#rules';

import { rowById } from '../access/records.js';
import { changesFrom, updateRow } from '../database/queries.js';
import { hintCompany } from '../hints.js';
import { created, Refusal } from '../http/answers.js';
import { addMember } from '../team/members.js';
import { companyAnswer } from './answer.js';

function columnsOf({ name, currency, employerTaxPct }) {
  const taxHundredths = employerTaxPct === undefined ? undefined : toUnits(employerTaxPct, TAX_DECIMALS);
  return { name, currency, taxHundredths };
}

/** The language on the company's form is the owner's own. */
async function saveLanguage({ db, member, body: { language } }) {
  if (language) await updateRow(db, 'users', member.userId, { language });
}

async function found(call) {
  const { db, member, body, now } = call;
  const id = body.id ?? randomUUID();
  const company = await db
    .insertInto('companies')
    .values({ id, ...columnsOf(body), currencyLocked: 0, ownerId: member.userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!company) {
    const stored = await rowById(db, 'companies', id);
    if (stored.ownerId !== member.userId) throw new Refusal('id_taken');
    return { company: stored, isRepeat: true };
  }
  await addMember(call, id, 'owner');
  await saveLanguage(call);
  return { company };
}

async function createCompany(call) {
  const { company, isRepeat } = await call.db.transaction().execute((db) => found({ ...call, db }));
  call.live.admit({ ...call.member, companyId: company.id, role: 'owner' });
  const answer = companyAnswer(company, 'owner');
  return isRepeat ? answer : created(answer);
}

async function changeCompany(call) {
  const { db, company, member, body } = call;
  const changes = changesFrom(company, columnsOf(body));
  if (changes.currency && company.currencyLocked) throw new Refusal('currency_locked', { field: 'currency' });
  await updateRow(db, 'companies', company.id, changes);
  await saveLanguage(call);
  hintCompany(call);
  return companyAnswer({ ...company, ...changes }, member.role);
}

export const companyRoutes = [
  {
    route: 'POST /company',
    summary: 'Create a company, with the caller as its owner',
    permission: 'signedIn',
    body: companySchema,
    handle: createCompany,
  },
  {
    route: 'GET /company',
    summary: 'Read the company',
    permission: 'readCompany',
    read: async ({ db, member }) =>
      companyAnswer(await rowById(db, 'companies', member.companyId), member.role),
  },
  {
    route: 'PATCH /company',
    summary: 'Change the company’s name, its employer tax or, until it is locked, its currency',
    permission: 'editCompany',
    body: companyChangesSchema,
    write: changeCompany,
  },
];
