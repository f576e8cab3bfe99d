/** Telling when a supplier's invoice is entered twice. */
import { fieldRules } from '../records/index.js';

const { record, text } = fieldRules;

export const sameInvoiceQuery = record({ supplier: text(), invoiceNo: text() });
