/** The columns of the cost table, or with a `kind` those of the timesheets. `total` is the server's, of every page. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Icon } from '@/components/Icon';
import { CellText, dayColumn, FigureText } from '@/components/table/cells';
import { useFormat } from '@/context/format';

export function useCostColumns(kind, total, { withProject } = {}) {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryOf = (cost) => t(`categories.${cost.category}`);
  const titleOf = (cost) => cost.title ?? categoryOf(cost);

  const ofTimesheets = [
    {
      title: t('timesheet.hours'),
      width: 96,
      spare: 2,
      align: 'right',
      sortBy: (cost) => cost.hours,
      draw: (cost) => <FigureText>{format.number(cost.hours)}</FigureText>,
    },
    {
      title: t('timesheet.hourlyRate'),
      spare: 4,
      align: 'right',
      sortBy: (cost) => toCents(cost.hourlyRate),
      draw: (cost) => (
        <FigureText>{cost.isUnpriced ? t('crew.noRate') : format.amount(cost.hourlyRate)}</FigureText>
      ),
    },
  ];
  const ofAllCosts = [
    {
      title: t('expense.category'),
      width: 168,
      spare: 4,
      text: (cost) =>
        [cost.isRefund && t('expense.refund'), categoryOf(cost), cost.isUnpriced && t('crew.noRate')]
          .filter(Boolean)
          .join(' · '),
    },
    { title: t('expense.invoiceNo'), width: 144, spare: 5, text: (cost) => cost.invoiceNo },
  ];

  return [
    {
      title: kind ? t('timesheet.worker') : t('expense.description'),
      width: 128,
      grows: 3,
      sortBy: titleOf,
      draw: (cost) => (
        <>
          <CellText variant="label">{titleOf(cost)}</CellText>
          {cost.attachments?.length > 0 && <Icon name="attach" size="small" tone="secondary" />}
        </>
      ),
    },
    { ...dayColumn(format, 'date'), title: t('terms.date'), spare: 1 },
    {
      title: withProject ? t('terms.project') : t('terms.stage'),
      width: 144,
      grows: 2,
      spare: 3,
      text: (cost) => (withProject ? cost.projectName : (cost.stageName ?? t('terms.noStage'))),
    },
    ...(kind ? ofTimesheets : ofAllCosts),
    { title: t('terms.amount'), cents: (cost) => toCents(cost.amount), total: total && toCents(total) },
  ];
}
