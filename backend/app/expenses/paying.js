/** When a supplier's bill is due and was paid. Neither is a figure of its stage, so a finalized one does not lock them. */
import { EXPENSE } from '#rules';

import { changeBooks } from '../books/change.js';
import { findOfKind, refuseUnlessAuthor } from '../books/records.js';
import { changesFrom } from '../database/queries.js';

/** Saves an edit that changes only those two, and tells whether it was one. Any manager may mark a bill paid. */
export async function savePaying(call, wanted) {
  const before = await findOfKind(call, EXPENSE, call.params.id);
  const values = changesFrom(before, wanted);
  const { dueDate, paidOn, ...others } = values;
  if (Object.keys(others).length > 0 || Object.keys(values).length === 0) return false;
  if (dueDate !== undefined || before.paidOn) refuseUnlessAuthor(call, before);
  await changeBooks(call, [{ kind: EXPENSE, before, values }]);
  return true;
}
