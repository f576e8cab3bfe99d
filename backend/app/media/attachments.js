/**
 * The files of every kind of record. An attachment names its owner, who may see it, and who is to upload it: it is
 * pending until that user's file arrives under its id, before the record or after it.
 */
import { groupedBy, insertRows, preparedRowsIn, rowsIn } from '../database/queries.js';
import { Refusal } from '../http/answers.js';

/** Selects attachments, each with its file's `fileName`, `contentType` and `bytes`, which are null while it is pending. */
export const attachmentsWithFiles = (db) =>
  db
    .selectFrom('attachments')
    .leftJoin('media', (join) =>
      join
        .onRef('media.id', '=', 'attachments.mediaId')
        .onRef('media.createdBy', '=', 'attachments.uploaderId')
        .onRef('media.companyId', '=', 'attachments.companyId'),
    )
    .selectAll('attachments')
    .select(['mediaId as id', 'fileName', 'contentType', 'bytes']);

export const hasArrived = (attachment) => attachment.contentType !== null;

const selectOfOwners = preparedRowsIn((db) => attachmentsWithFiles(db).orderBy('position'), 'ownerId');

/** Gives a function from the id of one of these records to its attachments, in their order. */
export async function attachmentsOf(db, records) {
  const ids = records.map((record) => record.id);
  return groupedBy(await selectOfOwners(db, ids), 'ownerId');
}

/** Takes off a record's attachments, and gives them. Their files are the caller's to release. */
export async function detachAllOf({ db }, ownerId) {
  const former = await selectOfOwners(db, [ownerId]);
  if (former.length > 0) await db.deleteFrom('attachments').where('ownerId', '=', ownerId).execute();
  return former;
}

/**
 * Brings a record's attachments in step with a change of the books, whose `files` are `{ id, uploaderId, width?,
 * height? }`. Gives those that it has replaced.
 */
export async function saveAttachments(call, { kind, before, after, files }) {
  function attach(former) {
    const rows = (files ?? former).map(({ id, uploaderId, width = null, height = null }, position) => ({
      ownerId: after.id,
      mediaId: id,
      position,
      companyId: after.companyId,
      projectId: after.projectId,
      uploaderId: former.find((each) => each.id === id)?.uploaderId ?? uploaderId,
      seenBy: kind.files.seenBy,
      width,
      height,
    }));
    return insertRows(call.db, 'attachments', rows);
  }
  if (!before) return attach([]);
  if (after && !files && after.projectId === before.projectId) return undefined;
  const former = await detachAllOf(call, before.id);
  if (after) await attach(former);
  return former;
}

/**
 * The `files` for a manager's record that names any of the company's uploads. One that is not there must be pending
 * on the record already, unless the request says that its `filesFollow`.
 */
export async function filesNamed({ db, member, body }, ids, record) {
  if (ids.length === 0) return [];
  const uploads = await rowsIn(
    db.selectFrom('media').selectAll().where('companyId', '=', member.companyId),
    'id',
    ids,
  );
  const attached = record ? (await attachmentsOf(db, [record]))(record.id) : [];
  return ids.map((id) => {
    const upload = uploads.find((file) => file.id === id);
    if (upload) return { ...upload, uploaderId: upload.createdBy };
    if (!body.filesFollow && !attached.some((file) => file.id === id))
      throw new Refusal('unknown_attachment', { field: 'attachmentIds' });
    return { id, uploaderId: member.userId, contentType: null };
  });
}
