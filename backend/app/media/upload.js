/** Takes an upload. It streams to disk and is flushed there before its row is written and it is acknowledged. */
import { randomUUID } from 'node:crypto';

import { can, fieldRules, hasThumbnail, LIMITS } from '#rules';

import { findRepeat, newRecord } from '../access/records.js';
import { insertRows, updateRow } from '../database/queries.js';
import { hintManagers, hintProject } from '../hints.js';
import { created, Refusal } from '../http/answers.js';
import { writeInCompany } from '../http/mount.js';
import { accepted } from '../http/accepting.js';
import { attachmentsWithFiles } from './attachments.js';
import { contentTypeOf } from './content.js';
import { fileAnswer } from './reads.js';
import { thumbnailOf } from './thumbnail.js';

const FIELDS = fieldRules.record({ id: fieldRules.optional(fieldRules.id()) });
const FORM_LIMITS = { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1024 };
const FORM_OVERHEAD_BYTES = 64 * 1024;

const tooLarge = () => new Refusal('file_too_large', { field: 'file', details: { max: LIMITS.fileBytes } });
const tidyName = (name) =>
  (typeof name === 'string' ? name : '')
    .replace(/\p{Cc}/gu, '')
    .trim()
    .slice(-LIMITS.nameLength)
    .toWellFormed();

/** Reads the form, writing its file to the store. Gives `{ id, fileName, bytes }`. */
async function receive({ request, files }, storageKey) {
  if (Number(request.headers['content-length']) > LIMITS.fileBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const form = {};
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS, throwFileSizeLimit: false })) {
      if (part.type === 'file') {
        await files.write(storageKey, part.file);
        if (part.file.truncated) throw tooLarge();
        Object.assign(form, {
          fileName: form.fileName || tidyName(part.filename),
          bytes: part.file.bytesRead,
        });
      } else if (part.fieldname === 'id') {
        form.id = part.value;
      } else if (part.fieldname === 'fileName') {
        // A phone's uploader names the part after a random file in its cache.
        form.fileName = tidyName(part.value) || form.fileName;
      }
    }
  } catch (error) {
    // What is left of the body must be read, or the client would not get to see the answer.
    request.raw.unpipe().resume();
    // Only a failure of the disk is the server's fault.
    throw error instanceof Refusal || error.syscall ? error : new Refusal('unreadable_request');
  }
  if (form.bytes === undefined) throw new Refusal('required', { field: 'file' });
  return { ...form, ...accepted(FIELDS, form) };
}

/** The `media` columns of the upload once all of it is on disk, or the stored row if it is a repeat. */
async function prepare(call, storageKey) {
  const { files } = call;
  const form = await receive(call, storageKey);
  const stored = form.id && (await findRepeat(call, 'media', form.id));
  if (stored && (await files.has(stored))) return stored;

  const original = files.pathOf(storageKey);
  const contentType = await contentTypeOf(original);
  if (hasThumbnail(contentType)) {
    await files.write(storageKey, await thumbnailOf(original, contentType), { thumbnail: true });
  }
  await files.flushNames();
  return { ...form, contentType, storageKey };
}

/** A file that is sent again takes the place of one that the disk has lost. */
async function mend(call, stored, { storageKey, contentType, bytes }) {
  if (storageKey === stored.storageKey || (await call.files.has(stored))) return stored;
  await updateRow(call.db, 'media', stored.id, { storageKey, contentType, bytes });
  call.afterCommit(() => call.files.remove(stored.storageKey));
  return { ...stored, storageKey, contentType, bytes };
}

async function register(call, upload) {
  const stored = upload.id && (await findRepeat(call, 'media', upload.id));
  if (stored) return mend(call, stored, upload);
  const isFromOffice = Number(can(call.member.role, 'seeMoney'));
  const file = { ...upload, ...newRecord(call, upload.id), isFromOffice };
  await insertRows(call.db, 'media', [file]);
  const waiting = attachmentsWithFiles(call.db).where('mediaId', '=', file.id);
  for (const { projectId, seenBy } of await waiting.where('media.id', '=', file.id).execute())
    await (seenBy === 'site' ? hintProject : hintManagers)(call, projectId);
  return file;
}

export async function uploadFile(call) {
  const storageKey = randomUUID();
  const upload = await prepare(call, storageKey).catch(async (error) => {
    await call.files.remove(storageKey);
    throw error;
  });
  // If this fails the commit may still have happened, so the file is left for the clean-up to judge.
  const file = await writeInCompany(call, call.member.companyId, (write) => register(write, upload));
  if (file.storageKey === storageKey) return created(fileAnswer(file));
  await call.files.remove(storageKey);
  return fileAnswer(file);
}
