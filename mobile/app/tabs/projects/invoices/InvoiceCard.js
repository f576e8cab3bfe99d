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
  sent: { tone: 'amber', icon: 'paper-plane' },
  partPaid: { tone: 'amber', icon: 'hourglass' },
  overdue: { tone: 'red', icon: 'alert-circle' },
  paid: { tone: 'green', icon: 'checkmark-circle' },
  credited: { icon: 'return-down-back' },
  overpaid: { tone: 'amber', icon: 'return-down-back' },
};

export const INVOICE_FILLS = {
  sent: 'orange',
  partPaid: 'orange',
  overpaid: 'orange',
  overdue: 'red',
  paid: 'green',
};

function stateOf({ status, dueDate, paid, credited, outstanding, overpaid }) {
  if (toCents(overpaid) > 0) return 'overpaid';
  if (toCents(outstanding) > 0 && isPastDue(dueDate, today())) return 'overdue';
  if (toCents(paid) > 0) return status === 'sent' ? 'partPaid' : status;
  return status === 'paid' && toCents(credited) > 0 ? 'credited' : status;
}

/** An issued credit note waits for nothing. */
export const fillOfInvoice = (invoice) =>
  (invoice.kind !== 'credit' && INVOICE_FILLS[stateOf(invoice)]) || 'grey';

/** Where the invoice stands, as a Tag's props. */
export function tagOf(t, invoice) {
  const state = stateOf(invoice);
  return { label: t(`invoices.status.${state}`), ...LOOKS[state] };
}

export function subjectOf(t, { kind, stageName, lines, corrects }) {
  if (kind !== 'work') return t(`invoices.about.${kind}`, { number: corrects?.number });
  return stageName ?? t('invoices.stageCount', { count: lines.length });
}

export function InvoiceCard({ invoice, isOwed, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { number, date, dueDate, amount, outstanding, projectName } = invoice;
  const isOpen = toCents(outstanding) > 0;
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
      detail={isOwed ? projectName : subjectOf(t, invoice)}
      fill={fillOfInvoice(invoice)}
      figure={<Amount cents={cents} />}
      {...props}
    >
      <Row spread wrap>
        <Text variant="small" tone="secondary">
          {notes.filter(Boolean).join(' · ')}
        </Text>
        <Tag {...tagOf(t, invoice)} />
      </Row>
    </RecordCard>
  );
}
