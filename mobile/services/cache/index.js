/** The signed-in user's read cache: kept on the device, and emptied of whatever they may no longer see. */
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { cacheFile } from '../device/cacheFile';
import { watchConnection } from '../device/network';
import { createStore } from '../store';
import { holdsOldFigures, projectOfQuery } from './queries';

/** Raise this when an answer's shape changes: an older copy is then dropped and fetched again. */
const CACHE_FORMAT = 1;
const UNUSED_FOR_MS = 60 * 24 * 3600 * 1000;

const wipes = createStore(null);

/** Calls `listener` on each wipe, for copies kept elsewhere, such as pictures. */
export const onCacheWiped = wipes.subscribe;

onlineManager.setEventListener(watchConnection);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

const isMe = ({ queryKey }) => queryKey[0] === '/me';
const isProjectList = ({ queryKey: [path, params, shape] }) =>
  path === '/projects' && shape === 'all' && Object.keys(params).length === 0;
const standingOf = (me) => `${me.company?.id} ${me.role}`;

function createGuardedClient() {
  let standing;

  function forgetOnNewStanding(me) {
    const before = standing;
    standing = standingOf(me);
    if (!before || before === standing) return;
    client.removeQueries({ predicate: (query) => !isMe(query) });
    wipes.set(null);
  }

  function forgetLostProjects(projects) {
    const kept = new Set(projects.map((project) => project.id));
    const isLost = (id) => id && !kept.has(id);
    client.resetQueries({ predicate: (query) => query.state.data && isLost(projectOfQuery(query)) });
  }

  const queryCache = new QueryCache({
    onSuccess: (data, query) => isProjectList(query) && forgetLostProjects(data),
    onError(error, query) {
      if (error.kind !== 'refused') return;
      query.setState({ data: undefined });
      if (error.status === 403 && !isMe(query)) client.invalidateQueries({ predicate: isMe });
    },
  });
  queryCache.subscribe(
    ({ query }) => isMe(query) && query.state.data && forgetOnNewStanding(query.state.data),
  );

  const client = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        // The device's word on being offline is only a hint, so a read always tries.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (count, error) => error.kind === 'busy' && count < 2,
        staleTime: 10_000,
        gcTime: Infinity,
      },
    },
  });
  return client;
}

const dehydrateOptions = {
  shouldDehydrateQuery: (query) =>
    query.state.data !== undefined &&
    !query.meta?.transient &&
    (query.isActive() || Date.now() - query.state.dataUpdatedAt < UNUSED_FOR_MS),
  serializeData: (data) =>
    data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data,
};

/** Opens the cache of one user on one server. Another's copy is never restored. */
export async function openCache({ server, userId }) {
  const queryClient = createGuardedClient();
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    throttleTime: 500,
    storage: {
      getItem: cacheFile.read,
      removeItem: cacheFile.remove,
      // Writes are throttled, so one may come due after the wipe.
      setItem: (_key, text) => isOpen && cacheFile.write(text),
    },
  });
  const options = { queryClient, persister, buster: `${CACHE_FORMAT} ${server} ${userId}` };

  // An unreadable copy has been removed by then, and the reads fetch it again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  queryClient.removeQueries({ predicate: holdsOldFigures });
  for (const query of queryClient.getQueryCache().getAll()) {
    query.setState({ status: 'success', fetchStatus: 'idle', error: null, isInvalidated: true });
  }
  const stopSaving = persistQueryClientSubscribe({ ...options, dehydrateOptions });

  return {
    queryClient,
    close() {
      isOpen = false;
      stopSaving();
      queryClient.clear();
    },
  };
}

export function wipeStoredCache() {
  wipes.set(null);
  return cacheFile.remove();
}
