/** Records a payment or a refund on `invoice`, or corrects `payment`. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { AmountField } from '@/components/fields/AmountField';
import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/FormSheet';
import { usePaymentForm } from '@/hooks/invoices/usePaymentForm';
import { today } from '@/services/clock';

export function PaymentSheet({ invoice, payment, onClose }) {
  const { t } = useTranslation();
  const { form, remove, isDeleting } = usePaymentForm({ invoice, payment, onDone: onClose });
  return (
    <FormSheet
      title={form.values.isRefund ? t('payments.refund') : t('payments.payment')}
      subtitle={t(`invoices.title.${invoice.kind}`, { number: invoice.number })}
      form={form}
      onClose={onClose}
    >
      <AmountField label={t('terms.amount')} hint={t('payments.amountHint')} {...form.field('amount')} />
      <DateField label={t('terms.date')} max={today()} {...form.field('date')} />
      {payment && <Button kind="danger" label={t('common.delete')} busy={isDeleting} onPress={remove} />}
    </FormSheet>
  );
}
