/** The bodies that found a company and change its settings. */
import { changesTo, choice, id, optional, record, text } from './fieldRules.js';
import { CURRENCIES, LANGUAGES } from './kinds.js';
import { TAX_PCT } from './types.js';

const company = {
  name: text(),
  currency: choice(CURRENCIES),
  employerTaxPct: TAX_PCT.rule,
  language: choice(LANGUAGES).optional(),
};
export const companySchema = record({ id: optional(id()), ...company }, { employerTaxPct: 0 });
export const companyChangesSchema = changesTo(company);
