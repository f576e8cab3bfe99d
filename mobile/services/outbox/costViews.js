/** Which of the outbox's items a project's list of costs shows, and which of its rows they stand for. */
import { idsOf, isOnlyResending, isUnsent, needsAuthor } from './items.js';

export const isAhead = (item) => isUnsent(item) && item.requests.length > 0 && !isOnlyResending(item);

const isOf = ({ record, original }, projectId) => [record.projectId, original?.projectId].includes(projectId);

/** The items of these kinds that the server's list does not show as they stand, or that need their author. */
export const queuedCostsOf = (items, { projectId, kinds }) =>
  items
    .filter((item) => kinds.includes(item.kind) && isOf(item, projectId))
    .filter((item) => isAhead(item) || needsAuthor(item))
    .reverse();

const rowIdsOf = ({ record: { id, costLineId, workers = [], replaces = [] } }) => [
  id,
  costLineId,
  ...idsOf(workers),
  ...replaces,
];

/** The server's rows, less those that a queued item will change. Nothing shows twice, or is edited from a stale copy. */
export function withoutQueued(rows, queued) {
  const hiddenIds = new Set(queued.filter(isAhead).flatMap(rowIdsOf));
  return hiddenIds.size === 0 ? rows : rows.filter(({ id }) => !hiddenIds.has(id));
}
