/** Everything about one cost of `/costs`, read-only. Other props are the Sheet's. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { useFormat } from '@/context/format';
import { Amount } from '../Amount';
import { Card, Fact } from '../Card';
import { Stack } from '../Layout';
import { Attachments } from '../media/Attachments';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { LabourFacts } from './LabourFacts';
import { LineReceipt } from './LineReceipt';

export function CostRecordSheet({ cost, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!cost) return null;

  const isTimesheet = cost.kind === 'timesheet';
  const category = t(`categories.${cost.category}`);
  const hourlyRate = () => (cost.isUnpriced ? t('crew.noRate') : format.amount(cost.hourlyRate));
  const facts = [
    [t('terms.date'), format.day(cost.date)],
    [t('terms.stage'), cost.stageName ?? t('terms.noStage')],
    [t('expense.category'), cost.kind === 'expense' && category],
    [t('expense.invoiceNo'), cost.invoiceNo],
    [t('invoices.dueDate'), cost.dueDate && format.day(cost.dueDate)],
    [t('bills.paidOn'), cost.paidOn && format.day(cost.paidOn)],
    [t('expense.description'), cost.supplier && cost.description],
    [t('timesheet.hours'), isTimesheet && format.number(cost.hours, { maxDecimals: 4 })],
    [t('timesheet.hourlyRate'), isTimesheet && !cost.dayRate && hourlyRate()],
    [t('crew.dayRate'), cost.dayRate && format.amount(cost.dayRate)],
    [t('costs.enteredBy'), cost.authorName],
  ].filter(([, value]) => value);

  return (
    <Sheet title={cost.title ?? category} subtitle={cost.projectName} {...props}>
      <Card fill="blue">
        <Text variant="label" tone="secondary">
          {cost.isRefund ? t('expense.refund') : t(`costs.kinds.${cost.kind}`)}
        </Text>
        <Amount value={cost.amount} variant="figure" />
        {isTimesheet && (
          <LabourFacts wage={toCents(cost.wage)} tax={toCents(cost.tax)} taxPct={cost.taxPct} />
        )}
      </Card>
      <Stack>
        {facts.map(([label, value]) => (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ))}
      </Stack>
      {cost.attachments?.length > 0 && <Attachments files={cost.attachments} />}
      <LineReceipt line={cost} />
    </Sheet>
  );
}
