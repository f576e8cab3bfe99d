/** A project's change orders, newest first. A field worker has none. */
import { useSession } from '@/context/session';
import { useAll } from '../reads';

export const useChangeOrders = (projectId) =>
  useAll('/change-orders', { projectId }, { enabled: useSession().can('seeMoney') });
