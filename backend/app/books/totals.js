/**
 * The running totals, kept in the transaction of each write so that no reader has to add up records.
 * A company and a project have a row for all time, each month and each day; a stage for all time and each month.
 * Imported opening figures are in no month and no day: they have rows of their own, by the day as of which they stand.
 */
import { sql } from 'kysely';
import memoize from 'lodash/memoize.js';

import { COST_CATEGORIES, fromCents, LIMITS, monthOf } from '#rules';

import { batchesOf, prepared, preparedWrite } from '../database/queries.js';
import { Refusal } from '../http/answers.js';

/**
 * The columns of the totals, to which a kind's `share` adds. `expenses` is the sum of the categories, and
 * `timesheets` a part of `labour`. `committed` is what is open on orders, and `payable` on suppliers' bills.
 * `unpaid` is outstanding on invoices, VAT included. `retention` is held by clients, and `deposit` still to recover.
 * `drawn` is the part of `expenses` that is bills on orders, up to their price.
 * `unpricedHours` is no money, but the ten-thousandths of an hour that have no rate yet.
 */
const MEASURES = [
  'production',
  'expenses',
  ...COST_CATEGORIES,
  'timesheets',
  'unpricedHours',
  'committed',
  'drawn',
  'billed',
  'unpaid',
  'retention',
  'deposit',
  'payable',
];
const NO_TOTALS = Object.fromEntries(MEASURES.map((measure) => [measure, 0]));
const KEY = ['scopeId', 'span', 'period'];
const BLANK_ROW = Object.fromEntries([...KEY, ...MEASURES].map((column) => [column, 0]));

/** One cost moves this many rows. */
const ROWS_PER_STATEMENT = 8;

const sumOf = (measure) => sql`${sql.ref(`totals.${measure}`)} + ${sql.ref(`excluded.${measure}`)}`;

/** Far larger totals would no longer be exact. One that is past the limit already can still be brought back. */
function staysExact(measure) {
  const [added, limit] = [sql.ref(`excluded.${measure}`), sql.lit(LIMITS.totalCents)];
  const sum = sumOf(measure);
  return sql`(${added} <= 0 or ${sum} <= ${limit}) and (${added} >= 0 or ${sum} >= -${limit})`;
}

/**
 * Made once for each shape, with only the measures that move: building and binding it cost more than running it.
 * It leaves a row alone that would not stay exact.
 */
const additionOf = memoize(
  (rowCount, measures) =>
    preparedWrite((db, $) => {
      const columns = [...KEY, ...measures];
      const rowAt = (at) => ({
        ...Object.fromEntries(MEASURES.map((name) => [name, sql.lit(0)])),
        ...Object.fromEntries(columns.map((column, index) => [column, $[at * columns.length + index]])),
      });
      const sums = Object.fromEntries(measures.map((name) => [name, sumOf(name)]));
      return db
        .insertInto('totals')
        .values(Array.from({ length: rowCount }, (_, at) => rowAt(at)))
        .onConflict((conflict) =>
          conflict
            .columns(KEY)
            .doUpdateSet(sums)
            .where((where) => where.and(measures.map(staysExact))),
        );
    }),
  (...shape) => String(shape),
);

function addRows(db, rows, measures) {
  const [columns, values] = [[...KEY, ...measures], []];
  for (const row of rows) for (const column of columns) values.push(row[column]);
  return additionOf(rows.length, measures)(db, values, (count) => {
    if (count < rows.length)
      throw new Refusal('totals_too_large', { details: { max: fromCents(LIMITS.totalCents) } });
  });
}

const keyOf = ({ scopeId, span, period }) => `${scopeId} ${span} ${period}`;

/** Gathers changes to one company's totals, so that each row is written once. */
export class Tally {
  #rows = new Map();

  constructor(companyId) {
    this.companyId = companyId;
  }

  /** Adds `amounts`, by measure, to every total in which a record of this place and date counts. */
  add({ projectId, stageId, date, isOpening }, amounts, sign = 1) {
    for (const measure in amounts)
      if (!(measure in NO_TOTALS)) throw new Error(`${measure} is not a measure.`);
    for (const scopeId of [this.companyId, projectId, stageId].filter(Boolean)) {
      this.addToRow({ scopeId, span: 'all', period: '' }, amounts, sign);
      if (isOpening) {
        this.addToRow({ scopeId, span: 'opening', period: date }, amounts, sign);
        continue;
      }
      this.addToRow({ scopeId, span: 'month', period: monthOf(date) }, amounts, sign);
      if (scopeId !== stageId) this.addToRow({ scopeId, span: 'day', period: date }, amounts, sign);
    }
  }

  addToRow({ scopeId, span, period }, amounts, sign = 1) {
    const key = keyOf({ scopeId, span, period });
    if (!this.#rows.has(key)) this.#rows.set(key, { ...BLANK_ROW, scopeId, span, period });
    const row = this.#rows.get(key);
    for (const measure in amounts) if (measure in NO_TOTALS) row[measure] += sign * (amounts[measure] || 0);
  }

  /** Drops what has been gathered for stages that are being deleted. */
  forget(scopeIds) {
    const gone = new Set(scopeIds);
    for (const [key, { scopeId }] of this.#rows) if (gone.has(scopeId)) this.#rows.delete(key);
  }

  /** How far the all-time totals of a company, project or stage move. */
  allTimeOf(scopeId) {
    return this.#rows.get(keyOf({ scopeId, span: 'all', period: '' })) ?? NO_TOTALS;
  }

  get rows() {
    return [...this.#rows.values()].filter((row) => MEASURES.some((measure) => row[measure] !== 0));
  }

  async save(db) {
    for (const rows of batchesOf(this.rows, ROWS_PER_STATEMENT)) {
      const measures = MEASURES.filter((measure) => rows.some((row) => row[measure]));
      // Only rows that are there already are held to the limit.
      if (rows.some((row) => measures.some((measure) => Math.abs(row[measure]) > LIMITS.totalCents)))
        await addRows(
          db,
          rows.map((row) => ({ ...row, ...NO_TOTALS })),
          measures,
        );
      await addRows(db, rows, measures);
    }
  }
}

/** Selects whole rows of projects or stages, each with its all-time totals. */
export function withTotals(db, table) {
  const total = (measure, name = measure) => sql`coalesce(${sql.ref(`totals.${measure}`)}, 0)`.as(name);
  return db
    .selectFrom(table)
    .leftJoin('totals', (join) =>
      join.onRef('totals.scopeId', '=', `${table}.id`).on('totals.span', '=', 'all'),
    )
    .selectAll(table)
    .select([
      total('expenses', 'spent'),
      total('committed'),
      total('drawn'),
      total('unpricedHours'),
      total('billed'),
      total('unpaid'),
      total('retention', 'retentionHeld'),
      total('deposit', 'depositHeld'),
      total('payable'),
    ]);
}

const selectProject = prepared((db, $) => withTotals(db, 'projects').where('id', '=', $.id));
const selectStages = prepared((db, $) =>
  withTotals(db, 'stages').where('projectId', '=', $.id).orderBy('order'),
);

export const projectWithTotals = async (db, id) => (await selectProject(db, { id }))[0];

/** A project's stages, in their order. */
export const stagesWithTotals = (db, id) => selectStages(db, { id });
