/** Projects as they are answered. Field workers get no amounts. */
import { can, fromCents, projectProgressPct } from '#rules';

import { assignedProjects, findProject } from '../access/projects.js';
import { groupedBy, rowsIn } from '../database/queries.js';
import { pageOf } from '../http/paging.js';

async function projectAnswers({ db, member }, projects) {
  const ids = projects.map((project) => project.id);
  const byProject = async (query) => groupedBy(await rowsIn(query, 'projectId', ids), 'projectId');
  const stagesOf = await byProject(
    db.selectFrom('stages').select(['projectId', 'contractValue', 'progressPct']),
  );
  const assignmentsOf = await byProject(db.selectFrom('assignments').selectAll().orderBy('userId'));

  return projects.map((project) => {
    const { id, companyId, name, client, siteAddress, startDate, plannedEnd, status, contractValue } =
      project;
    return {
      ...{ id, companyId, name, client, siteAddress, startDate, plannedEnd, status },
      assignedUserIds: assignmentsOf(id).map((assignment) => assignment.userId),
      progressPct: projectProgressPct({ contractValue, stages: stagesOf(id) }),
      stageCount: stagesOf(id).length,
      lastReportDate: project.lastReportDate,
      createdAt: project.createdAt,
      ...(can(member.role, 'seeMoney') && {
        contractValue: fromCents(contractValue),
        budget: fromCents(project.budget),
      }),
    };
  });
}

export async function readProject(call, id) {
  const [answer] = await projectAnswers(call, [await findProject(call, id)]);
  return answer;
}

export function listProjects(call) {
  const { db, member, query } = call;
  let projects = db.selectFrom('projects').selectAll().where('companyId', '=', member.companyId);
  if (!can(member.role, 'seeAllProjects')) projects = projects.where('id', 'in', assignedProjects(call));
  if (query.status) projects = projects.where('status', '=', query.status);
  return pageOf(projects, query, { keys: ['createdAt', 'id'] }, (rows) => projectAnswers(call, rows));
}
