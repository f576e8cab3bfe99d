/** A part of a project, with its own value, budget and progress. */
import { STAGE_STATUSES } from '../records/choices.js';
import { changesSchemaOf, declare, schemaOf, shape } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import {
  AMOUNT,
  choice,
  DAY,
  ID,
  INSTANT,
  MONTH,
  NUMBER,
  optional,
  PERCENT,
  PROGRESS_PCT,
  PROJECT_ID,
  TEXT,
} from '../records/types.js';
import { REPLACED, TYPED_IN, yesOrNo } from './common.js';

export const STAGE = declare({
  name: 'stage',
  table: 'stages',
  sent: {
    projectId: PROJECT_ID,
    name: TEXT,
    order: optional({ ...NUMBER, rule: rules.between(0, 1_000_000, 0) }),
    contractValue: AMOUNT,
    budget: AMOUNT,
    expectedCost: optional(AMOUNT),
  },
  kept: {
    id: ID,
    progressPct: PROGRESS_PCT,
    progressDate: optional(DAY),
    status: choice(STAGE_STATUSES),
    finalizedAt: optional(INSTANT),
    finalizedBy: optional(ID),
    expectedBy: optional(ID),
    expectedOn: optional(DAY),
    alertLevel: NUMBER,
  },
  shown: {
    finalizedByName: optional(TEXT),
    expectedByName: optional(TEXT),
    spent: AMOUNT,
    committed: AMOUNT,
    budgetUsedPct: optional(PERCENT),
    productionValue: AMOUNT,
    billed: AMOUNT,
    unbilled: AMOUNT,
    overbilled: AMOUNT,
    ...REPLACED,
  },
  hidden: ['companyId', 'createdBy', 'createdAt', 'alertAt', 'importId'],
  seenByWorkers: [
    'id',
    'projectId',
    'name',
    'order',
    'progressPct',
    'progressDate',
    'status',
    'finalizedAt',
    'finalizedBy',
    'finalizedByName',
  ],
  label: (row) => row.name,
});

/** Where a stage stood at the end of a month in which it moved. Its opening figure has no month. */
export const STAGE_MONTH = shape({ month: optional(MONTH), progressPct: PROGRESS_PCT });

export const stageSchema = schemaOf(STAGE, TYPED_IN);
export const stageChangesSchema = changesSchemaOf(STAGE, TYPED_IN);
export const stageFinalizeSchema = rules.record({ date: rules.optional(rules.pastDay()) });
export const stageReopenSchema = rules.record({ mistake: yesOrNo() });
