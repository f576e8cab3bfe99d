/** The preview of a spreadsheet: what the user may choose, and what they are shown. */
import { IMPORT_KINDS, IMPORTED_ROWS } from '../kinds/import.js';
import { shape } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import { AMOUNT, FLAG, listOf, NUMBER, optional, TEXT } from '../records/types.js';

/** The roles for which the user can pick a column. */
export const IMPORT_COLUMNS = {
  stages: ['name', 'value', 'quantity', 'rate', 'budget', 'progress', 'spent', 'billed', 'chapter'],
  costs: ['date', 'amount', 'debit', 'credit', 'supplier', 'invoiceNo', 'description', 'category', 'stage'],
};

export const previewSchema = rules.record({
  kind: rules.choice(IMPORT_KINDS),
  locale: rules.optional(rules.locale()),
  projectId: rules.optional(rules.id()),
});

const place = () => rules.optional(rules.between(0, 1_000_000, 0));
const roles = Object.values(IMPORT_COLUMNS).flat();

/** The choices that are no answers. An answer stands beside them under its question's `id`. */
export const importChoicesSchema = rules.record({
  headerLine: place().nonNullable('invalid'),
  columns: rules
    .changesTo(Object.fromEntries(roles.map((role) => [role, place()])))
    .optional()
    .default(undefined),
  level: rules.choice(['chapters', 'lines']).optional(),
  marginPct: rules.between(0, 100, 2).optional(),
});

const AS_IT_IS = { type: 'any' };
const PLACE = { sheet: TEXT, line: NUMBER, text: TEXT };

export const PREVIEW = shape({
  rows: listOf(shape({ line: NUMBER, ...IMPORTED_ROWS.stages, ...IMPORTED_ROWS.costs, alreadyThere: FLAG })),
  total: optional(AMOUNT),
  statedTotal: optional(AMOUNT),
  skipped: listOf(shape({ ...PLACE, reason: TEXT })),
  skippedCount: NUMBER,
  questions: listOf(shape({ id: TEXT, code: TEXT, options: listOf(AS_IT_IS), ...PLACE, amount: TEXT })),
  warnings: listOf(shape({ code: TEXT, line: NUMBER, currency: TEXT })),
  sheets: listOf(TEXT),
  sheet: AS_IT_IS,
  headerLine: NUMBER,
  headings: listOf(shape({ title: TEXT, sample: TEXT })),
  columns: { type: 'object' },
  level: optional(TEXT),
  dateOrder: optional(TEXT),
  projects: listOf(TEXT),
});
