/** Makes a backup of one moment's records and the files that they name, while the server goes on writing. */
import { existsSync } from 'node:fs';
import { copyFile, link, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { hasThumbnail } from '#rules';

import { rowById } from '../app/access/records.js';
import { isPostgres } from '../app/database/queries.js';
import { inSnapshot } from '../app/database/transactions.js';
import { openFileStore } from '../app/media/fileStore.js';
import { VERSION } from '../app/version.js';
import { inScratchFolder, packArchive, stagingIn } from './archive.js';
import { copyTables, countRecords, countRows, tablesOf, withDatabase } from './tables.js';

const ATTEMPTS = 10;

async function snapshotRecords(db, staging) {
  await rm(staging.sqliteFile, { force: true });
  if (!isPostgres(db)) return sql`vacuum into ${staging.sqliteFile}`.execute(db);
  return withDatabase(staging, async (sqlite) => {
    const tables = await tablesOf(sqlite);
    await sqlite.transaction().execute((to) => inSnapshot(db, (from) => copyTables(tables, { from, to })));
  });
}

/** A hard link takes no room and outlives the deletion of its original. Some file systems have none. */
async function hold(original, copy) {
  try {
    if (!existsSync(copy)) await link(original, copy).catch(() => copyFile(original, copy));
    return true;
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    return false;
  }
}

/** Holds the files that the snapshot names. `isWhole` is false if one was deleted, with its record, meanwhile. */
async function holdFiles(db, snapshot, { mediaDir }, staging) {
  const [live, held] = [await openFileStore(mediaDir), await openFileStore(staging.mediaDir)];
  const outcome = { isWhole: true, lostFiles: [] };
  for await (const { id, storageKey, contentType } of snapshot.selectFrom('media').selectAll().stream()) {
    for (const thumbnail of hasThumbnail(contentType) ? [false, true] : [false]) {
      const original = live.pathOf(storageKey, { thumbnail });
      if (await hold(original, held.pathOf(storageKey, { thumbnail }))) continue;
      // A file that the disk has lost must not stand in the way of saving the rest.
      if ((await rowById(db, 'media', id))?.storageKey === storageKey) outcome.lostFiles.push(original);
      else outcome.isWhole = false;
    }
  }
  return outcome;
}

async function stage(db, settings, staging) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const madeAt = new Date().toISOString();
    await snapshotRecords(db, staging);
    const { isWhole, ...staged } = await withDatabase(staging, async (snapshot) => ({
      madeAt,
      ...(await holdFiles(db, snapshot, settings, staging)),
      records: await countRecords(snapshot),
      files: await countRows(snapshot, 'media'),
    }));
    if (isWhole) return staged;
  }
  throw new Error('Uploads were being deleted faster than they could be saved. Try again.');
}

/** Gives `{ madeAt, records, files, lostFiles }`. The file appears under its name only once it is whole. */
export async function backUp(settings, file) {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const source = settings.databaseUrl ? 'the PostgreSQL database' : settings.dataDir;
  const empty = new Error(`There are no records in ${source}. Use the same settings as the server.`);
  if (!settings.databaseUrl && !existsSync(settings.sqliteFile)) throw empty;

  return inScratchFolder(settings.dataDir, async (folder) => {
    const staging = stagingIn(folder);
    const { lostFiles, ...manifest } = await withDatabase(settings, async (db) => {
      if ((await countRows(db, 'users')) === 0) throw empty;
      return stage(db, settings, staging);
    });
    // With the wrong data folder, PostgreSQL's records would pass for a whole backup.
    if (manifest.files > 0 && (await readdir(staging.mediaDir)).length === 0) {
      throw new Error(`None of the uploads is in ${settings.mediaDir}. Use the same settings as the server.`);
    }
    await inScratchFolder(path.dirname(file), async (beside) => {
      await packArchive(staging, { version: VERSION, ...manifest }, path.join(beside, 'backup'));
      await rename(path.join(beside, 'backup'), file);
    });
    return { ...manifest, lostFiles };
  });
}
