/** Each project as at a month's end, from the running totals, and that month's hours, invoices and payments. */
import { sql } from 'kysely';

import { billingPosition, firstDayOf, lastDayOf, MONTH_END_FIGURES, MONTHLY_FIGURES, sumOf } from '#rules';

import { rowById } from '../access/records.js';
import { isInBooks } from '../books/leftovers.js';
import { newestFirst, sortedBy } from '../http/paging.js';

const MEASURE_OF = { productionValue: 'production', expenses: 'expenses', billed: 'billed' };

const sumsOf = (rows, names) =>
  Object.fromEntries(names.map((name) => [name, sumOf(rows, (row) => row[name])]));

/** A condition: the company's rows of `table` that are dated in the query's month. */
export const inMonth =
  ({ member, query: { month } }, table) =>
  (where) =>
    where.and([
      where(`${table}.companyId`, '=', member.companyId),
      where.between(`${table}.date`, firstDayOf(month), lastDayOf(month)),
      isInBooks(table),
    ]);

/** A project's figure added up over its totals that meet `condition`. */
const summed = (figure, condition) =>
  sql`(select coalesce(sum(${sql.ref(MEASURE_OF[figure])}), 0) from totals where "scopeId" = projects.id and ${condition})`;

async function projectsAt({ db, member, query: { month } }) {
  const lastDay = lastDayOf(month);
  // Opening figures count from their day, and in no month.
  const toDate = sql`span in ('month', 'opening') and period <= ${lastDay}`;
  const withinMonth = sql`span = 'month' and period = ${month}`;
  const approvedLater = sql`(select coalesce(sum(price), 0) from "changeOrders"
    where "projectId" = projects.id and "approvedOn" > ${lastDay})`;
  const rows = await db
    .selectFrom('projects')
    .select(['id', 'name', 'client', 'startDate'])
    .select(sql`"contractValue" - ${approvedLater}`.as('contractValue'))
    .select(MONTHLY_FIGURES.map((figure) => summed(figure, toDate).as(figure)))
    .select(MONTHLY_FIGURES.map((figure) => summed(figure, withinMonth).as(`${figure}InMonth`)))
    .where('companyId', '=', member.companyId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  const hasBegun = ({ startDate, ...project }) =>
    startDate <= lastDay || MONTHLY_FIGURES.some((figure) => project[figure] || project.inMonth[figure]);
  return rows
    .map((row) => ({
      ...row,
      ...billingPosition(row),
      inMonth: Object.fromEntries(MONTHLY_FIGURES.map((figure) => [figure, row[`${figure}InMonth`]])),
    }))
    .filter(hasBegun);
}

/** One line for each name, whatever its case, accents or spacing, written as it mostly was in that month. */
async function hoursWithin(call) {
  const spellings = await call.db
    .selectFrom('costs')
    .select(['nameKey', 'workerName'])
    .select(({ fn }) => [fn.sum('hoursTenThousandths').as('hours'), fn.sum('counted').as('cost')])
    .select(sql`sum("hoursTenThousandths" * "isUnpriced")`.as('unpricedHours'))
    .where(inMonth(call, 'costs'))
    .where('kind', '=', 'timesheet')
    .groupBy(['nameKey', 'workerName'])
    .orderBy('nameKey')
    .orderBy('hours', 'desc')
    .execute();
  const people = new Map();
  for (const row of spellings) people.set(row.nameKey, [...(people.get(row.nameKey) ?? []), row]);
  return [...people.values()].map((rows) => ({ workerName: rows[0].workerName, ...labourOf(rows) }));
}

const labourOf = (rows) => sumsOf(rows, ['hours', 'unpricedHours', 'cost']);

export async function readMonthEnd(call) {
  const projects = await projectsAt(call);
  const hours = await hoursWithin(call);
  const moves = projects.map((project) => project.inMonth);
  return {
    month: call.query.month,
    currency: (await rowById(call.db, 'companies', call.member.companyId)).currency,
    projects,
    totals: { ...sumsOf(projects, MONTH_END_FIGURES), inMonth: sumsOf(moves, MONTHLY_FIGURES) },
    hours,
    hoursTotal: labourOf(hours),
  };
}

const listedInMonth = (call, table) =>
  sortedBy(call.db.selectFrom(table), { ...newestFirst(table), direction: 'asc' })
    .innerJoin('projects', 'projects.id', `${table}.projectId`)
    .selectAll(table)
    .select(['projects.name as projectName', 'projects.client'])
    .where(inMonth(call, table));

/** The month's invoices and credit notes, drafts aside. `billed` is what each adds to the billed work. */
export const invoicesOf = (call) =>
  listedInMonth(call, 'invoices')
    .leftJoin('invoices as corrected', 'corrected.id', 'invoices.creditsInvoiceId')
    .select('corrected.number as correctedNumber')
    .select(
      sql`(select coalesce(sum(billed), 0) from "invoiceLines" where "invoiceId" = invoices.id)`.as('billed'),
    )
    .where('invoices.status', '!=', 'draft')
    .execute();

export const paymentsOf = (call) =>
  listedInMonth(call, 'payments')
    .innerJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .select('invoices.number')
    .execute();
