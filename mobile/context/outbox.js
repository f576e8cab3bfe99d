/** The signed-in user's outbox, for the screens. */
import { useQueryClient } from '@tanstack/react-query';
import { shallowEqual, useSelector } from '@xstate/react';
import { createContext, use, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { projectOfQuery, readAgain } from '@/services/cache/queries';
import { recordError } from '@/services/crashLog';
import { scheduleBackgroundSync } from '@/services/device/backgroundSync';
import { outboxOf } from '@/services/outbox/device';
import { isOnlyResending, isUnsent, needsAuthor } from '@/services/outbox/items';
import { syncingIdOf } from '@/services/outbox/machine';
import { showToast } from '@/services/toast';
import { useSession } from './session';

const REFRESH_PAUSE_MS = 300;

const OutboxContext = createContext(null);

/** Reads again what an answer may have changed, also where no socket gets through to say so. */
function refreshAfterSending(outbox, queryClient) {
  let timer;
  let projectIds = [];
  function refreshNow() {
    const touched = [undefined, ...projectIds];
    projectIds = [];
    readAgain(queryClient, (query) => touched.includes(projectOfQuery(query)));
  }
  const subscription = outbox.actor.on('answered', ({ item }) => {
    projectIds.push(item?.record.projectId, item?.original?.projectId);
    clearTimeout(timer);
    // A report's photos come in a row. A cost has just left the queue, and its row should follow at once.
    timer = setTimeout(refreshNow, item?.kind === 'report' ? REFRESH_PAUSE_MS : 0);
  });
  return () => {
    clearTimeout(timer);
    subscription.unsubscribe();
  };
}

function useRestoreToast(outbox) {
  const { t } = useTranslation();
  const isResending = useSelector(outbox.actor, ({ context }) => context.items.some(isOnlyResending));
  const tell = useEffectEvent(() => showToast({ text: t('outbox.restored') }));
  useEffect(() => {
    if (isResending) tell();
  }, [isResending]);
}

/** Goes inside SessionProvider, once there is a sign-in. A user who has lost their company keeps their outbox. */
export function OutboxProvider({ children }) {
  const { server, token, userId, company, can } = useSession();
  const queryClient = useQueryClient();
  const outbox = useMemo(() => outboxOf({ server, token, userId }), [server, token, userId]);
  const isFieldWorker = Boolean(company) && !can('seeMoney');

  useRestoreToast(outbox);
  useEffect(() => {
    if (isFieldWorker) outbox.dropSentCosts().catch((error) => recordError(error, 'outbox'));
  }, [outbox, isFieldWorker]);
  useEffect(() => refreshAfterSending(outbox, queryClient), [outbox, queryClient]);
  useEffect(() => {
    scheduleBackgroundSync();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && outbox.retry());
    return () => subscription.remove();
  }, [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export const useOutbox = () => use(OutboxContext);

const useOutboxValue = (select) => useSelector(useOutbox().actor, select);

export const useOutboxItems = () =>
  useSelector(useOutbox().actor, ({ context }) => context.items, shallowEqual);

/** The item that holds a record's unsent or lately synced work. A record that was started over has two ids. */
export const useOutboxItem = (recordId) =>
  useOutboxValue(({ context }) => context.items.find(({ id, record }) => [id, record.id].includes(recordId)));

/** Whether the stored items have been read yet. */
export const useOutboxIsOpen = () => useOutboxValue((snapshot) => !snapshot.matches('opening'));

export const useUnsentCount = () => useOutboxValue(({ context }) => context.items.filter(isUnsent).length);

/** How many items wait for their author: those that are stuck, and those that synced with news. */
export const useTroubleCount = () =>
  useOutboxValue(({ context }) => context.items.filter(needsAuthor).length);

/** An item's state as its author sees it: its `state`, or `syncing` while a request is on its way. */
export const useSyncState = (item) =>
  useOutboxValue((snapshot) =>
    item?.state === 'queued' && syncingIdOf(snapshot) === item.id ? 'syncing' : item?.state,
  );
