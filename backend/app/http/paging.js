/** Lists are paged by the sort key of their last item, so the last page is as quick as the first. */
import { sql } from 'kysely';

import { fieldRules, LIMITS } from '#rules';

import { Refusal } from './answers.js';

const { between, id, optional, record, text } = fieldRules;

const NUMERIC_COLUMNS = ['order'];
const CURSOR_LENGTH = 2000;

/** The query schema of a list: `limit`, `cursor` and these filters, all optional. */
export function listQuery(filters = {}) {
  const shape = { limit: between(1, Number.MAX_SAFE_INTEGER, 0), cursor: text(CURSOR_LENGTH), ...filters };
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

/**
 * One page of `query` as `{ items, next }`, sorted by `keys`, which must end in a unique one.
 * `present` turns the page's rows into its items.
 */
export async function pageOf(
  query,
  { limit, cursor },
  { keys, direction = 'desc' },
  present = (rows) => rows,
) {
  const size = Math.min(limit ?? LIMITS.pageSize, LIMITS.maxPageSize);
  let page = keys.reduce((sorted, key) => sorted.orderBy(key, direction), query).limit(size + 1);
  if (cursor) {
    const columns = sql`(${sql.join(keys.map((key) => sql.ref(key)))})`;
    page = page.where(
      columns,
      direction === 'desc' ? '<' : '>',
      sql`(${sql.join(readCursor(cursor, keys))})`,
    );
  }
  const rows = await page.execute();
  return {
    items: await present(rows.slice(0, size)),
    next: rows.length > size ? writeCursor(rows[size - 1], keys) : null,
  };
}
