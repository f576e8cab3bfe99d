/** When spending on a stage or a project calls for an alert. */
import { scaleHalfUp } from './exact.js';

export const BUDGET_LEVELS = [80, 100];

/** The highest level that spending has reached, or 0. A budget of 0 has no levels. */
export function budgetLevel({ spent, budget }) {
  if (budget <= 0) return 0;
  return Math.max(0, ...BUDGET_LEVELS.filter((level) => spent * 100 >= budget * level));
}

/** How far a stage's spending is ahead of the budget for the work done. With no budget there is nothing to be ahead of. */
export function spentAheadOfWork({ spent, budget, progressPct }) {
  return budget > 0 ? spent - scaleHalfUp(budget, progressPct, 100) : 0;
}
