/** Takes one moment's records, and the files that they name, while the server goes on writing. It migrates nothing. */
import { rm } from 'node:fs/promises';

import { sql } from 'kysely';

import { rowById } from '../app/access/records.js';
import { checkPages } from '../app/database/damage.js';
import { migrate, migrationsOf } from '../app/database/migrations.js';
import { isPostgres } from '../app/database/queries.js';
import { inSnapshot } from '../app/database/transactions.js';
import { isWholeIn, partsOf } from '../app/media/storedFiles.js';
import { needRoom, RESERVES } from '../app/storage/room.js';
import { copyTables, countRecords, countRows, tablesOf, withDatabaseAsItIs } from './tables.js';

const ATTEMPTS = 10;

async function sizeOf(db) {
  const query = isPostgres(db)
    ? sql`select sum(pg_total_relation_size(relid)) as bytes from pg_stat_user_tables`
    : sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  return (await query.execute(db)).rows[0].bytes;
}

async function copyRecords(db, staging) {
  const { done } = await migrationsOf(db);
  await rm(staging.sqliteFile, { force: true });
  await needRoom(staging.dataDir, RESERVES.backups, await sizeOf(db));
  if (!isPostgres(db)) {
    // The copying itself passes over some damage, in indexes for one.
    await checkPages(db);
    return sql`vacuum into ${staging.sqliteFile}`.execute(db);
  }
  return withDatabaseAsItIs(staging, async (sqlite) => {
    await migrate(sqlite, { last: done.at(-1) });
    const tables = await tablesOf(sqlite);
    await sqlite.transaction().execute((to) => inSnapshot(db, (from) => copyTables(tables, { from, to })));
  });
}

/** False if the file is lost, or was deleted before `keep` got to it. */
async function isKept(part, { mediaDir, keep }) {
  if (!(await isWholeIn(mediaDir, part))) return false;
  try {
    await keep(part);
    return true;
  } catch (error) {
    if (await isWholeIn(mediaDir, part)) throw error;
    return false;
  }
}

/** `isWhole` is false if a file was deleted, with its record, since the snapshot. */
async function keepFiles(db, snapshot, options) {
  const outcome = { isWhole: true, names: new Set(), lostFiles: [] };
  for await (const row of snapshot.selectFrom('media').selectAll().stream()) {
    for (const part of partsOf(row)) {
      outcome.names.add(part.name);
      options.report?.(`Backing up the uploads: ${outcome.names.size} files so far`);
      if (await isKept(part, options)) continue;
      // A file that the disk has lost must not stand in the way of saving the rest.
      if ((await rowById(db, 'media', row.id))?.storageKey === row.storageKey)
        outcome.lostFiles.push(part.name);
      else outcome.isWhole = false;
    }
  }
  return outcome;
}

/**
 * Copies the records into `staging`, and calls `keep(part)` for each of their files in `mediaDir`.
 * Gives `{ madeAt, records, files, names, lostFiles }`.
 */
export async function takeSnapshot(db, staging, { clock = () => new Date(), ...options }) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const madeAt = clock().toISOString();
    await copyRecords(db, staging);
    const { isWhole, ...taken } = await withDatabaseAsItIs(staging, async (snapshot) => ({
      madeAt,
      ...(await keepFiles(db, snapshot, options)),
      records: await countRecords(snapshot),
      files: await countRows(snapshot, 'media'),
    }));
    if (isWhole) return taken;
  }
  throw new Error('Uploads were being deleted faster than they could be saved. Try again.');
}
