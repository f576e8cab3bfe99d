/** Months as bars and lines, with a marker, and a readout whose figures switch their series off and on. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/sizes';
import { createStore } from '@/services/store';
import { Row, Stack, useIsWide } from '../Layout';
import { AmountAxis, LABEL_LINE, MonthAxis } from './Axes';
import { layOut, roundAxis } from './geometry';
import { MarkerBand, MarkerHandle } from './Marker';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { SERIES } from './series';
import { useRoom } from './useRoom';

const HEIGHT = { phone: 176, wide: 232 };
const LINES_PER_TICK = 1.4;
const SLIGHTER = 0.7;
const EMPTY_PERCENT_TOP = 1000;
const NO_BARS = [];

/**
 * `rows` are months as `useMonthRows` gives them. Of the `figures`, those named in `bars` are bars and the rest lines.
 * `opening` makes the chart cumulative: it holds the figures that the lines start from. `ending` is one more row,
 * `distance` months' widths further on, to which the expenses are drawn on. The months of `period` are tinted.
 */
export function Chart({
  label,
  rows: months,
  figures,
  bars = NO_BARS,
  opening,
  ending,
  period,
  isPercent,
  onOpenMonth,
}) {
  const [marker] = useState(() => createStore(period?.lastMonth ?? null));
  const [hidden, setHidden] = useState([]);
  const room = useRoom();
  const usualHeight = HEIGHT[useIsWide() ? 'wide' : 'phone'] * (isPercent ? SLIGHTER : 1);
  const rows = ending ? [...months, ending] : months;

  const shown = figures.filter((figure) => !hidden.includes(figure) && !SERIES[figure].isNote);
  const lines = shown.filter((figure) => !bars.includes(figure));
  const ahead = lines.includes('expenses') ? ending : undefined;
  const values = (opening ? [opening, ...rows] : rows).flatMap((row) =>
    shown.map((figure) => row[figure] ?? 0),
  );
  const { ticks, ...bounds } = roundAxis(
    [...values, ahead?.high ?? 0],
    isPercent ? EMPTY_PERCENT_TOP : undefined,
  );
  const line = LABEL_LINE * room.textScale;
  const height = Math.max(usualHeight, ticks.length * line * LINES_PER_TICK);
  const frame = layOut({
    count: months.length,
    beyond: ending?.distance,
    ...bounds,
    width: room.width,
    height,
    inset: line / 2,
  });

  const toggle = (figure) =>
    setHidden(hidden.includes(figure) ? hidden.filter((each) => each !== figure) : [...hidden, figure]);

  return (
    <Stack gap="sm" style={styles.chart}>
      <Row align="flex-start">
        <AmountAxis ticks={ticks} isPercent={isPercent} height={frame.y(ticks[0]) + line / 2} />
        <View testID="plot" style={[styles.plot, { height: height + 2 * line }]} onLayout={room.onLayout}>
          {room.width > 0 && (
            <View style={StyleSheet.absoluteFill}>
              <MarkerBand marker={marker} rows={rows} frame={frame} />
              <View>
                <Plot
                  rows={months}
                  ending={ahead}
                  period={period}
                  lines={lines}
                  opening={opening}
                  ticks={ticks}
                  frame={frame}
                  bars={shown.filter((figure) => bars.includes(figure))}
                />
              </View>
              <MonthAxis rows={months} hasEnding={Boolean(ending)} frame={frame} room={room} />
              <MarkerHandle
                marker={marker}
                rows={rows}
                lines={lines}
                frame={frame}
                label={label}
                onOpen={onOpenMonth}
              />
            </View>
          )}
        </View>
      </Row>
      <Readout
        marker={marker}
        rows={rows}
        figures={figures}
        bars={bars}
        hidden={hidden}
        onToggle={toggle}
        onOpen={onOpenMonth}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: space.xs },
  plot: { flex: 1, marginRight: -space.xs },
});
