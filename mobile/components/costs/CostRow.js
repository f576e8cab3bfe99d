/** One cost in the cost list: an expense, a timesheet or a report's cost line, as `/costs` gives it. */
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { Amount } from '../Amount';
import { RecordCard } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const FILLS = {
  material: 'blue',
  labour: 'green',
  supplier_invoice: 'purple',
  site: 'orange',
  other: 'grey',
};

/** How a timesheet's cost comes about. */
function labourSum(t, format, { hours, hourlyRate, dayRate, isUnpriced, taxPct }) {
  const worked = { hours: format.number(hours) };
  if (isUnpriced) return `${t('crew.hours', worked)} · ${t('crew.noRate')}`;
  const wage = t(dayRate ? 'crew.hoursAtDayRate' : 'timesheet.hoursAtRate', {
    ...worked,
    rate: format.amount(dayRate ?? hourlyRate),
  });
  if (taxPct === 0) return wage;
  return t('timesheet.plusTax', { wage, pct: format.percent(taxPct, { maxDecimals: 2 }) });
}

export function CostRow({ cost, withProject, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const category = t(`categories.${cost.category}`);
  const title = cost.title ?? category;
  const what = cost.kind === 'timesheet' ? labourSum(t, format, cost) : cost.title && category;
  const detail = [
    cost.isRefund && t('expense.refund'),
    what,
    withProject && cost.projectName,
    cost.stageName ?? t('terms.noStage'),
  ]
    .filter(Boolean)
    .join(' · ');
  const day = format.day(cost.date);

  const figure = (
    <>
      <Amount value={cost.amount} />
      <Row gap="xs">
        {cost.attachments?.length > 0 && <Icon name="attach" size="small" tone="secondary" />}
        <Text variant="caption" tone="secondary">
          {day}
        </Text>
      </Row>
    </>
  );
  const label = [title, detail, day, format.amount(cost.amount)].join(', ');
  return (
    <RecordCard
      fill={FILLS[cost.category]}
      title={title}
      detail={detail}
      figure={figure}
      label={label}
      onPress={onPress}
    />
  );
}
