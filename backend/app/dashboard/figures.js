/** Reads production and expenses out of the running totals. */
import { sql } from 'kysely';

import { addUpFigures, profitFigures } from '#rules';

import { groupedBy, rowsIn } from '../database/queries.js';

export const figuresOf = (row) =>
  profitFigures({ productionValue: row?.production ?? 0, expenses: row?.expenses ?? 0 });

export const hasFigures = ({ productionValue, expenses }) => productionValue !== 0 || expenses !== 0;

/** What a project's figures hold beyond its stages': the costs that have no stage. */
export function figuresWithNoStage(whole, parts) {
  const { productionValue, expenses } = addUpFigures(parts);
  return profitFigures({
    productionValue: whole.productionValue - productionValue,
    expenses: whole.expenses - expenses,
  });
}

/** The rows of one company, project or stage for each `span` of 'month' or 'day', oldest first. */
export const totalsOf = (db, scopeId, span) =>
  db
    .selectFrom('totals')
    .selectAll()
    .where('scopeId', '=', scopeId)
    .where('span', '=', span)
    .orderBy('period');

/** Gives a function from the id of a project or stage to its months, as `{ period, production, expenses }`. */
export async function monthsOfPlaces(db, ids) {
  const months = db
    .selectFrom('totals')
    .select(['scopeId', 'period', 'production', 'expenses'])
    .where('span', '=', 'month');
  return groupedBy(await rowsIn(months, 'scopeId', ids), 'scopeId');
}

/** The level below a scope, as a query: the company's projects, or the project's stages. */
export function placesIn({ db, member }, projectId) {
  return projectId
    ? db.selectFrom('stages as place').where('place.projectId', '=', projectId)
    : db.selectFrom('projects as place').where('place.companyId', '=', member.companyId);
}

/** A place's `measure` added up from `firstMonth` to `lastMonth`, to select from `placesIn`. */
export const summedOver = (measure, firstMonth, lastMonth) =>
  sql`(select coalesce(sum(${sql.ref(measure)}), 0) from totals
    where "scopeId" = place.id and span = 'month' and period between ${firstMonth} and ${lastMonth})`;
