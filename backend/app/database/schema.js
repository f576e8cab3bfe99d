/**
 * What migrations build tables with. Released ones use it too, so what it makes of a description never changes.
 * Amounts are cents, days and instants are ISO text, and flags are 0 or 1. A type that ends in `?` may be null.
 */
import { sql } from 'kysely';

import { isPostgres } from './queries.js';

export const OWNED = { id: 'key', companyId: 'key', createdBy: 'key', createdAt: 'key' };
export const NEWEST_FIRST = ['date', 'createdAt', 'id'];

function typeOf(db, declared) {
  // Keys are text that must sort byte by byte, whatever the language of the PostgreSQL cluster.
  const keyType = isPostgres(db) ? 'text collate "C"' : 'text';
  return sql.raw(declared.replace('?', '').replace(/^key$/, keyType));
}

const nullableOrNot = (column, declared) => (declared.endsWith('?') ? column : column.notNull());

/** A sparse index holds only the rows in which the column that it is listed under is not null. */
export async function addIndexes(db, table, { unique = [], indexes = [], sparseIndexes = {} }) {
  const index = (columns) =>
    db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
  for (const columns of unique) await index(columns).unique().execute();
  for (const columns of indexes) await index(columns).execute();
  for (const [present, columns] of Object.entries(sparseIndexes)) {
    await index(columns).where(sql.ref(present), 'is not', null).execute();
  }
}

/** A row goes when the row of one of its `parents` does. */
export async function createTable(db, name, { columns, key = ['id'], parents = {}, ...indexes }) {
  let table = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key);
  for (const [column, declared] of Object.entries(columns)) {
    table = table.addColumn(column, typeOf(db, declared), (bare) => {
      const definition = nullableOrNot(bare, declared);
      return parents[column]
        ? definition.references(`${parents[column]}.id`).onDelete('cascade')
        : definition;
    });
  }
  const isClustered = key.length > 1 && !isPostgres(db);
  await (isClustered ? table.modifyEnd(sql`without rowid`) : table).execute();
  await addIndexes(db, name, indexes);
}

/** A column that may not be null needs a value for the rows that are there: `'integer default 0'`. */
export async function addColumns(db, table, columns) {
  for (const [name, declared] of Object.entries(columns)) {
    await db.schema
      .alterTable(table)
      .addColumn(name, typeOf(db, declared), (column) => nullableOrNot(column, declared))
      .execute();
  }
}
