/** Timesheets as they are answered. */
import { fromUnits, HOUR_DECIMALS, labourCost, TAX_DECIMALS } from '#rules';

import { listScope } from '../access/projects.js';
import { findNamed, stageRecordAnswer, withNames } from '../books/named.js';
import { onWire } from '../http/amounts.js';
import { newestFirst, pageOf } from '../http/paging.js';

/** A timesheet row's `{ hours, hourlyRate, taxPct }`, as `labourCost` takes them. */
export function labourOf({ hoursTenThousandths, hourlyRate, taxHundredths }) {
  return {
    hours: fromUnits(hoursTenThousandths, HOUR_DECIMALS),
    hourlyRate,
    taxPct: fromUnits(taxHundredths, TAX_DECIMALS),
  };
}

export function timesheetAnswer(row) {
  const labour = labourOf(row);
  const figures = onWire({ ...labour, ...labourCost(labour) }, 'hourlyRate', 'wage', 'tax', 'cost');
  return { ...stageRecordAnswer(row), workerName: row.workerName, ...figures };
}

export const readTimesheet = async (call, id) =>
  timesheetAnswer(await findNamed(call, 'costs', id, 'timesheet'));

export async function listTimesheets(call) {
  const timesheets = withNames(call.db, 'costs')
    .where(await listScope(call, 'costs'))
    // The category says nothing more than the kind does, but it has an index.
    .where('category', '=', 'labour')
    .where('kind', '=', 'timesheet');
  return pageOf(timesheets, call.query, newestFirst('costs'), (rows) => rows.map(timesheetAnswer));
}
