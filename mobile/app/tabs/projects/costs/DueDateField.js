/** When a supplier's bill is to be paid. Other expenses are mostly paid on the spot, and are not asked. */
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields/DateField';

export function DueDateField({ form }) {
  const { t } = useTranslation();
  if (form.values.category !== 'supplier_invoice' && !form.values.dueDate) return null;
  return (
    <DateField
      optional
      label={t('invoices.dueDate')}
      hint={t('bills.dueDateHint')}
      {...form.field('dueDate')}
    />
  );
}
