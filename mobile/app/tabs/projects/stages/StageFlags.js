/** What a manager should know of a stage at a glance: its change orders, and an own figure that needs another look. */
import { useTranslation } from 'react-i18next';
import { CHANGE_STATUSES } from '#rules';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { doubtAbout } from '@/hooks/projects/useOwnFigure';
import { ChangeTag } from '../changes/ChangeTag';

export function StageFlags({ stage, changes = [] }) {
  const { t } = useTranslation();
  const doubt = doubtAbout(stage);
  // A rejected change of price leaves a stage of the contract as it was.
  const telling = changes.filter(({ status, hasOwnStage }) => hasOwnStage || status !== 'rejected');
  const statuses = CHANGE_STATUSES.filter((status) => telling.some((change) => change.status === status));
  if (!doubt && statuses.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {statuses.map((status) => (
        <ChangeTag key={status} onStage status={status} />
      ))}
      {doubt && <Tag icon="warning" tone="amber" label={t(`ownFigure.tags.${doubt}`)} />}
    </Row>
  );
}
