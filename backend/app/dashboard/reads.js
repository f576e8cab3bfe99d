/** One answer that fills the whole dashboard, its earlier years included. */
import { addDays, addUpFigures, COST_CATEGORIES, firstDayOf, monthOf, monthWindow } from '#rules';

import { findProject } from '../access/projects.js';
import { withTotals } from '../books/totals.js';
import { readCash } from '../cash/reads.js';
import { changesOf } from '../projects/outlook.js';
import { figuresOf, totalsOf } from './figures.js';
import { daysUpTo, readPeriods } from './periods.js';
import { standingsAnswer } from './standings.js';

async function runningMonthByDay(db, scopeId, today) {
  const rows = await daysUpTo(db, scopeId, today);
  return Array.from({ length: Number(today.slice(8)) }, (_, index) => {
    const date = addDays(firstDayOf(monthOf(today)), index);
    return { date, ...figuresOf(rows.find(({ period }) => period === date)) };
  });
}

export async function readDashboard(call) {
  const { db, member, query } = call;
  const { projectId } = query;
  const today = query.today ?? call.today;
  const scopeId = projectId ? (await findProject(call, projectId)).id : member.companyId;

  const inScope = (table, projectColumn) =>
    withTotals(db, table).where(projectId ? projectColumn : 'companyId', '=', scopeId);
  const projects = await inScope('projects', 'id').orderBy('createdAt').orderBy('id').execute();
  const stages = await inScope('stages', 'projectId').orderBy('projectId').orderBy('order').execute();
  const changes = await changesOf(db, projectId ? 'projectId' : 'companyId', scopeId);

  // A month whose records were all deleted keeps a row of zeros, and a month may hold invoices alone.
  const holdsWork = (row) => ['production', ...COST_CATEGORIES].some((measure) => row[measure] !== 0);
  const monthRows = (await totalsOf(db, scopeId, 'month').execute()).filter(holdsWork);
  const history = monthRows.map((row) => ({ month: row.period, ...figuresOf(row) }));
  const { earlier, months, later } = monthWindow(history, monthOf(today));
  const places = projectId ? stages : projects;

  return {
    today,
    totals: addUpFigures(history),
    earlier,
    months,
    later,
    history,
    days: await runningMonthByDay(db, scopeId, today),
    periods: await readPeriods(call, { scopeId, projectId, today, months: monthRows, places }),
    cash: await readCash(call, { projects, stages, today }),
    ...standingsAnswer({ projects, stages, changes, isOneProject: Boolean(projectId) }),
  };
}
