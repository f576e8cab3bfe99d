/**
 * An outbox item is all the unsent work on one report. These are its changes, as pure functions.
 *
 * - `intent`: `create` a report, `edit` one that had synced, or `delete` one
 * - `version` counts the author's changes, and `sentVersion` is the last one that the server confirmed
 * - `changedFields`: what differs from the report as first submitted or as last read from the server
 * - `revision`: the server's count of the report's edits; null until the server is known to hold it
 * - `original`: for an edit, the report before it
 * - `dropIfRefused`: it only tidies up after a discard, so a refusal is of no interest to its author
 * - `labels`: the names of the site and stages, which may be gone by the time the item is read
 */
export const FORMAT = 1;
export const MAX_ATTEMPTS = 5;

const EDITABLE_FIELDS = [
  ...['projectId', 'date', 'notes', 'weather', 'currency', 'progress', 'costs', 'photos'],
  ...['lat', 'lng', 'gpsAccuracyM'],
];
const GONE = 410;
const FRESH_START = { state: 'queued', attempts: 0, reason: null };

const photoIdsOf = (report) => (report.photos ?? []).map(({ id }) => id);

function blankItem({ intent, report, labels, order, revision = null }) {
  return {
    format: FORMAT,
    id: report.id,
    order,
    intent,
    report,
    labels,
    revision,
    version: 1,
    sentVersion: 0,
    changedFields: [],
    original: intent === 'edit' ? report : null,
    dropIfRefused: false,
    unsentPhotoIds: [],
    localPhotoIds: [],
    lostPhotoCount: 0,
    lockedStageIds: [],
    notices: [],
    syncedAt: null,
    ...FRESH_START,
  };
}

export function newItem({ report, labels, order }) {
  const photoIds = photoIdsOf(report);
  return {
    ...blankItem({ intent: 'create', report, labels, order }),
    unsentPhotoIds: photoIds,
    localPhotoIds: photoIds,
  };
}

/** The starting point for changing a report that is on the server and has no unsent work. */
export function itemOfStored({ report, revision, labels, order }) {
  return { ...blankItem({ intent: 'edit', report, labels, order, revision }), sentVersion: 1 };
}

/** The editable fields of `report` that differ from those of `before`. */
export function changesFrom(before, report) {
  const differs = (field) => JSON.stringify(report[field]) !== JSON.stringify(before[field]);
  return Object.fromEntries(EDITABLE_FIELDS.filter(differs).map((field) => [field, report[field]]));
}

export function edited(item, changes, labels = item.labels) {
  const report = { ...item.report, ...changes };
  const differing = Object.keys(changesFrom(item.report, report));
  const kept = photoIdsOf(report);
  const added = kept.filter((id) => !photoIdsOf(item.report).includes(id));
  return {
    ...item,
    ...FRESH_START,
    report,
    labels,
    dropIfRefused: false,
    version: item.version + 1,
    changedFields: [...new Set([...item.changedFields, ...differing])],
    unsentPhotoIds: [...item.unsentPhotoIds.filter((id) => kept.includes(id)), ...added],
    localPhotoIds: [...item.localPhotoIds, ...added],
  };
}

/** The server will never take this report's id again: it, or its project, was deleted there. */
export const isGone = (item) =>
  item.state === 'refused' && (item.reason.status === GONE || (item.reason.status === 404 && isStored(item)));

export const isStored = (item) => item.revision !== null;

/** Starts a report that is gone from the server over again, under a new id. */
export function reborn(item, reportId) {
  return {
    ...item,
    intent: 'create',
    report: { ...item.report, id: reportId },
    revision: null,
    changedFields: [],
    unsentPhotoIds: photoIdsOf(item.report),
  };
}

/** Even a report with no answer yet may have arrived, so the server always hears of the deletion. */
export function deleted(item) {
  return {
    ...item,
    ...FRESH_START,
    intent: 'delete',
    version: item.version + 1,
    unsentPhotoIds: [],
    dropIfRefused: item.state === 'refused' && !isStored(item),
  };
}

/** The item once its author gives up its unsent work, or null if the server need not hear of that. */
export function discarded(item) {
  if (!isUnsent(item) || isGone(item) || item.intent === 'delete') return null;
  if (item.intent === 'create') return deleted(item);
  if (item.state === 'refused' && nextStep(item) === 'update') return null;
  // The edit may have arrived with its answer lost, so it is undone by another.
  return { ...edited(item, item.original), dropIfRefused: true };
}

export function withPhotoSent(item, photoId) {
  return { ...item, attempts: 0, unsentPhotoIds: item.unsentPhotoIds.filter((id) => id !== photoId) };
}

export function withPhotoLost(item, photoId) {
  if (!item.unsentPhotoIds.includes(photoId)) return item;
  const photos = item.report.photos.filter(({ id }) => id !== photoId);
  return { ...edited(item, { photos }), lostPhotoCount: item.lostPhotoCount + 1 };
}

/**
 * An edit that crossed a stage's finalizing gives up its changes to that stage, so that the rest can go. If it
 * has none, its date was the trouble. `stored` is the server's copy. Gives null when there is nothing to give up.
 */
export function withStageAsStored(item, stored, stageId) {
  const { progress, costs } = item.report;
  const onStage = (line) => line.stageId === stageId;
  const lockedCosts = stored.costs.filter(onStage);
  const isLocked = (line) => lockedCosts.some(({ id }) => id === line.id);
  const lines = {
    progress: [...progress.filter((line) => !onStage(line)), ...stored.progress.filter(onStage)],
    costs: [...costs.filter((line) => !isLocked(line)), ...lockedCosts],
  };
  const isFirstTry = !item.lockedStageIds.includes(stageId);
  if (!isFirstTry && item.report.date === stored.date) return null;
  return {
    ...edited(item, isFirstTry ? lines : { date: stored.date }),
    lockedStageIds: [...new Set([...item.lockedStageIds, stageId])],
  };
}

/** Takes in the server's copy of the report, which holds the author's changes up to `sentVersion`. */
export function withAnswer(item, stored, sentVersion) {
  const arrived = stored.photos.filter(({ uploadState }) => uploadState === 'done').map(({ id }) => id);
  return {
    ...item,
    attempts: 0,
    revision: stored.revision,
    sentVersion: Math.max(item.sentVersion, sentVersion),
    notices: stored.notices,
    unsentPhotoIds: item.unsentPhotoIds.filter((id) => !arrived.includes(id)),
  };
}

export function withFailure(item, { kind, status, code, field, details }) {
  const reason = { status, code, field, details };
  if (kind === 'refused') return { ...item, state: 'refused', reason };
  const attempts = item.attempts + 1;
  return { ...item, attempts, reason, state: attempts < MAX_ATTEMPTS ? 'queued' : 'failed' };
}

export const retried = (item) => (item.state === 'synced' ? item : { ...item, ...FRESH_START });

export const synced = (item, syncedAt) => ({
  ...item,
  ...FRESH_START,
  state: 'synced',
  syncedAt,
  localPhotoIds: [],
});

/** What a queued item needs next: `delete`, `create`, `update`, `photo` or `finish`. */
export function nextStep(item) {
  if (item.intent === 'delete') return 'delete';
  if (!isStored(item)) return 'create';
  if (item.sentVersion < item.version) return 'update';
  return item.unsentPhotoIds.length > 0 ? 'photo' : 'finish';
}

export const isUnsent = (item) => item.state !== 'synced';

/** It synced, but not whole, and its author has yet to read why. */
export const hasNews = (item) =>
  !isUnsent(item) && item.notices.length + item.lockedStageIds.length + item.lostPhotoCount > 0;

export const needsAuthor = (item) => hasNews(item) || item.state === 'failed' || item.state === 'refused';
