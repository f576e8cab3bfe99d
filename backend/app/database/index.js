/** Opens SQLite, or PostgreSQL when its address is set, and brings the tables up to date. */
import { readdir } from 'node:fs/promises';

import { Kysely, Migrator } from 'kysely';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);

async function getMigrations() {
  const names = (await readdir(MIGRATIONS)).filter((name) => /^\d+-[\w-]+\.js$/.test(name));
  const load = async (name) => [name.slice(0, -'.js'.length), await import(new URL(name, MIGRATIONS).href)];
  return Object.fromEntries(await Promise.all(names.map(load)));
}

/** Gives `{ db }`, and on PostgreSQL its `pool` too. `logError` hears of connections lost while idle. */
export async function openDatabase({ databaseUrl, sqliteFile }, logError = console.error) {
  const { dialect, pool } = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, logError)
    : (await import('./sqlite.js')).openSqlite(sqliteFile);
  const db = new Kysely({ dialect });

  // The migrator takes a lock, so two processes can start at once.
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return { db, pool };
}
