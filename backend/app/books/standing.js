/** What booking a cost must know of its stage and its project, in one statement. */
import { sql } from 'kysely';

import { prepared } from '../database/queries.js';

const STAGE_COLUMNS = ['id', 'companyId', 'projectId', 'name', 'status', 'budget', 'alertLevel'];

const spentBy = (table) =>
  sql`coalesce((select expenses from totals where "scopeId" = ${sql.ref(`${table}.id`)} and span = 'all'), 0)`;

const selectStanding = prepared((db, $) =>
  db
    .selectFrom('stages')
    .innerJoin('projects', 'projects.id', 'stages.projectId')
    .select(STAGE_COLUMNS.map((column) => `stages.${column}`))
    .select(['projects.name as projectName', 'projects.budget as projectBudget', 'changedIn'])
    .select('projects.alertLevel as projectLevel')
    .select([spentBy('stages').as('spent'), spentBy('projects').as('projectSpent')])
    .where('stages.id', '=', $.id),
);

/** A `read` for `findRecord`: a stage's name, status, budget, alert level and what it has `spent`, with the like of its `project`. */
export async function stageStanding(db, _table, id) {
  const [stage] = await selectStanding(db, { id });
  if (!stage) return undefined;
  const { projectId, projectName, projectBudget, projectLevel, projectSpent, changedIn } = stage;
  stage.project = {
    id: projectId,
    name: projectName,
    budget: projectBudget,
    alertLevel: projectLevel,
    spent: projectSpent,
    changedIn,
  };
  return stage;
}
