/** The kinds of cost, by the cost list's name for each. */
import { FIGURES } from '@/services/cache/figures';

const refreshes = [...FIGURES, '/costs', '/suppliers', '/workers', '/reports', '/commitments'];

export const COSTS = {
  expense: { path: '/expenses', refreshes },
  timesheet: { path: '/timesheets', refreshes },
};
