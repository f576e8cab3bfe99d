/** The project's whole ledger: expenses, timesheets and the reports' cost lines. */
import { useTranslation } from 'react-i18next';
import { Ledger } from './Ledger';

export function ExpensesTab({ project, navigation }) {
  const { t } = useTranslation();
  return <Ledger {...{ project, navigation }} addLabel={t('expense.add')} emptyText={t('expense.empty')} />;
}
