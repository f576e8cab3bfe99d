/** A cost's amount, whose value is always without VAT. At a firm that has a VAT rate it can be typed with it. */
import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fromCents, netOfVat, TAX_DECIMALS, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { Stack } from '../Layout';
import { AmountField } from './AmountField';
import { CheckField } from './CheckField';

export function CostAmountField({ value, onChange, size, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { vatPct, vatName } = useSession().company;
  const [withVat, setWithVat] = useState(null);
  const netOf = (gross) => (typeof gross === 'string' ? fromCents(netOfVat(toCents(gross), vatPct)) : gross);

  // When the value or the rate is changed from outside, what was typed no longer explains it.
  const isGross = Boolean(vatPct && withVat) && isEqual(netOf(withVat.gross), value ?? null);
  const shown = isGross ? withVat.gross : (value ?? null);
  const vat = vatName || t('receipt.vat');
  const netHint = typeof value === 'string' && t('receipt.net', { amount: format.amount(value), vat });

  function change(typed, includesVat = isGross) {
    setWithVat(includesVat ? { gross: typed } : null);
    onChange(includesVat ? netOf(typed) : typed);
  }

  return (
    <Stack gap="none">
      <AmountField
        label={t('terms.amount')}
        hint={isGross ? netHint : t('terms.withoutVat')}
        size={size}
        {...props}
        value={shown}
        onChange={(typed) => change(typed)}
      />
      {vatPct > 0 && (
        <CheckField
          size={size}
          label={t('receipt.including', { vat, pct: format.percent(vatPct, { maxDecimals: TAX_DECIMALS }) })}
          value={isGross}
          onChange={(includesVat) => change(shown, includesVat)}
        />
      )}
    </Stack>
  );
}
