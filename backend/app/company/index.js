/** The caller's company: founding it, reading it and changing its settings. */
import { companyChangesSchema, companySchema } from '#rules';

import { rowById } from '../access/records.js';
import { changesFrom, updateRow } from '../database/queries.js';
import { hintCompany } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { companyAnswer } from './answer.js';
import { columnsOf, saveLanguage } from './fields.js';
import { createCompany, takesNewCompany } from './founding.js';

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
    summary: 'Create a company, with the caller as its owner; 403 if the server takes only its first',
    permission: 'signedIn',
    body: companySchema,
    handle: createCompany,
  },
  {
    route: 'GET /new-companies',
    summary: 'Ask whether this server would take a new company',
    permission: 'signedIn',
    read: async (call) => ({ allowed: await takesNewCompany(call) }),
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
