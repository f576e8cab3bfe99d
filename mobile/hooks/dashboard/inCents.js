/** The dashboard's answer as its cards and charts want it: amounts in cents, and each period with its course. */
import { addUpFigures, countMonths, monthOf, monthWindow, runningMonths, toCents } from '#rules';

const NOTHING = addUpFigures([]);

export const figuresIn = (record) => ({
  ...record,
  productionValue: toCents(record.productionValue),
  expenses: toCents(record.expenses),
  netProfit: toCents(record.netProfit),
});

/** How a period's figures built up from nothing: by month, or by day if it is just the running month. */
function courseOf({ firstMonth, lastMonth }, history, days) {
  const isRunningMonth = firstMonth === lastMonth && lastMonth === monthOf(days[0].date);
  const steps = isRunningMonth
    ? days
    : monthWindow(history, lastMonth, countMonths(firstMonth, lastMonth)).months;
  return [NOTHING, ...runningMonths({ earlier: NOTHING, months: steps })];
}

export function dashboardInCents(answer) {
  const history = answer.history.map(figuresIn);
  const days = answer.days.map(figuresIn);
  const periodIn = (period) => ({
    ...figuresIn(period),
    before: period.before && figuresIn(period.before),
    course: courseOf(period, history, days),
    categories: period.categories.map((each) => ({ ...each, amount: toCents(each.amount) })),
    places: period.places.map((each) => ({ ...each, amount: toCents(each.amount) })),
  });
  return {
    ...answer,
    history,
    opening: answer.opening && figuresIn(answer.opening),
    runningMonth: monthOf(answer.today),
    periods: Object.fromEntries(
      Object.entries(answer.periods).map(([name, period]) => [name, periodIn(period)]),
    ),
  };
}

export const breakdownInCents = (answer) => ({
  ...answer,
  totals: figuresIn(answer.totals),
  parts: answer.parts?.map(figuresIn),
});
