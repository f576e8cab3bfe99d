/** The company's figures, read from the running totals, so that they take as long with a million records as with few. */
import { BREAKDOWN, DASHBOARD, fieldRules, costFilters } from '#rules';

import { readBreakdown } from './breakdown.js';
import { readDashboard } from './reads.js';

const { day, id, month, optional, record } = fieldRules;

export const dashboardRoutes = [
  {
    route: 'GET /dashboard',
    summary:
      'Read all that the dashboard shows, for the company or for one project; `today` is the reader’s day',
    permission: 'seeMoney',
    query: record({ projectId: optional(id()), today: optional(day()) }),
    answer: DASHBOARD,
    read: readDashboard,
  },
  {
    route: 'GET /dashboard/breakdown',
    summary:
      'Split a month into projects, a project’s month into stages, or a stage’s month into its progress',
    permission: 'seeMoney',
    query: record({ month: month(), projectId: optional(id()), stageId: costFilters.stageId }),
    answer: BREAKDOWN,
    read: readBreakdown,
  },
];
