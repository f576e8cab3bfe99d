/** The reads behind the dashboard and a project's Overview. */
import { keepPreviousData } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { useRead } from '../reads';
import { breakdownInCents, dashboardInCents } from './inCents';

/** The company's figures, or one project's. While another project's are on their way, `isPlaceholderData` is set. */
export function useDashboard(projectId) {
  const { api } = useSession();
  const scope = projectId ? { projectId } : {};
  return useRead('/dashboard', scope, {
    // Today stays out of the cache's key, or yesterday's copy would not open offline.
    queryFn: () => api.get('/dashboard', { params: { ...scope, today: today() } }),
    select: dashboardInCents,
    placeholderData: keepPreviousData,
  });
}

/** One month of the company, of a project, or of a stage, split into the level below. */
export const useBreakdown = ({ month, projectId, stageId }) =>
  useRead(
    '/dashboard/breakdown',
    { month, projectId, stageId },
    { transient: true, select: breakdownInCents },
  );

export const useOverview = (projectId) => useRead(`/projects/${projectId}/overview`);
