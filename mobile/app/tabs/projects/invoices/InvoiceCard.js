/** An invoice in the list. */
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { RecordCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';

const STATUS_LOOKS = {
  draft: { icon: 'create' },
  sent: { tone: 'link', icon: 'paper-plane' },
  paid: { tone: 'green', icon: 'checkmark-circle' },
};

export function InvoiceCard({ invoice: { number, date, amount, status, stageName }, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordCard title={number} detail={stageName} figure={<Amount value={amount} />} {...props}>
      <Row spread wrap>
        <Text variant="small" tone="secondary">
          {format.day(date)}
        </Text>
        <Tag label={t(`invoices.status.${status}`)} {...STATUS_LOOKS[status]} />
      </Row>
    </RecordCard>
  );
}
