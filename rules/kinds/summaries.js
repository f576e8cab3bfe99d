/** The answers that add records up: a project's Overview, the dashboard and its drill-down. */
import { PERIODS } from '../books/periods.js';
import { COST_CATEGORIES, PROJECT_STATUSES } from '../records/choices.js';
import { shape } from '../records/declare.js';
import {
  AMOUNT,
  choice,
  DAY,
  FLAG,
  ID,
  INSTANT,
  listOf,
  MONTH,
  NUMBER,
  optional,
  PERCENT,
  TEXT,
} from '../records/types.js';

const PROFIT = { productionValue: AMOUNT, expenses: AMOUNT, netProfit: AMOUNT };
const BILLING = { billed: AMOUNT, unbilled: AMOUNT, overbilled: AMOUNT, unpaid: AMOUNT };
const FORECAST = { projectedCost: AMOUNT, profit: AMOUNT, marginPct: PERCENT };
const PLACE = { id: optional(ID), name: optional(TEXT) };
const OF_STAGE = { stageId: optional(ID), stageName: optional(TEXT) };

const STANDING = {
  ...PROFIT,
  progressPct: PERCENT,
  budgetUsedPct: optional(PERCENT),
  forecast: optional(shape(FORECAST)),
  lastReportDate: optional(DAY),
};

const OUTLOOK = shape({
  projectedCost: AMOUNT,
  low: AMOUNT,
  high: AMOUNT,
  marginPct: PERCENT,
  budgetDifference: optional(AMOUNT),
  headingOverBudget: FLAG,
  drivers: listOf(shape({ ...OF_STAGE, reason: TEXT, difference: AMOUNT })),
  missingCosts: listOf(shape({ ...OF_STAGE, amount: AMOUNT })),
});

export const OVERVIEW = shape({
  ...STANDING,
  ...BILLING,
  contractValue: AMOUNT,
  budget: AMOUNT,
  committed: AMOUNT,
  unallocated: AMOUNT,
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
});

const MONTHS = listOf(shape({ month: MONTH, ...PROFIT }));

export const DASHBOARD = shape({
  today: DAY,
  totals: shape(PROFIT),
  earlier: shape(PROFIT),
  months: MONTHS,
  later: shape(PROFIT),
  history: MONTHS,
  days: listOf(shape({ date: DAY, ...PROFIT })),
  periods: shape(Object.fromEntries(PERIODS.map((name) => [name, PERIOD]))),
  forecast: optional(shape({ contractValue: AMOUNT, ...FORECAST })),
  leftOut: listOf(shape({ id: ID, name: TEXT, reason: TEXT })),
  billing: shape(BILLING),
  alerts: listOf(ALERT),
  projects: listOf(
    shape({
      id: ID,
      name: TEXT,
      client: TEXT,
      status: choice(PROJECT_STATUSES),
      ...STANDING,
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
