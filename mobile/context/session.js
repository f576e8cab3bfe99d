/** The signed-in user: their connection to the server, their cache, and their company and role. */
import { QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { can } from '#rules';
import { sendUnsentLanguage } from '@/services/accountLanguage';
import { openCache, wipeStoredCache } from '@/services/cache';
import { oneQuery } from '@/services/cache/queries';
import { setCrashUser } from '@/services/crashLog';
import { followChanges } from '@/services/live';
import { clientFor, sessionStore } from '@/services/session';
import { keepTellingSignOuts } from '@/services/signOut';
import { FormatProvider } from './format';

const SessionContext = createContext(null);

/**
 * Always `api` and what `sessionStore` holds. With a sign-in also `meRead` (the query behind the rest),
 * and once that has answered `user`, `company`, `role` and `can(verb)`.
 */
export const useSession = () => use(SessionContext);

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

  useEffect(() => {
    const opening = openCache(connection);
    opening.then(setCache);
    return () => void opening.then(({ close }) => close());
  }, [connection]);

  return (
    cache && (
      <QueryClientProvider client={cache.queryClient}>
        <SignedIn connection={connection}>{children}</SignedIn>
      </QueryClientProvider>
    )
  );
}

function SignedIn({ connection, children }) {
  const queryClient = useQueryClient();
  const { data: me, dataUpdatedAt, error, refetch } = useQuery(oneQuery(connection.api, '/me'));

  useEffect(() => followChanges(connection, queryClient), [connection, queryClient]);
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
