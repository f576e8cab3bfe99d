/** A project's whole life on one chart: production and cost added up, and the cost going on to where it will likely end. */
import { useTranslation } from 'react-i18next';
import { countMonths, monthWindow, runningMonths, toCents } from '#rules';
import { Chart } from '@/components/charts/Chart';
import { useMonthRows, useRowWords } from '@/components/charts/useMonthRows';
import { Panel } from '@/components/figures/Panel';

const LINES = ['productionValue', 'expenses'];
const RANGE = ['low', 'high'];
/** The width of the time to come, against that of the time gone: by the work that is left, within these. */
const FUTURE = { least: 0.4, most: 1.5 };

function slotsToCome(monthCount, progressPct) {
  const share = (100 - progressPct) / Math.max(1, progressPct);
  return Math.max(1, monthCount * Math.min(FUTURE.most, Math.max(FUTURE.least, share)));
}

function CourseChart({
  title,
  overview,
  outlook,
  dashboard: { history, opening, runningMonth },
  onOpenMonth,
}) {
  const { t } = useTranslation();
  const wordsOf = useRowWords();
  const ends = [...history.map(({ month }) => month), ...(outlook ? [runningMonth] : [])].sort();
  const life = monthWindow(history, ends.at(-1), countMonths(ends[0], ends.at(-1)), opening);
  const fixed = {
    budget: toCents(overview.budget),
    contractValue: toCents(overview.contractValue),
    ...(outlook && { low: toCents(outlook.low), high: toCents(outlook.high) }),
  };
  const figures = [...LINES, ...['budget', 'contractValue'].filter((level) => fixed[level] > 0)];
  const withRange = outlook ? [...figures, ...RANGE] : figures;
  const months = runningMonths(life).map((month) => ({ ...month, ...fixed }));
  const rows = useMonthRows({
    months,
    figures: withRange,
    spokenFigures: figures,
    runningMonth,
    cumulative: true,
  });

  const end = outlook && {
    ...fixed,
    productionValue: fixed.contractValue,
    expenses: toCents(outlook.projectedCost),
  };
  const ending = end && {
    ...end,
    ...wordsOf(t('charts.atCompletion'), end, withRange),
    distance: slotsToCome(months.length, overview.progressPct),
  };
  return (
    <Chart
      label={title}
      rows={rows}
      ending={ending}
      figures={withRange}
      opening={life.earlier}
      onOpenMonth={onOpenMonth}
    />
  );
}

export function CoursePanel(props) {
  const { t } = useTranslation();
  const title = t('overview.course');
  const outlook = props.overview.outlook?.isResult ? null : props.overview.outlook;
  if (!outlook && props.dashboard.history.length === 0)
    return <Panel title={title} hint={t('overview.nothingYet')} />;
  return (
    <Panel title={title} hint={outlook && t('overview.courseAhead')}>
      <CourseChart title={title} outlook={outlook} {...props} />
    </Panel>
  );
}
