/** A bar from 0 to 100. `label` says what it measures, for screen readers. `promised` extends it in a lighter shade. */
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';
import { BAR_HEIGHT } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const withinBar = (percent) => Math.min(100, Math.max(0, percent));

export function ProgressBar({ percent, promised = 0, label, tone = 'active' }) {
  const format = useFormat();
  const shown = withinBar(percent);
  const upTo = (end) => ({ width: `${withinBar(end)}%`, backgroundColor: palette[tone] });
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
      {promised > 0 && <View style={[styles.filled, styles.promised, upTo(percent + promised)]} />}
      <View style={[styles.filled, upTo(percent)]} />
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
  promised: { position: 'absolute', opacity: 0.4 },
});
