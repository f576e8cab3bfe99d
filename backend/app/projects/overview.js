/** A project's figures, forecast and outlook, from the running totals. */
import { changeFigures, projectFigures, stageOutlook } from '#rules';

import { findProject } from '../access/projects.js';
import { withTotals } from '../books/totals.js';
import { changesOf, forOutlook } from './outlook.js';

function withStageNames(outlook, stages) {
  if (!outlook) return null;
  const names = new Map(stages.map((stage) => [stage.id, stage.name]));
  const named = (lines) => lines.map((line) => ({ ...line, stageName: names.get(line.stageId) ?? null }));
  const { drivers, missingCosts, bridge } = outlook;
  return {
    ...outlook,
    drivers: named(drivers),
    missingCosts: named(missingCosts),
    bridge: bridge && { ...bridge, steps: named(bridge.steps) },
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
  const changes = await changesOf(db, 'projectId', id);
  const progressDates = stages.map((stage) => stage.progressDate).filter(Boolean);

  return {
    ...project,
    ...projectFigures({ ...project, expenses: project.spent, stages }),
    ...changeFigures(project.contractValue, changes),
    outlook: withStageNames(stageOutlook(forOutlook(project, stages, changes)), stages),
    lastProgressDate: progressDates.sort().pop() ?? null,
    lastCostDate: await lastCostDate(db, id),
  };
}
