/** The company's figures, read from the running totals, so that they take as long with a million records as with few. */
import { BREAKDOWN, DASHBOARD, fieldRules, costFilters, LIMITS } from '#rules';

import { readBreakdown } from './breakdown.js';
import { readDashboard } from './reads.js';

const { between, day, id, month, optional, record } = fieldRules;

export const dashboardRoutes = [
  {
    route: 'GET /dashboard',
    summary:
      'Read all that the dashboard shows, for the company or for one project; `today` is the reader’s day, and `most` cuts the long lists short',
    permission: 'seeMoney',
    query: record({
      projectId: optional(id()),
      today: optional(day()),
      most: optional(between(1, LIMITS.maxPageSize, 0)),
    }),
    answer: DASHBOARD,
    revalidates: true,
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
