/** The columns of month end's two tables. */
import { useTranslation } from 'react-i18next';
import { MONTH_END_FIGURES, toCents } from '#rules';
import { FigureText } from '@/components/table/cells';
import { useFormat } from '@/context/format';

const FIGURE_WIDTH = 136;

export function useMonthEndColumns(hoursTotal) {
  const { t } = useTranslation();
  const format = useFormat();
  const hoursColumn = (title, name) => ({
    title,
    width: FIGURE_WIDTH,
    align: 'right',
    sortBy: (person) => person[name],
    draw: (person) => <FigureText>{format.number(person[name])}</FigureText>,
    footer: hoursTotal && <FigureText>{format.number(hoursTotal[name])}</FigureText>,
  });
  const named = (title, name) => ({ title, width: 128, grows: 1, names: true, text: (row) => row[name] });

  return {
    projects: [
      named(t('terms.project'), 'name'),
      ...MONTH_END_FIGURES.map((figure) => ({
        title: t(`terms.${figure}`),
        width: FIGURE_WIDTH,
        spare: Number(figure === 'contractValue'),
        cents: (project) => toCents(project[figure]),
      })),
    ],
    hours: [
      named(t('monthEnd.columns.worker'), 'workerName'),
      hoursColumn(t('export.columns.hours'), 'hours'),
      hoursTotal?.unpricedHours > 0 && hoursColumn(t('monthEnd.columns.unpricedHours'), 'unpricedHours'),
      { title: t('monthEnd.columns.cost'), width: 232, cents: (person) => toCents(person.cost) },
    ],
  };
}
