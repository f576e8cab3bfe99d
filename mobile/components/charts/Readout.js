/** The marked month's exact figures. They stand under the chart, clear of the finger, and each is its series' switch. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { FitText } from '../FitText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useMarkedIndex } from './Marker';
import { Swatch } from './marks';
import { SERIES } from './series';
import { useRoom } from './useRoom';

const AMOUNT_POINTS = 14;
const NAME_POINTS = 11;

function SeriesSwitch({ figure, row, asBar, isOn, onToggle, width }) {
  const { t } = useTranslation();
  const name = t(`charts.series.${figure}`);
  const isLoss = figure === 'netProfit' && row[figure] < 0;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={`${t(SERIES[figure].labelKey)}, ${row.texts[figure]}`}
      style={[styles.switch, { width }]}
      onPress={() => onToggle(figure)}
    >
      <Row gap="xs">
        {isOn ? (
          <Swatch series={SERIES[figure]} asBar={asBar} />
        ) : (
          <Icon name="eye-off-outline" size="small" tone="secondary" />
        )}
        <Text variant="caption" tone="secondary" style={!isOn && styles.off}>
          {name}
        </Text>
      </Row>
      <FitText variant="label" tone={!isOn ? 'secondary' : isLoss ? 'red' : 'ink'} style={tabularFigures}>
        {row.texts[figure]}
      </FitText>
    </Touchable>
  );
}

export function Readout({ marker, rows, figures, bars, hidden, onToggle, onOpen }) {
  const { t } = useTranslation();
  const room = useRoom();
  const row = rows[useMarkedIndex(marker, rows)];

  // The columns are fitted to the longest figure of any month, so that nothing jumps during a drag.
  const amounts = rows.flatMap(({ texts }) => figures.map((figure) => texts[figure]));
  const names = figures.map((figure) => t(`charts.series.${figure}`));
  const needed = Math.max(room.widthOf(amounts, AMOUNT_POINTS), room.widthOf(names, NAME_POINTS) + space.xl);
  const fitting = Math.floor(room.width / needed);
  const columns = fitting >= figures.length ? figures.length : Math.min(2, Math.max(1, fitting));

  return (
    <View style={styles.panel}>
      <Touchable
        label={t('charts.openMonth', { month: row.name })}
        style={styles.month}
        onPress={() => onOpen(row.month)}
      >
        <View style={styles.name}>
          <FitText variant="label">{row.title}</FitText>
        </View>
        {room.textScale < 1.5 && (
          <Text variant="label" tone="link" style={styles.link}>
            {t('charts.details')}
          </Text>
        )}
        <Icon name="chevron-forward" size="small" tone="link" />
      </Touchable>
      <View style={styles.switches} onLayout={room.onLayout}>
        {figures.map((figure) => (
          <SeriesSwitch
            key={figure}
            {...{ figure, row, onToggle }}
            asBar={bars.includes(figure)}
            isOn={!hidden.includes(figure)}
            width={`${Math.floor(100 / columns)}%`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: -space.sm,
    marginBottom: -space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderRadius: radius.card - space.xs,
    backgroundColor: pastels.grey,
  },
  month: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: target.normal },
  name: { flex: 1 },
  link: { flexShrink: 0 },
  switches: { flexDirection: 'row', flexWrap: 'wrap' },
  switch: { minHeight: target.normal, paddingRight: space.xs, paddingBottom: space.xs, gap: space.xs / 2 },
  off: { textDecorationLine: 'line-through' },
});
