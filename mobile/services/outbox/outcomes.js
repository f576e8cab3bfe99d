/** What the server's answers and refusals do to an item, as pure functions. */
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { editsAmong, isWhole, withEdits, withoutEdits } from './edits.js';
import {
  asFresh,
  changed,
  FRESH_START,
  idsOf,
  MAX_ATTEMPTS,
  union,
  withoutFiles,
  withRecord,
} from './items.js';
import { kindOf } from './kinds/index.js';

const withNews = (item, ...news) => ({
  ...item,
  news: [...item.news, ...news.filter((each) => !item.news.some((told) => isEqual(told, each)))],
});

/** Takes in the server's copy of the record, with the requests that still wait laid over it. */
export function withCopy(item, stored) {
  const kind = kindOf(item);
  const known = { ...item, attempts: 0, reason: null, isStored: true, isUnconfirmed: false };
  if (kind.partsOf) return known;
  // After a restore, a record may list a file that the server has lost.
  const arrived = item.isResent ? [] : kind.arrivedFileIds(stored);
  // The time of writing stays by this device's clock, which is the one that it is compared with here.
  const record = { ...kind.recordOf(stored), createdAt: item.record.createdAt };
  return withRecord(
    {
      ...known,
      revision: stored.revision ?? null,
      labels: kind.labelsOf(stored, item.labels),
      unsentFileIds: item.unsentFileIds.filter((id) => !arrived.includes(id)),
    },
    withEdits(record, item.requests),
  );
}

/** Moves requests from those that wait to those that are answered, with when and in which epoch. */
function withAnswered(item, requests, { epoch, time }) {
  const ids = idsOf(requests);
  const answered = requests.map((request) => ({ ...asFresh(request), epoch, answeredAt: time }));
  return {
    ...item,
    requests: item.requests.filter(({ id }) => !ids.includes(id)),
    answered: [...item.answered.filter(({ id }) => !ids.includes(id)), ...answered],
  };
}

/**
 * `sent` had the edits that it `supersedes` worked in. If the answer is to a repeat, an earlier body may be the one
 * that arrived, so they are still sent, and the server knows which it has.
 */
export function withCreated(item, { request, sent, answer }) {
  const { stored, isNew } = answer;
  const isAsSent = isNew || Boolean(kindOf(item).partsOf);
  const body = isAsSent ? sent : request.body;
  const included = item.requests
    .filter(({ id }) => isAsSent && sent.supersedes?.includes(id))
    .map((edit) => ({ editedAt: stored.createdAt, ...edit }));
  const create = { ...request, body: { ...body, ...(body.createdAt && { createdAt: stored.createdAt }) } };
  const notices = (request.isResent && !isNew ? item.notices : stored.notices) ?? [];
  return withCopy({ ...withAnswered(item, [create, ...included], answer), notices }, stored);
}

export function withEdited(item, { request, answer }) {
  if (!idsOf(item.requests).includes(request.id)) return item;
  const { editedAt, replaced = [], notices = [] } = answer.stored;
  const next = withCopy(withAnswered(item, [{ editedAt, ...request }], answer), answer.stored);
  if (request.isResent) return next;
  return withNews({ ...next, notices }, ...replaced.map((each) => ({ code: 'replaced', ...each })));
}

export function withDeleted(item, { request, answer }) {
  // The time is known to the second.
  const deletion = { editedAt: new Date(answer.time + 1000).toISOString(), ...request };
  const emptied = { requests: [], answered: [], unsentFileIds: [], refusedFiles: [], notices: [], news: [] };
  return withAnswered({ ...item, ...emptied, isUnconfirmed: false }, [deletion], answer);
}

/** The record is as valid as it was, so its other work goes on. */
export function withDeletionRefused(item, reason) {
  const rest = changed(item, {
    intent: item.original ? 'edit' : 'create',
    requests: item.requests.filter(({ type }) => type !== 'delete'),
  });
  return withNews(rest, { code: 'not_deleted', reason });
}

/** The first edit, cut down by its kind's rule to what the server may take. */
export function withSmallerEdit(item, { edit, news }) {
  const [request, ...later] = item.requests;
  return withNews({ ...item, requests: [{ ...request, body: edit }, ...later] }, news);
}

/**
 * A later edit may mend what a request was refused for. Gives the item with its requests made into one, or null when
 * there is nothing to join.
 */
export function withRequestsJoined(item, editId) {
  const { requests, record } = item;
  const [first] = requests;
  if (requests.length < 2) return null;
  if (first.type === 'create')
    return first.isResent ? changed(item, { requests: requests.map(asFresh) }) : null;
  if (requests.some(({ isResent }) => isResent)) return null;

  const fields = union(...requests.map(({ body: { before: _, ...after } }) => Object.keys(after)));
  const body = requests.some(isWhole)
    ? pick(record, fields)
    : kindOf(item).editOf(withoutEdits(record, requests), record);
  return changed(item, {
    requests: body ? [{ id: editId, type: 'edit', body }] : [],
    withdrawnIds: union(item.withdrawnIds, idsOf(editsAmong(requests))),
  });
}

const otherFileIds = (item, fileId) => item.unsentFileIds.filter((id) => id !== fileId);

export const withFileSent = (item, fileId) => ({
  ...item,
  attempts: 0,
  reason: null,
  unsentFileIds: otherFileIds(item, fileId),
  isUnconfirmed: item.isStored,
});

/** To the back, so that one bad file cannot keep the others from going. */
export const withFileLast = (item, fileId) => ({
  ...item,
  unsentFileIds: [...item.unsentFileIds].sort((a, b) => (a === fileId) - (b === fileId)),
});

export function withFileRefused(item, fileId, reason) {
  if (!item.unsentFileIds.includes(fileId)) return item;
  const refusedFiles = [...item.refusedFiles, { id: fileId, reason }];
  return { ...item, unsentFileIds: otherFileIds(item, fileId), refusedFiles };
}

export function withFileLost(item, fileId, editId) {
  if (!item.unsentFileIds.includes(fileId)) return item;
  return withNews(withoutFiles(item, [fileId], editId), { code: 'file_lost', fileId });
}

export const reasonOf = ({ status, code, field, details }) => ({ status, code, field, details });

export function withFailure(item, failure) {
  const reason = reasonOf(failure);
  if (failure.kind === 'refused')
    return { ...item, reason, state: kindOf(item).questions.includes(reason.code) ? 'asking' : 'refused' };
  const attempts = item.attempts + 1;
  return { ...item, attempts, reason, state: attempts < MAX_ATTEMPTS ? 'queued' : 'failed' };
}

export const awaitingRecord = (item, since) => ({
  ...item,
  attempts: 0,
  reason: { code: 'record_awaited', since },
});

export const incomplete = (item) => ({ ...item, ...FRESH_START, state: 'incomplete' });

/** What could not be put with the sent work stays with the item, so that a restore still finds it. */
export const synced = (item, { syncedAt, isKept }) => ({
  ...item,
  ...FRESH_START,
  ...(isKept && { answered: [], withdrawnIds: [], fileIds: [] }),
  state: 'synced',
  syncedAt,
});
