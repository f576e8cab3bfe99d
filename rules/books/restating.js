/** A corrected contract value restates every month in which the stage's progress moved. */
import { productionValue } from './figures.js';

/**
 * `history` is `[{ month, progressPct }]`, oldest first, with the progress at each month's end, or no month for an opening figure. Gives the months
 * whose production value differs between the two contract values, as `{ month, before, after }`.
 */
export function restatedMonths(history, valueBefore, valueAfter) {
  const valueAtEndOf = (index, contractValue) =>
    productionValue({ contractValue, progressPct: history[index]?.progressPct ?? 0 });
  const producedIn = (index, value) => valueAtEndOf(index, value) - valueAtEndOf(index - 1, value);
  return history
    .map(({ month }, index) => ({
      month,
      before: producedIn(index, valueBefore),
      after: producedIn(index, valueAfter),
    }))
    .filter(({ month, before, after }) => month && before !== after);
}
