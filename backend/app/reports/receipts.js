/** A cost line's receipt. It is an attachment of the line, and also of the expense that takes the line's place. */
import { EXPENSE, LIMITS } from '#rules';

import { rowById } from '../access/records.js';
import { Refusal } from '../http/answers.js';
import { attachmentsOf } from '../media/attachments.js';
import { uploadOf } from '../media/reads.js';

export const withReceipt = (line, [file]) =>
  file ? { ...line, receipt: { ...uploadOf(file), contentType: file.contentType } } : line;

const filesOf = async (db, record) => (await attachmentsOf(db, [record]))(record.id);

/** A photo is for the whole site to see, and a receipt is not. */
export async function refuseReceiptAsPhoto(db, reportId) {
  const both = await db
    .selectFrom('costs')
    .innerJoin('attachments', 'attachments.ownerId', 'costs.reportId')
    .select('mediaId')
    .where('reportId', '=', reportId)
    .whereRef('mediaId', '=', 'receiptId')
    .executeTakeFirst();
  if (both) throw new Refusal('listed_twice', { field: 'photos' });
}

/** A removed line's receipt was deleted with it, so an edit that brings the line back must not wait for that file. */
export function withoutDeletedReceipt(line, replaced) {
  const removed = replaced.find((each) => each.field === 'costs' && !each.value && each.line.id === line.id);
  return removed && removed.line.receiptId === line.receiptId ? { ...line, receiptId: null } : line;
}

/** A line's change with its `files`, and the change to its expense if the receipt has come after that was made. */
export async function withReceiptFiled({ db, member }, change) {
  const { before, values } = change;
  if (values?.receiptId === undefined || values.receiptId === before?.receiptId) return [change];
  const files = values.receiptId ? [{ id: values.receiptId, uploaderId: member.userId }] : [];
  if (!before?.expenseId) return [{ ...change, files }];

  const expense = await rowById(db, 'costs', before.expenseId);
  const attached = await filesOf(db, expense);
  const fits =
    attached.length < LIMITS.attachmentsPerExpense && !attached.some(({ id }) => id === values.receiptId);
  const following = {
    kind: EXPENSE,
    before: expense,
    values: {},
    files: [...attached, ...files],
    isUnlisted: true,
  };
  return [{ ...change, files }, ...(fits ? [following] : [])];
}

/** The receipt of a line that is becoming an expense, if it has one, whether or not it has arrived. */
export async function receiptFollowing(db, line, attachmentIds) {
  const receipts = await filesOf(db, line);
  const max = LIMITS.attachmentsPerExpense;
  if (new Set([...attachmentIds, ...receipts.map(({ id }) => id)]).size > max)
    throw new Refusal('too_many', { field: 'attachmentIds', details: { max } });
  return receipts;
}
