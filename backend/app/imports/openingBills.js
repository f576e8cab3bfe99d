/** What had been billed for a stage before it was imported. It can be corrected, since it caps the stage's invoices. */
import { randomUUID } from 'node:crypto';

import { OPENING_BILL } from '#rules';

import { listScope } from '../access/projects.js';
import { changeBooks } from '../books/change.js';
import { refuseOtherCurrency } from '../books/currency.js';
import { rememberEdits } from '../books/edits.js';
import { findWithNames, withNames } from '../books/names.js';
import { findOfKind, refuseUnlessAuthor, valuesOf } from '../books/records.js';
import { newestFirst, pageOf } from '../http/paging.js';

const { table } = OPENING_BILL;

export async function listOpeningBills(call) {
  const bills = withNames(call.db, table).where(await listScope(call, table));
  return pageOf(bills, call.query, { ...newestFirst(table), direction: 'asc' });
}

export async function changeOpeningBill(call) {
  const before = await findOfKind(call, OPENING_BILL, call.params.id);
  refuseUnlessAuthor(call, before);
  refuseOtherCurrency(call, OPENING_BILL);
  await changeBooks(call, [{ kind: OPENING_BILL, before, values: valuesOf(OPENING_BILL, call.body) }]);
  await rememberEdits(call, before.id, [{ id: randomUUID() }]);
  return findWithNames(call, OPENING_BILL, before.id);
}
