/** Opens an item that release 1.0.0 stored. It kept a report whole, with the names of the fields that had changed. */
import pick from 'lodash/pick.js';
import { createRequest, DELETE_REQUEST, FRESH_START, itemOfStored } from './items.js';
import { report as reportKind } from './kinds/report.js';

function editBody({ report, original, changedFields, version, sentVersion, localPhotoIds }) {
  // With one change since the server's copy, the two show which lines were touched. Of several, some may have arrived.
  const isOnlyChange = version === sentVersion + 1 && (sentVersion === 1 || localPhotoIds.length === 0);
  if (original && isOnlyChange) return reportKind.editOf(original, report);
  const fields = changedFields.flatMap(
    (field) => ({ costs: ['costs', 'currency'], lat: ['lat', 'lng'], lng: ['lat', 'lng'] })[field] ?? field,
  );
  return fields.length > 0 ? pick(report, fields) : null;
}

function requestsOf(old, editId) {
  if (old.state === 'synced') return [];
  const isDeletion = old.intent === 'delete';
  // That release undid a discarded edit with another, which would now undo a colleague's work.
  const isDiscarded = old.dropIfRefused && !isDeletion;
  const body = !isDiscarded && old.sentVersion < old.version && editBody(old);
  return [
    isDeletion && { ...DELETE_REQUEST, isTidying: old.dropIfRefused },
    old.revision === null && createRequest(old.report),
    body && { id: editId, type: 'edit', body },
  ].filter(Boolean);
}

export function fromFormatOne(old, editId) {
  const { id, order, intent, report: record, labels, state, attempts, reason } = old;
  // A refused deletion or photo no longer counts against the report, so they are tried again.
  const isReconsidered = state === 'refused' && (intent === 'delete' || reason.status === 413);
  return {
    ...itemOfStored({ kind: 'report', record, revision: old.revision, labels, order }),
    id,
    intent,
    ...(isReconsidered ? FRESH_START : { state, attempts, reason }),
    original: old.original,
    isStored: old.revision !== null,
    version: old.version,
    requests: requestsOf(old, editId),
    fileIds: old.localPhotoIds,
    unsentFileIds: old.unsentPhotoIds,
    notices: old.notices,
    news: [
      ...old.lockedStageIds.map((stageId) => ({ code: 'edit_dropped', stageId })),
      ...Array.from({ length: old.lostPhotoCount }, () => ({ code: 'file_lost' })),
    ],
    syncedAt: old.syncedAt,
  };
}
