/** The likely margin as the outlook gave it at the end of each month, so that a fading job shows. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Chart } from '@/components/charts/Chart';
import { useMonthRows } from '@/components/charts/useMonthRows';
import { Panel } from '@/components/figures/Panel';

const FIGURES = ['margin', 'likelyProfit'];

export function MarginPanel({ dashboard: { outlookMonths, runningMonth } }) {
  const { t } = useTranslation();
  const title = t('overview.marginByMonth');
  const months = outlookMonths.map(({ month, marginPct, profit }) => ({
    month,
    margin: Math.round(marginPct * 100),
    likelyProfit: toCents(profit),
  }));
  const rows = useMonthRows({ months, figures: FIGURES, runningMonth });
  if (rows.length === 0) return null;
  return (
    <Panel title={title} hint={t('overview.marginHint')}>
      <Chart isPercent label={title} rows={rows} figures={FIGURES} />
    </Panel>
  );
}
