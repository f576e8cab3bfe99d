/** The caller's company: founding it, reading it and changing its settings. */
import { COMPANY, companyChangesSchema, companySchema } from '#rules';

import { rowById } from '../access/records.js';
import { valuesOf } from '../books/records.js';
import { changesFrom } from '../database/queries.js';
import { updateCompany } from '../database/transactions.js';
import { hintCompany } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { createCompany, takesNewCompany } from './founding.js';
import { saveLanguage } from './language.js';

async function changeCompany(call) {
  const { company, body } = call;
  const changes = changesFrom(company, valuesOf(COMPANY, body));
  if (changes.currency && company.currencyLocked) throw new Refusal('currency_locked', { field: 'currency' });
  await updateCompany(call, changes);
  await saveLanguage(call);
  hintCompany(call);
  return { ...company };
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
    answer: COMPANY,
    read: ({ db, member }) => rowById(db, 'companies', member.companyId),
  },
  {
    route: 'PATCH /company',
    summary:
      'Change the company’s name, its employer tax, the terms of its invoices or, until it is locked, its currency',
    permission: 'editCompany',
    body: companyChangesSchema,
    answer: COMPANY,
    write: changeCompany,
  },
];
