/** What each part of a project was meant to cost, also where nobody typed a budget for it. */
import { productionValue, sumOf } from '../books/index.js';
import { LIMITS } from '../records/limits.js';
import { extrasByStage, NO_EXTRAS } from './changes.js';
import { shareOf, within } from './shares.js';

/** A stand-in for a budget is no larger than a budget can be, however odd the ratio that it comes from. */
const atRatio = (value, cost, worth) => within(shareOf(value, cost, worth), 0, LIMITS.amountCents);

/** A stage as it was tendered, with what changes have added to it beside that. */
function withoutExtras(stage, { price, approvedCost, pendingCost, unpaidAs }) {
  const inBudget = Math.min(approvedCost, stage.budget);
  return {
    id: stage.id,
    progressPct: stage.progressPct,
    finalized: stage.finalized,
    spent: stage.spent,
    committed: stage.committed ?? 0,
    drawn: stage.drawn ?? 0,
    expectedCost: stage.expectedCost ?? null,
    contractValue: Math.max(0, stage.contractValue - price),
    budget: stage.budget - inBudget,
    price: Math.min(price, stage.contractValue),
    approvedCost: inBudget,
    pendingCost,
    unpaidAs,
    planned: 0,
  };
}

/** With no project budget: the contract at the budgeted stages' cost ratio, else at the ratio seen so far. */
function plannedTotal({ contractValue, budget, stages, unstagedSpent }) {
  if (budget > 0) return budget;
  const budgeted = stages.filter((stage) => stage.budget > 0);
  if (budgeted.length === 0) {
    const tendered = (stage) => stage.contractValue > 0 || !(stage.unpaidAs || stage.price);
    const spent = unstagedSpent + sumOf(stages.filter(tendered), (stage) => stage.spent);
    return atRatio(contractValue, spent, sumOf(stages, productionValue));
  }
  const budgets = sumOf(budgeted, (stage) => stage.budget);
  const contracts = sumOf(budgeted, (stage) => stage.contractValue);
  return Math.max(budgets, atRatio(contractValue, budgets, contracts));
}

/**
 * Gives every stage a `planned` cost. Extras are kept out of it, so that approving one moves the outlook by its own
 * price and cost and by nothing else. Stages with no budget, and contract value that is in no stage
 * (`unstagedWork`), share by contract value what the stage budgets leave of the project's; the rest of that
 * is the `reserve`. When nothing is left, a stage with no budget is still costed at the project's ratio.
 * `plannedCost` is the project's budget, or what stands in for one, with the approved extras.
 */
export function planProject(project) {
  const extras = extrasByStage(project.changes ?? []);
  const stages = project.stages.map((stage) => withoutExtras(stage, extras.get(stage.id) ?? NO_EXTRAS));
  const approvedCost = sumOf(stages, (stage) => stage.approvedCost);
  const contractValue = Math.max(0, project.contractValue - sumOf(stages, (stage) => stage.price));
  const budget = project.budget - approvedCost;
  const stageBudgets = sumOf(stages, (stage) => stage.budget);

  const total = plannedTotal({ contractValue, budget, stages, unstagedSpent: project.unstagedSpent });
  const leftOver = Math.max(0, total - stageBudgets);
  const unstagedValue = Math.max(0, contractValue - sumOf(stages, (stage) => stage.contractValue));
  const unbudgetedValue = unstagedValue + sumOf(stages, (stage) => (stage.budget ? 0 : stage.contractValue));

  const atProjectRatio = (value) => atRatio(value, total, contractValue);
  const fromLeftOver = (value) => Math.min(atProjectRatio(value), shareOf(leftOver, value, unbudgetedValue));
  const estimate = leftOver > 0 ? fromLeftOver : atProjectRatio;
  for (const stage of stages) stage.planned = stage.budget || estimate(stage.contractValue);

  const unstagedWork = fromLeftOver(unstagedValue);
  return {
    stages,
    unstagedWork,
    reserve: Math.max(0, total - unstagedWork - sumOf(stages, (stage) => stage.planned)),
    plannedCost: total + approvedCost,
    hasBudget: budget > 0 || stageBudgets > 0,
  };
}
