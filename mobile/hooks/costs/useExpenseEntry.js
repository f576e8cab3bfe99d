/** The expense form: a new expense, an edit of `cost`, or a report's cost line being turned into one. */
import { useTranslation } from 'react-i18next';
import { newExpenseSchema } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { confirm } from '@/services/device/confirm';
import { useRecordForm } from '../useRecordForm';
import { useAttachments } from './useAttachments';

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
  // The ledger signs a refund's amount; the form has a tick box for that.
  if (cost.kind === 'expense') return { defaults, record: { ...cost, amount: cost.amount.replace('-', '') } };
  const { id: costLineId, description, date, amount } = cost;
  const fromLine = { costLineId, description, date, amount, stageId: cost.stageId ?? stageId };
  return { defaults: { ...defaults, ...fromLine, category: 'supplier_invoice' } };
}

export function useExpenseEntry({ onSaved, ...start }) {
  const { cost } = start;
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useSession();
  const attachments = useAttachments(cost?.attachments ?? []);

  async function isWantedDespiteTwin({ supplier, invoiceNo }) {
    const isAsBefore = supplier === cost?.supplier && invoiceNo === cost?.invoiceNo;
    if (!supplier || !invoiceNo || isAsBefore) return true;
    const { items } = await api.get('/expenses/same-invoice', { params: { supplier, invoiceNo } });
    const twin = items.find(({ id }) => id !== cost?.id);
    if (!twin) return true;
    const facts = {
      day: format.day(twin.date),
      amount: format.amount(twin.amount),
      project: twin.projectName,
    };
    return confirm({
      title: t('expense.twinTitle'),
      message: t('expense.twin', { supplier: twin.supplier, invoiceNo: twin.invoiceNo, ...facts }),
      confirmLabel: t('ledger.saveAnyway'),
    });
  }

  const form = useRecordForm({
    path: '/expenses',
    schema: newExpenseSchema,
    ...startOf(start),
    onSaved,
    async prepare(body) {
      const attachmentIds = await attachments.settledIds();
      return attachmentIds && (await isWantedDespiteTwin(body)) && { ...body, attachmentIds };
    },
  });
  // Not a copy: the form's `failure` is worked out when it is read.
  return { form: Object.assign(form, { isDirty: form.isDirty || attachments.isChanged }), attachments };
}
