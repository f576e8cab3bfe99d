/** Daily reports, with their progress, cost lines and photos. */
import { reportChangesSchema, reportSchema } from '#rules';

import { findInProject } from '../access/projects.js';
import { projectListQuery } from '../http/paging.js';
import { listReports, reportAnswer } from './reads.js';
import { changeReport, createReport, deleteReport } from './writes.js';

export const reportRoutes = [
  {
    route: 'POST /reports',
    summary: 'Submit a daily report; sending its id again returns the stored one',
    permission: 'submitReports',
    body: reportSchema,
    write: createReport,
  },
  {
    route: 'GET /reports',
    summary: 'List reports, newest first; a field worker gets colleagues’ without their cost lines',
    permission: 'readProjects',
    query: projectListQuery(),
    read: listReports,
  },
  {
    route: 'GET /reports/:id',
    summary: 'Read a report',
    permission: 'readProjects',
    read: async (call) => reportAnswer(call, await findInProject(call, 'reports', call.params.id)),
  },
  {
    route: 'PATCH /reports/:id',
    summary: 'Edit a report; a list that is sent replaces the stored one',
    permission: 'submitReports',
    body: reportChangesSchema,
    write: changeReport,
  },
  {
    route: 'DELETE /reports/:id',
    summary: 'Delete a report, even one that has not arrived yet',
    permission: 'submitReports',
    write: deleteReport,
  },
];
