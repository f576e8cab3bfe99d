/** How sure the outlook is: its likely range, and whether it warns. */
import { sumOf } from '../books/index.js';
import { atPct } from './shares.js';

const isOrderedPastBudget = ({ basis, spent, committed, planned, approvedCost }) =>
  (basis === 'orders' || committed > 0) && spent + committed > planned + approvedCost;

/**
 * What the range and the warning rest on. `workLeft` and `openCost` are in doubt on any job. The others grow as the
 * evidence disagrees: bills with progress (`toCome`), stages with each other (`scatter`), estimates with budgets.
 */
export function signsOf({ stages, unstagedWork, projectedCost, plannedCost, hasBudget }, floor) {
  const open = stages.filter((stage) => !stage.finalized);
  const settled = sumOf(stages, (stage) => (stage.finalized ? stage.projected : 0));
  return {
    projectedCost,
    floor,
    budget: hasBudget ? plannedCost : null,
    hasOrdersPastBudget: open.some(isOrderedPastBudget),
    workLeft: unstagedWork + sumOf(open, (stage) => stage.planned - stage.earned),
    openCost: open.length > 0 || unstagedWork > 0 ? Math.abs(projectedCost - settled) : 0,
    toCome: sumOf(open, (stage) => stage.toCome),
    scatter: sumOf(open, (stage) => stage.scatter),
    offPlan: sumOf(open, (stage) => stage.estimate - stage.planned),
  };
}

/**
 * The estimates lean towards the budgets, so a job that has left them more often goes further than comes back: the
 * range is longer on that side. `floor` is what is spent and committed.
 */
export function likelyRange({ projectedCost, floor, workLeft, openCost, toCome, offPlan, scatter }, tuning) {
  const reach =
    atPct(workLeft, tuning.workLeftPct) +
    atPct(openCost, tuning.openCostPct) +
    atPct(toCome, tuning.toComePct) +
    atPct(scatter, tuning.scatterPct);
  const further = atPct(offPlan, tuning.offPlanPct);
  return {
    low: Math.max(floor, projectedCost - reach + Math.min(0, further)),
    high: projectedCost + reach + Math.max(0, further),
  };
}

/** An estimate must pass the budget by some slack. An overrun that is spent or signed for needs none. */
export function isHeadingOver({ projectedCost, floor, budget, hasOrdersPastBudget }, { slackPct }) {
  if (budget === null || projectedCost <= budget) return false;
  return floor > budget || hasOrdersPastBudget || projectedCost > atPct(budget, 100 + slackPct);
}
