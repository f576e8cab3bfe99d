/** Reads each site's stages and recent reports while there is a signal, so that they open when there is none. */
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/context/session';
import { allQuery, pagesQuery } from '@/services/cache/queries';
import { useProjects } from '../reads';
import { reportListParams } from './reads';

const FRESH_FOR_MS = 5 * 60_000;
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
      return (
        !state?.data ||
        Date.now() - state.dataUpdatedAt > FRESH_FOR_MS ||
        (state.isInvalidated && isOwn(site))
      );
    };

    let isCurrent = true;
    // One at a time and stages first: the form needs them, and the outbox shares this link.
    async function fetchAll() {
      for (const site of sites) {
        const query = allQuery(api, '/stages', { projectId: site.id });
        if (isCurrent && isDue(query, site)) await queryClient.fetchQuery(query);
      }
      for (const site of sites) {
        const query = pagesQuery(api, '/reports', reportListParams(site.id));
        if (isCurrent && isDue(query, site)) await queryClient.fetchInfiniteQuery(query);
      }
    }
    // It starts again when the list of projects is next read.
    fetchAll().catch(() => {});
    return () => void (isCurrent = false);
  }, [api, userId, seesAll, queryClient, projects, dataUpdatedAt]);
}
