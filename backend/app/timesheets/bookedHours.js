/** The hours that the names on a sheet already have on its day, on any project. */
import { dayTotals, LIMITS, searchKey, sumOf, TIMESHEET, toWire } from '#rules';

import { isInBooks } from '../books/leftovers.js';
import { groupedBy, rowsIn } from '../database/queries.js';
import { Refusal } from '../http/answers.js';

/** `dayTotals` for `workers`. A stored timesheet that is also among them counts as they have it. */
async function totalsOn({ db, member }, date, workers) {
  const thatDay = db
    .selectFrom('costs')
    .select(['id', 'workerName', 'hoursTenThousandths'])
    .where('companyId', '=', member.companyId)
    .where('kind', '=', 'timesheet')
    .where(isInBooks('costs'))
    .where('date', '=', date);
  const names = workers.map((worker) => searchKey(worker.workerName));
  const booked = (await rowsIn(thatDay, 'nameKey', names))
    .filter((row) => !workers.some((worker) => worker.id === row.id))
    .map((row) => toWire(TIMESHEET, row, member));
  return dayTotals(workers, booked);
}

/** Gives a function from one of these crew lines to the hours that its name has that day outside its report. */
export async function hoursElsewhereOf(db, lines) {
  if (lines.length === 0) return undefined;
  const onTheirDays = db
    .selectFrom('costs')
    .select(['reportId', 'nameKey', 'date', 'hoursTenThousandths'])
    .where('companyId', '=', lines[0].companyId)
    .where('kind', '=', 'timesheet')
    .where(isInBooks('costs'))
    .where('date', 'in', [...new Set(lines.map((line) => line.date))]);
  const hoursOf = groupedBy(
    await rowsIn(
      onTheirDays,
      'nameKey',
      lines.map((line) => line.nameKey),
    ),
    'nameKey',
  );
  return ({ nameKey, date, reportId }) =>
    sumOf(hoursOf(nameKey), (row) =>
      row.date === date && row.reportId !== reportId ? row.hoursTenThousandths : 0,
    );
}

const isLong = ({ total }) => total > LIMITS.hoursPerEntry;

export async function listLongDays(call) {
  const days = (await totalsOn(call, call.body.date, call.body.workers)).filter(isLong);
  return { items: days.map(({ workerName, total }) => ({ workerName, hours: total })), next: null };
}

/**
 * With `askIfRepeated`, a name that has hours that day, or would pass 24, is answered with a question. Hours that
 * are `alreadyThere` and only being corrected repeat nothing.
 */
export async function askIfHoursRepeat(call, date, workers, { alreadyThere } = {}) {
  if (!call.body.askIfRepeated) return;
  const days = await totalsOn(call, date, workers);
  const items = days.filter((day) => isLong(day) || (day.booked > 0 && !alreadyThere));
  if (items.length > 0) throw new Refusal('hours_repeated', { details: { items } });
}
