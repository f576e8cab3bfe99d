/** Removing the files that no record claims. */
import { batchesOf } from '../database/queries.js';
import { hasArrived } from './attachments.js';

/** A condition on `media`: the file is no record's attachment. */
export function isUnclaimed({ exists, not, selectFrom }) {
  const attachment = selectFrom('attachments')
    .select('mediaId')
    .whereRef('mediaId', '=', 'media.id')
    .whereRef('uploaderId', '=', 'media.createdBy');
  return not(exists(attachment));
}

/** Deletes the `media` rows that meet the condition, and their files once the write is committed. */
export async function removeFiles(call, condition) {
  const removed = await call.db.deleteFrom('media').where(condition).returning('storageKey').execute();
  for (const { storageKey } of removed) call.afterCommit(() => call.files.remove(storageKey));
}

/** Removes the files of these former attachments, where they had arrived and no record claims them any longer. */
export async function releaseFiles(call, attachments) {
  const mediaIds = attachments.filter(hasArrived).map((attachment) => attachment.mediaId);
  for (const ids of batchesOf(mediaIds)) {
    await removeFiles(call, (where) => where.and([where('media.id', 'in', ids), isUnclaimed(where)]));
  }
}
