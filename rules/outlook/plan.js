/** What each part of a project was meant to cost, also where nobody typed a budget for it. */
import { sumOf } from '../books/index.js';
import { shareOf } from './shares.js';

/** With no project budget: the contract at the budgeted stages' cost ratio, else at the ratio seen so far. */
function plannedTotal({ contractValue, budget, stages }, { spent, production }) {
  if (budget > 0) return budget;
  const budgeted = stages.filter((stage) => stage.budget > 0);
  if (budgeted.length === 0) return Math.max(0, shareOf(contractValue, spent, production));
  const budgets = sumOf(budgeted, (stage) => stage.budget);
  const contracts = sumOf(budgeted, (stage) => stage.contractValue);
  return contracts > 0 ? shareOf(contractValue, budgets, contracts) : budgets;
}

/**
 * Gives every stage a `planned` cost. Stages with no budget, and contract value that is in no stage
 * (`unstagedWork`), share by contract value what the stage budgets leave of the project's; the rest of that
 * is the `reserve`. When nothing is left, a stage with no budget is still costed at the project's ratio.
 */
export function planProject(project, soFar) {
  const { contractValue, stages } = project;
  const total = plannedTotal(project, soFar);
  const leftOver = Math.max(0, total - sumOf(stages, (stage) => stage.budget));
  const unstagedValue = Math.max(0, contractValue - sumOf(stages, (stage) => stage.contractValue));
  const unbudgetedValue = unstagedValue + sumOf(stages, (stage) => (stage.budget ? 0 : stage.contractValue));

  const atProjectRatio = (value) => shareOf(value, total, contractValue);
  const fromLeftOver = (value) => Math.min(atProjectRatio(value), shareOf(leftOver, value, unbudgetedValue));
  const estimate = leftOver > 0 ? fromLeftOver : atProjectRatio;

  const planned = stages.map((stage) => ({
    ...stage,
    planned: stage.budget || estimate(stage.contractValue),
  }));
  const unstagedWork = fromLeftOver(unstagedValue);
  const reserve = Math.max(0, total - unstagedWork - sumOf(planned, (stage) => stage.planned));
  return { stages: planned, unstagedWork, reserve };
}
