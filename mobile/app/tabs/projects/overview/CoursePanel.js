/** A project's whole life on one chart: production and cost added up, against its budget. */
import { useTranslation } from 'react-i18next';
import { countMonths, monthWindow, runningMonths, toCents } from '#rules';
import { MonthChart } from '@/components/charts/MonthChart';
import { Panel } from '@/components/figures/Panel';

const FIGURES = ['productionValue', 'expenses'];
const WITH_BUDGET = [...FIGURES, 'budget'];

export function CoursePanel({ budget: projectBudget, history, runningMonth, onOpenMonth }) {
  const { t } = useTranslation();
  const title = t('overview.course');
  if (history.length === 0) return <Panel title={title} hint={t('overview.nothingYet')} />;

  const budget = toCents(projectBudget);
  const lastMonth = history.at(-1).month;
  const life = monthWindow(history, lastMonth, countMonths(history[0].month, lastMonth));
  return (
    <Panel title={title}>
      <MonthChart
        label={title}
        months={runningMonths(life).map((month) => ({ ...month, budget }))}
        figures={budget > 0 ? WITH_BUDGET : FIGURES}
        opening={life.earlier}
        runningMonth={runningMonth}
        onOpenMonth={onOpenMonth}
      />
    </Panel>
  );
}
