/** The form that records a payment on `invoice`, or corrects `payment`. On an overpaid invoice it records a refund. */
import { useTranslation } from 'react-i18next';
import { paymentSchema, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';
import { useConfirmedTask } from '../useConfirmedTask';
import { useRecordForm } from '../useRecordForm';
import { useWrites } from '../writes';
import { PAYMENTS } from './writes';

export function usePaymentForm({ invoice, payment, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const payments = useWrites(PAYMENTS);
  const { ask, isBusy: isDeleting } = useConfirmedTask();
  const isRefund = toCents(invoice.overpaid) > 0;
  const form = useRecordForm({
    resource: PAYMENTS,
    record: payment,
    schema: paymentSchema,
    defaults: {
      invoiceId: invoice.id,
      isRefund,
      amount: isRefund ? invoice.overpaid : invoice.outstanding,
      date: today(),
    },
    onSaved: onDone,
  });

  async function remove() {
    const question = {
      title: t('payments.deleteTitle', {
        amount: format.amount(payment.amount),
        date: format.day(payment.date),
      }),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await ask(question, () => payments.remove(payment.id))) onDone();
  }
  return { form, remove, isDeleting };
}
