/** Opens SQLite, or PostgreSQL when its address is set. */
import { Kysely } from 'kysely';

import { longReadsOn } from './longReads.js';
import { migrate } from './migrations.js';

/** Gives `{ db, inLongRead }`, and on PostgreSQL its `pool` too. `logError` hears of connections lost while idle. */
export async function connectDatabase({ databaseUrl, sqliteFile }, logError = console.error) {
  const { dialect, pool, openReader } = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, logError)
    : (await import('./sqlite.js')).openSqlite(sqliteFile);
  return { db: new Kysely({ dialect }), pool, inLongRead: longReadsOn(openReader) };
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings, logError) {
  const { db, ...more } = await connectDatabase(settings, logError);
  await migrate(db).catch(async (error) => {
    await db.destroy();
    throw error;
  });
  return { db, ...more };
}
