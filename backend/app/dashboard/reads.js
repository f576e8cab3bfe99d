/** One answer that fills the whole dashboard, its earlier years included. */
import {
  addDays,
  addUpFigures,
  COST_CATEGORIES,
  firstDayOf,
  isPressingAlert,
  monthOf,
  MONTHS_IN_VIEW,
  monthWindow,
} from '#rules';

import { findProject } from '../access/projects.js';
import { outlookByMonth } from '../books/outlookMonths.js';
import { stagesWithTotals } from '../books/totals.js';
import { readCash } from '../cash/reads.js';
import { readAttention } from './attention.js';
import { figuresOf, monthsOfPlaces, totalsOf } from './figures.js';
import { readJob, readJobs } from './jobs.js';
import { daysUpTo, readPeriods } from './periods.js';
import { standingsAnswer } from './standings.js';

async function runningMonthByDay(db, scopeId, today) {
  const rows = await daysUpTo(db, scopeId, today);
  return Array.from({ length: Number(today.slice(8)) }, (_, index) => {
    const date = addDays(firstDayOf(monthOf(today)), index);
    return { date, ...figuresOf(rows.find(({ period }) => period === date)) };
  });
}

async function stagesWithMonths(db, projectId) {
  const stages = await stagesWithTotals(db, projectId);
  const monthsOf = await monthsOfPlaces(
    db,
    stages.map(({ id }) => id),
  );
  return stages.map((stage) => ({ ...stage, months: monthsOf(stage.id) }));
}

/** The lists that grow with the firm: the first `most` of each, or all, and their `counts`. */
function longLists({ attention, alerts, projects }, most) {
  return {
    attention: attention.slice(0, most),
    alerts: alerts.slice(0, most),
    projects: projects.slice(0, most),
    counts: {
      attention: attention.length,
      alerts: alerts.length,
      pressingAlerts: alerts.filter(isPressingAlert).length,
      projects: projects.length,
    },
  };
}

export async function readDashboard(call) {
  const { db, member, query } = call;
  const { projectId } = query;
  const today = query.today ?? call.today;
  const scopeId = projectId ? (await findProject(call, projectId)).id : member.companyId;

  const jobs = projectId ? [await readJob(call, projectId)] : await readJobs(call);

  // A month whose records were all deleted keeps a row of zeros, and a month may hold invoices alone.
  const holdsWork = (row) => ['production', ...COST_CATEGORIES].some((measure) => row[measure] !== 0);
  const monthRows = (await totalsOf(db, scopeId, 'month')).filter(holdsWork);
  const history = monthRows.map((row) => ({ month: row.period, ...figuresOf(row) }));
  const openingRows = await totalsOf(db, scopeId, 'opening');
  const opening = addUpFigures(openingRows.map(figuresOf));
  const { earlier, months, later } = monthWindow(history, monthOf(today), MONTHS_IN_VIEW, opening);
  const places = projectId ? await stagesWithMonths(db, projectId) : jobs;
  const standings = standingsAnswer(jobs, { isOneProject: Boolean(projectId) });
  const attention = await readAttention(call, jobs, today);

  return {
    today,
    totals: addUpFigures([opening, ...history]),
    opening,
    earlier,
    months,
    later,
    history,
    days: await runningMonthByDay(db, scopeId, today),
    cash: await readCash(call, { projects: jobs, today }),
    periods: await readPeriods(call, { scopeId, today, months: monthRows, openingRows, places }),
    ...standings,
    ...longLists({ ...standings, attention }, query.most),
    outlookMonths: projectId ? outlookByMonth(jobs[0], jobs[0].said, today) : undefined,
  };
}
