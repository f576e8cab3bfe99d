/** When spending on a stage or a project calls for an alert. */

export const BUDGET_LEVELS = [80, 100];

/** The highest level that spending has reached, or 0. A budget of 0 has no levels. */
export function budgetLevel({ spent, budget }) {
  if (budget <= 0) return 0;
  return Math.max(0, ...BUDGET_LEVELS.filter((level) => spent * 100 >= budget * level));
}
