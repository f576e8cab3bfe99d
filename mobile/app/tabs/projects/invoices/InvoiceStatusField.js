/** Draft, sent or paid; nobody pays a credit note. Those that are `isClosed` can't be chosen, but keep their places. */
import { useTranslation } from 'react-i18next';
import { INVOICE_STATUSES } from '#rules';
import { ChipsField } from '@/components/fields/ChipsField';
import { INVOICE_FILLS } from './InvoiceCard';

export function InvoiceStatusField({ kind, isClosed, ...props }) {
  const { t } = useTranslation();
  const options = INVOICE_STATUSES.filter((value) => kind !== 'credit' || value !== 'paid').map((value) => ({
    value,
    fill: INVOICE_FILLS[value],
    label: t(`invoices.status.${value}`),
    disabled: Boolean(isClosed?.(value)),
  }));
  const draftHint = kind === 'work' ? t('invoices.draftHint') : t('invoices.otherDraftHint');
  return (
    <ChipsField
      label={t('invoices.statusLabel')}
      hint={props.value === 'draft' ? draftHint : undefined}
      options={options}
      {...props}
    />
  );
}
