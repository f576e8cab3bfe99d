/** A bill to the client: for work, for a deposit or for retention that is released. Or a credit note on one of those. */
import { depositMovedBy, invoiceSign, subjectOf } from '../books/invoiceSums.js';
import { settlementOf } from '../books/settlement.js';
import { INVOICE_KINDS, INVOICE_STATUSES } from '../records/choices.js';
import { changesSchemaOf, declare, schemaOf, shape } from '../records/declare.js';
import { LIMITS } from '../records/limits.js';
import {
  AMOUNT,
  choice,
  DAY,
  FLAG,
  ID,
  listOf,
  optional,
  PAST_DAY,
  PERCENT,
  PROJECT_ID,
  STAGE_ID,
  TEXT,
  withDefault,
} from '../records/types.js';
import { REPLACED, STAGE_NAME, STAMP, TYPED_IN } from './common.js';
import { PAYMENT } from './payment.js';
import { PAYMENT_DAYS, RETENTION_PCT, VAT_PCT } from './terms.js';

/** `billed` is what a line adds to its stage: nothing in a draft, and less than nothing in a credit note. */
export const INVOICE_LINE = declare({
  name: 'invoice_line',
  table: 'invoiceLines',
  isLine: true,
  sent: { stageId: STAGE_ID, amount: AMOUNT },
  shown: { stageName: TEXT },
  hidden: [...Object.keys(STAMP), 'companyId', 'projectId', 'invoiceId', 'date', 'position', 'billed'],
  share: ({ billed }) => ({ billed }),
});

const RATES = {
  vatPct: optional(VAT_PCT),
  reverseCharge: optional(FLAG),
  retentionPct: optional(RETENTION_PCT),
  vatOnRetention: optional(FLAG),
};
const KIND = choice(INVOICE_KINDS);
const STATUS = choice(INVOICE_STATUSES);
const RELATED = shape({ id: ID, number: TEXT, date: DAY, status: STATUS, amount: AMOUNT, due: AMOUNT });

function shareOf(row) {
  if (row.status === 'draft') return { unpaid: 0, retention: 0, deposit: 0 };
  const retention = invoiceSign(row) * (subjectOf(row) === 'release' ? 0 - row.amount : row.retention);
  return { unpaid: row.outstanding, retention, deposit: depositMovedBy(row) };
}

export const INVOICE = declare({
  name: 'invoice',
  table: 'invoices',
  isAuthored: true,
  isMoney: true,
  sent: {
    projectId: PROJECT_ID,
    kind: withDefault(KIND, 'work'),
    creditsInvoiceId: optional(ID),
    number: optional(TEXT),
    date: DAY,
    dueDate: optional(DAY),
    // Net, and the sum of the lines if there are any. With exactly one, these two say the same as it.
    amount: optional(AMOUNT),
    stageId: optional(STAGE_ID),
    lines: listOf(INVOICE_LINE, LIMITS.stagesPerProject, (line) => line.stageId),
    ...RATES,
    depositRecovered: withDefault(AMOUNT, '0.00'),
    status: withDefault(STATUS, 'draft'),
  },
  kept: {
    ...STAMP,
    creditedKind: optional(KIND),
    retention: AMOUNT,
    vat: AMOUNT,
    due: AMOUNT,
    paid: AMOUNT,
    refunded: AMOUNT,
    credited: AMOUNT,
    outstanding: AMOUNT,
    overpaid: AMOUNT,
  },
  shown: {
    ...STAGE_NAME,
    projectName: TEXT,
    authorName: TEXT,
    payments: listOf(PAYMENT),
    creditNotes: listOf(RELATED),
    corrects: optional(RELATED),
    isLocked: FLAG,
    ...REPLACED,
  },
  // `owedOn` lists the open invoices by when they fall due, and `issuedAs` holds what the PDF prints.
  hidden: ['companyId', 'numberKey', 'retentionParts', 'owedOn', 'issuedAs'],
  label: (row) => row.number,
  derive(row) {
    const settlement = settlementOf(row);
    return { ...settlement, owedOn: settlement.outstanding > 0 ? (row.dueDate ?? row.date) : null };
  },
  share: shareOf,
});

/** `paidOn` is the day of the payment that the status `paid` records. */
const options = { ...TYPED_IN, paidOn: optional(PAST_DAY).rule };

export const invoiceSchema = schemaOf(INVOICE, options);
export const invoiceChangesSchema = changesSchemaOf(INVOICE, options);

const RETENTION_PARTS = listOf(shape({ vatPct: VAT_PCT, amount: AMOUNT }));

/** What `books/invoiceSums.js` reckons an invoice against. */
export const INVOICE_STANDING = shape({
  terms: shape({ ...RATES, paymentDays: PAYMENT_DAYS }),
  stages: listOf(shape({ id: ID, name: TEXT, contractValue: AMOUNT, progressPct: PERCENT, billed: AMOUNT })),
  retentionParts: RETENTION_PARTS,
  depositHeld: AMOUNT,
  creditable: optional(
    shape({
      kind: KIND,
      amount: AMOUNT,
      retention: AMOUNT,
      depositRecovered: AMOUNT,
      vat: AMOUNT,
      retentionParts: RETENTION_PARTS,
      lines: listOf(shape({ stageId: ID, amount: AMOUNT })),
    }),
  ),
});
