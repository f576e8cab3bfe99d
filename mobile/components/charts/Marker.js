/** The marked month. It lives in a store, so that moving it renders only the parts in this file and the readout. */
import { useMemo, useSyncExternalStore } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { palette, pastels } from '@/constants/palette';
import { radius } from '@/constants/sizes';
import { Scrubber } from './Scrubber';
import { SERIES } from './series';

const RING = 14;
const WIDEST_BAND = 56;

/** The marked row's index: the last row until the user picks one of those in view. */
export function markedIndex(marker, rows) {
  const index = rows.findIndex((row) => row.month === marker.get());
  return index < 0 ? rows.length - 1 : index;
}

export const useMarkedIndex = (marker, rows) =>
  useSyncExternalStore(marker.subscribe, () => markedIndex(marker, rows));

/** Lies behind the drawing. */
export function MarkerBand({ marker, rows, frame: { x, band, height, width: room } }) {
  const width = Math.min(WIDEST_BAND, band);
  const translateX = Math.min(x(useMarkedIndex(marker, rows)) - width / 2, room - width);
  return <View style={[styles.band, { width, height, transform: [{ translateX }] }]} />;
}

/** Lies over the drawing: a ring on each line, and the surface that takes the user's input. */
export function MarkerHandle({ marker, rows, lines, frame, label, onOpen }) {
  const index = useMarkedIndex(marker, rows);
  const controls = useMemo(() => {
    const marked = () => markedIndex(marker, rows);
    const mark = (next) => marker.set(rows[Math.min(rows.length - 1, Math.max(0, next))].month);
    const open = () => rows[marked()].month && onOpen?.(rows[marked()].month);
    const pointAt = (position) => mark(frame.indexAt(position));
    return {
      open,
      pointAt,
      step: (count) => mark(marked() + count),
      tapAt: (position) => (frame.indexAt(position) === marked() ? open() : pointAt(position)),
    };
  }, [marker, rows, frame, onOpen]);

  const ringOn = (figure) => ({
    borderColor: SERIES[figure].color,
    transform: [{ translateX: frame.x(index) }, { translateY: frame.y(rows[index][figure]) }],
  });
  return (
    <>
      {lines.map(
        (figure) => !SERIES[figure].isLevel && <View key={figure} style={[styles.ring, ringOn(figure)]} />,
      )}
      <Scrubber
        controls={controls}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={rows.length}
        aria-valuenow={index + 1}
        aria-valuetext={rows[index].spoken}
      />
    </>
  );
}

// A browser then slides these over the chart without painting it again.
const sliding = { position: 'absolute', ...Platform.select({ web: { willChange: 'transform' } }) };

const styles = StyleSheet.create({
  band: { ...sliding, borderRadius: radius.small, backgroundColor: pastels.blue },
  ring: {
    ...sliding,
    top: -RING / 2,
    left: -RING / 2,
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 3,
    backgroundColor: palette.page,
  },
});
