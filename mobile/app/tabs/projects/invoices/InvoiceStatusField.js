/** Draft, sent or paid. */
import { useTranslation } from 'react-i18next';
import { INVOICE_STATUSES } from '#rules';
import { ChipsField } from '@/components/fields/ChipsField';

export function InvoiceStatusField(props) {
  const { t } = useTranslation();
  return (
    <ChipsField
      label={t('invoices.statusLabel')}
      hint={props.value === 'draft' ? t('invoices.draftHint') : undefined}
      options={INVOICE_STATUSES.map((value) => ({ value, label: t(`invoices.status.${value}`) }))}
      {...props}
    />
  );
}
