/** Payments as they are answered. */
import { INVOICE, PAYMENT } from '#rules';

import { listScope } from '../access/projects.js';
import { findOfKind } from '../books/records.js';
import { newestFirst, pageOf } from '../http/paging.js';

export const readPayment = (call, id) => findOfKind(call, PAYMENT, id);

export async function listPayments(call) {
  const { db, query } = call;
  let payments = db
    .selectFrom('payments')
    .selectAll()
    .where(await listScope(call, 'payments'));
  if (query.invoiceId)
    payments = payments.where('invoiceId', '=', (await findOfKind(call, INVOICE, query.invoiceId)).id);
  return pageOf(payments, query, newestFirst('payments'));
}
