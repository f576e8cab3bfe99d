/** The answers that add records up: a project's Overview, the dashboard and its drill-down. */
import { PERIODS } from '../books/periods.js';
import { COST_CATEGORIES, PROJECT_STATUSES } from '../records/choices.js';
import { shape } from '../records/declare.js';
import {
  AMOUNT,
  choice,
  DAY,
  FLAG,
  HOURS,
  ID,
  INSTANT,
  listOf,
  MONTH,
  NUMBER,
  optional,
  PERCENT,
  TEXT,
} from '../records/types.js';
import { CASH } from './cash.js';

const PROFIT = { productionValue: AMOUNT, expenses: AMOUNT, netProfit: AMOUNT };
const BILLING = { billed: AMOUNT, unbilled: AMOUNT, overbilled: AMOUNT, unpaid: AMOUNT };
const FORECAST = { projectedCost: AMOUNT, profit: AMOUNT, marginPct: PERCENT };
const PLACE = { id: optional(ID), name: optional(TEXT) };
const OF_STAGE = { stageId: optional(ID), stageName: optional(TEXT) };

const CHANGES = shape({ price: AMOUNT, cost: AMOUNT });
const LEFT_OUT = listOf(shape({ id: ID, name: TEXT, reason: TEXT }));

const STANDING = {
  contractValue: AMOUNT,
  budget: AMOUNT,
  committed: AMOUNT,
  originalContractValue: AMOUNT,
  approvedChanges: CHANGES,
  pendingChanges: CHANGES,
  ...PROFIT,
  progressPct: PERCENT,
  budgetUsedPct: optional(PERCENT),
  forecast: optional(shape(FORECAST)),
  lastReportDate: optional(DAY),
};

const OUTLOOK_FIGURES = {
  isResult: FLAG,
  projectedCost: AMOUNT,
  low: AMOUNT,
  high: AMOUNT,
  profit: AMOUNT,
  marginPct: optional(PERCENT),
  budgetDifference: optional(AMOUNT),
  headingOverBudget: FLAG,
  pendingCost: AMOUNT,
};

const OUTLOOK = shape({
  ...OUTLOOK_FIGURES,
  drivers: listOf(shape({ ...OF_STAGE, reason: TEXT, difference: AMOUNT })),
  bridge: optional(
    shape({ tenderedProfit: AMOUNT, steps: listOf(shape({ step: TEXT, ...OF_STAGE, amount: AMOUNT })) }),
  ),
  paceGap: optional(shape({ reason: TEXT, amount: AMOUNT })),
  missingCosts: listOf(shape({ ...OF_STAGE, amount: AMOUNT })),
});

export const OVERVIEW = shape({
  ...STANDING,
  ...BILLING,
  outstanding: { ...AMOUNT, column: 'unpaid' },
  retentionHeld: AMOUNT,
  depositHeld: AMOUNT,
  unallocated: AMOUNT,
  unpricedHours: HOURS,
  outlook: optional(OUTLOOK),
  alertLevel: NUMBER,
  lastProgressDate: optional(DAY),
  lastCostDate: optional(DAY),
});

const PERIOD = shape({
  ...PROFIT,
  firstMonth: MONTH,
  lastMonth: MONTH,
  before: optional(shape({ from: DAY, to: DAY, ...PROFIT })),
  categories: listOf(shape({ category: choice(COST_CATEGORIES), amount: AMOUNT })),
  places: listOf(shape({ ...PLACE, amount: AMOUNT })),
  placeCount: NUMBER,
});

const ALERT = shape({
  projectId: ID,
  projectName: TEXT,
  ...OF_STAGE,
  level: NUMBER,
  spent: AMOUNT,
  budget: AMOUNT,
  since: INSTANT,
  isClosed: FLAG,
  isOnBudget: FLAG,
});

/** Each reason has only the facts that its sentence needs. */
const REASON = shape({
  reason: TEXT,
  atStake: AMOUNT,
  loss: AMOUNT,
  overrun: AMOUNT,
  fromPct: PERCENT,
  toPct: PERCENT,
  progressPct: PERCENT,
  timePct: PERCENT,
  days: NUMBER,
  date: DAY,
  count: NUMBER,
  reportId: ID,
  authorName: TEXT,
  note: TEXT,
  unpricedHours: HOURS,
});

const MONTHS = listOf(shape({ month: MONTH, ...PROFIT }));

export const DASHBOARD = shape({
  today: DAY,
  totals: shape(PROFIT),
  opening: shape(PROFIT),
  earlier: shape(PROFIT),
  months: MONTHS,
  later: shape(PROFIT),
  history: MONTHS,
  days: listOf(shape({ date: DAY, ...PROFIT })),
  periods: shape(Object.fromEntries(PERIODS.map((name) => [name, PERIOD]))),
  forecast: optional(shape({ contractValue: AMOUNT, ...FORECAST })),
  leftOut: LEFT_OUT,
  outlook: shape({
    contractValue: AMOUNT,
    ...FORECAST,
    marginPct: optional(PERCENT),
    projectCount: NUMBER,
    leftOut: LEFT_OUT,
  }),
  billing: shape(BILLING),
  cash: CASH,
  outlookMonths: listOf(shape({ month: MONTH, profit: AMOUNT, marginPct: PERCENT })),
  counts: shape({ attention: NUMBER, alerts: NUMBER, pressingAlerts: NUMBER, projects: NUMBER }),
  attention: listOf(shape({ id: ID, name: TEXT, atStake: AMOUNT, reasons: listOf(REASON) })),
  alerts: listOf(ALERT),
  projects: listOf(
    shape({
      id: ID,
      name: TEXT,
      client: TEXT,
      status: choice(PROJECT_STATUSES),
      ...STANDING,
      outlook: optional(shape(OUTLOOK_FIGURES)),
      headingOverBudget: FLAG,
    }),
  ),
});

/** A report's or a finalizing's step from one percentage to another, or the approval of a change order. */
const PROGRESS_STEP = shape({
  id: ID,
  date: DAY,
  reportId: optional(ID),
  authorName: optional(TEXT),
  notes: optional(TEXT),
  changeTitle: TEXT,
  fromPct: PERCENT,
  newPct: PERCENT,
  productionValue: { ...AMOUNT, column: 'production' },
});

export const BREAKDOWN = shape({
  month: MONTH,
  totals: shape(PROFIT),
  parts: listOf(shape({ ...PLACE, ...PROFIT })),
  progress: listOf(PROGRESS_STEP),
});
