/** A bill to the client for a stage. */
import { invoiceShare } from '../books/billing.js';
import { INVOICE_STATUSES } from '../records/choices.js';
import { changesSchemaOf, declare, schemaOf } from '../records/declare.js';
import { AMOUNT, choice, DAY, optional, PROJECT_ID, STAGE_ID, TEXT, withDefault } from '../records/types.js';
import { REPLACED, STAGE_NAME, STAMP, TYPED_IN } from './common.js';

export const INVOICE = declare({
  name: 'invoice',
  table: 'invoices',
  isAuthored: true,
  isMoney: true,
  sent: {
    projectId: PROJECT_ID,
    stageId: STAGE_ID,
    number: optional(TEXT),
    date: DAY,
    amount: AMOUNT,
    status: withDefault(choice(INVOICE_STATUSES), 'draft'),
  },
  kept: STAMP,
  shown: { ...STAGE_NAME, authorName: TEXT, ...REPLACED },
  hidden: ['companyId', 'numberKey'],
  label: (row) => row.number,
  share: invoiceShare,
});

export const invoiceSchema = schemaOf(INVOICE, TYPED_IN);
export const invoiceChangesSchema = changesSchemaOf(INVOICE, TYPED_IN);
