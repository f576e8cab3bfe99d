/** A project's figures, forecast and outlook, from the running totals. */
import { projectFigures, stageOutlook, sumOf } from '#rules';

import { findProject } from '../access/projects.js';
import { withTotals } from '../books/totals.js';

/** The outlook of a project, in cents. The project and its stages are rows of `withTotals`. */
export function outlookOf({ contractValue, budget, spent }, stages) {
  return stageOutlook({
    contractValue,
    budget,
    unstagedSpent: spent - sumOf(stages, (stage) => stage.spent),
    stages: stages.map((stage) => ({ ...stage, finalized: stage.status === 'finalized' })),
  });
}

function withStageNames(outlook, stages) {
  const names = new Map(stages.map((stage) => [stage.id, stage.name]));
  const withName = (line) => ({ ...line, stageName: names.get(line.stageId) ?? null });
  return (
    outlook && {
      ...outlook,
      drivers: outlook.drivers.map(withName),
      missingCosts: outlook.missingCosts.map(withName),
    }
  );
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
  const progressDates = stages.map((stage) => stage.progressDate).filter(Boolean);

  return {
    ...project,
    ...projectFigures({ ...project, expenses: project.spent, stages }),
    outlook: withStageNames(outlookOf(project, stages), stages),
    lastProgressDate: progressDates.sort().pop() ?? null,
    lastCostDate: await lastCostDate(db, id),
  };
}
