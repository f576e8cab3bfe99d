/** A chart's labels. They are ordinary text, not part of the drawing, so they follow the user's text size. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { Text } from '../Text';
import { labelledMonths } from './geometry';

const LABEL_POINTS = 12;
export const LABEL_LINE = 16;

/** The ticks are evenly spaced, so the labels line up with the grid by themselves and take the width they need. */
export function AmountAxis({ ticks, isPercent, height }) {
  const format = useFormat();
  return (
    <View aria-hidden style={[styles.amounts, { height }]}>
      {ticks.map((tick) => (
        <Text key={tick} variant="caption" tone="secondary" style={tabularFigures}>
          {isPercent ? format.percent(tick / 100, { maxDecimals: 2 }) : format.compactAmount(tick)}
        </Text>
      ))}
    </View>
  );
}

/** The first label of each year has the year under it. */
export function MonthAxis({ rows, hasEnding, frame: { x, band, width }, room }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = rows.map(({ month }) => format.month(month, { style: 'short' }));
  const yearOf = (index) => rows[index]?.month.slice(0, 4);
  const labelWidth = room.widthOf([...names, yearOf(0)], LABEL_POINTS) + space.xs;
  const indexes = labelledMonths({ count: rows.length, band, labelWidth, overhang: space.sm });
  const endFits =
    width - x(indexes.at(-1) ?? 0) >= labelWidth / 2 + room.widthOf([t('charts.end')], LABEL_POINTS);
  return (
    <View aria-hidden style={{ height: 2 * LABEL_LINE * room.textScale }}>
      {indexes.map((index, place) => (
        <View key={index} style={[styles.month, { left: x(index) - labelWidth / 2, width: labelWidth }]}>
          <Text variant="caption" tone="secondary">
            {names[index]}
          </Text>
          {yearOf(index) !== yearOf(indexes[place - 1]) && (
            <Text variant="tag" tone="secondary">
              {yearOf(index)}
            </Text>
          )}
        </View>
      ))}
      {hasEnding && endFits && (
        <Text variant="caption" tone="secondary" style={styles.end}>
          {t('charts.end')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'column-reverse', justifyContent: 'space-between', alignItems: 'flex-end' },
  end: { position: 'absolute', right: 0 },
  month: { position: 'absolute', alignItems: 'center' },
});
