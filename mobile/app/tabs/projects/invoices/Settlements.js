/** The payments and credit notes on an invoice. A payment opens for whoever may change it. */
import { useTranslation } from 'react-i18next';
import { canChangeRecord, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { RecordCard } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';

export function Settlements({ invoice, onOpenPayment, onOpenInvoice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const mayChange = (payment) => canChangeRecord(session, (payment.isMark ? invoice : payment).createdBy);
  return (
    <Stack gap="sm">
      {invoice.payments.map((payment) => (
        <RecordCard
          key={payment.id}
          fill="green"
          title={payment.isRefund ? t('payments.refund') : t('payments.payment')}
          detail={format.day(payment.date)}
          figure={<Amount cents={(payment.isRefund ? -1 : 1) * toCents(payment.amount)} />}
          {...(mayChange(payment) && { onPress: () => onOpenPayment(payment) })}
        />
      ))}
      {invoice.creditNotes.map(({ id, number, date, status, due }) => (
        <RecordCard
          key={id}
          fill={status === 'draft' ? 'grey' : 'orange'}
          title={t('invoices.title.credit', { number })}
          detail={status === 'draft' ? t('invoices.status.draft') : format.day(date)}
          figure={<Amount value={due} />}
          onPress={() => onOpenInvoice(id)}
        />
      ))}
    </Stack>
  );
}
