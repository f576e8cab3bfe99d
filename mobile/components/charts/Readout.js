/** The marked month's exact figures. They stand under the chart, clear of the finger, and each is its series' switch. */
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { FitText } from '../FitText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { markedIndex, useMarkedIndex } from './Marker';
import { Swatch } from './marks';
import { SERIES } from './series';
import { LARGE_TEXT, useRoom } from './useRoom';

// Less than they are drawn at: shrinking a little is better than another row.
const AMOUNT_POINTS = 12;
const NAME_POINTS = 10;
const LINE = 20;

/** The only part of the readout that a drag renders: one figure of the marked month, or else its title. */
function MarkedWords({ marker, rows, figure, tone }) {
  const row = rows[useMarkedIndex(marker, rows)];
  const isLoss = figure === 'netProfit' && row[figure] < 0;
  return (
    <FitText variant="label" tone={tone ?? (isLoss ? 'red' : 'ink')} style={tabularFigures}>
      {figure ? row.texts[figure] : row.title}
    </FitText>
  );
}

/** The box has a set size, so that new words never lay out the page again. */
const MarkedText = ({ textScale, ...props }) => (
  <View style={{ height: LINE * textScale }}>
    <View style={styles.apart}>
      <MarkedWords {...props} />
    </View>
  </View>
);

function SeriesSwitch({ figure, asBar, isOn, onToggle, width, ...marked }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      style={[styles.switch, { width }]}
      onPress={() => onToggle(figure)}
    >
      <Row gap="xs">
        {isOn ? (
          <Swatch series={SERIES[figure]} asBar={asBar} />
        ) : (
          <Icon name="eye-off-outline" size="small" tone="secondary" />
        )}
        <FitText variant="caption" tone="secondary" style={!isOn && styles.off}>
          {t(`charts.series.${figure}`)}
        </FitText>
      </Row>
      <MarkedText figure={figure} tone={isOn ? undefined : 'secondary'} {...marked} />
    </Touchable>
  );
}

export function Readout({ marker, rows, figures, bars, hidden, onToggle, onOpen }) {
  const { t } = useTranslation();
  const room = useRoom();
  const marked = { marker, rows, textScale: room.textScale };

  // The columns are fitted to the longest figure of any month, so that nothing jumps during a drag.
  const amounts = rows.flatMap(({ texts }) => figures.map((figure) => texts[figure]));
  const names = figures.map((figure) => t(`charts.series.${figure}`));
  const needed = Math.max(room.widthOf(amounts, AMOUNT_POINTS), room.widthOf(names, NAME_POINTS) + space.lg);
  const fitting = Math.floor(room.width / needed);
  const columns = fitting >= figures.length ? figures.length : Math.min(2, Math.max(1, fitting));

  return (
    <View style={styles.panel}>
      <Touchable style={styles.month} onPress={() => onOpen(rows[markedIndex(marker, rows)].month)}>
        <View style={styles.name}>
          <MarkedText {...marked} />
        </View>
        {room.textScale < LARGE_TEXT && (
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
            figure={figure}
            onToggle={onToggle}
            {...marked}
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
  apart: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    ...Platform.select({ web: { contain: 'strict' } }),
  },
  link: { flexShrink: 0 },
  switches: { flexDirection: 'row', flexWrap: 'wrap' },
  switch: { minHeight: target.normal, paddingRight: space.md, paddingBottom: space.xs, gap: space.xs / 2 },
  off: { textDecorationLine: 'line-through' },
});
