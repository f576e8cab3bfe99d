/**
 * A worker's hours on a stage. It keeps the employer tax with which it was first saved. One that has a `reportId` is
 * a line of that report's crew: it may have no stage, and it `isUnpriced` while its name has no rate.
 */
import { hourlyShareOf, labourCost } from '../books/labour.js';
import { changesSchemaOf, declare, EDITS_WORKED_IN, schemaOf } from '../records/declare.js';
import { searchKey } from '../records/searchKey.js';
import {
  AMOUNT,
  FLAG,
  HOURS,
  ID,
  optional,
  PAST_DAY,
  PROJECT_ID,
  STAGE_ID,
  TAX_PCT,
  TEXT,
} from '../records/types.js';
import {
  COST,
  COST_COLUMNS,
  REPLACED,
  searchTextOf,
  STAGE_NAME,
  STAMP,
  TYPED_IN,
  yesOrNo,
} from './common.js';

/** A timesheet row's `{ wage, tax, cost }`. */
export const labourCostOf = ({ hoursTenThousandths, hourlyRate, dayRate, taxHundredths }) =>
  labourCost({
    hours: HOURS.toWire(hoursTenThousandths),
    hourlyRate,
    dayRate,
    taxPct: TAX_PCT.toWire(taxHundredths),
  });

export const TIMESHEET = declare({
  ...COST,
  name: 'timesheet',
  isAuthored: true,
  sent: {
    projectId: PROJECT_ID,
    stageId: optional(STAGE_ID),
    workerName: { ...TEXT, exportAs: 'name' },
    date: PAST_DAY,
    hours: { ...HOURS, column: 'hoursTenThousandths', exportAs: 'hours' },
    hourlyRate: { ...AMOUNT, exportAs: 'hourlyRate' },
    dayRate: optional(AMOUNT),
  },
  kept: {
    ...STAMP,
    taxPct: { ...TAX_PCT, column: 'taxHundredths', exportAs: 'taxPct' },
    reportId: optional(ID),
    isUnpriced: FLAG,
  },
  shown: { ...STAGE_NAME, authorName: TEXT, wage: AMOUNT, tax: AMOUNT, cost: AMOUNT, ...REPLACED },
  hidden: [...COST_COLUMNS, 'category', 'amount', 'isRefund', 'nameKey', 'position'],
  label: (row) => row.workerName,
  derive(row) {
    const { cost } = labourCostOf(row);
    return {
      hourlyRate: row.dayRate === null ? row.hourlyRate : hourlyShareOf(row.dayRate),
      isUnpriced: row.isUnpriced ?? 0,
      category: 'labour',
      amount: cost,
      isRefund: 0,
      counted: cost,
      nameKey: searchKey(row.workerName),
      searchText: searchTextOf(TIMESHEET, row),
    };
  },
  share: (row) => ({ ...COST.share(row), unpricedHours: row.isUnpriced ? row.hoursTenThousandths : 0 }),
});

const options = { ...TYPED_IN, askIfRepeated: yesOrNo() };

const hasRate = (hourlyRate, { parent }) => Boolean(hourlyRate ?? parent.dayRate);

export const timesheetSchema = schemaOf(TIMESHEET, {
  ...options,
  ...EDITS_WORKED_IN,
  stageId: STAGE_ID.rule,
  hourlyRate: optional(AMOUNT).rule.test('rate', 'required', hasRate),
  reopenStage: yesOrNo(),
});
export const timesheetChangesSchema = changesSchemaOf(TIMESHEET, options);
