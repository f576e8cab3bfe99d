/** Which projects and stages a caller may reach. */
import { can } from '#rules';

import { isInBooks } from '../books/leftovers.js';
import { prepared } from '../database/queries.js';
import { together } from '../database/together.js';
import { Refusal } from '../http/answers.js';
import { findRecord } from './records.js';

const selectAssigned = prepared((db, $) =>
  db.selectFrom('assignments').select('userId').where('projectId', '=', $.projectId),
);

export async function assignedUserIds(db, projectId) {
  return (await selectAssigned(db, { projectId })).map((row) => row.userId);
}

/** A subquery for the ids of the projects to which a user is assigned. */
export const assignedProjects = (db, userId) =>
  db.selectFrom('assignments').select('assignments.projectId').where('assignments.userId', '=', userId);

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
export async function findStageOf(call, { projectId, stageId }, read) {
  const stage = await findRecord(call, 'stages', stageId, { field: 'stageId', read });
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

/** What a list covers: the project and the stage in the query, or else all that the caller may reach. */
export async function scopeOfList(call) {
  const { member, query } = call;
  const { projectId, stageId } = query;
  if (projectId) await findProject(call, projectId);
  const stage = stageId && (await findInProject(call, 'stages', stageId));
  // Only the narrowest place is named, or the database might pick a much larger index.
  if (stage && stage.projectId === projectId) return { stageId };
  if (projectId || stageId) return { projectId, stageId };
  return can(member.role, 'seeAllProjects') ? { companyId: member.companyId } : { workerId: member.userId };
}

/** Runs `list(scope)` on what `scopeOfList` gives. A project's rows are asked for beside the check, whose refusal wins. */
export async function listInScope(call, list) {
  const { projectId, stageId } = call.query;
  const check = () => scopeOfList(call);
  if (!projectId || stageId) return list(await check());
  return (await together(call.db, check, () => list({ projectId, stageId })))[1];
}

export const inPlace = (table, scope) => (where) =>
  where.and([
    ...['stageId', 'projectId', 'companyId']
      .filter((column) => scope[column])
      .map((column) => where(`${table}.${column}`, '=', scope[column])),
    ...(scope.workerId ? [where(`${table}.projectId`, 'in', assignedProjects(where, scope.workerId))] : []),
  ]);

/** The condition for the rows of `table` that a list covers: those in its place, but for leftovers. */
export const inScope = (table, scope) => (where) =>
  where.and([inPlace(table, scope)(where), isInBooks(table)]);

/** Use it as `query.where(await listScope(call, table))`. */
export const listScope = async (call, table) => inScope(table, await scopeOfList(call));
