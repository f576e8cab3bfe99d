/** Rows that came in from a spreadsheet together, and go again together if that is undone. */
import { array } from 'yup';

import { EXPENSE_CATEGORIES } from '../records/choices.js';
import { declare } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import {
  AMOUNT,
  choice,
  DAY,
  ID,
  NUMBER,
  optional,
  PAST_DAY,
  PROGRESS_PCT,
  PROJECT_ID,
  SIGNED_AMOUNT,
  STAGE_ID,
  TEXT,
} from '../records/types.js';
import { STAGE_NAME, STAMP, TYPED_IN, yesOrNo } from './common.js';

export const IMPORT_KINDS = ['stages', 'costs'];

/** The fields of a row, by kind. A cost names its stage by `stageId`, or by its name as `stage`. */
export const IMPORTED_ROWS = {
  stages: {
    name: TEXT,
    contractValue: AMOUNT,
    budget: optional(AMOUNT),
    progressPct: optional(PROGRESS_PCT),
    spent: optional(SIGNED_AMOUNT),
    billed: optional(AMOUNT),
  },
  costs: {
    date: PAST_DAY,
    amount: SIGNED_AMOUNT,
    category: optional(choice(EXPENSE_CATEGORIES)),
    supplier: optional(TEXT),
    invoiceNo: optional(TEXT),
    description: optional(TEXT),
    stage: optional(TEXT),
    stageId: optional(ID),
  },
};

/** `projectFigures` holds, as JSON, the project's contract value and budget before and after the import set them. */
export const IMPORT = declare({
  name: 'import',
  table: 'imports',
  isAuthored: true,
  sent: {
    projectId: PROJECT_ID,
    kind: choice(IMPORT_KINDS),
    fileName: optional(TEXT),
    asOf: optional(PAST_DAY),
  },
  kept: { ...STAMP, rowCount: NUMBER, total: AMOUNT },
  shown: { authorName: TEXT },
  hidden: ['companyId', 'projectFigures'],
  label: (row) => row.fileName,
});

/** What had been billed for a stage when it was imported. It is no invoice: it has no number, and is never due. */
export const OPENING_BILL = declare({
  name: 'opening_bill',
  table: 'openingBills',
  isAuthored: true,
  isMoney: true,
  sent: { amount: AMOUNT },
  kept: { ...STAMP, projectId: PROJECT_ID, stageId: STAGE_ID, date: DAY },
  shown: STAGE_NAME,
  hidden: ['companyId', 'importId', 'isOpening'],
  derive: () => ({ isOpening: 1 }),
  share: ({ amount }) => ({ billed: amount }),
});

/** The rows are left to be checked a few at a time, since so many at once would hold the server up. */
export const importSchema = rules.record({
  id: rules.optional(rules.id()),
  projectId: rules.id(),
  kind: IMPORT.sent.kind.rule,
  rows: array().strict().typeError('invalid').required('required').min(1, 'required'),
  fileName: IMPORT.sent.fileName.rule,
  asOf: IMPORT.sent.asOf.rule,
  stageId: rules.optional(rules.id()),
  setProjectTotals: yesOrNo(),
  newProjectName: rules.optional(rules.text()),
  ...TYPED_IN,
});

export const openingBillSchema = rules.record({ amount: AMOUNT.rule, ...TYPED_IN });
