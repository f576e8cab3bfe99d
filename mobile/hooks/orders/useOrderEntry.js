/** The order form: a new order, or an edit of `order` or of a queued `item`. */
import { budgetLeft, commitmentSchema, sumOf, toCents } from '#rules';
import { today } from '@/services/clock';
import { useQueuedForm } from '../costs/useQueuedForm';
import { spendingOf } from '../projects/spending';
import { useOrders } from './reads';

/** What an order takes of a budget: its bills, and the rest of its price while it is open. */
const takenBy = ({ status, amount, billed }) => (status === 'closed' ? billed : Math.max(amount, billed));

/** What is left of the stage's budget with this order as typed, and with the device's unsent ones. Null with no budget. */
function useBudgetLeft({ projectId, stage, id, typed }) {
  const { read, standing } = useOrders(projectId);
  if (!stage || spendingOf(stage).budget === 0) return null;
  const isHere = ({ stageId }) => stageId === stage.id;
  const counted = sumOf(read.items.filter(isHere), ({ billed, open }) => toCents(billed) + toCents(open));
  const others = standing.filter((order) => isHere(order) && order.id !== id);
  // A blank or unreadable amount is no string.
  const amount = typeof typed === 'string' ? toCents(typed) : 0;
  const own = { billed: 0, ...standing.find((order) => order.id === id), amount };
  return budgetLeft(spendingOf(stage)) + counted - sumOf([...others, own], takenBy);
}

export function useOrderEntry({ projectId, stages, order, item, onSaved }) {
  const open = stages.filter(({ status }) => status === 'open');
  const { form, attachments } = useQueuedForm({
    kind: 'commitment',
    schema: commitmentSchema,
    stored: order,
    item,
    defaults: {
      projectId,
      stageId: open.length === 1 ? open[0].id : null,
      supplier: '',
      description: null,
      date: today(),
      amount: null,
      attachmentIds: [],
    },
    onSaved,
  });
  const stage = stages.find(({ id }) => id === form.values.stageId);
  const left = useBudgetLeft({
    projectId,
    stage,
    id: (item?.record ?? order)?.id,
    typed: form.values.amount,
  });
  return { form, attachments, stage, left };
}
