/** The reads that move with any amount or progress. `/me` holds the currency's lock. */
export const FIGURES = [
  '/projects',
  '/stages',
  '/dashboard',
  '/cash',
  '/invoices/standing',
  '/audit-log',
  '/notifications',
  '/me',
];
