/** Reading the records that the office attaches files to, with their names and those files. */
import { listScope } from '../access/projects.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { attachmentsOf, hasArrived } from '../media/attachments.js';
import { fileAnswer } from '../media/reads.js';
import { findWithNames, withNames } from './names.js';

/** A file that is still to be uploaded is among the `attachmentIds`, and not yet among the `attachments`. */
export function withFiles(row, files) {
  row.attachmentIds = files.map((file) => file.id);
  row.attachments = files.filter(hasArrived).map(fileAnswer);
  return row;
}

export async function withTheirFiles(db, rows) {
  const filesOf = await attachmentsOf(db, rows);
  return rows.map((row) => withFiles(row, filesOf(row.id)));
}

export async function findWithFiles(call, kind, id) {
  const [record] = await withTheirFiles(call.db, [await findWithNames(call, kind, id)]);
  return record;
}

/** A page of a kind that has a table of its own, narrowed by the query's project, stage and `status`. */
export async function listWithFiles(call, { table }) {
  const { db, query } = call;
  let records = withNames(db, table).where(await listScope(call, table));
  if (query.status) records = records.where(`${table}.status`, '=', query.status);
  return pageOf(records, query, newestFirst(table), (rows) => withTheirFiles(db, rows));
}
