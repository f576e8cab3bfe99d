/** How the projects stand: their ranking, the forecast over them, their billing and their budget alerts. */
import { companyFigures, companyForecast, compareByTrouble, projectFigures, sumOf } from '#rules';

import { groupedBy } from '../database/queries.js';
import { outlookOf } from '../projects/overview.js';

function standingOf(project, stages) {
  return {
    ...project,
    ...projectFigures({ ...project, expenses: project.spent, stages }),
    headingOverBudget: project.status === 'active' && Boolean(outlookOf(project, stages)?.headingOverBudget),
  };
}

function whyLeftOut({ status, contractValue }) {
  if (status !== 'active') return status;
  return contractValue > 0 ? 'too_early' : 'no_contract_value';
}

/** Nothing more can be done about the alert of a finalized stage or of a project that has ended: it `isClosed`. */
function alertOf(project, stage) {
  const { alertLevel: level, spent, budget, alertAt: since } = stage ?? project;
  return {
    projectId: project.id,
    projectName: project.name,
    stageId: stage?.id ?? null,
    stageName: stage?.name ?? null,
    level,
    spent,
    budget,
    since,
    isClosed: project.status !== 'active' || stage?.status === 'finalized',
  };
}

const compareAlerts = (a, b) =>
  a.isClosed - b.isClosed || b.level - a.level || b.spent - b.budget - (a.spent - a.budget);

/** `projects` and `stages` are rows of `withTotals`. A project that is asked for alone has its forecast, active or not. */
export function standingsAnswer({ projects, stages, isOneProject }) {
  const stagesOf = groupedBy(stages, 'projectId');
  const standings = projects
    .map((project) => standingOf(project, stagesOf(project.id)))
    .sort(compareByTrouble);
  const { billed, unbilled, overbilled, forecast, leftOutIds } = companyFigures(standings);
  const unpaid = sumOf(projects, (project) => project.unpaid);
  const leftOut = new Set(isOneProject ? [] : leftOutIds);
  // The stage alerts of ended projects would pile up for ever, so they are given only with their project alone.
  const watched = (project) => (isOneProject || project.status === 'active' ? stagesOf(project.id) : []);
  const alerts = projects.flatMap((project) =>
    [undefined, ...watched(project)]
      .filter((stage) => (stage ?? project).alertLevel > 0)
      .map((stage) => alertOf(project, stage)),
  );
  return {
    forecast: isOneProject ? companyForecast([{ ...standings[0], status: 'active' }]) : forecast,
    leftOut: standings
      .filter(({ id }) => leftOut.has(id))
      .map((each) => ({ id: each.id, name: each.name, reason: whyLeftOut(each) })),
    billing: { billed, unbilled, overbilled, unpaid },
    alerts: alerts.sort(compareAlerts),
    projects: standings,
  };
}
