/** Files as they are answered and served. The API's headers keep any of them from running as a page. */
import { can, hasThumbnail } from '#rules';

import { assignedProjects } from '../access/projects.js';
import { findRecord } from '../access/records.js';
import { Refusal } from '../http/answers.js';
import { attachmentsWithFiles, hasArrived } from './attachments.js';

export function fileLinks({ id, contentType }) {
  return {
    mediaId: id,
    thumbUrl: hasThumbnail(contentType) ? `/media/${id}/thumb` : null,
    fullUrl: `/media/${id}`,
  };
}

/** How an attachment stands that may be uploaded after its record. */
export const uploadOf = (attachment) =>
  hasArrived(attachment) ? { uploadState: 'done', ...fileLinks(attachment) } : { uploadState: 'pending' };

export function fileAnswer(file) {
  return { ...fileLinks(file), fileName: file.fileName, contentType: file.contentType, bytes: file.bytes };
}

/** What a user uploaded as a manager may hold amounts, so it is theirs only while they are one. */
async function mayFetch(call, file) {
  const { role, userId } = call.member;
  if (can(role, 'seeMoney') || (file.createdBy === userId && !file.isFromOffice)) return true;
  const ownLine = call.db
    .selectFrom('costs')
    .select('costs.id')
    .whereRef('costs.id', '=', 'ownerId')
    .where('costs.createdBy', '=', userId);
  const onOwnSite = attachmentsWithFiles(call.db)
    .where('mediaId', '=', file.id)
    .where('media.id', '=', file.id)
    .where((where) =>
      where('seenBy', '=', 'site').or(where('seenBy', '=', 'author').and(where.exists(ownLine))),
    )
    .where('projectId', 'in', assignedProjects(call.db, userId));
  return Boolean(await onOwnSite.executeTakeFirst());
}

export async function sendFile(call, { thumbnail }) {
  const file = await findRecord(call, 'media', call.params.id);
  if (!(await mayFetch(call, file))) throw new Refusal('forbidden');
  if (thumbnail && !hasThumbnail(file.contentType)) throw new Refusal('not_found');

  const handle = await call.files.open(file, { thumbnail });
  const contentType = thumbnail ? 'image/jpeg' : file.contentType;
  call.reply.headers({
    'content-type': contentType,
    'content-length': (await handle.stat()).size,
    // The extension follows the content, so that a saved file cannot open as a page either.
    'content-disposition': `attachment; filename="${file.id}.${contentType.split('/')[1]}"`,
  });
  return handle.createReadStream();
}
