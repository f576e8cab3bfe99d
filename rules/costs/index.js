/** The cost list's filters, a crew's timesheets and a supplier's invoices. */
export * from './crew.js';
export * from './expenses.js';
export * from './filters.js';
export * from './search.js';
