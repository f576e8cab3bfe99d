/** What a crew sheet offers from earlier ones: the workers, and the last day's crew. */
import { WORKERS_PER_CREW } from '#rules';

import { findProject } from '../access/projects.js';
import { latestByName } from '../costs/names.js';
import { timesheetRows } from './reads.js';

/** Only the rate that it has is offered again. */
const withItsRate = (row) => ({
  ...row,
  hourlyRate: row.isUnpriced ? undefined : row.hourlyRate,
  dayRate: row.dayRate ?? undefined,
});

export async function listWorkers(call) {
  const rows = await latestByName(call, 'timesheet');
  return { items: rows.map((row) => ({ ...withItsRate(row), name: row.workerName })), next: null };
}

/**
 * The project's last day of timesheets before `before`, or its very last if there is none, shaped like a crew.
 * Its stage is left to choose if it has been finalized since.
 */
export async function readLastCrew(call) {
  const { id } = await findProject(call, call.query.projectId);
  const timesheets = timesheetRows(call.db).where('costs.projectId', '=', id);
  const lastOf = (some) =>
    some.orderBy('date', 'desc').orderBy('costs.createdAt', 'desc').limit(1).executeTakeFirst();
  const { before } = call.query;
  const last =
    (before && (await lastOf(timesheets.where('date', '<', before)))) ?? (await lastOf(timesheets));
  if (!last) return { date: null, stageId: null, workers: [] };

  const thatDay = await timesheets
    .where('date', '=', last.date)
    .orderBy('nameKey')
    .limit(WORKERS_PER_CREW)
    .execute();
  const workers = thatDay.map((row) => ({
    ...withItsRate(row),
    stageId: row.stageId === last.stageId ? null : row.stageId,
  }));
  return { date: last.date, stageId: last.stageStatus === 'open' ? last.stageId : null, workers };
}
