/** Which projects and stages a caller may reach. */
import { can } from '#rules';

import { isInBooks } from '../books/leftovers.js';
import { prepared } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { findRecord } from './records.js';

const selectAssigned = prepared((db, $) =>
  db.selectFrom('assignments').select('userId').where('projectId', '=', $.projectId),
);

export async function assignedUserIds(db, projectId) {
  return (await selectAssigned(db, { projectId })).map((row) => row.userId);
}

/** A subquery for the ids of the projects to which the caller is assigned. */
export const assignedProjects = ({ db, member }) =>
  db
    .selectFrom('assignments')
    .select('assignments.projectId')
    .where('assignments.userId', '=', member.userId);

async function canReachProject({ db, member }, projectId) {
  return can(member.role, 'seeAllProjects') || (await assignedUserIds(db, projectId)).includes(member.userId);
}

export async function findProject(call, projectId, field) {
  const project = await findRecord(call, 'projects', projectId, { field });
  if (!(await canReachProject(call, projectId))) throw new Refusal('not_assigned');
  return project;
}

/** A stage or a report, if the caller may reach its project. */
export async function findInProject(call, table, id) {
  const row = await findRecord(call, table, id);
  if (!(await canReachProject(call, row.projectId))) throw new Refusal('not_assigned');
  return row;
}

/** The stage that a manager's record names, which must lie in the project that it names. */
export async function findStageOf(call, { projectId, stageId }) {
  const stage = await findRecord(call, 'stages', stageId, { field: 'stageId' });
  if (stage.projectId === projectId) return stage;
  await findRecord(call, 'projects', projectId, { field: 'projectId' });
  throw new Refusal('unknown_stage', { field: 'stageId' });
}

export function refuseIfFinalized(stage, field) {
  if (stage?.status === 'finalized')
    throw new Refusal('stage_finalized', { field, details: { stageId: stage.id, stageName: stage.name } });
}

/** Like `findStageOf`, for a record that a finalized stage does not take. */
export async function findOpenStageOf(call, record) {
  const stage = await findStageOf(call, record);
  refuseIfFinalized(stage, 'stageId');
  return stage;
}

/**
 * The filter for a list of `table`: the project in the query, or else all that the caller may reach, and the
 * stage in the query if there is one. Use it as `query.where(await listScope(call, table))`.
 */
export async function listScope(call, table) {
  const { member, query } = call;
  if (query.projectId) await findProject(call, query.projectId);
  if (query.stageId) await findInProject(call, 'stages', query.stageId);
  function isInPlace(where) {
    // The company is left out here, or the database might pick its much larger index.
    const given = ['stageId', 'projectId'].filter((column) => query[column]);
    if (given.length > 0)
      return where.and(given.map((column) => where(`${table}.${column}`, '=', query[column])));
    return can(member.role, 'seeAllProjects')
      ? where(`${table}.companyId`, '=', member.companyId)
      : where(`${table}.projectId`, 'in', assignedProjects(call));
  }
  return (where) => where.and([isInPlace(where), isInBooks(table)]);
}
