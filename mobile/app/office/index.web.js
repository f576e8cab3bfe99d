/** The office's screens by name. A browser loads them when one is first opened, which keeps the first load small. */
import memoize from 'lodash/memoize.js';
import { createElement, useEffect, useSyncExternalStore } from 'react';
import { ReadState } from '@/components/States';
import { useSession } from '@/context/session';
import { RequestFailure } from '@/services/http';
import { createStore } from '@/services/store';

const AHEAD_AFTER_MS = 5_000;

const loading = createStore({});

const load = () =>
  import('./screens').then(
    (data) => loading.set({ data }),
    () => loading.set({ error: new RequestFailure('offline') }),
  );

export const officeScreen = memoize((name) => {
  return function OfficeScreen(props) {
    const read = useSyncExternalStore(loading.subscribe, loading.get);
    useEffect(() => {
      if (!loading.get().data) load();
    }, []);
    return (
      <ReadState read={{ ...read, refetch: load }}>
        {(screens) => createElement(screens[name], props)}
      </ReadState>
    );
  };
});

/** On a plain address there is no offline copy of the app, so a manager gets them before the signal can go. */
export function OfficeAhead() {
  const isOffice = useSession().can('seeMoney');
  useEffect(() => {
    const timer = isOffice && setTimeout(load, AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isOffice]);
  return null;
}
