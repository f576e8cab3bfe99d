/** A daily report in the outbox. Its text goes first, and its photos follow. */
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { editBetween } from '../../../../rules/index.js';

const PLACE = ['lat', 'lng'];
const EDITABLE = ['projectId', 'date', 'notes', 'weather', 'lat', 'lng', 'gpsAccuracyM'];
const LISTS = {
  progress: ['id', 'stageId', 'newPct'],
  costs: ['id', 'stageId', 'description', 'amount'],
  photos: ['id', 'width', 'height'],
};

function recordOf(answer) {
  const linesOf = (list) => (answer[list] ?? []).map((line) => pick(line, LISTS[list]));
  return {
    ...pick(answer, ['id', 'createdAt', 'currency', ...EDITABLE]),
    ...Object.fromEntries(Object.keys(LISTS).map((list) => [list, linesOf(list)])),
  };
}

/** The names that `labels` already has stay, since they are the ones that the author saw. */
function labelsOf({ authorId, authorName, progress, costs = [] }, labels) {
  const stages = [...costs, ...progress]
    .filter(({ stageId }) => stageId)
    .map((line) => [line.stageId, { name: line.stageName, fromPct: line.fromPct ?? null }]);
  return { authorId, authorName, ...labels, stages: { ...Object.fromEntries(stages), ...labels.stages } };
}

function editOf(before, changes) {
  const after = { ...before, ...changes };
  const edit = editBetween(before, pick(after, [...EDITABLE, ...Object.keys(LISTS)]));
  const isRetyped = after.currency !== before.currency && after.costs.length > 0;
  if (!edit && !isRetyped) return null;
  // The server takes the two coordinates only together, and amounts only with the currency that they were typed in.
  const place = PLACE.some((name) => edit && name in edit) ? PLACE : [];
  return {
    ...edit,
    ...pick(after, edit?.costs || isRetyped ? [...place, 'currency'] : place),
    before: { ...edit?.before, ...pick(before, place) },
  };
}

/** An edit that crossed a stage's finalizing gives up its changes to that stage's lines, and then its new date. */
function giveWayToStage(given, { stageId, stageName }, stored) {
  const edit = given.before ? given : editOf(stored, given);
  if (!edit || 'projectId' in edit) return null;
  const isOnStage = (line) => line.stageId === stageId;
  const lockedCostIds = stored.costs.filter(isOnStage).map(({ id }) => id);
  const isLocked = { progress: isOnStage, costs: ({ id }) => lockedCostIds.includes(id) };
  const lists = Object.keys(isLocked).filter(
    (list) => edit[list] && [...edit[list], ...edit.before[list]].some(isLocked[list]),
  );
  if (lists.length === 0 && !edit.date) return null;

  function trim({ date, ...side }) {
    if (lists.length === 0) return side;
    const rest = lists.map((list) => [list, side[list].filter((line) => !isLocked[list](line))]);
    return { ...side, ...(date && { date }), ...Object.fromEntries(rest) };
  }
  return {
    edit: { ...trim(edit), before: trim(edit.before) },
    news: { code: 'edit_dropped', stageId, stageName },
  };
}

/** An edit that crossed a colleague's moving the report gives up the stages of the site that it has left. */
function giveWayToMove(edit) {
  if ('projectId' in edit || !edit.before) return null;
  const trim = ({ progress: _, ...side }) => ({
    ...side,
    ...(side.costs && { costs: side.costs.map((line) => ({ ...line, stageId: null })) }),
  });
  const smaller = { ...trim(edit), before: trim(edit.before) };
  return isEqual(smaller, edit) ? null : { edit: smaller, news: { code: 'moved_meanwhile' } };
}

export const report = {
  path: '/reports',
  recordOf,
  labelsOf,
  editOf,
  givesWayTo: { stage_finalized: giveWayToStage, unknown_stage: giveWayToMove },
  filesOf: ({ photos }) => photos.map(({ id }) => ({ id, mimeType: 'image/jpeg' })),
  withoutFiles: ({ photos }, ids) => ({ photos: photos.filter(({ id }) => !ids.includes(id)) }),
  arrivedFileIds: ({ photos }) =>
    photos.filter(({ uploadState }) => uploadState === 'done').map(({ id }) => id),

  /** A clock that was set back must not make a later report lose to an earlier one. */
  stamp(record, { now, waiting }) {
    const earliest = waiting.map(({ createdAt }) => Date.parse(createdAt) + 1);
    return { ...record, createdAt: new Date(Math.max(now, ...earliest)).toISOString() };
  },
};
