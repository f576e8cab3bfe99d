/** The signed-in user: their connection to the server, their cache, and their company and role. */
import { QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { can } from '#rules';
import { sendUnsentLanguage } from '@/services/accountLanguage';
import { openCache, wipeStoredCache } from '@/services/cache';
import { oneQuery } from '@/services/cache/queries';
import { setCrashUser } from '@/services/crashLog';
import { whenStarted } from '@/services/device/start';
import { followChanges } from '@/services/live';
import { draftsOf } from '@/services/outbox/device';
import { clientFor, sessionStore } from '@/services/session';
import { keepTellingSignOuts } from '@/services/signOut';
import { createStore } from '@/services/store';
import { FormatProvider } from './format';

const SessionContext = createContext(null);
const DraftsAtStart = createContext(null);

/**
 * Always `api` and what `sessionStore` holds. With a sign-in also `meRead` (the query behind the rest),
 * and once that has answered `user`, `company`, `role` and `can(verb)`.
 */
export const useSession = () => use(SessionContext);

/** The stored drafts while the first screen is being drawn, so that it can be the report form. Null from then on. */
export const useDraftsAtStart = () => use(DraftsAtStart).get();

export function SessionProvider({ children }) {
  const stored = useSyncExternalStore(sessionStore.subscribe, sessionStore.get);
  const connection = useMemo(() => ({ ...stored, api: clientFor(stored) }), [stored]);
  const Provider = stored.token ? WithCache : SignedOut;

  useEffect(() => keepTellingSignOuts(), []);
  useEffect(() => {
    setCrashUser(stored.userId);
  }, [stored.userId]);

  return (
    <Provider key={stored.token} connection={connection}>
      {children}
    </Provider>
  );
}

function SignedOut({ connection, children }) {
  useEffect(() => {
    wipeStoredCache();
  }, []);

  return (
    <SessionContext value={connection}>
      <FormatProvider>{children}</FormatProvider>
    </SessionContext>
  );
}

function WithCache({ connection, children }) {
  const [cache, setCache] = useState(null);
  const [drafts] = useState(() => createStore(null));

  useEffect(() => {
    const opening = openCache(connection);
    // If they can't be read now, the form tries again and reports why.
    const reading = draftsOf(connection).then(drafts.set, () => {});
    reading.then(() => opening).then(setCache);
    return () => void opening.then(({ close }) => close());
  }, [connection, drafts]);
  // A screen that opens later must read them anew.
  useEffect(() => drafts.set(null), [cache, drafts]);

  return (
    cache && (
      <QueryClientProvider client={cache.queryClient}>
        <DraftsAtStart value={drafts}>
          <SignedIn connection={connection}>{children}</SignedIn>
        </DraftsAtStart>
      </QueryClientProvider>
    )
  );
}

function SignedIn({ connection, children }) {
  const queryClient = useQueryClient();
  const { data: me, dataUpdatedAt, error, refetch } = useQuery(oneQuery(connection.api, '/me'));

  useEffect(() => {
    const following = whenStarted().then(() => followChanges(connection, queryClient));
    return () => void following.then((stop) => stop());
  }, [connection, queryClient]);
  // The account is read again whenever the server comes back within reach.
  useEffect(() => {
    sendUnsentLanguage(connection);
  }, [connection, dataUpdatedAt]);

  const session = useMemo(
    () => ({
      ...connection,
      ...me,
      meRead: { data: me, error, refetch },
      can: (verb) => can(me?.role, verb),
    }),
    [connection, me, error, refetch],
  );
  return (
    <SessionContext value={session}>
      <FormatProvider currency={me?.company?.currency}>{children}</FormatProvider>
    </SessionContext>
  );
}
