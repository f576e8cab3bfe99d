/** Small helpers that work the same on SQLite and PostgreSQL. */
import { PostgresAdapter } from 'kysely';

const SLOT = '\0';
const slots = new Proxy({}, { get: (_, name) => SLOT + name });
const BATCH_ROWS = 200;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const isDuplicateKey = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE'].includes(error.code);

/** By its SQL, the name under which PostgreSQL keeps the plan of a `prepared` query. */
export const statementNames = new Map();

/**
 * A query on a busy path, turned into SQL once: that takes Kysely longer than SQLite takes to run it.
 * `build(db, $)` puts `$.name` where a value goes. The result is `(db, values) => rows`.
 */
export function prepared(build) {
  const byDialect = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) {
      const query = build(db, slots).compile();
      const names = query.parameters.map(
        (value) => typeof value === 'string' && value[0] === SLOT && value.slice(1),
      );
      byDialect.set(adapter, { query, names });
      if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);
    }
    const { query, names } = byDialect.get(adapter);
    const parameters = names.map((name, index) => (name ? (values[name] ?? null) : query.parameters[index]));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/** Splits a list so that no statement passes the databases' limits on parameters. */
export function batchesOf(items, size = BATCH_ROWS) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Inserts any number of rows, none included. */
export async function insertRows(db, table, rows) {
  for (const batch of batchesOf(rows)) await db.insertInto(table).values(batch).execute();
}

/** The rows of `query` whose `column` is one of `values`, however many or few those are. */
export async function rowsIn(query, column, values) {
  const rows = [];
  for (const batch of batchesOf([...new Set(values)]))
    rows.push(await query.where(column, 'in', batch).execute());
  return rows.flat();
}

/** Groups rows by a column, and gives a function from one of its values to that value's rows. */
export function groupedBy(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return (value) => groups.get(value) ?? [];
}

export async function updateRow(db, table, id, changes) {
  if (Object.keys(changes).length > 0)
    await db.updateTable(table).set(changes).where('id', '=', id).execute();
}

/** Those of `changes` that differ from what the row holds. */
export function changesFrom(row, changes) {
  return Object.fromEntries(
    Object.entries(changes).filter(([name, value]) => value !== undefined && value !== row[name]),
  );
}
