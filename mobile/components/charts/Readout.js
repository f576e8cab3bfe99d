/** The marked month's exact figures. They stand under the chart, clear of the finger, and each is its series' switch. */
import { useSyncExternalStore } from 'react';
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
const PROFITS = ['netProfit', 'likelyProfit', 'margin'];

/** The only part of the readout that a drag renders: one figure of the marked month, or else its title. */
function MarkedWords({ marker, rows, figure, tone }) {
  const row = rows[useMarkedIndex(marker, rows)];
  const isLoss = PROFITS.includes(figure) && row[figure] < 0;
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
  const series = SERIES[figure];
  const Box = series.isNote ? View : Touchable;
  const asSwitch = !series.isNote && {
    role: 'switch',
    'aria-checked': isOn,
    onPress: () => onToggle(figure),
  };
  return (
    <Box style={[styles.switch, { width }]} {...asSwitch}>
      <Row gap="xs">
        {isOn && (series.color || series.bandColor) && <Swatch series={series} asBar={asBar} />}
        {!isOn && <Icon name="eye-off-outline" size="small" tone="secondary" />}
        <FitText variant="caption" tone="secondary" style={!isOn && styles.off}>
          {t(`charts.series.${figure}`)}
        </FitText>
      </Row>
      <MarkedText figure={figure} tone={isOn ? undefined : 'secondary'} {...marked} />
    </Box>
  );
}

/** The marked row's title, which opens it if it is a month. */
function Title({ onOpen, ...marked }) {
  const { t } = useTranslation();
  const { marker, rows, textScale } = marked;
  const markedMonth = () => rows[markedIndex(marker, rows)].month;
  const opens = useSyncExternalStore(marker.subscribe, () => Boolean(onOpen && markedMonth()));
  const title = (
    <View style={styles.name}>
      <MarkedText {...marked} />
    </View>
  );
  if (!opens) return <View style={styles.month}>{title}</View>;
  return (
    <Touchable style={styles.month} onPress={() => onOpen(markedMonth())}>
      {title}
      {textScale < LARGE_TEXT && (
        <Text variant="label" tone="link" style={styles.link}>
          {t('charts.details')}
        </Text>
      )}
      <Icon name="chevron-forward" size="small" tone="link" />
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
      <Title onOpen={onOpen} {...marked} />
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
