/** The lists behind the dashboard's money in and out, across all projects or for one. Open orders are in /commitments. */
import { CASH_SHARE, COST_ITEM, fieldRules, INVOICE, pageShape } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { listBillsDue, listOwed, listShares } from './reads.js';

const ofProject = fieldRules.record({ projectId: fieldRules.optional(fieldRules.id()) });

export const cashRoutes = [
  {
    route: 'GET /cash/unbilled',
    summary: 'List the projects that have work to bill, the largest amount first',
    permission: 'seeMoney',
    query: ofProject,
    answer: pageShape(CASH_SHARE),
    read: (call) => listShares(call, 'unbilled'),
  },
  {
    route: 'GET /cash/outstanding',
    summary: 'List the invoices that are still to be paid, the first to fall due first',
    permission: 'seeMoney',
    query: projectListQuery(),
    answer: pageShape(INVOICE),
    read: listOwed,
  },
  {
    route: 'GET /cash/retention',
    summary: 'List the projects whose clients hold retention, the largest amount first',
    permission: 'seeMoney',
    query: ofProject,
    answer: pageShape(CASH_SHARE),
    read: (call) => listShares(call, 'retentionHeld'),
  },
  {
    route: 'GET /cash/bills',
    summary: 'List the expenses that have a due date and are not paid, the first to fall due first',
    permission: 'seeMoney',
    query: projectListQuery(),
    answer: pageShape(COST_ITEM),
    read: listBillsDue,
  },
];
