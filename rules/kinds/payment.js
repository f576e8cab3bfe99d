/** Money received on an invoice. With `isRefund` it is paid back, and `isMark` if marking the invoice paid made it. */
import { changesSchemaOf, declare, schemaOf } from '../records/declare.js';
import { AMOUNT, FLAG, ID, PAST_DAY, withDefault } from '../records/types.js';
import { REPLACED, STAMP, TYPED_IN } from './common.js';

export const PAYMENT = declare({
  name: 'payment',
  table: 'payments',
  isAuthored: true,
  isMoney: true,
  sent: { invoiceId: ID, date: PAST_DAY, amount: AMOUNT, isRefund: withDefault(FLAG, false) },
  kept: { ...STAMP, projectId: ID, isMark: FLAG },
  shown: REPLACED,
  hidden: ['companyId'],
});

export const paymentSchema = schemaOf(PAYMENT, TYPED_IN);
export const paymentChangesSchema = changesSchemaOf(PAYMENT, TYPED_IN);
