/** How the projects stand: their ranking, the forecast over them, their billing and their budget alerts. */
import {
  changeFigures,
  companyFigures,
  companyForecast,
  compareByTrouble,
  outlookFigures,
  projectFigures,
  sumOf,
  sumOfOutlooks,
} from '#rules';

import { groupedBy } from '../database/queries.js';
import { forOutlook } from '../projects/outlook.js';

function standingOf(project, stages, changes) {
  const outlook = outlookFigures(forOutlook(project, stages, changes));
  return {
    ...project,
    ...projectFigures({ ...project, expenses: project.spent, stages }),
    ...changeFigures(project.contractValue, changes),
    outlook,
    headingOverBudget: outlook?.headingOverBudget ?? false,
  };
}

function whyLeftOut({ status, contractValue }) {
  if (status !== 'active') return status;
  return contractValue > 0 ? 'too_early' : 'no_contract_value';
}

const asLeftOut = (project) => ({ id: project.id, name: project.name, reason: whyLeftOut(project) });

/** Ended projects are not named as left out: nobody looks for them in an outlook. */
function firmOutlook(standings, isOneProject) {
  const wanted = standings.filter(({ status }) => isOneProject || status === 'active');
  const counted = wanted.filter(({ outlook }) => outlook);
  return {
    ...sumOfOutlooks(counted),
    projectCount: counted.length,
    leftOut: wanted.filter(({ outlook }) => !outlook).map(asLeftOut),
  };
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

/**
 * `projects` and `stages` are rows of `withTotals`, and `changes` of `changesOf`.
 * A project that is asked for alone has its forecast, active or not.
 */
export function standingsAnswer({ projects, stages, changes, isOneProject }) {
  const stagesOf = groupedBy(stages, 'projectId');
  const changesIn = groupedBy(changes, 'projectId');
  const standings = projects
    .map((project) => standingOf(project, stagesOf(project.id), changesIn(project.id)))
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
    leftOut: standings.filter(({ id }) => leftOut.has(id)).map(asLeftOut),
    outlook: firmOutlook(standings, isOneProject),
    billing: { billed, unbilled, overbilled, unpaid },
    alerts: alerts.sort(compareAlerts),
    projects: standings,
  };
}
