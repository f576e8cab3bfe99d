/** Lists are paged by the sort key of their last item, so the last page is as quick as the first. */
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { sql } from 'kysely';

import { fieldRules, LIMITS } from '#rules';

import { prepared } from '../database/queries.js';
import { Refusal } from './answers.js';

const { between, id, optional, record, text } = fieldRules;

const NUMERIC_COLUMNS = ['order'];
const CURSOR_LENGTH = 2000;

// Asking for more than a page can hold is no fault: it gives a full page.
const pageSize = between(1, LIMITS.maxPageSize, 0).transform((size) =>
  typeof size === 'number' ? Math.min(size, LIMITS.maxPageSize) : size,
);

/** The query schema of a list: `limit`, `cursor` and these filters, all optional. */
export function listQuery(filters = {}) {
  const shape = { limit: pageSize, cursor: text(CURSOR_LENGTH), ...filters };
  return record(Object.fromEntries(Object.entries(shape).map(([name, rule]) => [name, optional(rule)])));
}

export const projectListQuery = (filters) => listQuery({ projectId: id(), ...filters });

const columnOf = (reference) => reference.split('.').pop();

function readCursor(cursor, keys) {
  const values = Buffer.from(cursor, 'base64url').toString().split('\0');
  const isNumeric = (index) => NUMERIC_COLUMNS.includes(columnOf(keys[index]));
  if (
    values.length !== keys.length ||
    values.some((value, at) => isNumeric(at) && !/^\d{1,9}$/.test(value))
  ) {
    throw new Refusal('invalid', { field: 'cursor' });
  }
  return values.map((value, index) => (isNumeric(index) ? Number(value) : value));
}

const writeCursor = (row, keys) =>
  Buffer.from(keys.map((key) => row[columnOf(key)]).join('\0')).toString('base64url');

/** The order of dated records, for `pageOf`. */
export const newestFirst = (table) => ({ keys: [`${table}.date`, `${table}.createdAt`, `${table}.id`] });

export const sortedBy = (query, { keys, direction = 'desc' }) =>
  keys.reduce((sorted, key) => sorted.orderBy(key, direction), query);

const columnsOf = (keys) => sql`(${sql.join(keys.map((key) => sql.ref(key)))})`;
const compared = (keys, operator, values) =>
  sql`${columnsOf(keys)} ${sql.raw(operator)} (${sql.join(values)})`;

function pageQuery(query, order, { rowCount, after }) {
  const page = sortedBy(query, order).limit(rowCount);
  return after ? page.where(compared(order.keys, order.direction === 'asc' ? '>' : '<', after)) : page;
}

/** `select` gets one row more than the page holds, which shows whether there is a next. */
async function pageFrom(select, { limit, cursor }, { keys }, present = (rows) => rows) {
  const size = limit ?? LIMITS.pageSize;
  const rows = await select({ rowCount: size + 1, after: cursor && readCursor(cursor, keys) });
  const items = await present(rows.slice(0, size));
  return { items, next: rows.length > items.length ? writeCursor(rows[items.length - 1], keys) : null };
}

/**
 * One page of `query` as `{ items, next }`, sorted by the order's `keys`, which must end in a unique one.
 * `present` turns the page's rows into its items, and may stop short of the last.
 */
export const pageOf = (query, paging, order, present) =>
  pageFrom((page) => pageQuery(query, order, page).execute(), paging, order, present);

/**
 * `pageOf` for a busy list. It gives `(call, values, present) => page`. `build` makes the query as for `prepared`, and
 * also gets the function that cuts a page out of one, for use on its parts.
 */
export function preparedPages(build, order) {
  const select = prepared((db, $) => {
    // PostgreSQL keeps a plan only if it knows that few rows are wanted.
    const rowCount = $.rowCount ?? sql.lit(LIMITS.pageSize + 1);
    const paged = (query) =>
      pageQuery(query, order, { rowCount, after: $[0] && order.keys.map((_, at) => $[at]) });
    return paged(build(db, $, paged));
  });
  return ({ db, query }, values, present) =>
    pageFrom(
      ({ rowCount, after }) => select(db, { ...values, ...after, ...(query.limit && { rowCount }) }),
      query,
      order,
      present,
    );
}

/**
 * Cuts the rows of `query`, highest key first, into slices of `size`, and yields the condition for each. Other
 * requests run between two slices, which one long query on SQLite would not let them. Use it in no transaction
 * but a long read's.
 */
export async function* slicesOf(query, { keys }, { size, cursor }) {
  const lastOfSlice = sortedBy(query.select(keys), { keys })
    .limit(1)
    .offset(size - 1);
  // PostgreSQL sees no range in two comparisons of rows, and would scan the table for each slice. The first key shows it one.
  const bound = (operator, values) =>
    sql`(${compared(keys, operator, values)} and ${sql.ref(keys[0])} ${sql.raw(operator[0])}= ${values[0]})`;
  let start = cursor && bound('<', readCursor(cursor, keys));
  for (;;) {
    const last = await (start ? lastOfSlice.where(start) : lastOfSlice).executeTakeFirst();
    const values = last && keys.map((key) => last[columnOf(key)]);
    const bounds = [start, last && bound('>=', values)].filter(Boolean);
    yield (where) => where.and(bounds);
    if (!last) return;
    start = bound('<', values);
    await letOthersRun();
  }
}
