/** The quiet rows that lists inside a card are made of: a hairline above, and a chevron if they lead somewhere. */
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';
import { space, target } from '@/constants/sizes';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTextScale } from '../useTextScale';
import { widestOf } from './useRoom';

const NARROWEST_NAME = 120;
const NAME_POINTS = 14;

export function LineRow({ label, onPress, isFirst, isTight, leading, gap = 'xs', children }) {
  const content = (
    <>
      {leading}
      <Stack gap={gap} grow>
        {children}
      </Stack>
      {onPress && <Icon name="chevron-forward" size="small" tone="secondary" />}
    </>
  );
  const style = [styles.row, !isFirst && styles.ruled, isTight && styles.tight];
  if (onPress)
    return (
      <Touchable label={label} onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  return <View style={style}>{content}</View>;
}

/** A name on the left and a figure on the right, which drops to its own line when the two don't fit. */
export function NameAndFigure({ name, variant = 'small', children }) {
  const flexBasis = Math.max(NARROWEST_NAME, widestOf(name.split(' '), NAME_POINTS)) * useTextScale();
  return (
    <View style={styles.pair}>
      <Text variant={variant} style={{ flexGrow: 1, flexBasis }}>
        {name}
      </Text>
      <View style={styles.figure}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.normal,
    paddingVertical: space.md,
  },
  tight: { paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  figure: { maxWidth: '100%', marginLeft: 'auto' },
});
