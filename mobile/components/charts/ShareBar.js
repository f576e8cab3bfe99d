/** A slim bar for a figure that is written out beside it. `mark` puts a notch at a second percentage. */
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';

const HEIGHT = 6;
const NOTCH = { width: 2, height: 14 };

const within = (percent) => `${Math.min(100, Math.max(0, percent))}%`;

export function ShareBar({ percent, color, mark }) {
  return (
    <View aria-hidden style={styles.track}>
      {percent > 0 && <View style={[styles.filled, { width: within(percent), backgroundColor: color }]} />}
      {mark !== undefined && <View style={[styles.notch, { left: within(mark) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: palette.track },
  filled: { height: HEIGHT, minWidth: HEIGHT, borderRadius: HEIGHT / 2 },
  notch: {
    ...NOTCH,
    position: 'absolute',
    top: (HEIGHT - NOTCH.height) / 2,
    marginLeft: -NOTCH.width / 2,
    borderRadius: NOTCH.width / 2,
    backgroundColor: palette.ink,
  },
});
