/**
 * Writing or removing many thousands of rows in one commit would hold every other request up. So an import's rows are
 * stored before the commit that brings them into the books, and those of an undone import or a deleted project are
 * removed after the commit that takes them out. Meanwhile they are listed in `leftovers`, and nobody sees them.
 *
 * A leftover is `{ companyId, namedIn, id }`: the company's costs and reports whose column `namedIn` holds `id`.
 * It has an `attemptId` for as long as an import is still adding to it.
 */
import { sql } from 'kysely';

import { prepared } from '../database/queries.js';

/** The `ownerId` of a company that is deleted, and only waits to be emptied. */
export const NO_OWNER = '';

const NAMED_IN = { costs: ['projectId', 'importId'], reports: ['projectId'] };

export const canBeLeftOver = (table) => table in NAMED_IN;

/** A condition on `table`, which goes by `alias`. With no leftovers, as is usual, it reads no column. */
export function isInBooks(table, alias = table) {
  if (!canBeLeftOver(table)) return sql`true`;
  const column = (name) => sql.ref(`${alias}.${name}`);
  const isListed = (name) => sql`(${column('companyId')}, coalesce(${column(name)}, ''))
    in (select "companyId", id from leftovers where "namedIn" = ${sql.lit(name)})`;
  return sql`(not exists (select 1 from leftovers) or not (${sql.join(NAMED_IN[table].map(isListed), sql` or `)}))`;
}

/** Gives `(db, values)`, which tells whether any of `tables` has a row in the books that meets `condition(where, $, table)`. */
export function anyRowOf(tables, condition) {
  const selects = tables.map((table) =>
    prepared((db, $) =>
      db
        .selectFrom(table)
        .select('id')
        .where((where) => condition(where, $, table))
        .where(isInBooks(table))
        .limit(sql.lit(1)),
    ),
  );
  return async (db, values) => {
    for (const select of selects) if ((await select(db, values)).length > 0) return true;
    return false;
  };
}

export const isLeftover =
  ({ companyId, namedIn, id }) =>
  (where) =>
    where.and({ companyId, namedIn, id });

export const findLeftover = (db, leftover) =>
  db.selectFrom('leftovers').selectAll().where(isLeftover(leftover)).executeTakeFirst();

export async function listAsLeftover({ db, now }, leftover) {
  await db
    .insertInto('leftovers')
    .values({ ...leftover, createdAt: now })
    .execute();
}

export const unlistLeftover = (db, leftover) =>
  db.deleteFrom('leftovers').where(isLeftover(leftover)).execute();

/** The companies that have not been deleted, as a query. */
export const liveCompanies = (db) => db.selectFrom('companies').where('ownerId', '!=', NO_OWNER);
