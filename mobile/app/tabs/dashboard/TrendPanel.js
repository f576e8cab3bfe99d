/** Twelve months at a time: month by month, added up, or as a table. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, countMonths, MONTHS_IN_VIEW, monthWindow, runningMonths } from '#rules';
import { Button } from '@/components/Button';
import { MonthChart } from '@/components/charts/MonthChart';
import { FIGURES } from '@/components/charts/series';
import { Panel } from '@/components/figures/Panel';
import { useFormat } from '@/context/format';
import { MonthTable } from './MonthTable';
import { Segments } from './Segments';
import { Stepper } from './Stepper';

const VIEWS = ['monthly', 'cumulative', 'table'];
const BARS = ['productionValue', 'expenses'];

/** The months of a `period` are tinted. Its `name` says so under the heading. */
export function TrendPanel({
  dashboard: { history, opening, runningMonth },
  period,
  onOpenMonth,
  onOpenTotal,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [view, setView] = useState(VIEWS[0]);
  const [yearsBack, setYearsBack] = useState(0);

  const lastMonth = addMonths(runningMonth, -yearsBack * MONTHS_IN_VIEW);
  const inView = monthWindow(history, lastMonth, MONTHS_IN_VIEW, opening);
  const firstMonth = inView.months[0].month;
  const lastActive = history.findLast(({ month }) => month <= lastMonth)?.month;
  const hasEarlier = history[0]?.month < firstMonth;
  const hasLater = yearsBack > 0 || history.at(-1)?.month > lastMonth;
  const span = [firstMonth, lastMonth].map((month) =>
    format.month(month, { style: 'short', withYear: true }).replaceAll(' ', '\u00a0'),
  );
  const drawing =
    view === 'monthly'
      ? { months: inView.months, bars: BARS, onOpenMonth }
      : { months: runningMonths(inView), opening: inView.earlier, onOpenMonth: onOpenTotal };

  const stepper = (
    <Stepper
      label={span.join(' – ')}
      onEarlier={hasEarlier ? () => setYearsBack(yearsBack + 1) : undefined}
      onLater={hasLater ? () => setYearsBack(yearsBack - 1) : undefined}
    />
  );

  return (
    <Panel
      title={t('dashboard.trend')}
      hint={period && t('dashboard.tinted', { period: period.name })}
      action={stepper}
    >
      <Segments
        label={t('dashboard.trend')}
        options={VIEWS.map((value) => ({ value, label: t(`dashboard.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {lastActive < firstMonth && (
        <Button
          kind="plain"
          label={t('dashboard.jumpTo', { month: format.month(lastActive, { withYear: true }) })}
          onPress={() =>
            setYearsBack(Math.floor((countMonths(lastActive, runningMonth) - 1) / MONTHS_IN_VIEW))
          }
        />
      )}
      {view === 'table' ? (
        <MonthTable
          months={inView.months}
          period={period}
          runningMonth={runningMonth}
          onOpenMonth={onOpenMonth}
        />
      ) : (
        <MonthChart
          label={t('dashboard.trend')}
          figures={FIGURES}
          {...drawing}
          period={period}
          runningMonth={runningMonth}
        />
      )}
    </Panel>
  );
}
