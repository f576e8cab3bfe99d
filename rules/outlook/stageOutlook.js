/** The stage-by-stage outlook: a project's final cost, its likely range and the early warning. See docs/forecast.md. */
import { forecast, percentOf, productionValue, sumOf } from '../books/index.js';
import { findDrivers, findMissingCosts } from './drivers.js';
import { planProject } from './plan.js';
import { blend, coverGaps, projectStages } from './projection.js';
import { atPct, shareOf } from './shares.js';

/** The range is this wide on either side: a share of the work left, and a share of all that is not finalized. */
const WORK_LEFT_DOUBT_PCT = 10;
const OPEN_COST_DOUBT_PCT = 2;
/** The outlook must pass the budget by this much before it warns. */
const WARNING_SLACK_PCT = 2;

function likelyRange({ stages, workLeft, spent, projectedCost }) {
  const settled = sumOf(stages, (stage) => (stage.finalized ? stage.spent : 0));
  const doubt =
    atPct(workLeft, WORK_LEFT_DOUBT_PCT) + atPct(Math.abs(projectedCost - settled), OPEN_COST_DOUBT_PCT);
  return {
    low: Math.max(spent, projectedCost - doubt - sumOf(stages, (stage) => stage.toCome)),
    high: projectedCost + doubt + sumOf(stages, (stage) => stage.gap - stage.toCome),
  };
}

/**
 * Takes `{ contractValue, budget, unstagedSpent, stages: [{ id, contractValue, budget, spent, progressPct,
 * finalized }] }` in cents and whole percents. Answers null while there is too little progress for a forecast.
 */
export function stageOutlook(project) {
  const { contractValue, budget, unstagedSpent } = project;
  const production = sumOf(project.stages, productionValue);
  const spent = unstagedSpent + sumOf(project.stages, (stage) => stage.spent);
  if (!forecast({ contractValue, productionValue: production, expenses: spent })) return null;

  const { unstagedWork, reserve, ...plan } = planProject(project, { spent, production });
  const { uncovered, ...covered } = coverGaps(plan.stages, unstagedSpent);
  const stages = projectStages(covered.stages);
  const progressPct = Math.min(100, shareOf(production, 100, contractValue));
  const unstagedCost = blend(Math.max(reserve, uncovered), uncovered, progressPct);

  const projectedCost = sumOf(stages, (stage) => stage.projected) + unstagedWork + unstagedCost;
  const planned = sumOf(stages, (stage) => stage.planned) + unstagedWork + reserve;
  const workLeft = unstagedWork + sumOf(stages, (stage) => atPct(stage.planned, 100 - stage.progressPct));
  const hasBudget = budget > 0;

  return {
    projectedCost,
    ...likelyRange({ stages, workLeft, spent, projectedCost }),
    marginPct: percentOf(contractValue - projectedCost, contractValue),
    budgetDifference: hasBudget ? projectedCost - budget : null,
    headingOverBudget:
      hasBudget && (spent > budget || projectedCost > budget + atPct(budget, WARNING_SLACK_PCT)),
    drivers: findDrivers({
      stages,
      unstagedDifference: unstagedCost - reserve,
      plannedExcess: hasBudget ? planned - budget : 0,
      projectedCost,
    }),
    missingCosts: findMissingCosts(stages, projectedCost),
  };
}
