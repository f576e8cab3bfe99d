/** Loads a backup into an empty data folder and database: all of it, or nothing. */
import { existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { pairWithDatabase } from '../app/cleanup/pairing.js';
import { isPostgres } from '../app/database/queries.js';
import { startEpoch } from '../app/epoch.js';
import { inScratchFolder, stagingIn, unpackArchive } from './archive.js';
import { copyTables, countRows, tablesOf, withDatabase } from './tables.js';

const hasDatabase = (settings) => Boolean(settings.databaseUrl) || existsSync(settings.sqliteFile);

async function refuseIfInUse(db, settings) {
  if (db && (await countRows(db, 'users')) > 0) {
    const place = settings.databaseUrl ? 'The PostgreSQL database' : settings.dataDir;
    throw new Error(`${place} already holds records. Restore into an empty one.`);
  }
  if (existsSync(settings.mediaDir) && readdirSync(settings.mediaDir).length > 0) {
    throw new Error(`${settings.mediaDir} already holds uploads. Restore into an empty data folder.`);
  }
}

/** Unpacked files are not on the disk until they are flushed. */
async function flush({ sqliteFile, mediaDir }) {
  for (const file of [sqliteFile, ...readdirSync(mediaDir).map((name) => path.join(mediaDir, name))]) {
    const handle = await open(file, 'r+');
    await handle.sync().finally(() => handle.close());
  }
}

function moveMedia(staging, settings) {
  rmSync(settings.mediaDir, { recursive: true, force: true });
  renameSync(staging.mediaDir, settings.mediaDir);
}

/** With no database there yet, the backup's own SQLite file becomes it. */
async function moveIn(staging, settings) {
  await withDatabase(staging, (db) => pairWithDatabase(db, settings));
  await refuseIfInUse(null, settings);
  // A journal left behind by a deleted database would be replayed into this one.
  for (const suffix of ['-wal', '-shm']) rmSync(settings.sqliteFile + suffix, { force: true });
  moveMedia(staging, settings);
  renameSync(staging.sqliteFile, settings.sqliteFile);
}

async function copyIn(from, db, { staging, settings }) {
  await db
    .transaction()
    .execute(async (to) => {
      await refuseIfInUse(to, settings);
      await copyTables(await tablesOf(from), { from, to });
      if (isPostgres(to)) await sql`analyze`.execute(to);
      await pairWithDatabase(to, settings);
      moveMedia(staging, settings);
    })
    .catch((error) => {
      // The commit itself failed, so the uploads that went ahead of it go back.
      if (!existsSync(staging.mediaDir)) renameSync(settings.mediaDir, staging.mediaDir);
      throw error;
    });
}

/** Gives the backup's manifest: `{ version, madeAt, records, files }`. */
export async function restore(settings, file) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  if (hasDatabase(settings)) await withDatabase(settings, (db) => refuseIfInUse(db, settings));
  else await refuseIfInUse(null, settings);

  return inScratchFolder(settings.dataDir, async (folder) => {
    const staging = stagingIn(folder);
    const manifest = await unpackArchive(file, staging);
    const epoch = { restoredAt: new Date().toISOString(), wentBackTo: manifest.madeAt };
    await withDatabase(staging, (db) => startEpoch(db, epoch));
    await flush(staging);
    if (hasDatabase(settings)) {
      await withDatabase(staging, (from) =>
        withDatabase(settings, (db) => copyIn(from, db, { staging, settings })),
      );
    } else {
      await moveIn(staging, settings);
    }
    return manifest;
  });
}
