/** Hours worked, typed as 7.5, 7,5 or 7:30. Its value is a number. */
import { useTranslation } from 'react-i18next';
import { hoursToText, LIMITS, parseHours } from '#rules';
import { useFormat } from '@/context/format';
import { NumberField } from './NumberField';

export function HoursField(props) {
  const { t } = useTranslation();
  const format = useFormat();

  function read(text) {
    const { hours, error } = parseHours(text);
    if (error) return { problem: t(`typing.hours.${error}`, { max: LIMITS.hoursPerEntry }) };
    // Spelt out, so that nobody takes 7.30 for half past.
    const minutes = Math.round(hours * 60);
    const spelt = t('typing.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    return { value: hours, understood: minutes % 60 ? `= ${spelt}` : undefined };
  }

  return <NumberField read={read} write={(hours) => hoursToText(hours, format)} {...props} />;
}
