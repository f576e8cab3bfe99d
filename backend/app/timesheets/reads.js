/** Timesheets as they are answered. */
import { labourCostOf, TIMESHEET } from '#rules';

import { inScope, scopeOfList } from '../access/projects.js';
import { findWithNames, withNames } from '../books/names.js';
import { newestFirst, preparedPages } from '../http/paging.js';

export const withLabourCost = (row) => Object.assign(row, labourCostOf(row));

export const readTimesheet = async (call, id) => withLabourCost(await findWithNames(call, TIMESHEET, id));

/** Selects timesheets with their names. The category says nothing more than the kind does, but it has an index. */
export const timesheetRows = (db) =>
  withNames(db, 'costs').where('category', '=', 'labour').where('kind', '=', 'timesheet');

const pageOfTimesheets = preparedPages(
  (db, $) => timesheetRows(db).where(inScope('costs', $)),
  newestFirst('costs'),
);

export const listTimesheets = async (call) =>
  pageOfTimesheets(call, await scopeOfList(call), (rows) => rows.map(withLabourCost));
