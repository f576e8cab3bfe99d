/** A slim bar for a figure that is written out beside it. `more` goes on from it in outline, and `mark` puts a notch at a second percentage. */
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';

const HEIGHT = 6;
const NOTCH = { width: 2, height: 14 };

const within = (percent) => `${Math.min(100, Math.max(0, percent))}%`;

export function ShareBar({ percent, more = 0, color, mark }) {
  return (
    <View aria-hidden style={styles.track}>
      {more > 0 && (
        <View
          style={[
            styles.filled,
            styles.more,
            { width: within(Math.max(0, percent) + more), borderColor: color },
          ]}
        />
      )}
      {percent > 0 && <View style={[styles.filled, { width: within(percent), backgroundColor: color }]} />}
      {mark !== undefined && <View style={[styles.notch, { left: within(mark) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: palette.track },
  filled: { height: HEIGHT, minWidth: HEIGHT, borderRadius: HEIGHT / 2 },
  more: { position: 'absolute', borderWidth: 1, backgroundColor: palette.page },
  notch: {
    ...NOTCH,
    position: 'absolute',
    top: (HEIGHT - NOTCH.height) / 2,
    marginLeft: -NOTCH.width / 2,
    borderRadius: NOTCH.width / 2,
    backgroundColor: palette.ink,
  },
});
