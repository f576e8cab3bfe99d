/** The dashboard's answer as its cards and charts want it: amounts in cents, and each period with its course. */
import { addUpFigures, countMonths, monthOf, monthWindow, runningMonths, toCents } from '#rules';

const NOTHING = addUpFigures([]);

export const figuresIn = (record) => ({
  ...record,
  productionValue: toCents(record.productionValue),
  expenses: toCents(record.expenses),
  netProfit: toCents(record.netProfit),
});

/** How a period's figures built up from its `start`: by month, or by day if it is just the running month. */
function courseOf({ firstMonth, lastMonth }, history, days, start) {
  const isRunningMonth = firstMonth === lastMonth && lastMonth === monthOf(days[0].date);
  const steps = isRunningMonth
    ? days
    : monthWindow(history, lastMonth, countMonths(firstMonth, lastMonth)).months;
  return [start, ...runningMonths({ earlier: start, months: steps })];
}

export function dashboardInCents(answer) {
  const history = answer.history.map(figuresIn);
  const days = answer.days.map(figuresIn);
  const opening = figuresIn(answer.opening);
  const periodIn = (period, start) => ({
    ...figuresIn(period),
    before: period.before && figuresIn(period.before),
    course: courseOf(period, history, days, start),
    categories: period.categories.map((each) => ({ ...each, amount: toCents(each.amount) })),
    places: period.places.map((each) => ({ ...each, amount: toCents(each.amount) })),
  });
  return {
    ...answer,
    history,
    opening,
    runningMonth: monthOf(answer.today),
    periods: Object.fromEntries(
      Object.entries(answer.periods).map(([name, period]) => [
        name,
        periodIn(period, name === 'all' ? opening : NOTHING),
      ]),
    ),
  };
}

export const breakdownInCents = (answer) => ({
  ...answer,
  totals: figuresIn(answer.totals),
  parts: answer.parts?.map(figuresIn),
});
