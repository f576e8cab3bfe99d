/** The arithmetic of the books. Amounts are whole cents throughout. */
export * from './attention.js';
export * from './billing.js';
export * from './budgets.js';
export * from './calendar.js';
export * from './exact.js';
export * from './figures.js';
export * from './invoiceNumbers.js';
export * from './invoiceSums.js';
export * from './labour.js';
export * from './periods.js';
export * from './progress.js';
export * from './restating.js';
export * from './retention.js';
export * from './settlement.js';
export * from './sumRows.js';
