/** A change to the contract: extra work on a stage of its own, or a new price for an existing stage. */
import { CHANGE_STATUSES } from '../records/choices.js';
import { changesSchemaOf, declare, schemaOf } from '../records/declare.js';
import {
  choice,
  FLAG,
  optional,
  PAST_DAY,
  PROJECT_ID,
  SIGNED_AMOUNT,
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

/** What a change order, or none, adds to the contract value and the budget of its stage and its project. */
export function approvedPartOf(order) {
  return order?.status === 'approved'
    ? { contractValue: order.price, budget: order.cost }
    : { contractValue: 0, budget: 0 };
}

/** `production` is what its price adds, on the day of approval, to the worth of the work done by then. */
export const CHANGE_ORDER = declare({
  name: 'change_order',
  table: 'changeOrders',
  isMoney: true,
  sent: {
    projectId: PROJECT_ID,
    stageId: optional(STAGE_ID),
    title: TEXT,
    date: PAST_DAY,
    price: SIGNED_AMOUNT,
    cost: SIGNED_AMOUNT,
    status: withDefault(choice(CHANGE_STATUSES), 'pending'),
    approvedOn: optional(PAST_DAY),
    attachmentIds: ATTACHMENT_IDS,
  },
  kept: { ...STAMP, hasOwnStage: FLAG },
  shown: { ...STAGE_NAME, projectName: TEXT, authorName: TEXT, attachments: ATTACHMENTS, ...REPLACED },
  hidden: ['companyId', 'production'],
  files: OFFICE_FILES,
  label: (row) => row.title,
  derive: (row) =>
    row.status === 'approved' ? { production: row.production ?? 0 } : { production: 0, approvedOn: null },
  countsOn: (row) => row.approvedOn ?? row.date,
  share: ({ production }) => ({ production }),
});

const options = { ...TYPED_IN, ...FILES_MAY_FOLLOW };

export const changeOrderSchema = schemaOf(CHANGE_ORDER, options);
export const changeOrderChangesSchema = changesSchemaOf(CHANGE_ORDER, options);
