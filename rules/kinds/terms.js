/** The terms of a firm's and a project's invoices. Left as they are, an invoice has no VAT, retention or due date. */
import { fromUnits, toUnits } from '../books/exact.js';
import * as rules from '../records/fieldRules.js';
import { FLAG, freeText, NUMBER, optional, withDefault } from '../records/types.js';

const ADDRESS_LENGTH = 400;
const VAT_NAME_LENGTH = 20;
const MOST_DAYS_TO_PAY = 365;

const rateIn = (column) => ({
  type: 'percent',
  column,
  rule: rules.between(0, 100, 2),
  toRow: (pct) => toUnits(pct, 2),
  toWire: (hundredths) => fromUnits(hundredths, 2),
});

export const VAT_PCT = rateIn('vatHundredths');
export const RETENTION_PCT = rateIn('retentionHundredths');
export const PAYMENT_DAYS = optional({ ...NUMBER, rule: rules.between(0, MOST_DAYS_TO_PAY, 0) });

/** With `vatOnRetention` the VAT on retention is owed at once, and without it on release. */
export const FIRM_TERMS = {
  address: freeText(ADDRESS_LENGTH),
  taxNumber: freeText(),
  bankDetails: freeText(ADDRESS_LENGTH),
  vatPct: withDefault(VAT_PCT, 0),
  vatName: freeText(VAT_NAME_LENGTH),
  vatOnRetention: withDefault(FLAG, false),
  paymentDays: withDefault(PAYMENT_DAYS, null),
};

export const PROJECT_TERMS = {
  clientAddress: freeText(ADDRESS_LENGTH),
  clientTaxNumber: freeText(),
  retentionPct: withDefault(RETENTION_PCT, 0),
  reverseCharge: withDefault(FLAG, false),
};
