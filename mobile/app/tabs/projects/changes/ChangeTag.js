/** A change order's status. `onStage` words it for the card of its stage. */
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';

const LOOKS = {
  pending: { tone: 'amber', icon: 'hourglass' },
  approved: { tone: 'green', icon: 'checkmark-circle' },
  rejected: { tone: 'secondary', icon: 'close-circle' },
};

export function ChangeTag({ status, onStage }) {
  const { t } = useTranslation();
  return (
    <Tag
      label={onStage ? t(`changes.onStage.${status}`) : t(`changes.status.${status}`)}
      {...LOOKS[status]}
    />
  );
}
