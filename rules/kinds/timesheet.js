/** A worker's hours on a stage. It keeps the employer tax with which it was first saved. */
import { labourCost } from '../books/labour.js';
import { changesSchemaOf, declare, schemaOf, SUPERSEDES } from '../records/declare.js';
import { searchKey } from '../records/searchKey.js';
import { AMOUNT, HOURS, PAST_DAY, PROJECT_ID, STAGE_ID, TAX_PCT, TEXT } from '../records/types.js';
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
export const labourCostOf = ({ hoursTenThousandths, hourlyRate, taxHundredths }) =>
  labourCost({ hours: HOURS.toWire(hoursTenThousandths), hourlyRate, taxPct: TAX_PCT.toWire(taxHundredths) });

export const TIMESHEET = declare({
  ...COST,
  name: 'timesheet',
  isAuthored: true,
  sent: {
    projectId: PROJECT_ID,
    stageId: STAGE_ID,
    workerName: { ...TEXT, exportAs: 'name' },
    date: PAST_DAY,
    hours: { ...HOURS, column: 'hoursTenThousandths', exportAs: 'hours' },
    hourlyRate: { ...AMOUNT, exportAs: 'hourlyRate' },
  },
  kept: { ...STAMP, taxPct: { ...TAX_PCT, column: 'taxHundredths', exportAs: 'taxPct' } },
  shown: { ...STAGE_NAME, authorName: TEXT, wage: AMOUNT, tax: AMOUNT, cost: AMOUNT, ...REPLACED },
  hidden: [...COST_COLUMNS, 'category', 'amount', 'isRefund', 'nameKey'],
  label: (row) => row.workerName,
  derive(row) {
    const { cost } = labourCostOf(row);
    return {
      category: 'labour',
      amount: cost,
      isRefund: 0,
      counted: cost,
      nameKey: searchKey(row.workerName),
      searchText: searchTextOf(TIMESHEET, row),
    };
  },
});

const options = { ...TYPED_IN, askIfRepeated: yesOrNo() };

export const timesheetSchema = schemaOf(TIMESHEET, { ...options, ...SUPERSEDES, reopenStage: yesOrNo() });
export const timesheetChangesSchema = changesSchemaOf(TIMESHEET, options);
