/** A project's figures, forecast and outlook, from the running totals. */
import { projectFigures, stageOutlook, sumOf } from '#rules';

import { findProject } from '../access/projects.js';
import { withTotals } from '../books/totals.js';
import { onWire } from '../http/amounts.js';

/** The outlook of a project, in cents. The project and its stages are rows of `withTotals`. */
export function outlookOf({ contractValue, budget, spent }, stages) {
  return stageOutlook({
    contractValue,
    budget,
    unstagedSpent: spent - sumOf(stages, (stage) => stage.spent),
    stages: stages.map((stage) => ({ ...stage, finalized: stage.status === 'finalized' })),
  });
}

function outlookAnswer(outlook, stages) {
  if (!outlook) return null;
  const names = new Map(stages.map((stage) => [stage.id, stage.name]));
  const lineAnswer = (line) => ({
    ...onWire(line, 'difference', 'amount'),
    stageName: names.get(line.stageId) ?? null,
  });
  return {
    ...onWire(outlook, 'projectedCost', 'low', 'high', 'budgetDifference'),
    drivers: outlook.drivers.map(lineAnswer),
    missingCosts: outlook.missingCosts.map(lineAnswer),
  };
}

async function lastCostDate(db, projectId) {
  const costs = db.selectFrom('costs').select('date').where('projectId', '=', projectId);
  return (await costs.orderBy('date', 'desc').limit(1).executeTakeFirst())?.date ?? null;
}

export async function readOverview(call) {
  const { db } = call;
  const { id } = await findProject(call, call.params.id);
  const project = await withTotals(db, 'projects').where('id', '=', id).executeTakeFirstOrThrow();
  const stages = await withTotals(db, 'stages').where('projectId', '=', id).orderBy('order').execute();
  const { contractValue, budget, spent, billed, unpaid, alertLevel, lastReportDate } = project;
  const figures = projectFigures({ contractValue, budget, expenses: spent, billed, stages });
  const progressDates = stages.map((stage) => stage.progressDate).filter(Boolean);

  return {
    ...onWire(
      { ...figures, contractValue, budget, unpaid },
      ...['contractValue', 'budget', 'productionValue', 'expenses', 'netProfit', 'unallocated'],
      ...['billed', 'unbilled', 'overbilled', 'unpaid'],
    ),
    forecast: onWire(figures.forecast, 'projectedCost', 'profit'),
    outlook: outlookAnswer(outlookOf(project, stages), stages),
    alertLevel,
    lastReportDate,
    lastProgressDate: progressDates.sort().pop() ?? null,
    lastCostDate: await lastCostDate(db, id),
  };
}
