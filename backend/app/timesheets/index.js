/** Timesheets: a worker's hours at a rate, costed with the employer tax. */
import { fieldRules, timesheetChangesSchema, timesheetSchema } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { listTimesheets, readTimesheet } from './reads.js';
import { changeTimesheet, createTimesheet, deleteTimesheet } from './writes.js';

export const timesheetRoutes = [
  {
    route: 'POST /timesheets',
    summary: 'Log hours; the server adds the employer tax and works out the cost',
    permission: 'logCosts',
    body: timesheetSchema,
    write: createTimesheet,
  },
  {
    route: 'GET /timesheets',
    summary: 'List timesheets, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: fieldRules.id() }),
    read: listTimesheets,
  },
  {
    route: 'GET /timesheets/:id',
    summary: 'Read a timesheet',
    permission: 'seeMoney',
    read: (call) => readTimesheet(call, call.params.id),
  },
  {
    route: 'PATCH /timesheets/:id',
    summary: 'Edit a timesheet, which keeps its tax rate',
    permission: 'logCosts',
    body: timesheetChangesSchema,
    write: changeTimesheet,
  },
  {
    route: 'DELETE /timesheets/:id',
    summary: 'Delete a timesheet',
    permission: 'logCosts',
    write: deleteTimesheet,
  },
];
