/** Opens a database for one piece of work, and copies every record between two databases with the same tables, a batch at a time. */
import { sql } from 'kysely';

import { isDamage } from '../app/database/damage.js';
import { connectDatabase, openDatabase } from '../app/database/index.js';
import { migrationsOf } from '../app/database/migrations.js';
import { insertRows, isPostgres } from '../app/database/queries.js';
import { recordsDamaged } from '../app/storage/advice.js';
import { hasDatabase, holdsRecords } from '../app/storage/startChecks.js';

const BATCH_ROWS = 1000;

async function closingAfter(opening, work) {
  const { db } = await opening;
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Brings the tables up to date first, so it is not for a database that an older server may be using. */
export const withDatabase = (settings, work) => closingAfter(openDatabase(settings), work);

export const withDatabaseAsItIs = (settings, work) => closingAfter(connectDatabase(settings), work);

/** The firm's own database, as it is. Damage to it is reported with the way to mend it. */
export const withLiveDatabase = (settings, work) =>
  withDatabaseAsItIs(settings, work).catch((error) => {
    throw isDamage(error) ? recordsDamaged(settings, error.message) : error;
  });

/** For a command that has nothing to do without records, and must not make an empty database by mistake. */
export async function withRecords(settings, work) {
  const source = settings.databaseUrl ? 'the PostgreSQL database' : settings.dataDir;
  const empty = new Error(`There are no records in ${source}. Use the same settings as the server.`);
  if (!hasDatabase(settings)) throw empty;
  return withLiveDatabase(settings, async (db) => {
    if (!(await holdsRecords(db))) throw empty;
    return work(db);
  });
}

/** For a command that needs this release's tables. Only the server updates them, since it backs them up first. */
export const withCurrentRecords = (settings, work) =>
  withRecords(settings, async (db) => {
    if ((await migrationsOf(db)).pending.length === 0) return work(db);
    throw new Error(
      'These records are of an earlier release. Start this release’s server once, to update them.',
    );
  });

/** The tables of a SQLite database, each after those that it refers to. */
export async function tablesOf(sqlite) {
  const names = (await sqlite.introspection.getTables()).map((table) => table.name);
  const ordered = new Set();
  async function add(name) {
    const { rows } = await sql`select "table" from pragma_foreign_key_list(${name})`.execute(sqlite);
    for (const { table } of rows) if (table !== name) await add(table);
    ordered.add(name);
  }
  for (const name of names) await add(name);
  return [...ordered];
}

export async function countRows(db, table) {
  const { count } = await db.selectFrom(table).select(db.fn.countAll().as('count')).executeTakeFirst();
  return count;
}

export async function countRecords(sqlite) {
  let count = 0;
  for (const table of await tablesOf(sqlite)) count += await countRows(sqlite, table);
  return count;
}

async function* postgresBatches(transaction, table) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(transaction);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH_ROWS)} from copying`.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(transaction);
}

async function* sqliteBatches(db, table) {
  let rows = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) < BATCH_ROWS) continue;
    yield rows;
    rows = [];
  }
  yield rows;
}

/** Replaces the rows of `to`, which a migration may have given some. On PostgreSQL, `from` must be a transaction. */
export async function copyTables(tables, { from, to }) {
  const batchesOf = isPostgres(from) ? postgresBatches : sqliteBatches;
  for (const table of tables.toReversed()) await to.deleteFrom(table).execute();
  for (const table of tables) {
    for await (const rows of batchesOf(from, table)) await insertRows(to, table, rows);
  }
}
