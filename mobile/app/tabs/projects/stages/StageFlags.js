/** What a manager should know of a stage at a glance: its change orders, and an own figure that needs another look. */
import { useTranslation } from 'react-i18next';
import { CHANGE_STATUSES } from '#rules';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { doubtAbout } from '@/hooks/projects/useOwnFigure';
import { CHANGE_LOOKS } from '../changes/ChangeTag';

/** Each flag as a Tag's props. */
export function flagsOf(t, stage, changes = []) {
  const doubt = doubtAbout(stage);
  // A rejected change of price leaves a stage of the contract as it was.
  const telling = changes.filter(({ status, hasOwnStage }) => hasOwnStage || status !== 'rejected');
  const statuses = CHANGE_STATUSES.filter((status) => telling.some((change) => change.status === status));
  return [
    ...statuses.map((status) => ({ label: t(`changes.onStage.${status}`), ...CHANGE_LOOKS[status] })),
    ...(doubt ? [{ label: t(`ownFigure.tags.${doubt}`), tone: 'amber', icon: 'warning' }] : []),
  ];
}

export function StageFlags({ stage, changes }) {
  const flags = flagsOf(useTranslation().t, stage, changes);
  if (flags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {flags.map((flag) => (
        <Tag key={flag.label} {...flag} />
      ))}
    </Row>
  );
}
