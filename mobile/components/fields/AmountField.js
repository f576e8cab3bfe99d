/** The one field for money. Its value is a decimal string such as "1234.50". */
import { useTranslation } from 'react-i18next';
import { amountToText, currencySymbol, fromCents, LIMITS, parseAmount, toCents } from '#rules';
import { useCurrencyName } from '@/context/currencyName';
import { useFormat } from '@/context/format';
import { Text } from '../Text';
import { NumberField } from './NumberField';

export function AmountField(props) {
  const { t } = useTranslation();
  const format = useFormat();
  const currencyName = useCurrencyName();
  const { symbol, before } = currencySymbol(format);
  const mark = (
    <Text tone="secondary" style={{ flexShrink: 0 }}>
      {symbol}
    </Text>
  );

  const shown = (text) => format.cents(parseAmount(text, format).cents);

  function read(text) {
    const { cents, error, readings } = parseAmount(text, format);
    if (!error) return { value: fromCents(cents), understood: `= ${format.cents(cents)}` };
    const facts = {
      currency: currencyName(format.currency),
      example: amountToText(123450, format),
      max: format.cents(LIMITS.amountCents),
      ...(readings && {
        ...readings,
        asGrouped: shown(readings.grouped),
        asDecimal: shown(readings.decimal),
      }),
    };
    return { problem: t(`typing.amount.${error}`, { replace: facts }) };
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
