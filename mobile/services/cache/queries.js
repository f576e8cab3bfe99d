/** How reads are keyed and fetched. A key is `[path, params, shape]`, so any layer can tell what it holds. */
import { LIMITS } from '#rules';

const TRANSIENT_MS = 60_000;

/** `transient` keeps a read (a search, a drill-down) out of the offline copy. */
const lifetime = (transient) => (transient ? { gcTime: TRANSIENT_MS, meta: { transient } } : {});

export const oneQuery = (api, path, params = {}, { transient, ...options } = {}) => ({
  queryKey: [path, params, 'one'],
  queryFn: () => api.get(path, { params }),
  ...lifetime(transient),
  ...options,
});

/** A whole list as one array, for lists that a screen needs complete. */
export const allQuery = (api, path, params = {}, options = {}) => ({
  ...oneQuery(api, path, params, options),
  queryKey: [path, params, 'all'],
  async queryFn() {
    const items = [];
    let cursor;
    do {
      const page = await api.get(path, { params: { ...params, limit: LIMITS.maxPageSize, cursor } });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  },
});

export const pagesQuery = (api, path, params = {}, options = {}) => ({
  ...oneQuery(api, path, params, options),
  queryKey: [path, params, 'pages'],
  queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

/** The project that a cached read belongs to, if it belongs to one. */
export function projectOfQuery({ queryKey: [path, params], state }) {
  return params?.projectId ?? path.match(/^\/projects\/([^/]+)/)?.[1] ?? state.data?.projectId;
}

/**
 * A dashboard, an Overview or invoices as release 1.0.0 stored it. These go on their own, since a new cache format would also
 * take the sites and stages that a phone needs to report offline.
 */
export function holdsOldFigures({ queryKey: [path], state: { data } }) {
  if (path === '/invoices') return data.pages.some(({ items }) => items.some(({ kind }) => !kind));
  return path === '/dashboard' ? !data.outlook : path.endsWith('/overview') && !data.pendingChanges;
}

/** Refreshes the reads that `predicate` picks, or all. */
export async function readAgain(queryClient, predicate) {
  const touched = new Set(queryClient.getQueryCache().findAll({ predicate }));
  // A first read still on its way may hold the state before the change, and invalidating would not restart it.
  await Promise.allSettled([...touched].map((query) => query.state.data === undefined && query.promise));
  await queryClient.invalidateQueries({ predicate: (query) => touched.has(query) });
}

/** Refreshes the reads at or under these paths. With `projectIds`, those of other projects are left alone. */
export function refresh(queryClient, paths, projectIds) {
  const isUnder = (path) => paths.some((start) => path === start || path.startsWith(`${start}/`));
  const isTouched = (projectId) => !projectId || !projectIds || projectIds.includes(projectId);
  return readAgain(queryClient, (query) => isUnder(query.queryKey[0]) && isTouched(projectOfQuery(query)));
}
