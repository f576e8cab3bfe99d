/** Forecasts finished projects as they stood at each tracking date, and scores that against their final cost. */
import { budgetLevel, projectFigures, stageOutlook, sumOf } from '#rules';

/** What had been booked on each stage at a period, as recorded and with bills held back on purpose. */
export const BOOKKEEPING = {
  recorded: (periods, at) => periods[at].spent,
  onePeriodLate: (periods, at) => periods[at - 1]?.spent ?? periods[at].spent.map(() => 0),
  everyFourthWithheld: (periods, at) =>
    periods[at].spent.map((spent, stage) => (stage % 4 === 3 ? 0 : spent)),
};

/** The periods from 5% progress to just under 100%. No stage is finalized: such files don't say when one was. */
export function forecastPeriods(project, measure, booked = BOOKKEEPING.recorded) {
  const contractValue = sumOf(project.stages, (stage) => stage.contractValue);
  const budget = sumOf(project.stages, (stage) => stage.budget);

  return project.periods.flatMap((period, at) => {
    const spent = booked(project.periods, at);
    const stages = project.stages.map((stage, id) => ({
      ...stage,
      id,
      spent: spent[id],
      progressPct: period[measure][id],
      finalized: false,
    }));
    const expenses = sumOf(stages, (stage) => stage.spent);
    const figures = projectFigures({ contractValue, budget, expenses, billed: 0, stages });
    if (!figures.forecast || figures.productionValue >= contractValue) return [];

    const outlook = stageOutlook({ contractValue, budget, unstagedSpent: 0, stages });
    return {
      project,
      progressPct: figures.progressPct,
      overran: project.finalCost > budget,
      formula: figures.forecast.projectedCost,
      largerOf: sumOf(stages, (stage) => Math.max(stage.budget, stage.spent)),
      outlook: outlook.projectedCost,
      inRange: outlook.low <= project.finalCost && project.finalCost <= outlook.high,
      halfWidth: (outlook.high - outlook.low) / 2 / outlook.projectedCost,
      warned: outlook.headingOverBudget,
      alerted: budgetLevel({ spent: expenses, budget }) > 0,
    };
  });
}

export const meanOf = (periods, pick) => sumOf(periods, (period) => Number(pick(period))) / periods.length;

/** The mean miss of `formula`, `largerOf` or `outlook`, as a share of the final cost. */
export const errorOf = (periods, method) =>
  meanOf(periods, (period) => Math.abs(period[method] - period.project.finalCost) / period.project.finalCost);

function median(numbers) {
  const sorted = numbers.toSorted((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** How a signal (`warned` or `alerted`) did on the projects that overran, and on those that did not. */
export function scoreSignal(periods, signal) {
  const projectsOf = (some) => [...new Set(some.map((period) => period.project))];
  const raised = periods.filter((period) => period[signal]);
  const right = raised.filter((period) => period.overran);
  const wrong = raised.filter((period) => !period.overran);
  const firsts = projectsOf(right).map((project) => right.find((period) => period.project === project));
  return {
    overruns: projectsOf(periods.filter((period) => period.overran)).length,
    caught: firsts.length,
    medianProgressPct: median(firsts.map((period) => period.progressPct)),
    others: projectsOf(periods.filter((period) => !period.overran)).length,
    othersRaised: projectsOf(wrong).length,
    raisedPeriods: raised.length,
    wrongPeriods: wrong.length,
  };
}
