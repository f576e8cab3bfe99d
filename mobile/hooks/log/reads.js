/** The log of changes. A `scope` is `{ projectId }`, `{ recordId }`, or empty for the whole company. */
import { useSession } from '@/context/session';
import { usePages, useRead } from '../reads';

// A copy for every record that was ever opened would swell the offline cache.
const keeping = ({ recordId }) => ({ transient: Boolean(recordId) });

export const useLog = (scope) => usePages('/audit-log', scope, keeping(scope));

export function useHasLog(scope) {
  const enabled = useSession().can('readAuditLog');
  const latest = useRead('/audit-log', { ...scope, limit: 1 }, { enabled, ...keeping(scope) });
  return enabled && latest.data?.items.length > 0;
}
