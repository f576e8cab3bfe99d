/** The way from an invoice's net amount to what is due, as its PDF lists it. `invoice` is in cents. */
import { useTranslation } from 'react-i18next';
import { sumRowsOf } from '#rules';
import { Amount } from '@/components/Amount';
import { Fact } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';

export function useVatName() {
  const { t } = useTranslation();
  return useSession().company.vatName || t('invoices.vat');
}

export function InvoiceSums({ invoice, rows = sumRowsOf(invoice) }) {
  const { t } = useTranslation();
  const format = useFormat();
  const vatName = useVatName();
  const rateOf = (rates = []) =>
    rates.map((each) => format.percent(each / 100, { maxDecimals: 2 })).join(' / ');
  return (
    <>
      {rows.map(({ name, cents, rates, isTotal }) => (
        <Fact key={name} label={t(`invoices.sums.${name}`, { vatName, rate: rateOf(rates) })}>
          <Amount cents={cents} variant={isTotal ? 'strong' : 'label'} />
        </Fact>
      ))}
      {Boolean(invoice?.reverseCharge) && (
        <Text variant="small" tone="secondary">
          {t('invoicePdf.reverseCharge', { vatName })}
        </Text>
      )}
    </>
  );
}
