/** How the projects stand: their ranking, the forecast over them, their billing and their budget alerts. */
import { companyFigures, companyForecast, compareByTrouble, sumOf, sumOfOutlooks } from '#rules';

import { compareAlerts } from './alerts.js';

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

/** `jobs` are as jobs.js gives them. A project that is asked for alone has its forecast, active or not. */
export function standingsAnswer(jobs, { isOneProject }) {
  const standings = jobs.toSorted(compareByTrouble);
  const { billed, unbilled, overbilled, forecast, leftOutIds } = companyFigures(standings);
  const unpaid = sumOf(jobs, (job) => job.unpaid);
  const leftOut = new Set(isOneProject ? [] : leftOutIds);
  // The stage alerts of ended projects would pile up for ever, so they are given only with their project alone.
  const alerts = jobs.flatMap((job) =>
    isOneProject || job.status === 'active' || job.hasOneStage
      ? job.alerts
      : job.alerts.filter(({ stageId }) => !stageId),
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
