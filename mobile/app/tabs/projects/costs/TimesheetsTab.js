/** The ledger's timesheets alone, where a day's crew is entered. */
import { useTranslation } from 'react-i18next';
import { Ledger } from './Ledger';

export function TimesheetsTab({ project }) {
  const { t } = useTranslation();
  return (
    <Ledger
      project={project}
      kind="timesheet"
      addLabel={t('timesheet.add')}
      emptyText={t('timesheet.empty')}
    />
  );
}
