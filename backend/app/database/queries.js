/** Small helpers that work the same on SQLite and PostgreSQL. */
import { PostgresAdapter } from 'kysely';
import mapValues from 'lodash/mapValues.js';

const SLOT = '\0';
const BATCH_ROWS = 200;
const VALUES_PER_LOOKUP = 50;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const isDuplicateKey = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE'].includes(error.code);

/** By its SQL, the name under which PostgreSQL keeps the plan of a `prepared` query. */
export const statementNames = new Map();

const isValue = (given) => given !== undefined && typeof given !== 'boolean';

function shapeOf(values) {
  if (Array.isArray(values)) return values.length;
  let shape = '';
  for (const name in values) shape += `${name}:${isValue(values[name]) ? '?' : values[name]} `;
  return shape;
}

function compiled(db, build, values) {
  const slots = Array.isArray(values)
    ? values.map((_, at) => SLOT + at)
    : mapValues(values, (value, name) => (isValue(value) ? SLOT + name : value));
  const query = build(db, slots).compile();
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);
  const names = query.parameters.map(
    (value) => typeof value === 'string' && value[0] === SLOT && value.slice(1),
  );
  return { query, names };
}

/**
 * A query on a busy path, turned into SQL once: that takes Kysely longer than SQLite takes to run it, and PostgreSQL
 * keeps its plan. It gives `(db, values) => rows`, where `values` is an object or a list. `build(db, $)` gets them as
 * placeholders, but for those that are undefined, true or false: it is run once for each way in which these fall.
 */
export function prepared(build) {
  const byDialect = new WeakMap();
  return async (db, values) => {
    const [{ adapter }, shape] = [db.getExecutor(), shapeOf(values)];
    if (!byDialect.has(adapter)) byDialect.set(adapter, new Map());
    const byShape = byDialect.get(adapter);
    if (!byShape.has(shape)) byShape.set(shape, compiled(db, build, values));
    const { query, names } = byShape.get(shape);
    const parameters = names.map((name, index) => (name ? values[name] : query.parameters[index]) ?? null);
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

/**
 * `rowsIn` for a busy path. It gives `(db, values, ...more) => rows`, and `build(db, ...more)` makes the query.
 * A short list is filled up with nulls, which match nothing.
 */
export function preparedRowsIn(build, column) {
  const moreCount = build.length - 1;
  const select = prepared((db, $) =>
    build(db, ...$.slice(0, moreCount)).where(column, 'in', $.slice(moreCount)),
  );
  return async (db, values, ...more) => {
    const rows = [];
    for (const batch of batchesOf([...new Set(values)], VALUES_PER_LOOKUP)) {
      const filler = Array(batch.length > 1 ? VALUES_PER_LOOKUP - batch.length : 0).fill(null);
      rows.push(await select(db, more.concat(batch, filler)));
    }
    return rows.flat();
  };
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
