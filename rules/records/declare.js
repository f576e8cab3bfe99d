/**
 * What follows from a declaration in `rules/kinds/`: its request schemas, its columns and its answers.
 *
 * Its fields, each with a type from `types.js`, stand in four groups:
 *   sent      given by a client, stored and answered
 *   kept      set by the server, stored and answered
 *   shown     worked out for an answer, and not stored
 *   hidden    the names of columns that are never answered
 * A field worker gets only the fields in `seenByWorkers`, and of their own record those in `seenByAuthor`.
 *
 * A kind that is stored also has:
 *   name, table   and `key`, if its rows are not known by `id`; `sharesTable` if they carry its name as `kind`
 *   label(row)    what the log calls it
 *   derive(row)   the columns that follow from the others
 *   share(row)    what it adds to the totals, by measure, on its `date` or else on the day that `countsOn(row)` gives
 *   files         `{ field, seenBy }`: the list that names its files, and who may fetch them
 *   isAuthored    it is changed only by its author and the owner
 *   isMoney       it is an amount even when that is 0
 *   isLine        it comes and goes with another record
 */
import * as rules from './fieldRules.js';
import { LIMITS } from './limits.js';
import { can } from './permissions.js';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

export const columnOf = (name, field) => field.column ?? name;

export const rulesOf = (fields) => mapValues(fields, ({ rule }) => rule);

/** The ids of edits that a request includes or withdraws. Once it is stored, a late copy of one changes nothing. */
const SUPERSEDES = { supersedes: rules.list(rules.id(), LIMITS.supersededEdits).optional() };

/** For a new record with edits worked in. The values that they `touched` count as edited when it arrives. */
export const EDITS_WORKED_IN = {
  ...SUPERSEDES,
  touched: rules.list(rules.text(), LIMITS.touchedValues).optional(),
};

/** For an edit or a deletion that is sent again after a restore: when it was first made. It yields to later edits. */
const RESENT_FROM = { resentFrom: rules.optional(rules.instant()) };

/** The query of a deletion. `author` is the id of the user whose record it is, for one that has not arrived. */
export const deletionSchema = rules.record({ author: rules.optional(rules.id()), ...RESENT_FROM });

/** The schema that creates a record. `options` are yup rules for what a request may say beside its fields. */
export function schemaOf({ sent }, options) {
  const defaults = Object.entries(mapValues(sent, (field) => field.default));
  return rules.record(
    { id: rules.optional(rules.id()), ...rulesOf(sent), ...options },
    Object.fromEntries(defaults.filter(([, value]) => value !== undefined)),
  );
}

/** The schema that edits a record: any of its fields, with `before` and `editId` as edits.js describes them. */
export function changesSchemaOf({ sent }, options) {
  // What its author saw may be the very date in the future that the edit corrects.
  const seen = mapValues(sent, ({ type, rule }) => (type === 'day' ? rules.optional(rules.day()) : rule));
  const before = rules.optional(rules.changesTo(seen).default(undefined));
  return rules.changesTo({
    ...rulesOf(sent),
    ...options,
    before,
    editId: rules.optional(rules.id()),
    ...SUPERSEDES,
    ...RESENT_FROM,
  });
}

/** What `toWire` needs for these fields. An object that grew key by key would take twice as long to fill and to send. */
const viewOf = (fields, names) => ({
  blank: Object.fromEntries(names.map((name) => [name, undefined])),
  parts: names.map((name) => {
    const field = fields[name];
    const isAsStored = !(field.item || field.variants || field.fields || field.toWire);
    return { name, column: columnOf(name, field), field, isAsStored };
  }),
});

/** A declaration is also a type, so one can be a field of another or the item of a list. */
export function declare(declaration) {
  const { sent, kept, shown, hidden = [], seenByWorkers = [], seenByAuthor = [] } = declaration;
  const fields = { ...sent, ...kept, ...shown };
  const stored = Object.entries({ ...kept, ...sent }).filter(([, field]) => !field.item);
  const unknown = [...seenByWorkers, ...seenByAuthor].find((name) => !fields[name]);
  if (unknown) throw new Error(`${unknown} is not a declared field.`);
  const columns = [...stored.map(([name, field]) => columnOf(name, field)), ...hidden];
  const listed = (names) => viewOf(fields, names);
  return {
    key: ['id'],
    ...declaration,
    type: 'record',
    fields,
    columns,
    emptyRow: Object.fromEntries(columns.map((column) => [column, null])),
    rule: sent && schemaOf(declaration),
    seenByWorkers,
    seenByAuthor,
    seenBy: {
      managers: listed(Object.keys(fields)),
      author: listed([...seenByWorkers, ...seenByAuthor]),
      workers: listed(seenByWorkers),
    },
  };
}

/** An answer that is no record: figures, a page, a part of another. */
export const shape = (shown, seenByWorkers) => declare({ shown, seenByWorkers });

/** A value from the wire as it is stored and reckoned with: amounts in cents, fields under their columns' names. */
export function toRow(type, value) {
  if (value === null || value === undefined) return value;
  if (type.item) return value.map((item) => toRow(type.item, item));
  if (!type.fields) return type.toRow ? type.toRow(value) : value;
  const row = {};
  for (const [name, given] of Object.entries(value)) {
    const field = type.fields[name] ?? {};
    row[columnOf(name, field)] = toRow(field, given);
  }
  return row;
}

function fieldsSeen({ seenBy }, row, { role, userId }) {
  if (can(role, 'seeMoney')) return seenBy.managers;
  return row.createdBy === userId ? seenBy.author : seenBy.workers;
}

/** The way back, with only the declared fields that `viewer`, a `{ role, userId }`, may see. */
export function toWire(type, value, viewer) {
  if (value === null) return null;
  if (type.item) return value.map((item) => toWire(type.item, item, viewer));
  if (type.variants) return toWire(type.variants[value.kind], value, viewer);
  if (!type.fields) return type.toWire ? type.toWire(value) : value;
  const { blank, parts } = fieldsSeen(type, value, viewer);
  const answer = { ...blank };
  for (const { name, column, field, isAsStored } of parts) {
    const stored = value[column];
    if (stored !== undefined) answer[name] = isAsStored ? stored : toWire(field, stored, viewer);
  }
  return answer;
}

/** The whole row that `values` make of `before`, or of nothing. A value with no declared column is an error. */
export function completeRow(kind, values, before) {
  const row = { ...kind.emptyRow };
  if (before) for (const column of kind.columns) row[column] = before[column] ?? null;
  for (const column in values) {
    const value = values[column];
    if (!(column in row)) throw new Error(`${column} is not a declared column of ${kind.name}.`);
    if (value !== undefined) row[column] = value;
  }
  if (kind.sharesTable) row.kind = kind.name;
  return Object.assign(row, kind.derive?.(row));
}

export const amountColumnsOf = ({ sent }) => Object.keys(sent).filter((name) => sent[name].type === 'amount');

/** Whether a value from the wire has an amount in it, in a line of its own included. */
export function hasAmounts(type, value) {
  if (value === null || value === undefined) return false;
  if (type.item) return value.some((item) => hasAmounts(type.item, item));
  if (!type.sent) return type.type === 'amount';
  return Object.entries(type.sent).some(([name, field]) => hasAmounts(field, value[name]));
}
