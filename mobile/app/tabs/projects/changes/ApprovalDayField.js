/** The day from which an approved change order counts. */
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields/DateField';
import { today } from '@/services/clock';

export function ApprovalDayField(props) {
  const { t } = useTranslation();
  return (
    <DateField label={t('changes.approvedOn')} hint={t('changes.approvedOnHint')} max={today()} {...props} />
  );
}
