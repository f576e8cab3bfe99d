/** The terms of a firm's and a project's invoices. */
import { addColumns } from '../app/database/schema.js';

const BLANK = "text default ''";
const NONE = 'integer default 0';

export async function up(db) {
  await addColumns(db, 'companies', {
    address: BLANK,
    taxNumber: BLANK,
    bankDetails: BLANK,
    vatHundredths: NONE,
    vatName: BLANK,
    vatOnRetention: NONE,
    paymentDays: 'integer?',
  });
  await addColumns(db, 'projects', {
    clientAddress: BLANK,
    clientTaxNumber: BLANK,
    retentionHundredths: NONE,
    reverseCharge: NONE,
  });
}
