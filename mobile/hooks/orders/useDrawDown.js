/** Which order an expense draws down. */
import partition from 'lodash/partition.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { searchKey } from '#rules';
import { drawnBy } from '@/services/outbox/orderViews';
import { useOrders } from './reads';

/**
 * A bill that names no order counts on top of it, so the supplier's open order on the stage is chosen until the user
 * chooses otherwise. `saved` is the expense as it stood, if the form edits one: its choice is kept while its stage is.
 * Gives the stage's `orders`, the supplier's first, each `billed` as it is without this expense.
 */
export function useDrawDown(form, saved) {
  const { projectId, stageId, supplier, commitmentId } = form.values;
  const [choice, setChoice] = useState(saved || commitmentId ? { stageId, id: commitmentId } : null);
  const offered = useOrders(projectId)
    .standing.filter((order) => order.stageId === stageId)
    .filter(({ id, status }) => status === 'open' || [saved?.commitmentId, commitmentId].includes(id))
    .map((order) => ({ ...order, billed: order.billed - drawnBy(saved, order.id) }));
  const [suppliers, others] = partition(
    offered,
    (order) => searchKey(order.supplier) === searchKey(supplier ?? ''),
  );
  const suggestedId = suppliers.length === 1 ? suppliers[0].id : null;
  const chosenId = choice && choice.stageId === stageId ? choice.id : suggestedId;

  const handOver = useEffectEvent(() => chosenId !== commitmentId && form.set('commitmentId', chosenId));
  useEffect(() => void handOver(), [chosenId]);

  function choose(id) {
    setChoice({ stageId, id });
    if (id && !supplier) form.set('supplier', offered.find((order) => order.id === id).supplier);
  }

  return { orders: [...suppliers, ...others], chosen: offered.find(({ id }) => id === chosenId), choose };
}
