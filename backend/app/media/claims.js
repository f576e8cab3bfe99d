/** Which records claim a file, and removing the files of deleted records. */
import { sql } from 'kysely';

import { batchesOf } from '../database/queries.js';

/** Photos joined to their `reports` and, once the report's own author has uploaded it, to their file in `media`. */
export const photosWithFiles = (db) =>
  db
    .selectFrom('photos')
    .innerJoin('reports', 'reports.id', 'photos.reportId')
    .leftJoin('media', (join) =>
      join
        .onRef('media.id', '=', 'photos.id')
        .onRef('media.createdBy', '=', 'reports.createdBy')
        // As an expression it cannot lead SQLite to search all of the company's reports for the photo.
        .on('media.companyId', '=', sql`${sql.ref('reports.companyId')} || ''`),
    );

const photoFiles = (db) => photosWithFiles(db).select('media.id').where('media.id', 'is not', null);
const idsOf = async (query) => (await query.execute()).map((row) => row.id);

export const filesOfReport = (db, reportId) => idsOf(photoFiles(db).where('reports.id', '=', reportId));

export async function filesOfProject(db, projectId) {
  const attached = db
    .selectFrom('attachments')
    .innerJoin('costs', 'costs.id', 'attachments.expenseId')
    .select('mediaId as id')
    .where('projectId', '=', projectId);
  return [...(await idsOf(photoFiles(db).where('projectId', '=', projectId))), ...(await idsOf(attached))];
}

/** A condition on `media`: no expense has the file attached, and no report of its uploader lists it. */
export function isUnclaimed({ and, exists, not, selectFrom }) {
  const attachment = selectFrom('attachments').select('mediaId').whereRef('mediaId', '=', 'media.id');
  const photo = selectFrom('photos')
    .innerJoin('reports', 'reports.id', 'photos.reportId')
    .select('photos.id')
    .whereRef('photos.id', '=', 'media.id')
    .whereRef('reports.createdBy', '=', 'media.createdBy');
  return and([not(exists(attachment)), not(exists(photo))]);
}

/** Deletes the `media` rows that meet the condition, and their files once the write is committed. */
export async function removeFiles(call, condition) {
  const removed = await call.db.deleteFrom('media').where(condition).returning('storageKey').execute();
  for (const { storageKey } of removed) call.afterCommit(() => call.files.remove(storageKey));
}

/** Removes those of these files that no record claims any longer. */
export async function releaseFiles(call, mediaIds) {
  for (const ids of batchesOf(mediaIds)) {
    await removeFiles(call, (where) => where.and([where('media.id', 'in', ids), isUnclaimed(where)]));
  }
}
