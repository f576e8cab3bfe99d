/** Month end, for the screen and as one workbook. */
import { fieldRules, MONTH_END } from '#rules';

import { readMonthEnd } from './reads.js';
import { exportMonthEnd } from './workbook.js';

const { locale, month, optional, record } = fieldRules;

export const monthEndRoutes = [
  {
    route: 'GET /month-end',
    summary: 'Read each project as at the end of a month, and each person’s hours within it',
    permission: 'seeMoney',
    query: record({ month: month() }),
    answer: MONTH_END,
    read: readMonthEnd,
  },
  {
    route: 'GET /month-end.xlsx',
    summary: 'Export `/month-end` with the month’s costs, invoices and payments, headed in `locale`',
    permission: 'seeMoney',
    query: record({ month: month(), locale: optional(locale()) }),
    handle: exportMonthEnd,
  },
];
