/** The expense form: a new expense, an edit of `cost` or of a queued `item`, or a report's cost line being turned into one. */
import { expenseSchema } from '#rules';
import { today } from '@/services/clock';
import { useQueuedForm } from './useQueuedForm';

/** The cost list signs a refund's amount; the record has `isRefund` for that. */
export const unsigned = (cost) => ({ ...cost, amount: cost.amount.replace('-', '') });

function startOf({ projectId, stageId, cost }) {
  const defaults = {
    projectId,
    stageId,
    category: 'material',
    supplier: null,
    invoiceNo: null,
    description: null,
    date: today(),
    amount: null,
    isRefund: false,
    attachmentIds: [],
  };
  if (!cost) return { defaults };
  if (cost.kind === 'expense') return { defaults, stored: unsigned(cost) };
  const { id: costLineId, description, date, amount } = cost;
  const fromLine = { costLineId, description, date, amount, stageId: cost.stageId ?? stageId };
  return { defaults: { ...defaults, ...fromLine, category: 'supplier_invoice' } };
}

export function useExpenseEntry({ item, onSaved, ...start }) {
  return useQueuedForm({ kind: 'expense', schema: expenseSchema, item, onSaved, ...startOf(start) });
}
