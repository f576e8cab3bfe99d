/** Reads production and expenses out of the running totals. */
import { addUpFigures, profitFigures } from '#rules';

import { groupedBy, prepared, preparedRowsIn } from '../database/queries.js';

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

const selectTotals = prepared((db, $) => {
  const rows = db
    .selectFrom('totals')
    .selectAll()
    .where('scopeId', '=', $.scopeId)
    .where('span', '=', $.span)
    .orderBy('period');
  return $.from ? rows.where('period', '>=', $.from).where('period', '<=', $.to) : rows;
});

/** The rows of one company, project or stage for each period of a `span`, oldest first: all, or `from` one `to` another. */
export const totalsOf = (db, scopeId, span, { from, to } = {}) =>
  selectTotals(db, { scopeId, span, from, to });

const selectMonths = preparedRowsIn(
  (db) =>
    db
      .selectFrom('totals')
      .select(['scopeId', 'period', 'production', 'expenses'])
      .where('span', '=', 'month'),
  'scopeId',
);

/** Gives a function from the id of a project or stage to its months, as `{ period, production, expenses }`. */
export const monthsOfPlaces = async (db, ids) => groupedBy(await selectMonths(db, ids), 'scopeId');

/** The level below a scope, as a query: the company's projects, or the project's stages. */
export function placesIn(db, { companyId, projectId }) {
  return projectId
    ? db.selectFrom('stages as place').where('place.projectId', '=', projectId)
    : db.selectFrom('projects as place').where('place.companyId', '=', companyId);
}
