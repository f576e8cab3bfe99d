/**
 * Projects with all that follows from their stages, changes and months. Working that out is most of the dashboard's
 * cost, and a write moves one project, so it is remembered for as long as the project's `changeMark` stands.
 */
import { changeFigures, outlookFigures, projectFigures } from '#rules';

import { saidIn } from '../books/outlookMonths.js';
import { withTotals } from '../books/totals.js';
import { groupedBy, prepared, preparedRowsIn } from '../database/queries.js';
import { changesOf, forOutlook } from '../projects/outlook.js';
import { alertsOf } from './alerts.js';
import { monthsOfPlaces } from './figures.js';

/** For each running server, each company's projects by id. */
const remembered = new WeakMap();

const selectMarks = prepared((db, $) =>
  db
    .selectFrom('projects')
    .select(['id', 'changeMark', 'lastReportDate'])
    .where('companyId', '=', $.companyId)
    .orderBy('createdAt')
    .orderBy('id'),
);
const selectProjects = preparedRowsIn((db) => withTotals(db, 'projects'), 'id');
const selectStages = preparedRowsIn(
  (db) => withTotals(db, 'stages').orderBy('projectId').orderBy('order'),
  'projectId',
);
const selectSaid = preparedRowsIn(
  (db) => db.selectFrom('outlookMonths').selectAll().orderBy('month'),
  'projectId',
);

async function workOut(db, ids, changeScope) {
  if (ids.length === 0) return [];
  const projects = await selectProjects(db, ids);
  const stagesOf = groupedBy(await selectStages(db, ids), 'projectId');
  const saidOf = groupedBy(await selectSaid(db, ids), 'projectId');
  const changesIn = groupedBy(await changesOf(db, ...changeScope), 'projectId');
  const monthsOf = await monthsOfPlaces(db, ids);

  return projects.map((project) => {
    const [stages, changes] = [stagesOf(project.id), changesIn(project.id)];
    const figures = projectFigures({ ...project, expenses: project.spent, stages });
    const outlook = outlookFigures(forOutlook(project, stages, changes));
    return {
      ...project,
      ...figures,
      ...changeFigures(project.contractValue, changes),
      outlook,
      headingOverBudget: outlook?.headingOverBudget ?? false,
      alerts: alertsOf({ ...project, ...figures }, stages),
      hasOneStage: stages.length === 1,
      months: monthsOf(project.id),
      said: saidOf(project.id).map(saidIn),
    };
  });
}

export async function readJob({ db }, projectId) {
  return (await workOut(db, [projectId], ['projectId', projectId]))[0];
}

/** The company's projects, oldest first. They are shared between requests, so nothing may change them. */
export async function readJobs({ db, member: { companyId }, settings }) {
  if (!remembered.has(settings)) remembered.set(settings, new Map());
  const known = new Map(remembered.get(settings).get(companyId));
  const marks = await selectMarks(db, { companyId });

  const hasMoved = (mark) =>
    Object.keys(mark).some((column) => known.get(mark.id)?.[column] !== mark[column]);
  const movedIds = marks.filter(hasMoved).map(({ id }) => id);
  for (const job of await workOut(db, movedIds, ['companyId', companyId])) known.set(job.id, job);

  const jobs = marks.map(({ id }) => known.get(id));
  remembered.get(settings).set(companyId, new Map(jobs.map((job) => [job.id, job])));
  return jobs;
}
