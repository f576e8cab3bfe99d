/** Names the few things that put the outlook above or below the budget, and where costs look missing. */
import { sumOf } from '../books/index.js';

const MOST_DRIVERS = 5;
/** An amount under a thousandth of the projected cost is not worth a sentence. */
const worthTelling = (cents, projectedCost) => Math.abs(cents) * 1000 > projectedCost;

const isBegun = (stage) => stage.finalized || stage.progressPct > 0 || stage.spent !== 0;

function reasonOf(stage) {
  if (stage.budget === 0) return 'no_budget';
  if (stage.finalized) return 'finalized';
  return stage.progressPct === 100 ? 'done' : 'under_way';
}

/**
 * The largest differences from the plan first. Those with no `stageId` are `not_begun` (the drift on all stages
 * not begun), `no_stage` (costs with no stage, against the reserve) and `stage_budgets` (stages planned to cost
 * more than the project's budget).
 */
export function findDrivers({ stages, unstagedDifference, plannedExcess, projectedCost }) {
  const differenceOf = (stage) => stage.projected - stage.planned;
  const ofStages = stages
    .filter((stage) => isBegun(stage) && stage.gap === 0)
    .map((stage) => ({ stageId: stage.id, reason: reasonOf(stage), difference: differenceOf(stage) }));
  const notBegun = sumOf(stages, (stage) => (isBegun(stage) ? 0 : differenceOf(stage)));

  return [
    ...ofStages,
    { stageId: null, reason: 'not_begun', difference: notBegun },
    { stageId: null, reason: 'no_stage', difference: unstagedDifference },
    { stageId: null, reason: 'stage_budgets', difference: plannedExcess },
  ]
    .filter(({ difference }) => worthTelling(difference, projectedCost))
    .sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference))
    .slice(0, MOST_DRIVERS);
}

/** The stages where costs look missing, largest first, each with what the outlook still expects for its work done. */
export const findMissingCosts = (stages, projectedCost) =>
  stages
    .filter((stage) => worthTelling(stage.toCome, projectedCost))
    .map((stage) => ({ stageId: stage.id, amount: stage.toCome }))
    .sort((a, b) => b.amount - a.amount);
