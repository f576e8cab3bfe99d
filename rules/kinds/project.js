/** A job site with its contract. */
import { PROJECT_STATUSES } from '../records/choices.js';
import { changesSchemaOf, declare, schemaOf, shape } from '../records/declare.js';
import { checked } from '../records/fieldRules.js';
import { LIMITS } from '../records/limits.js';
import {
  AMOUNT,
  choice,
  DAY,
  FLAG,
  freeText,
  ID,
  INSTANT,
  listOf,
  NUMBER,
  optional,
  PERCENT,
  TEXT,
  withDefault,
} from '../records/types.js';
import { REPLACED, TYPED_IN } from './common.js';
import { PROJECT_TERMS } from './terms.js';

export const endsBeforeStart = ({ startDate, plannedEnd }) => Boolean(plannedEnd) && plannedEnd < startDate;

const END_DAY = {
  ...DAY,
  rule: checked(DAY.rule, (_, { parent }) => endsBeforeStart(parent) && { code: 'end_before_start' }),
};

const OUTLOOK_IN_BRIEF = shape({
  isResult: FLAG,
  profit: AMOUNT,
  marginPct: optional(PERCENT),
  headingOverBudget: FLAG,
});

export const PROJECT = declare({
  name: 'project',
  table: 'projects',
  sent: {
    name: TEXT,
    client: freeText(),
    siteAddress: freeText(),
    startDate: DAY,
    plannedEnd: withDefault(optional(END_DAY), null),
    contractValue: AMOUNT,
    budget: AMOUNT,
    status: withDefault(choice(PROJECT_STATUSES), 'active'),
    assignedUserIds: listOf(ID, LIMITS.workersPerProject),
    ...PROJECT_TERMS,
  },
  kept: { id: ID, companyId: ID, createdAt: INSTANT, lastReportDate: optional(DAY) },
  shown: {
    progressPct: PERCENT,
    stageCount: NUMBER,
    hasOthersRecords: FLAG,
    outlook: optional(OUTLOOK_IN_BRIEF),
    ...REPLACED,
  },
  hidden: ['createdBy', 'alertLevel', 'alertAt'],
  seenByWorkers: [
    'id',
    'companyId',
    'createdAt',
    'name',
    'client',
    'siteAddress',
    'startDate',
    'plannedEnd',
    'status',
    'assignedUserIds',
    'progressPct',
    'stageCount',
    'lastReportDate',
  ],
  label: (row) => row.name,
});

export const projectSchema = schemaOf(PROJECT, TYPED_IN);
export const projectChangesSchema = changesSchemaOf(PROJECT, TYPED_IN);
