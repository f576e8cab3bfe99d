/** Timesheets: a worker's hours at a rate, costed with the employer tax. */
import {
  crewSchema,
  deletionSchema,
  fieldRules,
  LAST_CREW,
  pageShape,
  TIMESHEET,
  timesheetChangesSchema,
  timesheetSchema,
  WORKER,
} from '#rules';

import { namesQuery } from '../costs/names.js';
import { projectListQuery } from '../http/paging.js';
import { listLongDays } from './bookedHours.js';
import { listWorkers, readLastCrew } from './crews.js';
import { listTimesheets, readTimesheet } from './reads.js';
import { changeTimesheet, createCrew, createTimesheet, deleteTimesheet } from './writes.js';

export const timesheetRoutes = [
  {
    route: 'POST /timesheets',
    summary: 'Log hours; the server adds the employer tax and works out the cost',
    permission: 'logCosts',
    body: timesheetSchema,
    answer: TIMESHEET,
    write: createTimesheet,
  },
  {
    route: 'GET /timesheets',
    summary: 'List timesheets, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: fieldRules.id() }),
    answer: pageShape(TIMESHEET),
    read: listTimesheets,
  },
  {
    route: 'GET /timesheets/:id',
    summary: 'Read a timesheet',
    permission: 'seeMoney',
    answer: TIMESHEET,
    read: (call) => readTimesheet(call, call.params.id),
  },
  {
    route: 'PATCH /timesheets/:id',
    summary: 'Edit a timesheet, which keeps its tax rate',
    permission: 'logCosts',
    body: timesheetChangesSchema,
    answer: TIMESHEET,
    write: changeTimesheet,
  },
  {
    route: 'DELETE /timesheets/:id',
    summary: 'Delete a timesheet',
    permission: 'logCosts',
    query: deletionSchema,
    write: deleteTimesheet,
  },
  {
    route: 'POST /timesheets/crew',
    summary: 'Log a day’s hours for several workers, all or nothing',
    permission: 'logCosts',
    body: crewSchema,
    answer: pageShape(TIMESHEET),
    write: createCrew,
  },
  {
    route: 'POST /timesheets/long-days',
    summary: 'Name the workers whom this crew would take past 24 hours that day; stores nothing',
    permission: 'logCosts',
    body: crewSchema,
    read: listLongDays,
  },
  {
    route: 'GET /timesheets/last-crew',
    summary: 'Read a project’s last day of timesheets, to enter it again',
    permission: 'seeMoney',
    query: fieldRules.record({ projectId: fieldRules.id(), before: fieldRules.optional(fieldRules.day()) }),
    answer: LAST_CREW,
    read: readLastCrew,
  },
  {
    route: 'GET /workers',
    summary: 'Suggest workers from earlier timesheets with their last rate, the latest first',
    permission: 'seeMoney',
    query: namesQuery,
    answer: pageShape(WORKER),
    read: listWorkers,
  },
];
