/** Copies every record between two databases with the same tables, a batch at a time. */
import { sql } from 'kysely';

import { openDatabase } from '../app/database/index.js';
import { insertRows, isPostgres } from '../app/database/queries.js';

const BATCH_ROWS = 1000;

export async function withDatabase(settings, work) {
  const { db } = await openDatabase(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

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
