/** Budget alerts. A project or stage holds the level it has reached, and managers are told when that rises. */
import { budgetLevel } from '#rules';

import { prepared, updateRow } from '../database/queries.js';
import { notify } from '../notifications/notify.js';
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

/** Call after anything that moves the spending or the budget of a project or of these stages of it. */
export async function settleAlerts(call, projectId, stageIds = []) {
  const [project] = await selectProject(call.db, { id: projectId });
  for (const id of stageIds) {
    const [stage] = await selectStage(call.db, { id });
    await settleAlert(call, project, stage);
  }
  await settleAlert(call, project);
}
