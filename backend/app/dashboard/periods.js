/** The named periods: their figures, those of the like days before, and where their money went. */
import { addUpFigures, COST_CATEGORIES, firstDayOf, monthOf, periodSpans, sumOf } from '#rules';

import { figuresOf, placesIn, summedOver, totalsOf } from './figures.js';

const largestFirst = (shares) =>
  shares.filter(({ amount }) => amount !== 0).sort((a, b) => b.amount - a.amount);

/** The rows of the days from the first of its month up to `day`. */
export const daysUpTo = (db, scopeId, day) =>
  totalsOf(db, scopeId, 'day')
    .where('period', '>=', firstDayOf(monthOf(day)))
    .where('period', '<=', day)
    .execute();

/** Whole months come from the months' totals, and the last, cut short, from its days'. */
async function figuresBefore(db, scopeId, months, { from, to }) {
  const wholeMonths = months.filter(({ period }) => period >= monthOf(from) && period < monthOf(to));
  const rows = [...wholeMonths, ...(await daysUpTo(db, scopeId, to))];
  return { from, to, ...addUpFigures(rows.map(figuresOf)) };
}

/** `months` are the scope's monthly totals, and `places` its projects or stages as rows of `withTotals`. */
export async function readPeriods(call, { scopeId, projectId, today, months, places }) {
  const spans = Object.entries(periodSpans(today));
  const spending = await placesIn(call, projectId)
    .select(['place.id', 'place.name'])
    .select(spans.map(([name, span]) => summedOver('expenses', span.firstMonth, span.lastMonth).as(name)))
    .orderBy('place.id')
    .execute();

  function periodAnswer({ firstMonth, lastMonth }, shares) {
    const rows = months.filter(({ period }) => period >= firstMonth && period <= lastMonth);
    const figures = addUpFigures(rows.map(figuresOf));
    const withNoStage = {
      id: null,
      name: null,
      amount: figures.expenses - sumOf(shares, ({ amount }) => amount),
    };
    return {
      firstMonth,
      lastMonth,
      ...figures,
      categories: largestFirst(
        COST_CATEGORIES.map((category) => ({ category, amount: sumOf(rows, (row) => row[category]) })),
      ),
      places: largestFirst([...shares, withNoStage]),
    };
  }
  const sharesOf = (rows, column) => rows.map((row) => ({ id: row.id, name: row.name, amount: row[column] }));

  const [firstMonth, lastMonth] = [months[0], months.at(-1)].map((row) => row?.period ?? monthOf(today));
  const allTime = { firstMonth, lastMonth };
  const periods = { all: { ...periodAnswer(allTime, sharesOf(places, 'spent')), before: null } };
  for (const [name, span] of spans) {
    const before = await figuresBefore(call.db, scopeId, months, span.before);
    periods[name] = { ...periodAnswer(span, sharesOf(spending, name)), before };
  }
  return periods;
}
