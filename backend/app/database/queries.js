/** Small helpers that work the same on SQLite and PostgreSQL. */
import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';

import { runnerOf, sendAhead } from './together.js';

const SLOT = '\0';
const BATCH_ROWS = 200;
/** Up to here, a prepared statement for each row is quicker than building one for them all. */
export const FEW_ROWS = 8;
const VALUES_PER_LOOKUP = 50;
/** Edits can name their columns in thousands of ways, and each kept statement takes room on every connection. */
const KEPT_SHAPES = 128;

export { isPostgres } from './together.js';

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
  const names = query.parameters.map(
    (value) => typeof value === 'string' && value[0] === SLOT && value.slice(1),
  );
  return { query, names };
}

function statementOf(build) {
  const byDialect = new WeakMap();
  return (db, values) => {
    const [{ adapter }, shape] = [db.getExecutor(), shapeOf(values)];
    if (!byDialect.has(adapter)) byDialect.set(adapter, new Map());
    const byShape = byDialect.get(adapter);
    const statement = byShape.get(shape) ?? compiled(db, build, values);
    const { query, names } = statement;
    if (!byShape.has(shape) && byShape.size < KEPT_SHAPES) {
      byShape.set(shape, statement);
      if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);
    }
    const parameters = names.map((name, index) => (name ? values[name] : query.parameters[index]) ?? null);
    return runnerOf(db).executeQuery({ ...query, parameters });
  };
}

/**
 * A query on a busy path, turned into SQL once: that takes Kysely longer than SQLite takes to run it, and PostgreSQL
 * keeps its plan. It gives `(db, values) => rows`, where `values` is an object or a list. `build(db, $)` gets them as
 * placeholders, but for those that are undefined, true or false: it is run once for each way in which these fall.
 */
export function prepared(build) {
  const run = statementOf(build);
  return async (db, values) => (await run(db, values)).rows;
}

/** `prepared` for a write whose answer is not needed, which is sent ahead. `check(rowCount)` may still refuse it. */
export function preparedWrite(build) {
  const run = statementOf(build);
  return (db, values, check) =>
    sendAhead(
      db,
      run(db, values).then(({ numAffectedRows }) => check?.(Number(numAffectedRows))),
    );
}

/** Splits a list so that no statement passes the databases' limits on parameters. */
export function batchesOf(items, size = BATCH_ROWS) {
  return chunk(items, size);
}

const insertionInto = memoize((table) => preparedWrite((db, $) => db.insertInto(table).values($)));

/** Inserts any number of rows, none included. */
export async function insertRows(db, table, rows) {
  if (rows.length <= FEW_ROWS) for (const row of rows) await insertionInto(table)(db, row);
  else for (const batch of batchesOf(rows)) await db.insertInto(table).values(batch).execute();
}

const insertionIfNew = memoize((table) =>
  preparedWrite((db, $) =>
    db
      .insertInto(table)
      .values($)
      .onConflict((conflict) => conflict.doNothing()),
  ),
);

/** Inserts a row unless one has its key. */
export const insertIfNew = (db, table, row) => insertionIfNew(table)(db, row);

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

const updateOf = memoize((table) =>
  preparedWrite((db, { whereId, ...$ }) => db.updateTable(table).set($).where('id', '=', whereId)),
);

export async function updateRow(db, table, id, changes) {
  if (Object.keys(changes).length > 0) await updateOf(table)(db, { ...changes, whereId: id });
}

/** Those of `changes` that differ from what the row holds. */
export function changesFrom(row, changes) {
  return Object.fromEntries(
    Object.entries(changes).filter(([name, value]) => value !== undefined && value !== row[name]),
  );
}
