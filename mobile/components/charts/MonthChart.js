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
import { useMonthRows } from './useMonthRows';
import { useRoom } from './useRoom';

const HEIGHT = { phone: 176, wide: 232 };
const LINES_PER_TICK = 1.4;
const NO_BARS = [];

/**
 * Each of `months` is `{ month, [figure]: cents }`. Of the `figures`, those named in `bars` are bars and the rest
 * lines. `opening` makes the chart cumulative: it holds the figures that the lines start from.
 */
export function MonthChart({ label, months, figures, bars = NO_BARS, opening, runningMonth, onOpenMonth }) {
  const [marker] = useState(() => createStore(null));
  const [hidden, setHidden] = useState([]);
  const room = useRoom();
  const usualHeight = HEIGHT[useIsWide() ? 'wide' : 'phone'];
  const rows = useMonthRows({ months, figures, runningMonth, cumulative: Boolean(opening) });

  const shown = figures.filter((figure) => !hidden.includes(figure));
  const lines = shown.filter((figure) => !bars.includes(figure));
  const drawn = opening ? [opening, ...rows] : rows;
  const { ticks, ...bounds } = roundAxis(drawn.flatMap((row) => shown.map((figure) => row[figure] ?? 0)));
  const line = LABEL_LINE * room.textScale;
  const height = Math.max(usualHeight, ticks.length * line * LINES_PER_TICK);
  const frame = layOut({ count: rows.length, ...bounds, width: room.width, height, inset: line / 2 });

  const toggle = (figure) =>
    setHidden(hidden.includes(figure) ? hidden.filter((each) => each !== figure) : [...hidden, figure]);

  return (
    <Stack gap="sm" style={styles.chart}>
      <Row align="flex-start">
        <AmountAxis ticks={ticks} height={frame.y(ticks[0]) + line / 2} />
        <View testID="plot" style={[styles.plot, { height: height + 2 * line }]} onLayout={room.onLayout}>
          {room.width > 0 && (
            <View style={StyleSheet.absoluteFill}>
              <MarkerBand marker={marker} rows={rows} frame={frame} />
              <View>
                <Plot
                  rows={rows}
                  lines={lines}
                  opening={opening}
                  ticks={ticks}
                  frame={frame}
                  bars={shown.filter((figure) => bars.includes(figure))}
                />
              </View>
              <MonthAxis rows={rows} frame={frame} room={room} />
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
