/** The names of a cost's site and stage as this device knows them, which its outbox item keeps. */
import { allQuery } from '@/services/cache/queries';
import { stageListOf } from '../reads';

/** `isLate` says that one of its stages is finalized. */
export function placeLabelsOf(queryClient, { projectId, stageId, workers = [] }) {
  const cached = (...list) => queryClient.getQueryData(allQuery(null, ...list).queryKey) ?? [];
  const stages = cached(...stageListOf(projectId));
  const stageIds = workers.length > 0 ? workers.map((worker) => worker.stageId ?? stageId) : [stageId];
  return {
    siteName: cached('/projects').find(({ id }) => id === projectId)?.name,
    stageName: stages.find(({ id }) => id === stageId)?.name,
    isLate: stages.some(({ id, status }) => stageIds.includes(id) && status === 'finalized'),
  };
}
