/** Draft, sent or paid. With `forwardOnly` the earlier ones can't be chosen, but keep their places. */
import { useTranslation } from 'react-i18next';
import { INVOICE_STATUSES, takesStatusBack } from '#rules';
import { ChipsField } from '@/components/fields/ChipsField';

export function InvoiceStatusField({ forwardOnly, disabled, ...props }) {
  const { t } = useTranslation();
  const options = INVOICE_STATUSES.map((value) => ({
    value,
    label: t(`invoices.status.${value}`),
    disabled: disabled || (forwardOnly && takesStatusBack(props.value, value)),
  }));
  return (
    <ChipsField
      label={t('invoices.statusLabel')}
      hint={props.value === 'draft' ? t('invoices.draftHint') : undefined}
      options={options}
      {...props}
    />
  );
}
