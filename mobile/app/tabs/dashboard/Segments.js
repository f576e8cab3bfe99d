/** One of a few views, side by side. Large text makes them wrap. */
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';

/** `options` are `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.face, isChosen && styles.chosen]}>
              <Text
                variant={isChosen ? 'label' : 'small'}
                tone={isChosen ? 'ink' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is drawn slimmer than the segments' touch targets.
const SLIMMER = space.xs;
const RIM = 3;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -SLIMMER, paddingHorizontal: RIM },
  track: {
    position: 'absolute',
    top: SLIMMER,
    bottom: SLIMMER,
    left: 0,
    right: 0,
    borderRadius: radius.field,
    backgroundColor: pastels.grey,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: target.normal, paddingVertical: SLIMMER + RIM },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field - RIM,
  },
  chosen: { backgroundColor: palette.page, boxShadow: `0 1px 3px ${palette.shadow}` },
});
