/** The form that bills one of `stages`, or edits `invoice`. Its amount stops at the stage's unbilled work. */
import { useState } from 'react';
import { invoiceSchema } from '#rules';
import { today } from '@/services/clock';
import { useRead } from '../reads';
import { useRecordForm } from '../useRecordForm';
import { billsAnew, capProblemOf } from './caps';

export function useInvoiceForm({ projectId, stages, invoice, onSaved }) {
  const suggestion = useRead('/invoices/next-number', {}, { enabled: !invoice, transient: true });
  const [tried, setTried] = useState();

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
    // If only the answer to a try was lost, the stage already counts this invoice as billed.
    check: (body) => billsAnew(body, tried) && capProblemOf(body, stages, invoice),
    prepare(body) {
      setTried(body);
      return body;
    },
    onSaved,
  });
  const stage = stages.find(({ id }) => id === form.values.stageId);
  return { form, stage, suggestedNumber: suggestion.data?.number };
}
