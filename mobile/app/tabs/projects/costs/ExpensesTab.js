/** The project's whole cost list: expenses, timesheets and the reports' cost lines. */
import { useTranslation } from 'react-i18next';
import { CostList } from './CostList';

export function ExpensesTab({ project, navigation }) {
  const { t } = useTranslation();
  return (
    <CostList
      project={project}
      navigation={navigation}
      addLabel={t('expense.add')}
      emptyText={t('expense.empty')}
    />
  );
}
