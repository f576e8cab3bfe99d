/** Months with their words and amounts already written out, so that a drag formats nothing. */
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { SERIES } from './series';

/** Most languages write months in lower case, except where they begin a line. */
export const asTitle = (text) => text[0].toUpperCase() + text.slice(1);

/** Gives a function that writes out a row's figures as `texts`, and the whole as a screen reader says it, `spoken`. */
export function useRowWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    (title, row, figures, spokenFigures = figures) => {
      const written = (figure) =>
        SERIES[figure].isPercent ? format.percent(row[figure] / 100) : format.cents(row[figure]);
      const texts = Object.fromEntries(figures.map((figure) => [figure, written(figure)]));
      const said = spokenFigures.map((figure) => `${t(SERIES[figure].labelKey)} ${texts[figure]}`);
      return { title, texts, spoken: `${title}: ${said.join(', ')}` };
    },
    [format, t],
  );
}

/** `months` are `{ month, [figure]: cents }`. */
export function useMonthRows({ months, figures, spokenFigures, runningMonth, cumulative }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wordsOf = useRowWords();
  return useMemo(
    () =>
      months.map((row) => {
        const name = format.month(row.month, { withYear: true });
        const isRunning = row.month === runningMonth;
        const titles = cumulative
          ? [t('charts.upTo', { month: name }), t('charts.upToToday')]
          : [name, t('charts.soFar', { month: name })];
        const title = asTitle(titles[Number(isRunning)]);
        return { ...row, name, isRunning, ...wordsOf(title, row, figures, spokenFigures) };
      }),
    [months, figures, spokenFigures, runningMonth, cumulative, format, t, wordsOf],
  );
}
