/** Who may change a record, and the log of the owner's changes to others' records and of reopened stages. */
import { canChangeRecord, fromCents } from '#rules';

import { newRecord, rowById } from '../access/records.js';
import { Refusal } from '../http/answers.js';

export async function logAction(call, { action, recordType, record, facts }) {
  const entry = { action, recordType, recordId: record.id, projectId: record.projectId };
  await call.db
    .insertInto('auditLog')
    .values({ ...newRecord(call), ...entry, facts: JSON.stringify(facts) })
    .execute();
}

/**
 * Refuses unless the caller wrote the record or is the owner, whose change is logged. `action` is 'edited' or
 * 'deleted', and `recordType` is 'report', 'expense', 'timesheet' or 'invoice'.
 */
export async function authorizeChange(call, action, recordType, record) {
  if (!canChangeRecord(call.member, record.createdBy)) throw new Refusal('not_author');
  if (record.createdBy === call.member.userId) return;
  const author = await rowById(call.db, 'users', record.createdBy);
  const facts = {
    authorName: author.displayName,
    label: record.number ?? record.workerName ?? record.supplier ?? record.description ?? null,
    date: record.date,
    amount: record.amount === undefined ? null : fromCents(record.amount),
  };
  await logAction(call, { action, recordType, record, facts });
}
