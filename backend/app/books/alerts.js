/** Budget alerts. A project or stage holds the level it has reached, and managers are told when that rises. */
import { budgetLevel } from '#rules';

import { prepared, updateRow } from '../database/queries.js';
import { notify } from '../notifications/notify.js';
import { edits, placesOf } from './places.js';
import { withTotals } from './totals.js';

const selectSpending = (table) =>
  prepared((db, $) =>
    db
      .selectFrom(withTotals(db, table).where(`${table}.id`, '=', $.id).as('scope'))
      .select(['id', 'name', 'budget', 'alertLevel', 'spent']),
  );
const selectProject = selectSpending('projects');
const selectStage = selectSpending('stages');

async function settleAlert(call, project, stage) {
  const scope = stage ?? project;
  const level = budgetLevel(scope);
  if (level === scope.alertLevel) return;
  await updateRow(call.db, stage ? 'stages' : 'projects', scope.id, {
    alertLevel: level,
    alertAt: level ? call.now : null,
  });
  if (level > scope.alertLevel) {
    await notify(call, { type: 'budget_alert', targetId: scope.id, project, stage, facts: { level } });
  }
}

/** Judges each project and stage whose spending or budget has moved, once, on the outcome of all the changes. */
export async function settleAlerts(call, tally, changes) {
  const stagesByProject = new Map();
  for (const change of changes) {
    for (const { projectId, stageId } of placesOf(change)) {
      if (!edits(change, 'budget') && !tally.allTimeOf(stageId ?? projectId).expenses) continue;
      if (!stagesByProject.has(projectId)) stagesByProject.set(projectId, new Set());
      if (stageId) stagesByProject.get(projectId).add(stageId);
    }
  }
  for (const [projectId, stageIds] of stagesByProject) {
    const [project] = await selectProject(call.db, { id: projectId });
    for (const id of stageIds) await settleAlert(call, project, ...(await selectStage(call.db, { id })));
    await settleAlert(call, project);
  }
}
