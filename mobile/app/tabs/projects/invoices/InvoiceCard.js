/** An invoice in a list. `isOwed` is for the firm's list of what is owed, which names the project and that amount. */
import { useTranslation } from 'react-i18next';
import { invoiceSign, isPastDue, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { RecordCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';

const LOOKS = {
  draft: { icon: 'create' },
  sent: { tone: 'link', icon: 'paper-plane' },
  partPaid: { tone: 'link', icon: 'hourglass' },
  overdue: { tone: 'red', icon: 'alert-circle' },
  paid: { tone: 'green', icon: 'checkmark-circle' },
  credited: { icon: 'return-down-back' },
  overpaid: { tone: 'amber', icon: 'return-down-back' },
};

function stateOf({ status, dueDate, paid, credited, outstanding, overpaid }) {
  if (toCents(overpaid) > 0) return 'overpaid';
  if (toCents(outstanding) > 0 && isPastDue(dueDate, today())) return 'overdue';
  if (toCents(paid) > 0) return status === 'sent' ? 'partPaid' : status;
  return status === 'paid' && toCents(credited) > 0 ? 'credited' : status;
}

export function InvoiceCard({ invoice, isOwed, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { number, kind, date, dueDate, amount, outstanding, lines, corrects, projectName } = invoice;
  const state = stateOf(invoice);
  const isOpen = toCents(outstanding) > 0;
  const about =
    kind === 'work'
      ? (invoice.stageName ?? t('invoices.stageCount', { count: lines.length }))
      : t(`invoices.about.${kind}`, { number: corrects?.number });
  const notes = [
    isOpen && dueDate ? t('invoices.dueOn', { date: format.day(dueDate) }) : format.day(date),
    isOpen &&
      !isOwed &&
      outstanding !== amount &&
      t('invoices.toPay', { amount: format.amount(outstanding) }),
  ];
  const cents = isOwed ? toCents(outstanding) : invoiceSign(invoice) * toCents(amount);

  return (
    <RecordCard
      title={number}
      detail={isOwed ? projectName : about}
      figure={<Amount cents={cents} />}
      {...props}
    >
      <Row spread wrap>
        <Text variant="small" tone="secondary">
          {notes.filter(Boolean).join(' · ')}
        </Text>
        <Tag label={t(`invoices.status.${state}`)} {...LOOKS[state]} />
      </Row>
    </RecordCard>
  );
}
