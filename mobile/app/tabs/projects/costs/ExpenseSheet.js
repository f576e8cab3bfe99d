/** Adds an expense, edits one, or makes one out of a report's cost line. */
import { useTranslation } from 'react-i18next';
import { EXPENSE_CATEGORIES } from '#rules';
import { LineReceipt } from '@/components/costs/LineReceipt';
import { CheckField } from '@/components/fields/CheckField';
import { ChipsField } from '@/components/fields/ChipsField';
import { CostAmountField } from '@/components/fields/CostAmountField';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { useIsDesk } from '@/components/Layout';
import { AttachmentsField } from '@/components/media/AttachmentsField';
import { Notice } from '@/components/Notice';
import { useExpenseEntry } from '@/hooks/costs/useExpenseEntry';
import { today } from '@/services/clock';
import { DrawDownField } from '../orders/DrawDownField';
import { DueDateField } from './DueDateField';
import { NameField } from './NameField';
import { PlaceFields } from './PlaceFields';

export function ExpenseSheet({ beforeSave, onClose, ...start }) {
  const { t } = useTranslation();
  const { form, attachments, mayBookLate, saved } = useExpenseEntry(start);
  const isDesk = useIsDesk();
  const isLine = start.cost?.kind === 'cost_line';
  const isEdit = start.cost?.kind === 'expense' || Boolean(start.item);
  const title = isLine ? t('expense.convert') : isEdit ? t('expense.edit') : t('expense.add');
  const isWaiting = form.isSubmitting && attachments.isBusy;
  const categories = EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={isWaiting ? t('attachments.waiting') : undefined}
      beforeSave={beforeSave}
      onClose={onClose}
    >
      {isLine && <Notice text={t('expense.convertHint')} />}
      {isLine && <LineReceipt line={start.cost} />}
      <CostAmountField autoFocus={isDesk} {...form.field('amount')} />
      <PlaceFields
        projectId={form.values.projectId}
        project={isEdit && form.field('projectId')}
        stage={form.field('stageId')}
        mayBookLate={mayBookLate}
      />
      <ChipsField label={t('expense.category')} options={categories} {...form.field('category')} />
      <NameField list="suppliers" label={t('expense.supplier')} {...form.field('supplier')} />
      <DrawDownField form={form} saved={saved} error={form.field('commitmentId').error} />
      <TextField
        label={t('expense.invoiceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('invoiceNo')}
      />
      <DateField label={t('terms.date')} max={today()} {...form.field('date')} />
      <DueDateField form={form} />
      <TextField label={t('expense.description')} {...form.field('description')} />
      {!isLine && !start.item?.record.costLineId && (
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
