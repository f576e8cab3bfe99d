/** The form that bills one of `stages`, or edits `invoice`. Its amount stops at the stage's unbilled work. */
import { invoiceSchema } from '#rules';
import { today } from '@/services/clock';
import { useRead } from '../reads';
import { useRecordForm } from '../useRecordForm';
import { capProblemOf } from './caps';

export function useInvoiceForm({ projectId, stages, invoice, onSaved }) {
  const suggestion = useRead('/invoices/next-number', {}, { enabled: !invoice, transient: true });

  const form = useRecordForm({
    path: '/invoices',
    record: invoice,
    schema: invoiceSchema,
    defaults: {
      projectId,
      stageId: stages.length === 1 ? stages[0].id : null,
      // Left as suggested, the number is given by the server, so two managers never pick the same.
      number: null,
      date: today(),
      amount: null,
      status: 'draft',
    },
    check: (body) => capProblemOf(body, stages, invoice),
    onSaved,
  });
  const stage = stages.find(({ id }) => id === form.values.stageId);
  return { form, stage, suggestedNumber: suggestion.data?.number };
}
