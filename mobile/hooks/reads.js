/** Reads. Each answers from the cache at once, offline too, and refreshes behind it. */
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '@/context/session';
import { allQuery, oneQuery, pagesQuery } from '@/services/cache/queries';

/** One answer, as `data`. */
export const useRead = (path, params, options) => useQuery(oneQuery(useSession().api, path, params, options));

/** A whole list, as `data` and as `items` (empty until it arrives). */
export function useAll(path, params, options) {
  const read = useQuery(allQuery(useSession().api, path, params, options));
  return { ...read, items: read.data ?? NONE };
}

/** A list that grows as it is scrolled: `items` so far, and `loadMore`. */
export function usePages(path, params, options) {
  const read = useInfiniteQuery(pagesQuery(useSession().api, path, params, options));
  const items = useMemo(() => read.data?.pages.flatMap((page) => page.items) ?? NONE, [read.data]);
  const loadMore = () => read.hasNextPage && !read.isFetching && read.fetchNextPage();
  return { ...read, items, loadMore };
}

const NONE = [];

export const useProjects = () => useAll('/projects');

export const stageListOf = (projectId) => ['/stages', { projectId }];

export const orderListOf = (projectId) => ['/commitments', { projectId }];

export const useStages = (projectId) => useAll(...stageListOf(projectId), { enabled: Boolean(projectId) });

/** A project from the list, so that one never opened before still opens offline. */
export function useProject(projectId) {
  const read = useProjects();
  const project = read.items.find(({ id }) => id === projectId);
  const isGone = !project && read.isSuccess && !read.isFetching;
  const code = useSession().can('seeAllProjects') ? 'not_found' : 'not_assigned';
  return { ...read, data: project, error: isGone ? { kind: 'refused', code } : read.error };
}
