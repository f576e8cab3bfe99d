/** A project's orders and subcontracts, and what this device has yet to send about them. */
import { useOutboxItems } from '@/context/outbox';
import { queuedCostsOf, withoutQueued } from '@/services/outbox/costViews';
import { ordersAsQueued } from '@/services/outbox/orderViews';
import { orderListOf, useAll } from '../reads';

/** `rows` are the server's orders but for those that are `queued`. `standing` is all of them as they will be, in cents. */
export function useOrders(projectId) {
  const read = useAll(...orderListOf(projectId));
  const items = useOutboxItems();
  const queued = queuedCostsOf(items, { projectId, kinds: ['commitment'] });
  const bills = queuedCostsOf(items, { projectId, kinds: ['expense'] });
  return {
    read,
    queued,
    rows: withoutQueued(read.items, queued),
    standing: ordersAsQueued(read.items, { orders: queued, bills }),
  };
}

export const useBillsOf = ({ id, projectId }) =>
  useAll('/expenses', { projectId, commitmentId: id }, { transient: true }).items;
