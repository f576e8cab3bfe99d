/** A change order in a list. */
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { RecordCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { ChangeTag } from './ChangeTag';

const FILLS = { pending: 'orange', approved: 'green', rejected: 'grey' };

export function ChangeCard({ change, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordCard
      fill={FILLS[change.status]}
      title={change.title}
      detail={change.hasOwnStage ? t('changes.extraWork') : change.stageName}
      figure={<Amount signed value={change.price} />}
      onPress={onPress}
    >
      <Row spread wrap>
        <Text variant="small" tone="secondary">
          {format.day(change.approvedOn ?? change.date)}
        </Text>
        <ChangeTag status={change.status} />
      </Row>
    </RecordCard>
  );
}
