/** Material, a supplier's invoice or another cost of a stage. */
import { signedAmount } from '../books/labour.js';
import { EXPENSE_CATEGORIES } from '../records/choices.js';
import { changesSchemaOf, declare, EDITS_WORKED_IN, schemaOf } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import { invoiceKey, searchKey } from '../records/searchKey.js';
import {
  AMOUNT,
  choice,
  COMMITMENT_ID,
  DAY,
  FLAG,
  optional,
  PAST_DAY,
  PROJECT_ID,
  STAGE_ID,
  TEXT,
  withDefault,
} from '../records/types.js';
import {
  ATTACHMENT_IDS,
  ATTACHMENTS,
  COST,
  COST_COLUMNS,
  FILES_MAY_FOLLOW,
  OFFICE_FILES,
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
    commitmentId: optional(COMMITMENT_ID),
    dueDate: optional(DAY),
    paidOn: optional(PAST_DAY),
    attachmentIds: ATTACHMENT_IDS,
  },
  kept: { ...STAMP, isOpening: FLAG },
  shown: { ...STAGE_NAME, authorName: TEXT, attachments: ATTACHMENTS, ...REPLACED },
  hidden: [...COST_COLUMNS, 'nameKey', 'invoiceKey', 'importId', 'payableOn'],
  files: OFFICE_FILES,
  label: (row) => row.supplier ?? row.description,
  derive: (row) => ({
    counted: signedAmount(row),
    isOpening: row.isOpening ?? 0,
    nameKey: row.supplier && searchKey(row.supplier),
    invoiceKey: row.invoiceNo && invoiceKey(row.invoiceNo),
    searchText: searchTextOf(EXPENSE, row),
    // The bills that are still to be paid are indexed by this.
    payableOn: row.paidOn ? null : row.dueDate,
  }),
  share: (row) => ({ ...COST.share(row), payable: row.payableOn ? row.counted : 0 }),
});

const options = { ...TYPED_IN, ...FILES_MAY_FOLLOW, askIfRepeated: yesOrNo() };

/** With `costLineId`, the expense counts in place of that line of a report. */
export const expenseSchema = schemaOf(EXPENSE, {
  ...options,
  ...EDITS_WORKED_IN,
  costLineId: rules.optional(rules.id()),
  reopenStage: yesOrNo(),
});
export const expenseChangesSchema = changesSchemaOf(EXPENSE, options);
