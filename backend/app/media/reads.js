/** Files as they are answered and served. The API's headers keep any of them from running as a page. */
import { can, hasThumbnail } from '#rules';

import { assignedProjects } from '../access/projects.js';
import { findRecord } from '../access/records.js';
import { Refusal } from '../http/answers.js';
import { photosWithFiles } from './claims.js';

export function fileLinks({ id, contentType }) {
  return {
    mediaId: id,
    thumbUrl: hasThumbnail(contentType) ? `/media/${id}/thumb` : null,
    fullUrl: `/media/${id}`,
  };
}

export function fileAnswer(file) {
  return { ...fileLinks(file), fileName: file.fileName, contentType: file.contentType, bytes: file.bytes };
}

async function mayFetch(call, file) {
  if (can(call.member.role, 'seeMoney') || file.createdBy === call.member.userId) return true;
  const readablePhoto = photosWithFiles(call.db)
    .select('photos.id')
    .where('photos.id', '=', file.id)
    .where('media.id', '=', file.id)
    .where('reports.projectId', 'in', assignedProjects(call));
  return Boolean(await readablePhoto.executeTakeFirst());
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
