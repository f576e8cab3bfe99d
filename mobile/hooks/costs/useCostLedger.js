/** The ledger under a filter of `projectId`, `stageId`, `month`, `category`, `kind` and `q`, page by page. */
import { keepPreviousData } from '@tanstack/react-query';
import { usePages } from '../reads';

export const givenFilters = (filter) =>
  Object.fromEntries(Object.entries(filter).filter(([, value]) => value));

/** A paged read, with the `total` of all that the filter holds. Only a project's whole lists are kept for offline. */
export function useCostLedger(filter, options) {
  const { q, stageId, month, category } = filter;
  const transient = Boolean(q || stageId || month || category);
  const read = usePages('/costs', givenFilters(filter), {
    transient,
    placeholderData: keepPreviousData,
    ...options,
  });
  return { ...read, total: read.data?.pages[0].total };
}
