/** Projects as they are answered. */
import { can, projectProgressPct } from '#rules';

import { assignedProjects, findProject, scopeOfList } from '../access/projects.js';
import { projectHasOthersRecords } from '../books/deleting.js';
import { readJobs } from '../dashboard/jobs.js';
import { groupedBy, preparedRowsIn } from '../database/queries.js';
import { preparedPages } from '../http/paging.js';

const selectStages = preparedRowsIn(
  (db) => db.selectFrom('stages').select(['projectId', 'contractValue', 'progressPct']),
  'projectId',
);
const selectAssignments = preparedRowsIn(
  (db) => db.selectFrom('assignments').selectAll().orderBy('userId'),
  'projectId',
);

async function withStagesAndWorkers(db, projects) {
  const ids = projects.map((project) => project.id);
  const stagesOf = groupedBy(await selectStages(db, ids), 'projectId');
  const assignmentsOf = groupedBy(await selectAssignments(db, ids), 'projectId');

  return projects.map((project) =>
    Object.assign(project, {
      assignedUserIds: assignmentsOf(project.id).map((assignment) => assignment.userId),
      progressPct: projectProgressPct({ contractValue: project.contractValue, stages: stagesOf(project.id) }),
      stageCount: stagesOf(project.id).length,
    }),
  );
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
  return projects.map((project) => Object.assign(project, { outlook: outlooks.get(project.id) }));
}

const pageOfProjects = preparedPages(
  (db, $) => {
    let projects = db.selectFrom('projects').selectAll().where('companyId', '=', $.companyId);
    if ($.workerId) projects = projects.where('id', 'in', assignedProjects(db, $.workerId));
    return $.status ? projects.where('status', '=', $.status) : projects;
  },
  { keys: ['createdAt', 'id'] },
);

export async function listProjects(call) {
  const { db, member, query } = call;
  const filter = { ...(await scopeOfList(call)), companyId: member.companyId, status: query.status };
  return pageOfProjects(call, filter, async (rows) =>
    withOutlooks(call, await withStagesAndWorkers(db, rows)),
  );
}
