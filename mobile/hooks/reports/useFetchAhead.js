/** Reads each site's stages, recent progress, last crew and reports while there is a signal, for when there is none. */
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/context/session';
import { allQuery } from '@/services/cache/queries';
import { crewListQuery, siteHoursQuery } from '../crew/reads';
import { orderListOf, stageListOf, useProjects } from '../reads';
import { progressQuery, reportsQuery } from './reads';

/** A site of one's own that has changed is read again, but no more often than this: the outbox shares the link. */
const ROUND_MS = 60_000;
const FRESH_FOR_MS = 30 * 60_000;
/** A manager sees every site in the firm. Beyond their own, this many are kept. */
const OTHER_SITES = 25;

export function useFetchAhead() {
  const { api, userId, can } = useSession();
  const queryClient = useQueryClient();
  const { items: projects, dataUpdatedAt } = useProjects();
  const seesAll = can('seeAllProjects');

  useEffect(() => {
    const isOwn = (project) => !seesAll || project.assignedUserIds.includes(userId);
    const active = projects.filter(({ status }) => status === 'active');
    const sites = [...active.filter(isOwn), ...active.filter((site) => !isOwn(site)).slice(0, OTHER_SITES)];
    const isDue = ({ queryKey }, site) => {
      const state = queryClient.getQueryState(queryKey);
      const keepsFor = state?.isInvalidated && isOwn(site) ? ROUND_MS : FRESH_FOR_MS;
      return !state?.data || Math.abs(Date.now() - state.dataUpdatedAt) > keepsFor;
    };

    let isCurrent = true;
    // One at a time, and stages first, because the form needs them.
    async function fetchAll() {
      for (const site of sites) {
        const queries = [allQuery(api, ...stageListOf(site.id)), progressQuery(api, site.id)];
        // As a pair, because a history that is older than its stages is of little use.
        if (!queries.some((query) => isDue(query, site))) continue;
        for (const query of queries) if (isCurrent) await queryClient.fetchQuery(query);
      }
      for (const site of sites) {
        for (const query of [siteHoursQuery(api, site.id), crewListQuery(api)])
          if (isCurrent && isDue(query, site)) await queryClient.fetchQuery(query);
      }
      // With no signal, a bill would otherwise miss its order and count on top of it.
      for (const site of sites) {
        const stages = queryClient.getQueryData(allQuery(api, ...stageListOf(site.id)).queryKey) ?? [];
        const query = allQuery(api, ...orderListOf(site.id));
        const hasOrders = stages.some(({ committed }) => Number(committed) > 0);
        if (isCurrent && hasOrders && isDue(query, site)) await queryClient.fetchQuery(query);
      }
      for (const site of sites) {
        const query = reportsQuery(api, site.id);
        if (isCurrent && isDue(query, site)) await queryClient.fetchInfiniteQuery(query);
      }
    }
    // A round that fails is made up for by the next.
    const startRound = () => fetchAll().catch(() => {});
    const timer = setInterval(startRound, ROUND_MS);
    startRound();
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [api, userId, seesAll, queryClient, projects, dataUpdatedAt]);
}
