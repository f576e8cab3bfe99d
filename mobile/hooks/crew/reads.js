/** The crew list, and who has worked on the sites. */
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useOutboxItems } from '@/context/outbox';
import { useSession } from '@/context/session';
import { allQuery } from '@/services/cache/queries';
import { knownHours } from '@/services/outbox/siteHours';
import { useAll, useProjects } from '../reads';

export const crewListQuery = (api) => allQuery(api, '/crew');

export const siteHoursQuery = (api, projectId) => allQuery(api, `/projects/${projectId}/crew`);

export const useCrewList = () => useAll('/crew');

export const useUnpricedNames = () => useAll('/crew/unpriced');

/** The lines of `knownHours`. This site's are kept fresh, and the others' are as they were last read. */
export function useKnownHours(projectId) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const own = useQuery({ ...siteHoursQuery(api, projectId), enabled: Boolean(projectId) });
  const reads = useProjects().items.flatMap(({ id }) => {
    const read = id === projectId ? own : queryClient.getQueryState(siteHoursQuery(api, id).queryKey);
    return read?.data ? [{ projectId: id, lines: read.data, readAt: read.dataUpdatedAt }] : [];
  });
  return knownHours(reads, useOutboxItems());
}
