/** Logging, editing and deleting expenses. */
import { EXPENSE, expenseChangesSchema } from '#rules';

import { newRecord, rowById } from '../access/records.js';
import { withFiles } from '../books/attached.js';
import { changeBooks } from '../books/change.js';
import { deleteOfKind } from '../books/deletions.js';
import { editOnce } from '../books/edits.js';
import { namesOfNew } from '../books/names.js';
import { createOfKind, findChangeable, findStageOfBody, valuesOf } from '../books/records.js';
import { Refusal } from '../http/answers.js';
import { filesNamed } from '../media/attachments.js';
import { receiptFollowing } from '../reports/receipts.js';
import { lineReplacedBy, linesCountedAgain } from './costLines.js';
import { savePaying } from './paying.js';
import { readExpense } from './reads.js';
import { askIfInvoiceRepeats } from './suppliers.js';

async function refuseOtherStagesOrder(db, { commitmentId, stageId }) {
  if (commitmentId && (await rowById(db, 'commitments', commitmentId))?.stageId !== stageId)
    throw new Refusal('unknown_commitment', { field: 'commitmentId' });
}

async function book(call, stageFound) {
  const { id, attachmentIds, costLineId } = call.body;
  const values = Object.assign(newRecord(call, id), valuesOf(EXPENSE, call.body));
  const stage = await stageFound;
  await refuseOtherStagesOrder(call.db, values);
  const replaced = costLineId && (await lineReplacedBy(call, costLineId, values));
  const receipts = replaced ? await receiptFollowing(call.db, replaced.before, attachmentIds) : [];
  const otherIds = attachmentIds.filter((each) => each !== receipts[0]?.id);
  const files = [...receipts, ...(await filesNamed(call, otherIds))];
  const changes = [{ kind: EXPENSE, values, files }, replaced].filter(Boolean);
  await askIfInvoiceRepeats(call, values);

  const action = stage.status === 'finalized' ? 'booked_late' : costLineId && 'converted';
  const [expense] = await changeBooks(call, changes, { action, stages: [stage] });
  return withFiles(Object.assign(expense, namesOfNew(call, stage)), files);
}

export const createExpense = (call) =>
  createOfKind(call, EXPENSE, { find: findStageOfBody, create: book, read: readExpense });

async function change(call, fields) {
  const values = valuesOf(EXPENSE, fields);
  if (!fields.attachmentIds && (await savePaying(call, values))) return;
  const before = await findChangeable(call, EXPENSE, values);
  // A bill that leaves its stage leaves that stage's order.
  if (values.stageId && values.stageId !== before.stageId) values.commitmentId ??= null;
  await refuseOtherStagesOrder(call.db, { ...before, ...values });
  const files = fields.attachmentIds && (await filesNamed(call, fields.attachmentIds, before));
  await askIfInvoiceRepeats(call, { ...before, ...values });
  await changeBooks(call, [{ kind: EXPENSE, before, values, files }]);
}

export const changeExpense = (call) =>
  editOnce(call, EXPENSE, { schema: expenseChangesSchema, change, read: readExpense });

export const deleteExpense = (call) =>
  deleteOfKind(call, EXPENSE, async (before) => {
    const lines = await linesCountedAgain(call, (where) => where('line.expenseId', '=', before.id));
    await changeBooks(call, [{ kind: EXPENSE, before }, ...lines]);
  });
