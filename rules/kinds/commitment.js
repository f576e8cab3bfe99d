/** An order or a subcontract: a price agreed with a supplier for one stage. It is no expense. */
import { COMMITMENT_STATUSES } from '../records/choices.js';
import { changesSchemaOf, declare, EDITS_WORKED_IN, schemaOf } from '../records/declare.js';
import {
  AMOUNT,
  choice,
  optional,
  PAST_DAY,
  PROJECT_ID,
  STAGE_ID,
  TEXT,
  withDefault,
} from '../records/types.js';
import {
  ATTACHMENT_IDS,
  ATTACHMENTS,
  FILES_MAY_FOLLOW,
  OFFICE_FILES,
  REPLACED,
  STAGE_NAME,
  STAMP,
  TYPED_IN,
} from './common.js';

/** What is still to be billed on it, in cents. `billed` is the sum of the expenses that name it, less refunds. */
export const openAmountOf = ({ amount, billed, status }) =>
  status === 'closed' ? 0 : Math.max(0, amount - billed);

export const COMMITMENT = declare({
  name: 'commitment',
  table: 'commitments',
  isAuthored: true,
  isMoney: true,
  sent: {
    projectId: PROJECT_ID,
    stageId: STAGE_ID,
    supplier: TEXT,
    description: optional(TEXT),
    date: PAST_DAY,
    amount: AMOUNT,
    status: withDefault(choice(COMMITMENT_STATUSES), 'open'),
    attachmentIds: ATTACHMENT_IDS,
  },
  kept: { ...STAMP, billed: AMOUNT, open: AMOUNT },
  shown: { ...STAGE_NAME, projectName: TEXT, authorName: TEXT, attachments: ATTACHMENTS, ...REPLACED },
  hidden: ['companyId', 'isClosedWithStage'],
  files: OFFICE_FILES,
  label: (row) => row.supplier,
  derive: (row) => ({
    open: openAmountOf(row),
    isClosedWithStage: row.status === 'closed' && row.isClosedWithStage ? 1 : 0,
  }),
  share: ({ open, billed, amount }) => ({ committed: open, drawn: Math.max(0, Math.min(billed, amount)) }),
});

const options = { ...TYPED_IN, ...FILES_MAY_FOLLOW };

export const commitmentSchema = schemaOf(COMMITMENT, { ...options, ...EDITS_WORKED_IN });
export const commitmentChangesSchema = changesSchemaOf(COMMITMENT, options);
