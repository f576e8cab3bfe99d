/** Material, a supplier's invoice or another cost of a stage. */
import { signedAmount } from '../books/labour.js';
import { changesSchemaOf, declare, schemaOf, SUPERSEDES } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import { EXPENSE_CATEGORIES } from '../records/kinds.js';
import { LIMITS } from '../records/limits.js';
import { invoiceKey, searchKey } from '../records/searchKey.js';
import {
  AMOUNT,
  choice,
  FLAG,
  ID,
  listOf,
  optional,
  PAST_DAY,
  PROJECT_ID,
  STAGE_ID,
  TEXT,
  withDefault,
} from '../records/types.js';
import {
  COST,
  COST_COLUMNS,
  FILE,
  REPLACED,
  searchTextOf,
  STAGE_NAME,
  STAMP,
  TYPED_IN,
  yesOrNo,
} from './common.js';

export const EXPENSE = declare({
  ...COST,
  name: 'expense',
  isAuthored: true,
  sent: {
    projectId: PROJECT_ID,
    stageId: STAGE_ID,
    category: choice(EXPENSE_CATEGORIES),
    supplier: { ...optional(TEXT), exportAs: 'name' },
    invoiceNo: { ...optional(TEXT), exportAs: 'invoiceNo' },
    description: { ...optional(TEXT), exportAs: 'description' },
    date: PAST_DAY,
    amount: AMOUNT,
    isRefund: withDefault(FLAG, false),
    attachmentIds: listOf(ID, LIMITS.attachmentsPerExpense, (id) => id),
  },
  kept: STAMP,
  shown: { ...STAGE_NAME, authorName: TEXT, attachments: listOf(FILE), ...REPLACED },
  hidden: [...COST_COLUMNS, 'nameKey', 'invoiceKey'],
  files: { field: 'attachmentIds', seenBy: 'managers' },
  label: (row) => row.supplier ?? row.description,
  derive: (row) => ({
    counted: signedAmount(row),
    nameKey: row.supplier && searchKey(row.supplier),
    invoiceKey: row.invoiceNo && invoiceKey(row.invoiceNo),
    searchText: searchTextOf(EXPENSE, row),
  }),
});

/** With `filesFollow`, an attachment may be uploaded afterwards. */
const options = { ...TYPED_IN, askIfRepeated: yesOrNo(), filesFollow: yesOrNo() };

/** With `costLineId`, the expense counts in place of that line of a report. */
export const expenseSchema = schemaOf(EXPENSE, {
  ...options,
  ...SUPERSEDES,
  costLineId: rules.optional(rules.id()),
  reopenStage: yesOrNo(),
});
export const expenseChangesSchema = changesSchemaOf(EXPENSE, options);
