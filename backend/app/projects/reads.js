/** Projects as they are answered. */
import { can, projectProgressPct } from '#rules';

import { assignedProjects, findProject } from '../access/projects.js';
import { projectHasOthersRecords } from '../books/deleting.js';
import { readJobs } from '../dashboard/jobs.js';
import { groupedBy, rowsIn } from '../database/queries.js';
import { pageOf } from '../http/paging.js';

async function withStagesAndWorkers(db, projects) {
  const ids = projects.map((project) => project.id);
  const byProject = async (query) => groupedBy(await rowsIn(query, 'projectId', ids), 'projectId');
  const stagesOf = await byProject(
    db.selectFrom('stages').select(['projectId', 'contractValue', 'progressPct']),
  );
  const assignmentsOf = await byProject(db.selectFrom('assignments').selectAll().orderBy('userId'));

  return projects.map((project) => ({
    ...project,
    assignedUserIds: assignmentsOf(project.id).map((assignment) => assignment.userId),
    progressPct: projectProgressPct({ ...project, stages: stagesOf(project.id) }),
    stageCount: stagesOf(project.id).length,
  }));
}

export async function readProject(call, id) {
  const [project] = await withStagesAndWorkers(call.db, [await findProject(call, id)]);
  return project;
}

/** Tells a manager beforehand whether deleting it is for the owner. */
export async function readProjectToManage(call) {
  const project = await readProject(call, call.params.id);
  const isManager = can(call.member.role, 'editProjects') && !can(call.member.role, 'changeOthersRecords');
  return isManager
    ? { ...project, hasOthersRecords: await projectHasOthersRecords(call, project.id) }
    : project;
}

async function withOutlooks(call, projects) {
  if (!can(call.member.role, 'seeMoney')) return projects;
  const outlooks = new Map((await readJobs(call)).map(({ id, outlook }) => [id, outlook]));
  return projects.map((project) => ({ ...project, outlook: outlooks.get(project.id) }));
}

export function listProjects(call) {
  const { db, member, query } = call;
  let projects = db.selectFrom('projects').selectAll().where('companyId', '=', member.companyId);
  if (!can(member.role, 'seeAllProjects')) projects = projects.where('id', 'in', assignedProjects(call));
  if (query.status) projects = projects.where('status', '=', query.status);
  return pageOf(projects, query, { keys: ['createdAt', 'id'] }, async (rows) =>
    withOutlooks(call, await withStagesAndWorkers(db, rows)),
  );
}
