/** The one field for money. Its value is a decimal string such as "1234.50". */
import { useTranslation } from 'react-i18next';
import { amountToText, currencySymbol, fromCents, LIMITS, parseAmount, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { Text } from '../Text';
import { NumberField } from './NumberField';

export function AmountField(props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { symbol, before } = currencySymbol(format);
  const mark = <Text tone="secondary">{symbol}</Text>;

  function read(text) {
    const { cents, error, readings } = parseAmount(text, format);
    if (!error) return { value: fromCents(cents), understood: `= ${format.amount(cents)}` };
    const facts = {
      currency: format.currency,
      example: amountToText(123450, format),
      max: format.amount(LIMITS.amountCents),
    };
    return { problem: t(`typing.amount.${error}`, { replace: { ...facts, ...readings } }) };
  }

  return (
    <NumberField
      read={read}
      write={(value) => amountToText(toCents(value), format)}
      leading={before && mark}
      trailing={!before && mark}
      {...props}
    />
  );
}
