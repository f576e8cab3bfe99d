/** Why the outlook differs from the budget, in lines that add up to that difference. */
import { sumOf } from '../books/index.js';

const MOST_DRIVERS = 5;
const MOST_BRIDGE_STAGES = 3;
const UNPAID_REASONS = ['pending_change', 'rejected_change'];

/** An amount under a thousandth of the projected cost is not worth a sentence. */
const worthTelling = (cents, projectedCost) => Math.abs(cents) * 1000 > Math.abs(projectedCost);

const differenceOf = (lines) => sumOf(lines, (line) => line.difference);

function reasonOf(stage) {
  if (stage.unpaidAs) return `${stage.unpaidAs}_change`;
  if (stage.basis !== 'estimate') return stage.basis;
  if (stage.progressPct === 0 && stage.projected > stage.spent) return 'not_begun';
  if (stage.budget + stage.approvedCost === 0) return 'no_budget';
  return stage.progressPct === 100 ? 'done' : 'under_way';
}

/** A pending change to a stage of the contract is a line of its own, beside the stage's. */
function linesOfStage(stage) {
  const reason = reasonOf(stage);
  const pending = stage.basis === 'estimate' && !stage.unpaidAs ? stage.pendingCost : 0;
  const difference = stage.projected - stage.planned - stage.approvedCost - pending;
  return [
    { stageId: stage.id, reason, difference },
    { stageId: stage.id, reason: 'pending_change', difference: pending },
  ];
}

/** Every difference from the plan, the largest first. */
function linesOf({ stages, unstagedCost, unstagedWork, reserve, plannedCost }) {
  const ofStages = stages.flatMap(linesOfStage);
  const isNotBegun = ({ reason }) => reason === 'not_begun';
  const planned = sumOf(stages, (stage) => stage.planned + stage.approvedCost) + unstagedWork + reserve;
  return [
    ...ofStages.filter((line) => !isNotBegun(line)),
    { stageId: null, reason: 'not_begun', difference: differenceOf(ofStages.filter(isNotBegun)) },
    { stageId: null, reason: 'no_stage', difference: unstagedCost - reserve },
    { stageId: null, reason: 'stage_budgets', difference: planned - plannedCost },
  ].sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference));
}

function driversOf(lines, { projectedCost, plannedCost }) {
  const told = lines.filter((line) => worthTelling(line.difference, projectedCost)).slice(0, MOST_DRIVERS);
  const rest = projectedCost - plannedCost - differenceOf(told);
  return rest === 0 ? told : [...told, { stageId: null, reason: 'rest', difference: rest }];
}

/** From the profit that was tendered to the likely one. Each step's `amount` is what it adds to the profit. */
function bridgeOf(lines, { projectedCost, plannedCost }, { contractValue, approvedChanges, notDone }) {
  const approved = approvedChanges.price - approvedChanges.cost;
  const withReason = (reasons) => lines.filter(({ reason }) => reasons.includes(reason));
  const stages = lines
    .filter(({ stageId, reason }) => stageId !== null && ![...UNPAID_REASONS, 'orders'].includes(reason))
    .filter((line) => worthTelling(line.difference, projectedCost))
    .slice(0, MOST_BRIDGE_STAGES);
  const step = (name, amount, stageId = null) => ({ step: name, stageId, amount });
  const named = [
    step('changes', approved),
    step('unpaid_changes', -differenceOf(withReason(UNPAID_REASONS))),
    ...stages.map((line) => step('stage', -line.difference, line.stageId)),
    step('orders', -differenceOf(withReason(['orders']))),
    step('not_done', -notDone),
  ];
  const rest = approved + plannedCost - projectedCost - notDone - sumOf(named, ({ amount }) => amount);
  return {
    tenderedProfit: contractValue - plannedCost - approved,
    steps: [...named, step('rest', rest)].filter(({ amount }) => amount !== 0),
  };
}

/** The stages where costs look missing, largest first, each with what the outlook still expects for its work done. */
const missingCostsOf = ({ stages, projectedCost }) =>
  stages
    .filter((stage) => worthTelling(stage.toCome, projectedCost))
    .map((stage) => ({ stageId: stage.id, amount: stage.toCome }))
    .sort((a, b) => b.amount - a.amount);

/** With no budget there is nothing to differ from. */
export function explain(projection, contract) {
  const lines = linesOf(projection);
  return {
    drivers: projection.hasBudget ? driversOf(lines, projection) : [],
    bridge: projection.hasBudget ? bridgeOf(lines, projection, contract) : null,
    missingCosts: missingCostsOf(projection),
  };
}
