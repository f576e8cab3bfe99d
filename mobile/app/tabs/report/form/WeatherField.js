/** The weather, as one row of tiles. A second tap takes the choice back. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { useReportWords, WEATHER_ICONS } from '@/context/reportWords';

export function WeatherField({ value, onChange, error }) {
  const { t } = useTranslation();
  const words = useReportWords();
  return (
    <Field label={t('report.weather')} error={error}>
      <Row gap="xs" wrap role="radiogroup" aria-label={t('report.weather')}>
        {Object.entries(WEATHER_ICONS).map(([kind, icon]) => {
          const isChosen = kind === value;
          const tone = isChosen ? 'onDark' : 'ink';
          return (
            <Touchable
              key={kind}
              role="radio"
              label={words.weather(kind)}
              aria-checked={isChosen}
              style={[styles.tile, isChosen && styles.chosen]}
              onPress={() => onChange(isChosen ? null : kind)}
            >
              <Icon name={isChosen ? 'checkmark' : icon} tone={tone} />
              <Text variant="caption" tone={tone}>
                {words.weather(kind)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: target.glove,
    minHeight: target.glove,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.fieldFill,
  },
  chosen: { borderColor: palette.ink, backgroundColor: palette.ink },
});
