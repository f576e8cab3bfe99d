/** Forecasts finished projects as they stood at each tracking date, and scores that against their final cost. */
import mean from 'lodash/mean.js';
import meanBy from 'lodash/meanBy.js';
import { budgetLevel, projectFigures, scaleHalfUp, sumOf } from '#rules';

/** What had been booked on each stage at a period, as recorded and with bills held back on purpose. */
export const BOOKKEEPING = {
  recorded: (periods, at) => periods[at].spent,
  onePeriodLate: (periods, at) => periods[at - 1]?.spent ?? periods[at].spent.map(() => 0),
  everyFourthWithheld: (periods, at) =>
    periods[at].spent.map((spent, stage) => (stage % 4 === 3 ? 0 : spent)),
};

export const SIMPLE_RULES = {
  formula: 'the pace so far',
  workLeft: 'spent plus the budget of the work left',
  largerOf: 'each stage the larger of budget and spending',
};

/** By then the final cost is known, and any rule would score well. */
const LAST_PROGRESS_PCT = 99.9;
const FAR_OFF_PCT = 10;
const OVERRUN_PCT = 5;
const HALF_WAY_PCT = 50;

/**
 * A project with its `dates` from 5% progress to under 99.9%, each with the simple rules' forecasts and the
 * `state` that the outlook takes. No stage is finalized: such files don't say when one was.
 */
export function historyOf(project, measure, booked = BOOKKEEPING.recorded) {
  const contractValue = sumOf(project.stages, (stage) => stage.contractValue);
  const budget = sumOf(project.stages, (stage) => stage.budget);

  const dates = project.periods.flatMap((period, at) => {
    const spent = booked(project.periods, at);
    const stages = project.stages.map((stage, id) => ({
      id,
      contractValue: stage.contractValue,
      budget: stage.budget,
      spent: spent[id],
      progressPct: period[measure][id],
      finalized: false,
    }));
    const expenses = sumOf(stages, (stage) => stage.spent);
    const figures = projectFigures({ contractValue, budget, expenses, billed: 0, stages });
    if (!figures.forecast || figures.progressPct >= LAST_PROGRESS_PCT) return [];
    return {
      state: { contractValue, budget, unstagedSpent: 0, stages },
      progressPct: figures.progressPct,
      formula: figures.forecast.projectedCost,
      workLeft: expenses + sumOf(stages, (stage) => scaleHalfUp(stage.budget, 100 - stage.progressPct, 100)),
      largerOf: sumOf(stages, (stage) => Math.max(stage.budget, stage.spent)),
      alerted: budgetLevel({ spent: expenses, budget }) > 0,
    };
  });
  return { project, budget, finalCost: project.finalCost, dates };
}

/** Averaged within each project and then over the projects, so that a long one counts no more than a short one. */
const meanOf = (histories, pick) =>
  mean(histories.map((history) => meanBy(history.dates, (date) => Number(pick(date, history)))));

/** The mean miss of `outlook` or of one of the simple rules, as a share of the final cost. */
export const errorOf = (histories, method) =>
  meanOf(histories, (date, { finalCost }) => Math.abs(date[method] - finalCost) / finalCost);

export const bestSimpleErrorOf = (histories) =>
  Math.min(...Object.keys(SIMPLE_RULES).map((rule) => errorOf(histories, rule)));

export const coverageOf = (histories) =>
  meanOf(histories, ({ low, high }, { finalCost }) => low <= finalCost && finalCost <= high);

export const reachOf = (histories) =>
  meanOf(histories, ({ low, high }, { budget }) => (high - low) / 2 / budget);

export const farOffBudget = (histories) =>
  histories.filter(({ finalCost, budget }) => Math.abs(finalCost - budget) * 100 > budget * FAR_OFF_PCT);

/** How a signal (`warned` or `alerted`) did on the projects that overran, and on those that ended within budget. */
export function scoreSignal(histories, signal) {
  const overruns = histories.filter(
    ({ finalCost, budget }) => finalCost * 100 > budget * (100 + OVERRUN_PCT),
  );
  const within = histories.filter(({ finalCost, budget }) => finalCost <= budget);
  const raisedBy = (pct) => (history) =>
    history.dates.some((date) => date[signal] && date.progressPct <= pct);
  return {
    overruns: overruns.length,
    caught: overruns.filter(raisedBy(HALF_WAY_PCT)).length,
    within: within.length,
    falseAlarms: within.filter(raisedBy(100)).length,
  };
}
