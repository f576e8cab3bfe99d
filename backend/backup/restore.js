/** Loads a backup in place of a database that is missing, empty or damaged. Uploads that have survived stay. */
import { existsSync, renameSync, statSync } from 'node:fs';

import { sql } from 'kysely';

import { pairWithDatabase } from '../app/cleanup/pairing.js';
import { checkPages, isDamage } from '../app/database/damage.js';
import { isPostgres } from '../app/database/queries.js';
import { flushFile, flushNames } from '../app/storage/flush.js';
import { hasDatabase, holdsRecords } from '../app/storage/startChecks.js';
import { markRestored } from './afterRestore.js';
import { stagingIn, unpackArchive } from './archive.js';
import { inScratchFolder } from './scratch.js';
import { copyTables, tablesOf, withDatabase, withDatabaseAsItIs } from './tables.js';
import { putBackUploads } from './uploads.js';

async function refuseIfInUse(db, { databaseUrl, dataDir }) {
  if (!(await holdsRecords(db))) return;
  throw new Error(
    databaseUrl
      ? 'The PostgreSQL database already holds records. Restore into an empty one.'
      : `${dataDir} already holds records. To replace them, stop the server and move records.sqlite* elsewhere.`,
  );
}

/** A server that still had the file open would go on answering from it. Only a lone connection gets this lock. */
async function refuseIfOpen(db) {
  await sql`pragma busy_timeout = 0`.execute(db);
  await sql`pragma locking_mode = exclusive`.execute(db);
  await sql`begin exclusive`.execute(db).catch((error) => {
    throw error.code === 'SQLITE_BUSY'
      ? new Error('The damaged database is in use. Stop the server first.')
      : error;
  });
}

/** True for a sound database with no accounts, false if there is no usable one. It refuses one in use. */
async function hasEmptyDatabase(settings) {
  if (!hasDatabase(settings)) return false;
  try {
    await withDatabaseAsItIs(settings, async (db) => {
      if (!isPostgres(db)) await checkPages(db, { withIndexes: true });
      await refuseIfInUse(db, settings);
    });
    return true;
  } catch (error) {
    if (!isDamage(error)) throw error;
  }
  await withDatabaseAsItIs(settings, refuseIfOpen).catch((error) => {
    if (!isDamage(error)) throw error;
  });
  return false;
}

/** The backup's own SQLite file becomes the database. Gives the name under which what it replaces is kept. */
async function moveIn(staging, { sqliteFile, dataDir }) {
  await flushFile(staging.sqliteFile);
  const setAside = `${sqliteFile}.damaged-${Date.now()}`;
  // A log that was left behind would be replayed into the new file. It goes first, so that it never can be.
  for (const suffix of ['-shm', '-wal', '']) {
    if (existsSync(sqliteFile + suffix)) renameSync(sqliteFile + suffix, setAside + suffix);
  }
  renameSync(staging.sqliteFile, sqliteFile);
  await flushNames(dataDir);
  return statSync(setAside, { throwIfNoEntry: false })?.size > 0 ? setAside : null;
}

const copyIn = (from, settings) =>
  withDatabase(settings, (db) =>
    db.transaction().execute(async (to) => {
      await refuseIfInUse(to, settings);
      await copyTables(await tablesOf(from), { from, to });
      if (isPostgres(to)) await sql`analyze`.execute(to);
      await pairWithDatabase(to, settings);
    }),
  );

/**
 * Gives the backup's manifest, with the `media` rows whose files are `lost`, and where a damaged database was
 * `setAside`. The records come last and all at once, so a restore that was cut short can be run again.
 */
export async function restore(settings, file, { keepSignIns = false } = {}) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const fillsDatabase = await hasEmptyDatabase(settings);

  return inScratchFolder(settings.dataDir, async (folder) => {
    const staging = stagingIn(folder);
    const manifest = await unpackArchive(file, staging);
    const { lost } = await withDatabase(staging, async (db) => {
      const sources = { unpacked: staging.mediaDir, shared: manifest.sharedUploads };
      const uploads = await putBackUploads(db, settings, sources);
      await markRestored(db, {
        restoredAt: new Date().toISOString(),
        wentBackTo: manifest.madeAt,
        keepSignIns,
      });
      await (fillsDatabase ? copyIn(db, settings) : pairWithDatabase(db, settings));
      return uploads;
    });
    return { ...manifest, lost, setAside: fillsDatabase ? null : await moveIn(staging, settings) };
  });
}
