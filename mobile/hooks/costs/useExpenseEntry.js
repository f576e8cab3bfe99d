/** The expense form: a new expense, an edit of `cost`, or a report's cost line being turned into one. */
import { expenseSchema } from '#rules';
import { today } from '@/services/clock';
import { useAttachments } from '../useAttachments';
import { useRecordForm } from '../useRecordForm';
import { useCostSaving } from './useCostSaving';
import { COSTS } from './writes';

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
  // The cost list signs a refund's amount; the form has a tick box for that.
  if (cost.kind === 'expense') return { defaults, record: { ...cost, amount: cost.amount.replace('-', '') } };
  const { id: costLineId, description, date, amount } = cost;
  const fromLine = { costLineId, description, date, amount, stageId: cost.stageId ?? stageId };
  return { defaults: { ...defaults, ...fromLine, category: 'supplier_invoice' } };
}

/** `onSaved` gets the stored expense, in a list. */
export function useExpenseEntry({ onSaved, ...start }) {
  const { projectId, cost } = start;
  const attachments = useAttachments(cost?.attachments ?? []);
  const { mayBookLate, ...saving } = useCostSaving({ projectId, isNew: cost?.kind !== 'expense' });

  const form = useRecordForm({
    resource: COSTS.expense,
    schema: expenseSchema,
    ...startOf(start),
    ...saving,
    ready: attachments.settled,
    prepare: (body) => ({ ...body, attachmentIds: attachments.ids() }),
    onSaved: (expense) => onSaved([expense]),
  });
  // Not a copy: the form's `failure` is worked out when it is read.
  Object.assign(form, { isDirty: form.isDirty || attachments.isChanged });
  return { form, attachments, mayBookLate };
}
