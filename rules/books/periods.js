/**
 * The dashboard's months and periods. A history is `[{ month, productionValue, expenses }]`, oldest first, and
 * may leave out empty months.
 */
import { addMonths, addMonthsToDay, firstDayOf, lastDayOf, monthOf, monthsEndingWith } from './calendar.js';
import { percentOf, sumOf } from './exact.js';
import { profitFigures } from './figures.js';

export const MONTHS_IN_VIEW = 12;
export const PERIODS = ['all', 'year', 'twelveMonths', 'month', 'lastMonth'];

const LARGEST_GROWTH = 10;

export const addUpFigures = (parts) =>
  profitFigures({
    productionValue: sumOf(parts, (part) => part.productionValue),
    expenses: sumOf(parts, (part) => part.expenses),
  });

/**
 * The `count` months that end with `lastMonth`, empty ones included, and the sums before and after them. Imported
 * `opening` figures are in no month, and come before them all.
 */
export function monthWindow(history, lastMonth, count = MONTHS_IN_VIEW, opening = addUpFigures([])) {
  const months = monthsEndingWith(lastMonth, count);
  const sumWhere = (isWanted) => addUpFigures(history.filter(({ month }) => isWanted(month)));
  return {
    earlier: addUpFigures([opening, sumWhere((month) => month < months[0])]),
    months: months.map((month) => ({ month, ...sumWhere((each) => each === month) })),
    later: sumWhere((month) => month > lastMonth),
  };
}

/** Each month of a window with all that came before it added in. */
export function runningMonths({ earlier, months }) {
  let soFar = earlier;
  return months.map((figures) => {
    soFar = addUpFigures([soFar, figures]);
    return { month: figures.month, ...soFar };
  });
}

export const isInPeriod = ({ firstMonth, lastMonth }, month) => month >= firstMonth && month <= lastMonth;

/** How many months there are from `first` to `last`, both counted. */
export function countMonths(first, last) {
  const serial = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
  return serial(last) - serial(first) + 1;
}

/**
 * Each named period's `firstMonth` and `lastMonth`, and the days `before` that it is compared with. The running
 * month is not over, so those stop on the same day of the month: 1–6 January stands against 1–6 December.
 */
export function periodSpans(today) {
  const lastMonth = monthOf(today);
  const span = (firstMonth, monthsBack) => ({
    firstMonth,
    lastMonth,
    before: { from: firstDayOf(addMonths(firstMonth, -monthsBack)), to: addMonthsToDay(today, -monthsBack) },
  });
  const [previous, beforeThat] = [addMonths(lastMonth, -1), addMonths(lastMonth, -2)];
  return {
    year: span(`${today.slice(0, 4)}-01`, 12),
    twelveMonths: span(addMonths(lastMonth, 1 - MONTHS_IN_VIEW), MONTHS_IN_VIEW),
    month: span(lastMonth, 1),
    lastMonth: {
      firstMonth: previous,
      lastMonth: previous,
      before: { from: firstDayOf(beforeThat), to: lastDayOf(beforeThat) },
    },
  };
}

/** A percentage of next to nothing, of a loss, or from a gain to a loss misleads: there only the amount is given. */
export function changeBetween(before, now) {
  const amount = now - before;
  const isComparable = before > 0 && now >= 0 && amount < before * LARGEST_GROWTH;
  return { amount, pct: isComparable ? percentOf(amount, before) : null };
}

/** Net profit as a share of the work done, or null with none done. */
export const marginSoFarPct = ({ productionValue, netProfit }) =>
  productionValue > 0 ? percentOf(netProfit, productionValue) : null;

/** Active projects first, and among them the lowest profit: the outlook's, or the net profit where there is none. */
export function compareByTrouble(a, b) {
  const hasEnded = ({ status }) => Number(status !== 'active');
  const profitOf = ({ outlook, netProfit }) => outlook?.profit ?? netProfit;
  return hasEnded(a) - hasEnded(b) || profitOf(a) - profitOf(b);
}
