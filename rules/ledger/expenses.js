/** An expense that takes a cost line's place, and telling when an invoice is entered twice. */
import { expenseSchema, fieldRules, searchKey } from '../records/index.js';

const { id, optional, record, text } = fieldRules;

/** With `costLineId`, the expense counts from now on in place of that line of a report. */
export const newExpenseSchema = expenseSchema.shape({ costLineId: optional(id()) });

/** An invoice number as it is compared: "FV 12/3" and "fv12/3" are one invoice. */
export const invoiceKey = (invoiceNo) => searchKey(invoiceNo).replaceAll(' ', '');

export const sameInvoiceQuery = record({ supplier: text(), invoiceNo: text() });
