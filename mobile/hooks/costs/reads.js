/** Reads of costs. A `filter` may hold `projectId`, `stageId`, `month`, `category`, `kind` and `q`. */
import { keepPreviousData } from '@tanstack/react-query';
import { LIMITS } from '#rules';
import { usePages, useRead } from '../reads';
import { useDebounced } from '../useDebounced';

const givenFilters = (filter) => Object.fromEntries(Object.entries(filter).filter(([, value]) => value));

/** A paged read, with the `total` of all that the filter holds. Only a project's whole lists are kept for offline. */
export function useCosts(filter, options) {
  const { q, stageId, month, category } = filter;
  const transient = Boolean(q || stageId || month || category);
  const read = usePages('/costs', givenFilters(filter), {
    transient,
    placeholderData: keepPreviousData,
    ...options,
  });
  return { ...read, total: read.data?.pages[0].total };
}

export const fetchCosts = (api, filter) =>
  api.get('/costs', { params: { ...givenFilters(filter), limit: LIMITS.maxPageSize } });

export const csvPathOf = (filter) => `/costs.csv?${new URLSearchParams(givenFilters(filter))}`;

export const useCostMonths = (projectId) =>
  useRead('/costs/months', givenFilters({ projectId })).data?.items ?? [];

export const useLastCrew = (projectId, before) =>
  useRead('/timesheets/last-crew', { projectId, before }, { enabled: Boolean(before) }).data;

/** The `suppliers` or `workers` that match what is typed, the latest first. */
export function useRememberedNames(list, typed, enabled) {
  const q = useDebounced(typed.trim().slice(0, LIMITS.nameLength), 150);
  const options = { enabled, transient: Boolean(q), placeholderData: keepPreviousData };
  return useRead(`/${list}`, givenFilters({ q }), options).data?.items ?? [];
}
