/** Timesheets as they are answered. */
import { labourCostOf, TIMESHEET } from '#rules';

import { listScope } from '../access/projects.js';
import { findWithNames, withNames } from '../books/names.js';
import { newestFirst, pageOf } from '../http/paging.js';

export const withLabourCost = (row) => ({ ...row, ...labourCostOf(row) });

export const readTimesheet = async (call, id) => withLabourCost(await findWithNames(call, TIMESHEET, id));

/** Selects timesheets with their names. The category says nothing more than the kind does, but it has an index. */
export const timesheetRows = (db) =>
  withNames(db, 'costs').where('category', '=', 'labour').where('kind', '=', 'timesheet');

export async function listTimesheets(call) {
  const timesheets = timesheetRows(call.db).where(await listScope(call, 'costs'));
  return pageOf(timesheets, call.query, newestFirst('costs'), (rows) => rows.map(withLabourCost));
}
