/** Keeps a server from starting on a disk that has lost its records or its uploads, and hiding the loss. */
import { existsSync, statSync } from 'node:fs';
import { opendir } from 'node:fs/promises';

import { listBackups } from '../../backup/shelf.js';
import { checkPages } from '../database/damage.js';
import { migrationsOf } from '../database/migrations.js';
import { isWholeIn, partsOf, storageKeyOf } from '../media/storedFiles.js';
import { recordsGone, uploadsLost } from './advice.js';

const UPLOADS_SAMPLED = 100;

/** Opening an empty file would have SQLite delete the log beside it. */
export const hasDatabase = ({ databaseUrl, sqliteFile }) =>
  Boolean(databaseUrl) || statSync(sqliteFile, { throwIfNoEntry: false })?.size > 0;

export const holdsRecords = async (db) =>
  (await migrationsOf(db)).done.length > 0 &&
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

export async function holdsUploads(folder) {
  if (!existsSync(folder)) return false;
  for await (const { name } of await opendir(folder)) if (storageKeyOf(name)) return true;
  return false;
}

/** For when there are no records: that is right only if there never were any. */
export async function checkNothingIsLeft(settings) {
  const { mediaDir, backupDir } = settings;
  if (await holdsUploads(mediaDir)) throw recordsGone(settings, `${mediaDir} holds a firm’s uploads`);
  if (listBackups(backupDir).length > 0) throw recordsGone(settings, `${backupDir} holds a firm’s backups`);
}

/** Keys are random, so the first are a fair sample. A backup looks at every file. */
async function checkUploads(db, settings) {
  const rows = await db
    .selectFrom('media')
    .selectAll()
    .orderBy('storageKey')
    .limit(UPLOADS_SAMPLED)
    .execute();
  for (const part of rows.flatMap(partsOf)) if (await isWholeIn(settings.mediaDir, part)) return;
  if (rows.length > 0) throw uploadsLost(settings, 'The uploads that the records name are gone.');
}

/** The tables may be those of any release. */
export async function checkStorage(db, settings) {
  if (!settings.databaseUrl) await checkPages(db);
  await ((await holdsRecords(db)) ? checkUploads(db, settings) : checkNothingIsLeft(settings));
}
