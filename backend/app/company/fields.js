/** What the company's form stores, on founding it and on changing it. */
import { TAX_DECIMALS, toUnits } from '#rules';

import { updateRow } from '../database/queries.js';

export function columnsOf({ name, currency, employerTaxPct }) {
  const taxHundredths = employerTaxPct === undefined ? undefined : toUnits(employerTaxPct, TAX_DECIMALS);
  return { name, currency, taxHundredths };
}

/** The language on the company's form is the owner's own. */
export async function saveLanguage({ db, member, body: { language } }) {
  if (language) await updateRow(db, 'users', member.userId, { language });
}
