/** Adds an order or a subcontract, or edits one. It says as the price is typed what that leaves of the stage's budget. */
import { useTranslation } from 'react-i18next';
import { CostAmountField } from '@/components/fields/CostAmountField';
import { DateField } from '@/components/fields/DateField';
import { StageField } from '@/components/fields/StageField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { AttachmentsField } from '@/components/media/AttachmentsField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useOrderEntry } from '@/hooks/orders/useOrderEntry';
import { today } from '@/services/clock';
import { NameField } from '../costs/NameField';

function BudgetLeft({ stage, left }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (left >= 0) return <Text variant="small">{t('orders.stageLeft', { amount: format.cents(left) })}</Text>;
  const facts = { stage: stage.name, amount: format.cents(-left), budget: format.amount(stage.budget) };
  return <Notice kind="warning" text={t('orders.pastBudget', facts)} />;
}

export function OrderSheet({ onClose, ...start }) {
  const { t } = useTranslation();
  const { form, attachments, stage, left } = useOrderEntry(start);
  return (
    <FormSheet
      title={start.order || start.item ? t('orders.edit') : t('orders.new')}
      form={form}
      summary={left !== null && <BudgetLeft stage={stage} left={left} />}
      onClose={onClose}
    >
      <NameField list="suppliers" label={t('orders.supplier')} {...form.field('supplier')} />
      <StageField
        stages={start.stages}
        hint={start.stages.length === 0 && t('costs.needsStage')}
        {...form.field('stageId')}
      />
      <CostAmountField label={t('orders.price')} {...form.field('amount')} />
      <TextField label={t('expense.description')} {...form.field('description')} />
      <DateField label={t('terms.date')} max={today()} {...form.field('date')} />
      <AttachmentsField
        label={t('orders.quote')}
        {...attachments}
        error={form.field('attachmentIds').error}
      />
    </FormSheet>
  );
}
