/** A project's figures, forecast and outlook, from the running totals. */
import { sql } from 'kysely';

import { changeFigures, projectFigures, stageOutlook } from '#rules';

import { findProject, inScope } from '../access/projects.js';
import { projectWithTotals, stagesWithTotals } from '../books/totals.js';
import { prepared } from '../database/queries.js';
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

const selectLastCost = prepared((db, $) =>
  db.selectFrom('costs').select('date').where(inScope('costs', $)).orderBy('date', 'desc').limit(sql.lit(1)),
);

export async function readOverview(call) {
  const { db } = call;
  const { id } = await findProject(call, call.params.id);
  const project = await projectWithTotals(db, id);
  const stages = await stagesWithTotals(db, id);
  const changes = await changesOf(db, 'projectId', id);
  const progressDates = stages.map((stage) => stage.progressDate).filter(Boolean);

  return {
    ...project,
    ...projectFigures({ ...project, expenses: project.spent, stages }),
    ...changeFigures(project.contractValue, changes),
    outlook: withStageNames(stageOutlook(forOutlook(project, stages, changes)), stages),
    lastProgressDate: progressDates.sort().pop() ?? null,
    lastCostDate: (await selectLastCost(db, { projectId: id }))[0]?.date ?? null,
  };
}
