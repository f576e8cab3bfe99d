/** Stages as they are answered. */
import { monthOf, stageFigures } from '#rules';

import { findInProject, inScope, scopeOfList } from '../access/projects.js';
import { stepsOf } from '../books/progress.js';
import { withTotals } from '../books/totals.js';
import { prepared } from '../database/queries.js';
import { preparedPages } from '../http/paging.js';

const ORDER = { keys: ['projectId', 'order', 'stages.createdAt', 'stages.id'], direction: 'asc' };

const selectStages = (db) =>
  withTotals(db, 'stages')
    .leftJoin('users', 'users.id', 'stages.finalizedBy')
    .leftJoin('users as estimators', 'estimators.id', 'stages.expectedBy')
    .select(['users.displayName as finalizedByName', 'estimators.displayName as expectedByName']);

const withFigures = (stage) => Object.assign(stage, stageFigures(stage));

const selectStage = prepared((db, $) => selectStages(db).where('stages.id', '=', $.id));
const pageOfStages = preparedPages((db, $) => selectStages(db).where(inScope('stages', $)), ORDER);

export async function readStage(call, id) {
  await findInProject(call, 'stages', id);
  return withFigures((await selectStage(call.db, { id }))[0]);
}

export const listStages = async (call) =>
  pageOfStages(call, await scopeOfList(call), (rows) => rows.map(withFigures));

export async function listStageMonths(call) {
  const { id } = await findInProject(call, 'stages', call.params.id);
  const steps = await stepsOf(call.db, id).execute();
  // The steps on either side of an opening figure stay apart, so that it belongs to neither's month.
  const monthAt = (index) => (steps[index]?.isOpening ? null : steps[index] && monthOf(steps[index].date));
  const ends = steps.flatMap(({ newPct }, at) =>
    monthAt(at) === monthAt(at + 1) ? [] : [[monthAt(at), newPct]],
  );
  const moved = ends.filter(([, pct], index) => pct !== (ends[index - 1]?.[1] ?? 0));
  return { items: moved.map(([month, progressPct]) => ({ month, progressPct })), next: null };
}
