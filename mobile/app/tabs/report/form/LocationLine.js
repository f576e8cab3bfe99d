/** Whether a report has a position, and how far it can be trusted. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';

/** `fix` is `{ gpsAccuracyM }`, or null when there is no position. */
export function LocationLine({ fix, isFinding, besidePin }) {
  const { t } = useTranslation();
  const format = useFormat();
  const accuracy = fix?.gpsAccuracyM ?? null;
  const metres = accuracy !== null && format.number(accuracy, { maxDecimals: 0 });
  const isRough = accuracy > LIMITS.gpsWarningM;

  function describe() {
    if (!fix)
      return isFinding ? ['locate-outline', t('location.finding')] : ['location-outline', t('location.none')];
    if (isRough) return ['warning', t('location.rough', { metres })];
    return ['location', metres ? t('location.within', { metres }) : t('location.found')];
  }

  const [icon, text] = describe();
  return (
    <Row gap="xs">
      {(isRough || !besidePin) && <Icon name={icon} size="small" tone={isRough ? 'amber' : 'ink'} />}
      <Text variant={isRough ? 'label' : 'small'}>{text}</Text>
    </Row>
  );
}
