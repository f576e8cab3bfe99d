/** Expenses, timesheets and invoices with the names of their author and stage. */
import { findRecord } from '../access/records.js';

/** Selects whole rows of `costs` or `invoices`, each with `authorName`, `stageName` and `stageStatus`. */
export function withNames(db, table) {
  return db
    .selectFrom(table)
    .leftJoin('users', 'users.id', `${table}.createdBy`)
    .leftJoin('stages', 'stages.id', `${table}.stageId`)
    .selectAll(table)
    .select(['users.displayName as authorName', 'stages.name as stageName', 'stages.status as stageStatus']);
}

/** A row that the caller has just created, as `withNames` would give it. */
export function named(row, { member }, stage) {
  return { ...row, authorName: member.displayName, stageName: stage.name, stageStatus: stage.status };
}

/** The fields that an expense, a timesheet and an invoice have in common, from a row of `withNames`. */
export function stageRecordAnswer(row) {
  const { id, projectId, stageId, stageName, stageStatus, date, createdBy, authorName, createdAt } = row;
  return { id, projectId, stageId, stageName, stageStatus, date, createdBy, authorName, createdAt };
}

/** One of the company's records, as a row of `withNames`. */
export async function findNamed(call, table, id, kind) {
  await findRecord(call, table, id, { kind });
  return withNames(call.db, table).where(`${table}.id`, '=', id).executeTakeFirstOrThrow();
}
