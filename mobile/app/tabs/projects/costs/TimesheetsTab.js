/** The cost list's timesheets alone, where a day's crew is entered. */
import { useTranslation } from 'react-i18next';
import { CostList } from './CostList';

export function TimesheetsTab({ project }) {
  const { t } = useTranslation();
  return (
    <CostList
      project={project}
      kind="timesheet"
      addLabel={t('timesheet.add')}
      emptyText={t('timesheet.empty')}
    />
  );
}
