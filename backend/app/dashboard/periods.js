/** The named periods: their figures, those of the like days before, and where their money went. */
import { addUpFigures, COST_CATEGORIES, firstDayOf, isInPeriod, monthOf, periodSpans, sumOf } from '#rules';

import { figuresOf, totalsOf } from './figures.js';

const largestFirst = (shares) =>
  shares.filter(({ amount }) => amount !== 0).sort((a, b) => b.amount - a.amount);

/** The rows of the days from the first of its month up to `day`. */
export const daysUpTo = (db, scopeId, day) =>
  totalsOf(db, scopeId, 'day', { from: firstDayOf(monthOf(day)), to: day });

/** Whole months come from the months' totals, and the last, cut short, from its days'. */
async function figuresBefore(db, scopeId, months, { from, to }) {
  const wholeMonths = months.filter(({ period }) => period >= monthOf(from) && period < monthOf(to));
  const rows = [...wholeMonths, ...(await daysUpTo(db, scopeId, to))];
  return { from, to, ...addUpFigures(rows.map(figuresOf)) };
}

/** `months` are the scope's monthly totals, and `places` its projects or stages, each with `spent` and `months`. */
export async function readPeriods(call, { scopeId, today, months, openingRows, places }) {
  function periodAnswer({ firstMonth, lastMonth }, shares, earlier = []) {
    const rows = [...earlier, ...months.filter((row) => isInPeriod({ firstMonth, lastMonth }, row.period))];
    const figures = addUpFigures(rows.map(figuresOf));
    const withNoStage = {
      id: null,
      name: null,
      amount: figures.expenses - sumOf(shares, ({ amount }) => amount),
    };
    const largest = largestFirst([...shares, withNoStage]);
    return {
      firstMonth,
      lastMonth,
      ...figures,
      categories: largestFirst(
        COST_CATEGORIES.map((category) => ({ category, amount: sumOf(rows, (row) => row[category]) })),
      ),
      places: largest.slice(0, call.query.most),
      placeCount: largest.length,
    };
  }
  const sharesOf = (spentBy) =>
    places.map((place) => ({ id: place.id, name: place.name, amount: spentBy(place) }));

  const [firstMonth, lastMonth] = [months[0], months.at(-1)].map((row) => row?.period ?? monthOf(today));
  const allTime = { firstMonth, lastMonth };
  const periods = {
    all: {
      ...periodAnswer(
        allTime,
        sharesOf(({ spent }) => spent),
        openingRows,
      ),
      before: null,
    },
  };
  for (const [name, span] of Object.entries(periodSpans(today))) {
    const before = await figuresBefore(call.db, scopeId, months, span.before);
    const spentIn = (place) =>
      sumOf(place.months, (row) => (isInPeriod(span, row.period) ? row.expenses : 0));
    periods[name] = { ...periodAnswer(span, sharesOf(spentIn)), before };
  }
  return periods;
}
