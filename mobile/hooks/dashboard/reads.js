/** The reads behind the dashboard and a project's Overview. */
import { keepPreviousData } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { useRead } from '../reads';
import { breakdownInCents, dashboardInCents } from './inCents';

/** More of each list than its panel shows, so that a small firm has all of them without a connection. */
const FIRST_OF_EACH = 10;

function useDashboardRead(projectId, most, options) {
  const { api } = useSession();
  const scope = projectId ? { projectId } : {};
  return useRead(
    '/dashboard',
    { ...scope, most: most ?? 'all' },
    {
      // Today stays out of the cache's key, or yesterday's copy would not open offline.
      queryFn: () => api.get('/dashboard', { params: { ...scope, most, today: today() } }),
      select: dashboardInCents,
      ...options,
    },
  );
}

/** The company's figures, or one project's. While another project's are on their way, `isPlaceholderData` is set. */
export const useDashboard = (projectId) =>
  useDashboardRead(projectId, FIRST_OF_EACH, { placeholderData: keepPreviousData });

/** The same with its lists whole. */
export const useWholeDashboard = (projectId, options) => useDashboardRead(projectId, undefined, options);

/** One month of the company, of a project, or of a stage, split into the level below. */
export const useBreakdown = ({ month, projectId, stageId }) =>
  useRead(
    '/dashboard/breakdown',
    { month, projectId, stageId },
    { transient: true, select: breakdownInCents },
  );

export const useOverview = (projectId) => useRead(`/projects/${projectId}/overview`);
