/** Stages and reports as their reader should see them: the server's, with the outbox's unsent work on top. */
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { LIMITS } from '#rules';
import { useOutbox, useOutboxIsOpen, useOutboxItem, useOutboxItems } from '@/context/outbox';
import { useSession } from '@/context/session';
import { oneQuery, pagesQuery } from '@/services/cache/queries';
import { recordError } from '@/services/crashLog';
import { holdsFile, isStored, isUnsent } from '@/services/outbox/items';
import { stagesAt } from '@/services/outbox/progress';
import { isAheadOf, reportOfItem, withQueuedReports } from '@/services/outbox/views';
import { usePages, useProjects, useRead, useStages } from '../reads';

const reportListOf = (projectId) => ['/reports', { projectId, limit: 20 }];

export const reportsQuery = (api, projectId) => pagesQuery(api, ...reportListOf(projectId));

export const progressQuery = (api, projectId) => oneQuery(api, '/progress', { projectId });

const useAnswer = ({ data, dataUpdatedAt }) =>
  useMemo(() => ({ data, dataUpdatedAt }), [data, dataUpdatedAt]);

/**
 * Like `useStages`, with each stage as `stagesAt` gives it: at a report's place, or else as it stands in the end. A
 * day that the recent history does not reach is asked of the server, and `isLookingUp` says so meanwhile.
 */
export function useStagesWithQueued(projectId, { date, createdAt, id } = {}) {
  const read = useStages(projectId);
  const queued = useOutboxItems();
  const stages = useAnswer(read);
  const recentRead = useQuery({ ...progressQuery(useSession().api, projectId), enabled: Boolean(projectId) });
  const recent = useAnswer(recentRead);
  const settle = useCallback(
    (...histories) => stages.data && stagesAt({ date, createdAt, id }, { stages, histories, items: queued }),
    [date, createdAt, id, stages, queued],
  );
  const fromRecent = useMemo(() => settle(recent), [settle, recent]);

  const isBeyond = Boolean(
    recent.data && date >= LIMITS.firstDay && fromRecent?.some(({ startPct }) => startPct === null),
  );
  const aroundRead = useRead(
    '/progress',
    { projectId, date: date ?? null },
    { enabled: isBeyond, transient: true },
  );
  const around = useAnswer(aroundRead);
  const data = useMemo(
    () => (isBeyond ? settle(recent, around) : fromRecent),
    [isBeyond, settle, recent, around, fromRecent],
  );
  return {
    ...read,
    data,
    items: data ?? read.items,
    isLookingUp: recentRead.isFetching || aroundRead.isFetching,
  };
}

export function useProjectReports(projectId) {
  const read = usePages(...reportListOf(projectId));
  const queued = useOutboxItems();
  const items = useMemo(
    () => withQueuedReports(read.items, queued, { projectId, readAt: read.dataUpdatedAt }),
    [read.items, read.dataUpdatedAt, queued, projectId],
  );
  return { ...read, items };
}

/** All sites' reports. `filter` may hold `q` and `problem`, and only the plain list is kept for offline. */
export function useCompanyReports(filter) {
  const options = { transient: Object.keys(filter).length > 0, placeholderData: keepPreviousData };
  return usePages('/reports', { ...filter, limit: 20 }, options);
}

export const reportPath = (id) => `/reports/${encodeURIComponent(id)}`;

/** A report from a cached list, so that one never opened before still opens offline. */
function listedReport(queryClient, reportId) {
  // Once the server has refused it, an older list must not bring it back.
  const asked = queryClient.getQueryCache().find({ queryKey: [reportPath(reportId)], exact: false });
  if (asked?.state.errorUpdateCount > 0) return {};
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: ['/reports'] })) {
    const data = state.data?.pages?.flatMap((page) => page.items).find(({ id }) => id === reportId);
    if (data) return { initialData: data, initialDataUpdatedAt: state.dataUpdatedAt, staleTime: 0 };
  }
  return {};
}

/** One report as `data`, with its outbox `item` if it has one, and its `siteName`. */
export function useReport(reportId) {
  const item = useOutboxItem(reportId);
  const isOpen = useOutboxIsOpen();
  const id = item?.record.id ?? reportId;
  const enabled = isOpen && (!item || isStored(item));
  const read = useRead(reportPath(id), {}, { enabled, ...listedReport(useQueryClient(), id) });
  const isOwnCopy =
    Boolean(item) &&
    (isUnsent(item) || (read.error?.kind !== 'refused' && isAheadOf(item, read.dataUpdatedAt)));
  const data = useMemo(
    () => (isOwnCopy ? reportOfItem(item, read.data) : read.data),
    [isOwnCopy, item, read.data],
  );
  const project = useProjects().items.find((each) => each.id === data?.projectId);
  return {
    ...read,
    data,
    error: isOwnCopy ? null : read.error,
    item,
    siteName: project?.name ?? data?.projectName ?? item?.labels.siteName,
  };
}

/** Photos as PhotoStrip takes them: from this device while it holds them, and otherwise from the server. */
export function usePhotoFiles(photos) {
  const { store } = useOutbox();
  const [local, setLocal] = useState({});
  const ids = photos.filter(({ uploadState }) => !uploadState).map(({ id }) => id);
  // The files may go once their report has synced, and must then be looked for again.
  const isQueued = useOutboxItems().some((item) => ids.some((id) => holdsFile(item, id)));
  const idList = ids.join();

  useEffect(() => {
    const open = async (id) => [
      id,
      { thumb: await store.files.open(id, 'thumb'), file: await store.files.open(id) },
    ];
    let isCurrent = true;
    Promise.all(idList.split(',').filter(Boolean).map(open)).then(
      (entries) => isCurrent && setLocal(Object.fromEntries(entries)),
      (error) => recordError(error, 'photos'),
    );
    return () => void (isCurrent = false);
  }, [store, idList, isQueued]);

  return photos.map(({ id, uploadState }) => {
    const isOnServer = uploadState ? uploadState === 'done' : local[id]?.file === null;
    return {
      id,
      ...(isOnServer ? { thumb: { path: `/media/${id}/thumb` }, file: { path: `/media/${id}` } } : local[id]),
    };
  });
}
