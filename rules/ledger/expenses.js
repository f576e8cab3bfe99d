/** Telling when a supplier's invoice is entered twice. */
import { expenseSchema } from '../kinds/index.js';
import { fieldRules } from '../records/index.js';

const { record, text } = fieldRules;

export const newExpenseSchema = expenseSchema;

export const sameInvoiceQuery = record({ supplier: text(), invoiceNo: text() });
