/** A daily report in the outbox. Its text goes first, and its photos and receipts follow. */
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { editBetween } from '../../../../rules/index.js';

const PLACE = ['lat', 'lng'];
const EDITABLE = ['projectId', 'date', 'notes', 'problem', 'weather', 'lat', 'lng', 'gpsAccuracyM'];
const LISTS = {
  progress: ['id', 'stageId', 'newPct'],
  crew: ['id', 'workerName', 'stageId', 'hours'],
  costs: ['id', 'stageId', 'description', 'amount', 'receiptId'],
  photos: ['id', 'width', 'height'],
};

const ON_STAGES = ['crew', 'costs'];

/** A report with the fields that release 1.0.0, as a phone or as a server, leaves out. */
export const completed = ({ problem = false, crew = [], costs = [], ...report }) => ({
  ...report,
  problem,
  crew,
  costs: costs.map((line) => ({ receiptId: null, ...line })),
});

/** A report's receipts, shaped like its photos. */
export const receiptsOf = ({ costs = [] }) =>
  costs
    .filter(({ receiptId }) => receiptId)
    .map(({ receiptId, receipt }) => ({ id: receiptId, uploadState: receipt?.uploadState }));

const picturesOf = (report) => [...report.photos, ...receiptsOf(report)];

function recordOf(answer) {
  const linesOf = (list) => (answer[list] ?? []).map((line) => pick(line, LISTS[list]));
  return completed({
    ...pick(answer, ['id', 'createdAt', 'currency', ...EDITABLE]),
    ...Object.fromEntries(Object.keys(LISTS).map((list) => [list, linesOf(list)])),
  });
}

/** The names that `labels` already has stay, since they are the ones that the author saw. */
function labelsOf({ authorId, authorName, progress, crew = [], costs = [] }, labels) {
  const stages = [...crew, ...costs, ...progress]
    .filter(({ stageId }) => stageId)
    .map((line) => [line.stageId, { name: line.stageName, fromPct: line.fromPct ?? null }]);
  return { authorId, authorName, ...labels, stages: { ...Object.fromEntries(stages), ...labels.stages } };
}

function editOf(seen, changes) {
  const [before, after] = [seen, { ...seen, ...changes }].map(completed);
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
  const isStoredOnStage =
    (list) =>
    ({ id }) =>
      stored[list].some((line) => line.id === id && isOnStage(line));
  const isLocked = { progress: isOnStage, crew: isStoredOnStage('crew'), costs: isStoredOnStage('costs') };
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
    ...mapValues(pick(side, ON_STAGES), (lines) => lines.map((line) => ({ ...line, stageId: null }))),
  });
  const smaller = { ...trim(edit), before: trim(edit.before) };
  return isEqual(smaller, edit) ? null : { edit: smaller, news: { code: 'moved_meanwhile' } };
}

export const report = {
  path: '/reports',
  recordOf,
  labelsOf,
  editOf,
  needsNewerServer: (record) => record.problem || record.crew?.length > 0 || receiptsOf(record).length > 0,
  givesWayTo: { stage_finalized: giveWayToStage, unknown_stage: giveWayToMove },
  filesOf: (record) => picturesOf(record).map(({ id }) => ({ id, mimeType: 'image/jpeg' })),
  withoutFiles: ({ photos, costs }, ids) => ({
    photos: photos.filter(({ id }) => !ids.includes(id)),
    costs: costs.map((line) => (ids.includes(line.receiptId) ? { ...line, receiptId: null } : line)),
  }),
  arrivedFileIds: (answer) =>
    picturesOf(answer)
      .filter(({ uploadState }) => uploadState === 'done')
      .map(({ id }) => id),

  /** A clock that was set back must not make a later report lose to an earlier one. */
  stamp(record, { now, waiting }) {
    const earliest = waiting.map(({ createdAt }) => Date.parse(createdAt) + 1);
    return { ...record, createdAt: new Date(Math.max(now, ...earliest)).toISOString() };
  },
};
