/** The expense form: a new expense, perhaps a bill of `order`, an edit of `cost` or of a queued `item`, or a report's cost line being turned into one. */
import pick from 'lodash/pick.js';
import { expenseSchema } from '#rules';
import { today } from '@/services/clock';
import { useQueuedForm } from './useQueuedForm';

/** The cost list signs a refund's amount; the record has `isRefund` for that. */
export const unsigned = (cost) => ({ ...cost, amount: cost.amount.replace('-', '') });

function startOf({ projectId, stageId, cost, order, previous }) {
  const defaults = {
    projectId,
    stageId,
    category: 'material',
    supplier: null,
    commitmentId: null,
    invoiceNo: null,
    description: null,
    date: today(),
    dueDate: null,
    amount: null,
    isRefund: false,
    attachmentIds: [],
  };
  if (order) {
    const ofOrder = { commitmentId: order.id, stageId: order.stageId, supplier: order.supplier };
    return { defaults: { ...defaults, ...ofOrder, category: 'supplier_invoice' } };
  }
  if (!cost) return { defaults: { ...defaults, ...pick(previous, ['stageId', 'category', 'date']) } };
  if (cost.kind === 'expense') return { defaults, stored: unsigned(cost) };
  const { id: costLineId, description, date, amount } = cost;
  const fromLine = { costLineId, description, date, amount, stageId: cost.stageId ?? stageId };
  return { defaults: { ...defaults, ...fromLine, category: 'supplier_invoice' } };
}

/** `saved` is the expense as it stood, if the form edits one. */
export function useExpenseEntry({ item, onSaved, ...start }) {
  const { defaults, stored } = startOf(start);
  const entry = useQueuedForm({ kind: 'expense', schema: expenseSchema, item, onSaved, defaults, stored });
  return { ...entry, saved: item?.record ?? stored };
}
