/** Production value, profit and the forecast, for a stage, a project and the company. */
import { billingPosition } from './billing.js';
import { percentOf, scaleHalfUp, sumOf } from './exact.js';

export const FORECAST_MIN_PROGRESS_PCT = 5;

/** The worth of the work done on one stage. */
export const productionValue = ({ contractValue, progressPct }) =>
  scaleHalfUp(contractValue, progressPct, 100);

/** The three figures of every card and month. */
export function profitFigures({ productionValue: produced, expenses }) {
  return { productionValue: produced, expenses, netProfit: produced - expenses };
}

/** Production value over contract value; with no contract value, the mean of the stages' progress. */
export function projectProgressPct({ contractValue, stages }) {
  if (contractValue > 0) return percentOf(sumOf(stages, productionValue), contractValue);
  const points = sumOf(stages, (stage) => stage.progressPct);
  return percentOf(points, stages.length * 100) ?? 0;
}

/**
 * The cost at completion if spending keeps its pace against the work done, or null with too little done.
 * It divides by the exact production value, never by a rounded percentage.
 */
export function forecast({ contractValue, productionValue: produced, expenses }) {
  if (contractValue <= 0 || produced * 100 < contractValue * FORECAST_MIN_PROGRESS_PCT) return null;
  const projectedCost = scaleHalfUp(expenses, contractValue, produced);
  return {
    projectedCost,
    profit: contractValue - projectedCost,
    marginPct: percentOf(produced - expenses, produced),
  };
}

export function stageFigures({ contractValue, progressPct, budget, spent, billed }) {
  const produced = productionValue({ contractValue, progressPct });
  return {
    productionValue: produced,
    spent,
    budgetUsedPct: percentOf(spent, budget),
    ...billingPosition({ productionValue: produced, billed }),
  };
}

/**
 * Each stage needs `contractValue` and `progressPct`. `unallocated` is the part of the contract value that no
 * stage carries, and is negative when the stages add up to more.
 */
export function projectFigures({ contractValue, budget, expenses, billed, stages }) {
  const produced = sumOf(stages, productionValue);
  return {
    progressPct: projectProgressPct({ contractValue, stages }),
    ...profitFigures({ productionValue: produced, expenses }),
    budgetUsedPct: percentOf(expenses, budget),
    ...billingPosition({ productionValue: produced, billed }),
    unallocated: contractValue - sumOf(stages, (stage) => stage.contractValue),
    forecast: forecast({ contractValue, productionValue: produced, expenses }),
  };
}

/** The forecast over active projects, weighted by contract value. Null when none of them has one. */
export function companyForecast(projects) {
  const counted = projects.filter(countsInForecast);
  if (counted.length === 0) return null;
  const contractValue = sumOf(counted, (project) => project.contractValue);
  const projectedCost = sumOf(counted, (project) => project.forecast.projectedCost);
  const profit = contractValue - projectedCost;
  return { contractValue, projectedCost, profit, marginPct: percentOf(profit, contractValue) };
}

const countsInForecast = (project) => project.status === 'active' && project.forecast !== null;

/** Each project is its `projectFigures` with its `id`, `status` and `contractValue`. */
export function companyFigures(projects) {
  const total = (figure) => sumOf(projects, (project) => project[figure]);
  return {
    ...profitFigures({ productionValue: total('productionValue'), expenses: total('expenses') }),
    billed: total('billed'),
    unbilled: total('unbilled'),
    overbilled: total('overbilled'),
    forecast: companyForecast(projects),
    leftOutIds: projects.filter((project) => !countsInForecast(project)).map((project) => project.id),
  };
}
