/** A firm, with the settings that hold for all its projects. */
import { CURRENCIES, LANGUAGES } from '../records/choices.js';
import { declare, rulesOf, schemaOf } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import { choice, FLAG, ID, INSTANT, TAX_PCT, TEXT, withDefault } from '../records/types.js';
import { FIRM_TERMS } from './terms.js';

export const COMPANY = declare({
  sent: {
    name: TEXT,
    currency: choice(CURRENCIES),
    employerTaxPct: withDefault({ ...TAX_PCT, column: 'taxHundredths' }, 0),
    ...FIRM_TERMS,
  },
  kept: { id: ID, currencyLocked: FLAG, ownerId: ID, createdAt: INSTANT },
  // A cost form needs the VAT rate, to take it out of a receipt's total.
  seenByWorkers: ['id', 'name', 'currency', 'currencyLocked', 'ownerId', 'createdAt', 'vatPct', 'vatName'],
});

/** The language on the company's form is the owner's own. */
const options = { language: rules.choice(LANGUAGES).optional() };

export const companySchema = schemaOf(COMPANY, options);
export const companyChangesSchema = rules.changesTo({ ...rulesOf(COMPANY.sent), ...options });
