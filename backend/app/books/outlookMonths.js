/**
 * What a project's outlook said as each month ended. The outlook moves only when the books do, so it is written down
 * just before a month's first change, under the month of the change before that, and it holds until the next.
 */
import { randomUUID } from 'node:crypto';

import { countMonths, monthOf, monthsEndingWith, outlookFigures } from '#rules';

import { batchesOf, FEW_ROWS, prepared, preparedWrite, updateRow } from '../database/queries.js';
import { writeLast } from '../database/together.js';
import { changesOf, forOutlook } from '../projects/outlook.js';
import { placesOf } from './places.js';
import { projectWithTotals, stagesWithTotals } from './totals.js';

const selectChangedIn = prepared((db, $) =>
  db.selectFrom('projects').select('changedIn').where('id', '=', $.id),
);

const setMarks = preparedWrite((db, [changeMark, ...ids]) =>
  db.updateTable('projects').set({ changeMark }).where('id', 'in', ids),
);

async function markAnew(db, ids) {
  for (const batch of batchesOf(ids, FEW_ROWS)) await setMarks(db, [randomUUID(), ...batch]);
}

export const monthOfLastChange = (project) => project.changedIn ?? monthOf(project.createdAt);

async function writeDownIfOver(db, project, month) {
  if (monthOfLastChange(project) >= month) return;
  const stages = await stagesWithTotals(db, project.id);
  const outlook = outlookFigures(forOutlook(project, stages, await changesOf(db, 'projectId', project.id)));
  const marginPct = outlook?.marginPct ?? null;
  const said = {
    profit: outlook?.profit ?? null,
    marginHundredths: marginPct && Math.round(marginPct * 100),
  };
  await db
    .insertInto('outlookMonths')
    .values({ projectId: project.id, month: monthOfLastChange(project), ...said })
    .onConflict((conflict) => conflict.columns(['projectId', 'month']).doUpdateSet(said))
    .execute();
}

/**
 * Comes before `changes` are stored. Each project gets a new `changeMark`, by which readers know that it has moved.
 * Those that are `known` need no query.
 */
export async function markProjects({ db, today }, changes, known) {
  const month = monthOf(today);
  const ids = changes.flatMap(placesOf).map(({ projectId }) => projectId);
  for (const id of new Set(ids.filter(Boolean))) {
    const last = known.find((each) => each.id === id) ?? (await selectChangedIn(db, { id }))[0];
    if (!last) continue;
    if (!(last.changedIn >= month)) {
      await writeDownIfOver(db, await projectWithTotals(db, id), month);
      await updateRow(db, 'projects', id, { changedIn: month });
    }
    await writeLast(db, markAnew, id);
  }
}

export const saidIn = ({ month, profit, marginHundredths }) => ({
  month,
  profit,
  marginPct: marginHundredths && marginHundredths / 100,
});

/**
 * `{ month, profit, marginPct }` for each month from the first with a margin. `project` has its `outlook`, and `said`
 * is what was written down of it, oldest first. An ended project's months stop with its last change.
 */
export function outlookByMonth(project, said, today) {
  const { profit = null, marginPct = null } = project.outlook ?? {};
  const latest = { month: monthOfLastChange(project), profit, marginPct };
  const known = [...said, latest];
  const lastMonth =
    project.status === 'active' && monthOf(today) > latest.month ? monthOf(today) : latest.month;
  return monthsEndingWith(lastMonth, countMonths(known[0].month, lastMonth))
    .map((month) => ({ ...known.findLast((each) => each.month <= month), month }))
    .filter((each) => each.marginPct !== null);
}
