/** The form that bills one of `stages`, or edits `invoice`. Its amount stops at the stage's unbilled work. */
import { invoiceCapProblem, invoiceSchema, invoiceShare, toCents } from '#rules';
import { today } from '@/services/clock';
import { useRead } from '../reads';
import { useRecordForm } from '../useRecordForm';

/** The stage's figures in cents, as they would be without `invoice`. */
function standingOf(stage, invoice) {
  const isCounted = invoice?.stageId === stage.id;
  const own = isCounted ? invoiceShare({ ...invoice, amount: toCents(invoice.amount) }).billed : 0;
  return {
    contractValue: toCents(stage.contractValue),
    productionValue: toCents(stage.productionValue),
    billed: toCents(stage.billed) - own,
  };
}

/** Marking an invoice as paid must work even when the stage's progress has been lowered since it was sent. */
const billsAnew = (body, invoice) =>
  !invoice ||
  body.amount !== invoice.amount ||
  body.stageId !== invoice.stageId ||
  (invoice.status === 'draft' && body.status !== 'draft');

export function useInvoiceForm({ projectId, stages, invoice, onSaved }) {
  const suggestion = useRead('/invoices/next-number', {}, { enabled: !invoice, transient: true });
  const stageOf = ({ stageId }) => stages.find(({ id }) => id === stageId);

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
    check(body) {
      const stage = stageOf(body);
      if (!stage || !billsAnew(body, invoice)) return null;
      return invoiceCapProblem({ amount: toCents(body.amount), ...standingOf(stage, invoice) });
    },
    onSaved,
  });
  return { form, stage: stageOf(form.values), suggestedNumber: suggestion.data?.number };
}
