/** A change order's status. */
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';

export const CHANGE_LOOKS = {
  pending: { tone: 'amber', icon: 'hourglass' },
  approved: { tone: 'green', icon: 'checkmark-circle' },
  rejected: { tone: 'secondary', icon: 'close-circle' },
};

export function ChangeTag({ status }) {
  const { t } = useTranslation();
  return <Tag label={t(`changes.status.${status}`)} {...CHANGE_LOOKS[status]} />;
}
