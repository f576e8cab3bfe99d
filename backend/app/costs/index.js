/** The cost list: expenses, timesheets and cost lines as one list. */
import { COST_PAGE, fieldRules, costFilters } from '#rules';

import { listQuery } from '../http/paging.js';
import { exportCosts } from './csv.js';
import { listCosts, listMonths } from './reads.js';

const { id, locale, optional, record } = fieldRules;

export const costRoutes = [
  {
    route: 'GET /costs',
    summary:
      'List expenses, timesheets and cost lines, newest first, with the `total` of all that match; `stageId=none` gives those with no stage, and a search (`q`) has its total on the first page only',
    permission: 'seeMoney',
    query: listQuery(costFilters),
    answer: COST_PAGE,
    handle: listCosts,
  },
  {
    route: 'GET /costs.csv',
    summary: 'Export all that `/costs` lists, for a spreadsheet in `locale`',
    permission: 'seeMoney',
    query: record({ ...costFilters, locale: optional(locale()) }),
    handle: exportCosts,
  },
  {
    route: 'GET /costs/months',
    summary: 'List the months in which a project, or the company, has costs, newest first',
    permission: 'seeMoney',
    query: record({ projectId: optional(id()) }),
    read: listMonths,
  },
];
