/**
 * The outlook: a project's likely final cost and profit, stage by stage. See docs/forecast.md.
 *
 * A project is `{ status, contractValue, budget, unstagedSpent, changes, stages }`, and a stage `{ id, contractValue,
 * budget, spent, committed, drawn, expectedCost, progressPct, finalized }`, in cents and whole percents. `drawn` is
 * the part of `spent` that is bills on orders.
 */
import { forecast, percentOf, productionValue, sumOf } from '../books/index.js';
import { changeFigures } from './changes.js';
import { isHeadingOver, likelyRange, signsOf } from './doubt.js';
import { explain } from './explanation.js';
import { paceGapOf } from './paceGap.js';
import { projectCosts, settledCosts } from './projection.js';
import { TUNING } from './tuning.js';

/** The outlook with all that it was worked out from. Only the backtest gives another `tuning`. */
export function assessOutlook(project, tuning = TUNING) {
  const { status = 'active', contractValue, unstagedSpent, stages } = project;
  const isResult = status !== 'active';
  const production = sumOf(stages, productionValue);
  const spent = unstagedSpent + sumOf(stages, (stage) => stage.spent);
  const pace = isResult ? null : forecast({ contractValue, productionValue: production, expenses: spent });
  const projection = isResult ? settledCosts(project) : projectCosts(project, tuning);
  const { projectedCost, plannedCost, hasBudget } = projection;
  if (!isResult && !hasBudget && !pace) return null;

  const floor = spent + sumOf(projection.stages, (stage) => stage.committed);
  const signs = isResult ? null : signsOf(projection, floor);
  const value = isResult ? production : contractValue;
  const pendingOf = (stage) => (stage.unpaidAs === 'pending' ? stage.projected : stage.pendingCost);
  const outlook = {
    isResult,
    projectedCost,
    ...(isResult ? { low: floor, high: floor } : likelyRange(signs, tuning)),
    profit: value - projectedCost,
    marginPct: percentOf(value - projectedCost, value),
    budgetDifference: hasBudget ? projectedCost - plannedCost : null,
    headingOverBudget: !isResult && isHeadingOver(signs, tuning),
    pendingCost: sumOf(projection.stages, pendingOf),
  };
  return { outlook, signs, projection, production, pace };
}

/** The figures alone, for lists. Null for an active project with no budget, until it has a forecast. */
export const outlookFigures = (project) => assessOutlook(project)?.outlook ?? null;

/** The figures with their reasons. */
export function stageOutlook(project) {
  const assessed = assessOutlook(project);
  if (!assessed) return null;
  const { outlook, projection, production, pace } = assessed;
  const { contractValue, unstagedSpent, changes = [] } = project;
  const { approvedChanges } = changeFigures(contractValue, changes);
  const notDone = outlook.isResult ? contractValue - production : 0;
  return {
    ...outlook,
    ...explain(projection, { contractValue, approvedChanges, notDone }),
    paceGap: paceGapOf(projection, { contractValue, production, unstagedSpent }, pace),
  };
}

/** The sum over `projects`, each with its `outlook`. */
export function sumOfOutlooks(projects) {
  const total = (figure) => sumOf(projects, ({ outlook }) => outlook[figure]);
  const [projectedCost, profit] = [total('projectedCost'), total('profit')];
  const contractValue = projectedCost + profit;
  return { contractValue, projectedCost, profit, marginPct: percentOf(profit, contractValue) };
}
