/**
 * The running totals, kept in the transaction of each write so that no reader has to add up records.
 * A company and a project have a row for all time, each month and each day; a stage for all time and each month.
 */
import { sql } from 'kysely';

import { COST_CATEGORIES, monthOf } from '#rules';

import { batchesOf, prepared } from '../database/queries.js';

/**
 * `expenses` is the sum of the categories, and `timesheets` a part of `labour`. `unpaid` is the part of `billed`
 * that is sent and not paid.
 */
const MEASURES = ['production', 'expenses', ...COST_CATEGORIES, 'timesheets', 'billed', 'unpaid'];
const NO_TOTALS = Object.fromEntries(MEASURES.map((measure) => [measure, 0]));

const KEY = ['scopeId', 'span', 'period'];
const COLUMNS = [...KEY, ...MEASURES];
const ROWS_PER_STATEMENT = 8;

const addStatements = Array.from({ length: ROWS_PER_STATEMENT }, (_, last) =>
  prepared((db, $) => {
    const rowAt = (at) =>
      Object.fromEntries(COLUMNS.map((column, index) => [column, $[at * COLUMNS.length + index]]));
    const sums = MEASURES.map((name) => [
      name,
      sql`${sql.ref(`totals.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
    ]);
    return db
      .insertInto('totals')
      .values(Array.from({ length: last + 1 }, (__, at) => rowAt(at)))
      .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(Object.fromEntries(sums)));
  }),
);

/** Gathers changes to the totals, so that each row is written once. */
export class Tally {
  #rows = new Map();

  /** Adds `amounts`, by measure, to every total in which a record of this place and date counts. */
  add({ companyId, projectId, stageId, date }, amounts, sign = 1) {
    for (const scopeId of [companyId, projectId, stageId].filter(Boolean)) {
      this.addToRow({ scopeId, span: 'all', period: '' }, amounts, sign);
      this.addToRow({ scopeId, span: 'month', period: monthOf(date) }, amounts, sign);
      if (scopeId !== stageId) this.addToRow({ scopeId, span: 'day', period: date }, amounts, sign);
    }
  }

  addToRow({ scopeId, span, period }, amounts, sign = 1) {
    const key = `${scopeId} ${period}`;
    if (!this.#rows.has(key)) this.#rows.set(key, { scopeId, span, period, ...NO_TOTALS });
    const row = this.#rows.get(key);
    for (const measure of MEASURES) if (amounts[measure]) row[measure] += sign * amounts[measure];
  }

  get rows() {
    return [...this.#rows.values()].filter((row) => MEASURES.some((measure) => row[measure] !== 0));
  }

  async save(db) {
    for (const rows of batchesOf(this.rows, ROWS_PER_STATEMENT)) {
      const values = [];
      for (const row of rows) for (const column of COLUMNS) values.push(row[column]);
      await addStatements[rows.length - 1](db, values);
    }
  }
}

/** What a cost row adds to the totals. */
export const costShare = ({ kind, category, counted }) => ({
  expenses: counted,
  [category]: counted,
  timesheets: kind === 'timesheet' ? counted : 0,
});

/** Selects whole rows of projects or stages, each with its all-time `spent`, `billed` and `unpaid`. */
export function withTotals(db, table) {
  const total = (measure, name = measure) => sql`coalesce(${sql.ref(`totals.${measure}`)}, 0)`.as(name);
  return db
    .selectFrom(table)
    .leftJoin('totals', (join) =>
      join
        .onRef('totals.scopeId', '=', `${table}.id`)
        .on('totals.span', '=', 'all')
        .on('totals.period', '=', ''),
    )
    .selectAll(table)
    .select([total('expenses', 'spent'), total('billed'), total('unpaid')]);
}

/** Takes a project out of its company's totals, and removes its own and its stages'. */
export async function removeProjectTotals(db, project) {
  const tally = new Tally();
  const own = await db.deleteFrom('totals').where('scopeId', '=', project.id).returningAll().execute();
  for (const row of own) tally.addToRow({ ...row, scopeId: project.companyId }, row, -1);
  await tally.save(db);
  const stageIds = db.selectFrom('stages').select('id').where('projectId', '=', project.id);
  await db.deleteFrom('totals').where('scopeId', 'in', stageIds).execute();
}
