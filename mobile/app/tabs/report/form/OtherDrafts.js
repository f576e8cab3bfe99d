/** Reports begun for other sites, so that none is forgotten while another is open. */
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useFormat } from '@/context/format';

export function OtherDrafts({ drafts }) {
  const { t } = useTranslation();
  const format = useFormat();
  return drafts.map(({ id, siteName, date, open }) => (
    <RecordCard
      key={id}
      fill="orange"
      leading={<Icon name="create-outline" tone="amber" />}
      title={t('report.unfinished')}
      detail={[siteName, date && format.day(date)].filter(Boolean).join(' · ')}
      figure={<Icon name="chevron-forward" />}
      onPress={open}
    />
  ));
}
