/** Daily reports, with their progress, crew, cost lines and photos. */
import { deletionSchema, pageShape, REPORT, reportChangesSchema, reportSchema } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { reportFilters } from './filters.js';
import { listReports } from './list.js';
import { markSeen } from './problems.js';
import { readReport } from './reads.js';
import { changeReport, createReport, deleteReport } from './writes.js';

export const reportRoutes = [
  {
    route: 'POST /reports',
    summary: 'Submit a daily report; sending its id again returns the stored one',
    permission: 'submitReports',
    body: reportSchema,
    answer: REPORT,
    write: createReport,
  },
  {
    route: 'GET /reports',
    summary:
      'List reports, newest first; `q` searches notes, sites and authors, and a field worker gets colleagues’ without their cost lines',
    permission: 'readProjects',
    query: projectListQuery(reportFilters),
    answer: pageShape(REPORT),
    handle: listReports,
  },
  {
    route: 'GET /reports/:id',
    summary: 'Read a report',
    permission: 'readProjects',
    answer: REPORT,
    read: (call) => readReport(call, call.params.id),
  },
  {
    route: 'PATCH /reports/:id',
    summary: 'Edit a report, or move it to another site',
    permission: 'submitReports',
    body: reportChangesSchema,
    answer: REPORT,
    write: changeReport,
  },
  {
    route: 'POST /reports/:id/seen',
    summary: 'Mark a report’s problem as seen',
    permission: 'markProblemsSeen',
    answer: REPORT,
    write: markSeen,
  },
  {
    route: 'DELETE /reports/:id',
    summary: 'Delete a report, even one that has not arrived yet',
    permission: 'submitReports',
    query: deletionSchema,
    write: deleteReport,
  },
];
