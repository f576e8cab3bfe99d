/** A crew's day on one sheet: saving it all or nothing, checking it, and offering the last one again. */
import {
  fromCents,
  fromUnits,
  HOUR_DECIMALS,
  longDays,
  searchKey,
  timesheetsOf,
  WORKERS_PER_CREW,
} from '#rules';

import { findOpenStageOf, findProject } from '../access/projects.js';
import { findRepeat } from '../access/records.js';
import { changeCosts } from '../books/costs.js';
import { withNames } from '../books/named.js';
import { latestByName } from '../costs/names.js';
import { rowsIn } from '../database/queries.js';
import { created } from '../http/answers.js';
import { timesheetAnswer } from './reads.js';
import { newTimesheet } from './writes.js';

/** Workers whose id is already stored are left as they are, so the sheet can be sent again. */
export async function createCrew(call) {
  const rows = timesheetsOf(call.body).map((timesheet) => newTimesheet(call, timesheet));
  const fresh = [];
  for (const [index, row] of rows.entries()) {
    if (await findRepeat(call, 'costs', row.id, 'timesheet')) continue;
    await findOpenStageOf(call, row).catch((refusal) => {
      const isOwnStage = refusal.field === 'stageId' && call.body.workers[index].stageId;
      throw isOwnStage ? Object.assign(refusal, { field: `workers[${index}].stageId` }) : refusal;
    });
    fresh.push({ after: row });
  }
  await changeCosts(call, fresh);

  const ids = rows.map((row) => row.id);
  const stored = await rowsIn(withNames(call.db, 'costs'), 'costs.id', ids);
  const answer = { items: ids.map((id) => timesheetAnswer(stored.find((row) => row.id === id))), next: null };
  return fresh.length > 0 ? created(answer) : answer;
}

/** Hours on every project count. A stored timesheet that is also on the sheet counts as the sheet has it. */
export async function listLongDays({ db, member, body }) {
  const thatDay = db
    .selectFrom('costs')
    .select(['id', 'workerName', 'hoursTenThousandths'])
    .where('companyId', '=', member.companyId)
    .where('kind', '=', 'timesheet')
    .where('date', '=', body.date);
  const rows = await rowsIn(
    thatDay,
    'nameKey',
    body.workers.map((worker) => searchKey(worker.workerName)),
  );
  const others = rows
    .filter((row) => !body.workers.some((worker) => worker.id === row.id))
    .map((row) => ({ workerName: row.workerName, hours: fromUnits(row.hoursTenThousandths, HOUR_DECIMALS) }));
  return { items: longDays([...body.workers, ...others]), next: null };
}

export async function listWorkers(call) {
  const rows = await latestByName(call, 'timesheet');
  return {
    items: rows.map((row) => ({ name: row.workerName, hourlyRate: fromCents(row.hourlyRate) })),
    next: null,
  };
}

/**
 * The project's last day of timesheets before `before`, or its very last if there is none, shaped like a crew.
 * Its stage is left to choose if it has been finalized since.
 */
export async function readLastCrew(call) {
  const { id } = await findProject(call, call.query.projectId);
  const timesheets = withNames(call.db, 'costs')
    .where('costs.projectId', '=', id)
    .where('category', '=', 'labour')
    .where('kind', '=', 'timesheet');
  const lastOf = (some) =>
    some.orderBy('date', 'desc').orderBy('costs.createdAt', 'desc').limit(1).executeTakeFirst();
  const { before } = call.query;
  const last =
    (before && (await lastOf(timesheets.where('date', '<', before)))) ?? (await lastOf(timesheets));
  if (!last) return { date: null, stageId: null, workers: [] };

  const thatDay = timesheets.where('date', '=', last.date).orderBy('nameKey').limit(WORKERS_PER_CREW);

  const workers = (await thatDay.execute()).map((row) => {
    const { workerName, hours, hourlyRate } = timesheetAnswer(row);
    return { workerName, hours, hourlyRate, stageId: row.stageId === last.stageId ? null : row.stageId };
  });
  return { date: last.date, stageId: last.stageStatus === 'open' ? last.stageId : null, workers };
}
