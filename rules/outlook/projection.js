/** What each part of an active project is likely to cost in the end. */
import { productionValue, sumOf } from '../books/index.js';
import { estimateStages } from './estimate.js';
import { weighEvidence } from './evidence.js';
import { planProject } from './plan.js';
import { shareOf } from './shares.js';

/** Adds the stage's `projected` cost, and its `basis`: finalized, expected, orders or estimate. */
function settle(stage) {
  const { spent, committed, cover, expectedCost } = stage;
  const floor = spent + committed;
  const isStated = expectedCost !== null;
  const likely = isStated ? expectedCost : stage.estimate + stage.approvedCost + stage.pendingCost;
  stage.projected = stage.finalized ? floor : Math.max(likely, floor + cover);

  const isMostlyOrders =
    (committed + stage.drawn) * 2 > Math.max(0, floor - stage.planned - stage.approvedCost);
  if (stage.finalized) stage.basis = 'finalized';
  else if (floor > likely && isMostlyOrders) stage.basis = 'orders';
  else stage.basis = isStated && likely >= floor ? 'expected' : 'estimate';
  if (stage.basis !== 'estimate') stage.toCome = 0;
}

/**
 * Costs with no stage use up the reserve, which stays in the outlook while any work is open. More of them are
 * expected, most of all half way.
 */
function unstagedCostOf({ stages, reserve }, uncovered) {
  if (stages.length > 0 && stages.every((stage) => stage.finalized)) return uncovered;
  if (uncovered <= 0) return reserve + uncovered;
  const tendered = sumOf(stages, (stage) => stage.contractValue);
  const donePct = shareOf(sumOf(stages, productionValue), 100, tendered);
  return Math.max(reserve, uncovered + shareOf(uncovered, donePct * (100 - donePct), 10_000));
}

/** The plan, with each stage `projected`, the `unstagedCost` that costs with no stage will come to, and their sum. */
export function projectCosts(project, tuning) {
  const plan = planProject(project);
  const { stages, unstagedWork } = plan;
  const uncovered = weighEvidence(stages, project.unstagedSpent);
  estimateStages(stages, tuning);
  stages.forEach(settle);

  const unstagedCost = unstagedCostOf(plan, uncovered);
  const projectedCost = sumOf(stages, (stage) => stage.projected) + unstagedWork + unstagedCost;
  return { ...plan, unstagedCost, projectedCost };
}

/** The same for a project that has ended: everything costs what is spent and committed. */
export function settledCosts(project) {
  const plan = planProject(project);
  for (const stage of plan.stages)
    Object.assign(stage, { projected: stage.spent + stage.committed, basis: 'ended', toCome: 0 });
  const unstagedCost = project.unstagedSpent;
  const projectedCost = sumOf(plan.stages, (stage) => stage.projected) + unstagedCost;
  return { ...plan, reserve: plan.reserve + plan.unstagedWork, unstagedWork: 0, unstagedCost, projectedCost };
}
