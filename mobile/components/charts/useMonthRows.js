/** Months with their words and amounts already written out, so that a drag formats nothing. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { SERIES } from './series';

/** Most languages write months in lower case, except where they begin a line. */
export const asTitle = (text) => text[0].toUpperCase() + text.slice(1);

/** `months` are `{ month, [figure]: cents }`. `spoken` is the whole month as a screen reader says it. */
export function useMonthRows({ months, figures, runningMonth, cumulative }) {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    () =>
      months.map((row) => {
        const name = format.month(row.month, { withYear: true });
        const isRunning = row.month === runningMonth;
        const titles = cumulative
          ? [t('charts.upTo', { month: name }), t('charts.upToToday')]
          : [name, t('charts.soFar', { month: name })];
        const title = asTitle(titles[Number(isRunning)]);
        const texts = Object.fromEntries(figures.map((figure) => [figure, format.cents(row[figure])]));
        const said = figures.map((figure) => `${t(SERIES[figure].labelKey)} ${texts[figure]}`);
        return { ...row, name, title, isRunning, texts, spoken: `${title}: ${said.join(', ')}` };
      }),
    [months, figures, runningMonth, cumulative, format, t],
  );
}
