/**
 * An outbox item is all the unsent work on one record. These are its author's changes to it, as pure functions.
 *
 * - `intent`: `create` a record, `edit` one that had synced, or `delete` one
 * - `state`: `queued`, `synced`, `failed`, `refused`, `asking` (a question waits) or `incomplete` (a file was refused)
 * - `record`: as it will stand once all is sent; `original`: as it stood before, if it had synced
 * - `labels`: the names of its site and stages, which may be gone by the time the item is read
 * - `requests`: what the server has yet to answer, each `{ id, type, body }`. Any may have arrived with its answer
 *   lost, so a later change is a further request, and never alters an earlier one
 * - `answered`: those that it has answered, until they are put with the sent work
 * - `withdrawnIds`: edits that were given up. The next one names them, so that a late copy cannot undo it
 * - `version` counts the changes to `requests` that no answer caused
 * - `fileIds`: its files on this device; `isUnconfirmed`: one went up since the server last showed the record
 * - `notices` are the server's and `news` is the outbox's own, on what did not go as the author meant
 */
import { editsAmong, withEdits, withoutEdits } from './edits.js';
import { fileIdsOf, kindOf } from './kinds/index.js';

export const FORMAT = 2;
export const MAX_ATTEMPTS = 5;
export const FRESH_START = { state: 'queued', attempts: 0, reason: null };

const GONE = 410;

export const union = (...lists) => [...new Set(lists.flat())];
export const idsOf = (list) => list.map(({ id }) => id);

export const createRequest = (body) => ({ id: 'create', type: 'create', body });
export const DELETE_REQUEST = { id: 'delete', type: 'delete' };

/** The starting point for changing a record that is on the server and has no unsent work. */
export function itemOfStored({ kind, record, revision = null, labels, order }) {
  return {
    format: FORMAT,
    kind,
    id: record.id,
    order,
    intent: 'edit',
    record,
    original: record,
    labels,
    isStored: true,
    revision,
    version: 1,
    requests: [],
    answered: [],
    withdrawnIds: [],
    fileIds: [],
    unsentFileIds: [],
    refusedFiles: [],
    isUnconfirmed: false,
    isInsisted: false,
    isResent: false,
    notices: [],
    news: [],
    syncedAt: null,
    ...FRESH_START,
  };
}

export function newItem(given) {
  const fileIds = fileIdsOf(given);
  return {
    ...itemOfStored(given),
    intent: 'create',
    original: null,
    isStored: false,
    revision: null,
    requests: [createRequest(given.record)],
    fileIds,
    unsentFileIds: fileIds,
  };
}

/** Sets `record`. A file that it no longer lists need not be sent. */
export function withRecord(item, record) {
  const listed = fileIdsOf(item, record);
  // An edit that is sent again may yield to a later one, whose file is then listed after all.
  const mayComeBack = item.requests.some(({ isResent }) => isResent);
  return {
    ...item,
    record,
    unsentFileIds: item.unsentFileIds.filter((id) => mayComeBack || listed.includes(id)),
    refusedFiles: item.refusedFiles.filter(({ id }) => listed.includes(id)),
  };
}

export const changed = (item, changes) => ({
  ...item,
  ...FRESH_START,
  version: item.version + 1,
  ...changes,
});

/** `seen` is the record as the author saw it before making `changes`, so that only those are sent. */
export function edited(item, { seen, changes, labels, editId }) {
  const body = kindOf(item).editOf(seen, changes);
  const added = body ? [{ id: editId, type: 'edit', body }] : [];
  const next = withRecord(item, withEdits(item.record, added));
  const knownFileIds = union(fileIdsOf(item), fileIdsOf(item, seen));
  const newFileIds = fileIdsOf(next).filter((id) => !knownFileIds.includes(id));
  // What was refused when it was sent again is now the author's own correction.
  const earlier = item.state === 'refused' ? item.requests.map(asFresh) : item.requests;
  return changed(next, {
    labels: { ...item.labels, ...labels },
    requests: [...earlier, ...added],
    isInsisted: false,
    fileIds: union(item.fileIds, newFileIds),
    unsentFileIds: union(next.unsentFileIds, newFileIds),
  });
}

export const asFresh = ({ isResent: _, ...request }) => request;

export function withoutFiles(item, fileIds, editId) {
  const changes = kindOf(item).withoutFiles(item.record, fileIds);
  return edited(item, { seen: item.record, changes, editId });
}

/** The server will never take a deleted record's id again, so the record starts over under a new one. */
export function underNewId(item, recordId) {
  const { id, version, fileIds } = item;
  const fresh = newItem({ ...item, record: { ...item.record, id: recordId } });
  return { ...fresh, id, version, fileIds: union(fileIds, fresh.fileIds) };
}

/**
 * Even a record with no answer yet may have arrived, so the server always hears of the deletion. The other requests
 * stay behind it, for the case that it is not made.
 */
export function deleted(item) {
  if (item.intent === 'delete') return item;
  const isTidying = item.state === 'refused' && !item.isStored;
  return changed(item, { intent: 'delete', requests: [{ ...DELETE_REQUEST, isTidying }, ...item.requests] });
}

/** The item without its author's unsent edits. A file that an edit which did arrive still owes is taken off again. */
export function withEditsDiscarded(item, editId) {
  const edits = editsAmong(item.requests).filter(({ isResent }) => !isResent);
  const rest = changed(withRecord(item, withoutEdits(item.record, edits)), {
    requests: item.requests.filter((request) => !edits.includes(request)),
    withdrawnIds: union(item.withdrawnIds, idsOf(edits)),
  });
  const owed = item.isResent ? [] : [...rest.unsentFileIds, ...idsOf(rest.refusedFiles)];
  return owed.length > 0 ? withoutFiles(rest, owed, editId) : rest;
}

export function retried(item) {
  if (!isUnsent(item)) return item;
  const unsentFileIds = union(item.unsentFileIds, idsOf(item.refusedFiles));
  return { ...item, ...FRESH_START, unsentFileIds, refusedFiles: [] };
}

/** The author has answered the server's question: it is to be saved all the same. */
export const insisted = (item) => changed(item, { isInsisted: true });

/** What a queued item needs next: `delete`, `create`, `edit`, `file`, `confirm` or `finish`. */
export function nextStep(item) {
  const [request] = item.requests;
  if (request) return request.type === 'edit' && kindOf(item).partsOf ? 'create' : request.type;
  if (item.unsentFileIds.length > 0) return 'file';
  return item.isUnconfirmed ? 'confirm' : 'finish';
}

export const isStored = (item) => item.isStored;

export const isUnsent = (item) => item.state !== 'synced';

export const holdsFile = (item, fileId) => item.fileIds.includes(fileId);

/** A 404 that names a field is about what the record points to, such as the site that it is moving to. */
export const saysGone = (item, { status, field }) =>
  status === GONE || (status === 404 && !field && item.isStored);

/** The record, or its project, was deleted on the server. */
export const isGone = (item) => item.state === 'refused' && saysGone(item, item.reason);

/** A restore took its record, which another device has yet to send again. */
export const awaitsRecord = (item) => item.reason?.code === 'record_awaited';

/** It only sends again what had synced before a restore, and needs nothing from its author. */
export const isOnlyResending = (item) =>
  item.isResent &&
  item.state === 'queued' &&
  !awaitsRecord(item) &&
  item.requests.every((each) => each.isResent);

/** It synced, but not as its author meant, and they have yet to read why. */
export const hasNews = (item) => !isUnsent(item) && item.notices.length + item.news.length > 0;

export const needsAuthor = (item) => hasNews(item) || !['queued', 'synced'].includes(item.state);
