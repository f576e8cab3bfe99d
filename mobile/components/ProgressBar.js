/** A bar from 0 to 100. `label` says what it measures, for screen readers. */
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';
import { BAR_HEIGHT } from '@/constants/sizes';
import { useFormat } from '@/context/format';

export function ProgressBar({ percent, label, tone = 'active' }) {
  const format = useFormat();
  const shown = Math.min(100, Math.max(0, percent));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(shown)}
      aria-valuetext={format.percent(percent)}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${shown}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: palette.track,
    overflow: 'hidden',
  },
  filled: { height: '100%', borderRadius: BAR_HEIGHT / 2 },
});
