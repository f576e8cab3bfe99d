/** Lets one process at a time back up or upgrade the records. The lock ends with its process, however that ends. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { withDatabaseAsItIs } from './tables.js';

// Any number that the migrator's own lock does not use.
const POSTGRES_LOCK = 4_000_001;
const TRY_AGAIN_MS = 100;

/** The processes may be on several machines. Closing the connection gives the lock back. */
const withPostgresLock = (settings, work) =>
  withDatabaseAsItIs(settings, (db) =>
    db.connection().execute(async (connection) => {
      await sql`select pg_advisory_lock(${POSTGRES_LOCK})`.execute(connection);
      return work();
    }),
  );

/** SQLite's own locking, on an empty file, is the one file lock that Node has on every system. */
async function withFileLock({ dataDir }, work) {
  const { default: Database } = await import('better-sqlite3');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Database(path.join(dataDir, 'upkeep.lock'), { timeout: 0 });
  function take() {
    try {
      return lock.exec('pragma journal_mode = memory; begin immediate');
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY') throw error;
      return false;
    }
  }
  try {
    while (!take()) await sleep(TRY_AGAIN_MS);
    return await work();
  } finally {
    lock.close();
  }
}

/** Waits for its turn, so `work` must look again at whether there is anything left to do. */
export const withUpkeepLock = (settings, work) =>
  (settings.databaseUrl ? withPostgresLock : withFileLock)(settings, work);
