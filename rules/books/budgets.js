/** Spending and orders against a budget, and when they call for an alert. */
import { daysBetween } from './calendar.js';
import { scaleHalfUp, sumOf } from './exact.js';

export const BUDGET_LEVELS = [80, 100];

/** The highest level that spending has reached, or 0. A budget of 0 has no levels. */
export function budgetLevel({ spent, budget }) {
  if (budget <= 0) return 0;
  return Math.max(0, ...BUDGET_LEVELS.filter((level) => spent * 100 >= budget * level));
}

const earnedOf = ({ budget, progressPct }) => scaleHalfUp(budget, Math.round(progressPct * 100), 10_000);

/** How far spending is ahead of the budget for the work done. With no budget there is nothing to be ahead of. */
export function spentAheadOfWork({ spent, budget, progressPct }) {
  return budget > 0 ? spent - earnedOf({ budget, progressPct }) : 0;
}

const FAR_AHEAD_PCT = 25;

/** Early in a job the outlook takes this for goods bought ahead, and only the owner knows if it is. */
export const isFarAheadOfWork = (project) =>
  project.budget > 0 && spentAheadOfWork(project) * 100 >= project.budget * FAR_AHEAD_PCT;

/** An alert that asks for something: its work is still open, and its spending is ahead of that work. */
export const isPressingAlert = (alert) => !alert.isClosed && !alert.isOnBudget;

/** Progress is judged by eye, so spending may be this many points of the budget ahead of it. */
const ON_BUDGET_SLACK_PCT = 2;

/**
 * Whether spending only reflects the work done, however near the budget it has come. A project's progress goes by
 * contract value and its spending by budget, so it is also on budget while its `stages` together are.
 */
export function isOnBudget({ spent, budget, progressPct }, stages = []) {
  const ahead = spent - Math.max(earnedOf({ budget, progressPct }), sumOf(stages, earnedOf));
  return spent <= budget && ahead * 100 <= budget * ON_BUDGET_SLACK_PCT;
}

/** What is really left: below 0, spending and open orders together are over the budget. */
export const budgetLeft = ({ budget, spent, committed }) => budget - spent - committed;

export const EXPECTED_COST_FRESH_DAYS = 30;

/** Why a manager's own figure for a stage needs another look: `overtaken`, `old`, or null. */
export function expectedCostDoubt({ expectedCost, expectedOn, spent, committed }, today) {
  if (spent + committed > expectedCost) return 'overtaken';
  return daysBetween(expectedOn, today) > EXPECTED_COST_FRESH_DAYS ? 'old' : null;
}
