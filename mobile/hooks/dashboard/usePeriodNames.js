/** What to call a dashboard's periods and its day. A copy from an earlier month must not be headed "This month". */
import { useTranslation } from 'react-i18next';
import { monthOf, periodSpans } from '#rules';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';

/** `day` is the day that the figures were fetched for. */
export function usePeriodNames(day = today()) {
  const { t } = useTranslation();
  const format = useFormat();

  function nameOf(period) {
    const span = periodSpans(day)[period];
    if (!span || monthOf(day) === monthOf(today())) return t(`dashboard.periods.${period}`);
    const style = span.firstMonth === span.lastMonth ? 'long' : 'short';
    const months = new Set([span.firstMonth, span.lastMonth]);
    return [...months].map((month) => format.month(month, { style, withYear: true })).join(' – ');
  }
  const asOf = day === today() ? t('dashboard.asOfToday') : t('dashboard.asOf', { day: format.day(day) });
  return { nameOf, asOf };
}
