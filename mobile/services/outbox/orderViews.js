/** Orders as they will stand once this device's unsent orders and bills have arrived. */
import { signedAmount, sumOf, toCents } from '../../../rules/index.js';
import { isAhead } from './costViews.js';

/** What an expense, or none, takes off an order's price, in cents. */
export const drawnBy = (bill, orderId) =>
  bill?.commitmentId === orderId ? signedAmount({ ...bill, amount: toCents(bill.amount) }) : 0;

const outcomeOf = ({ intent, record }) => (intent === 'delete' ? null : record);

/** `stored` is the server's list, and `orders` and `bills` are outbox items. Gives `amount` and `billed` in cents. */
export function ordersAsQueued(stored, { orders, bills }) {
  const byId = new Map(stored.map((order) => [order.id, order]));
  for (const { intent, record } of orders.filter(isAhead)) {
    if (intent === 'delete') byId.delete(record.id);
    else byId.set(record.id, { status: 'open', billed: '0.00', ...byId.get(record.id), ...record });
  }
  const unsent = bills.filter(isAhead);
  return [...byId.values()].map(({ id, stageId, supplier, description, status, amount, billed }) => ({
    id,
    stageId,
    supplier,
    description,
    status,
    amount: toCents(amount),
    billed:
      toCents(billed) + sumOf(unsent, (item) => drawnBy(outcomeOf(item), id) - drawnBy(item.original, id)),
  }));
}
