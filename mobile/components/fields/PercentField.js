/** A percentage from 0 to `max`. Its value is a number. */
import { useTranslation } from 'react-i18next';
import { parsePercent, percentToText } from '#rules';
import { useFormat } from '@/context/format';
import { Text } from '../Text';
import { NumberField } from './NumberField';

export function PercentField({ max = 100, decimals = 2, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();

  function read(text) {
    const { percent, error } = parsePercent(text, { max, decimals });
    const reason = error === 'too_precise' && decimals === 0 ? 'not_whole' : error;
    return error ? { problem: t(`typing.percent.${reason}`, { max }) } : { value: percent };
  }

  return (
    <NumberField
      read={read}
      write={(percent) => percentToText(percent, format)}
      trailing={<Text tone="secondary">%</Text>}
      {...props}
    />
  );
}
