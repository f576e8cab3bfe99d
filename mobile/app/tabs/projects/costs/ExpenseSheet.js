/** Adds an expense, edits one, or makes one out of a report's cost line. */
import { useTranslation } from 'react-i18next';
import { EXPENSE_CATEGORIES } from '#rules';
import { AttachmentsField } from '@/components/costs/AttachmentsField';
import { AmountField } from '@/components/fields/AmountField';
import { CheckField } from '@/components/fields/CheckField';
import { ChipsField } from '@/components/fields/ChipsField';
import { DateField } from '@/components/fields/DateField';
import { StageField } from '@/components/fields/StageField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { useExpenseEntry } from '@/hooks/costs/useExpenseEntry';
import { today } from '@/services/clock';
import { NameField } from './NameField';

export function ExpenseSheet({ stages, onClose, ...start }) {
  const { t } = useTranslation();
  const { form, attachments } = useExpenseEntry({ ...start, onSaved: onClose });
  const isLine = start.cost?.kind === 'cost_line';
  const title = isLine ? t('expense.convert') : start.cost ? t('expense.edit') : t('expense.add');
  const categories = EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {isLine && <Notice text={t('expense.convertHint')} />}
      <AmountField label={t('terms.amount')} hint={t('terms.withoutVat')} {...form.field('amount')} />
      <StageField
        stages={stages}
        hint={stages.length === 0 && t('ledger.needsStage')}
        {...form.field('stageId')}
      />
      <ChipsField label={t('expense.category')} options={categories} {...form.field('category')} />
      <NameField path="/suppliers" label={t('expense.supplier')} {...form.field('supplier')} />
      <TextField
        label={t('expense.invoiceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('invoiceNo')}
      />
      <DateField label={t('terms.date')} max={today()} {...form.field('date')} />
      <TextField label={t('expense.description')} {...form.field('description')} />
      {!isLine && (
        <CheckField
          label={t('expense.isRefund')}
          hint={t('expense.refundHint')}
          {...form.field('isRefund')}
        />
      )}
      <AttachmentsField {...attachments} error={form.field('attachmentIds').error} />
    </FormSheet>
  );
}
