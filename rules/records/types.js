/**
 * The types of a record's fields. Each has the `rule` that checks it on the wire and, where it is stored
 * otherwise than it is sent, `toRow` and `toWire`. `type` tells the log and the export how to show it.
 */
import { fromCents, fromUnits, toCents, toUnits } from '../books/exact.js';
import { HOUR_DECIMALS, TAX_DECIMALS } from '../books/labour.js';
import * as rules from './fieldRules.js';
import { LIMITS } from './limits.js';

const inSteps = (decimals) => ({
  toRow: (number) => toUnits(number, decimals),
  toWire: (units) => fromUnits(units, decimals),
});

export const ID = { type: 'id', rule: rules.id() };
export const TEXT = { type: 'text', rule: rules.text() };
export const FLAG = { type: 'flag', rule: rules.flag(), toRow: Number, toWire: Boolean };
export const NUMBER = { type: 'number', rule: rules.numeric() };
export const DAY = { type: 'day', rule: rules.day() };
export const PAST_DAY = { type: 'day', rule: rules.pastDay() };
export const MONTH = { type: 'month', rule: rules.month() };
export const INSTANT = { type: 'instant', rule: rules.instant() };
export const AMOUNT = { type: 'amount', rule: rules.amount(), toRow: toCents, toWire: fromCents };
export const SIGNED_AMOUNT = { ...AMOUNT, rule: rules.amount({ isSigned: true }) };
export const HOURS = { type: 'hours', rule: rules.hours(), ...inSteps(HOUR_DECIMALS) };
export const PERCENT = { type: 'percent', rule: rules.numeric() };
export const PROGRESS_PCT = { type: 'percent', rule: rules.between(0, 100, 0) };
export const TAX_PCT = {
  type: 'percent',
  rule: rules.between(0, LIMITS.employerTaxPct, TAX_DECIMALS),
  ...inSteps(TAX_DECIMALS),
};

/** The id of a row of `table`, which the log shows by its name. */
const idIn = (table, nameColumn = 'name') => ({ ...ID, table, nameColumn });
export const PROJECT_ID = idIn('projects');
export const STAGE_ID = idIn('stages');
export const COMMITMENT_ID = idIn('commitments', 'supplier');

export const choice = (values) => ({ type: 'choice', rule: rules.choice(values) });

/** Text that may be left empty, and is then ''. */
export const freeText = (max) => ({ type: 'text', rule: rules.freeText(max), default: '' });

/** May be left out, blank or null. */
export const optional = (field) => ({
  ...field,
  rule: field.rule && rules.optional(field.rule),
  isOptional: true,
});

export const withDefault = (field, value) => ({ ...field, default: value });

/** A list is no column of its record's row. One that is sent has at most `max` items, which differ in `uniqueBy`. */
export function listOf(item, max, ...uniqueBy) {
  return { type: 'list', item, rule: max && rules.list(item.rule, max, ...uniqueBy), default: [] };
}
