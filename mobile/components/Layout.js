/** Rows, stacks and columns, spaced on the app's scale. */
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, width } from '@/constants/sizes';
import { stylesBy } from './stylesBy';
import { useTextScale } from './useTextScale';

export const useIsWide = () => useWindowDimensions().width >= width.tablet;

/** Room for navigation at the side, tables, and a record beside its list. Larger text needs as much more. */
export const useIsDesk = () => useWindowDimensions().width >= width.desk * Math.max(1, useTextScale());

/** Text so large that a phone has no room for two things side by side. */
export const useIsTextLarge = () => useTextScale() >= 1.5;

const spaced = stylesBy((gap) => ({ gap: space[gap] }));
// In a browser `gap` could beat a style's `rowGap` or `columnGap`.
const inRow = stylesBy((gap, alignItems) => ({ rowGap: space[gap], columnGap: space[gap], alignItems }));

export const Stack = ({ gap = 'md', grow, style, ...props }) => (
  <View style={[spaced(gap), grow && styles.grow, style]} {...props} />
);

/** `spread` pushes the ends apart; `wrap` lets long words and large text fall to a new line. */
export const Row = ({ gap = 'sm', spread, wrap, align = 'center', style, ...props }) => (
  <View
    style={[styles.row, inRow(gap, align), spread && styles.spread, wrap && styles.wrap, style]}
    {...props}
  />
);

/** Equal columns on a tablet, one stack on a phone. `always` keeps short fields side by side on a phone too. */
export function Columns({ gap = 'lg', always, children }) {
  const isWide = useIsWide();
  const isTextLarge = useIsTextLarge();
  const isRow = isWide || (always && !isTextLarge);
  return (
    <View style={[spaced(gap), isRow && styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={isRow && styles.grow}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
