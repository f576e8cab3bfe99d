/** The app's buttons: the pill, the bare icon, and the round one that adds. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'green', border: 'green', tone: 'onDark' },
  dark: { fill: 'ink', border: 'ink', tone: 'onDark' },
  outline: { fill: 'page', border: 'ink', tone: 'ink' },
  danger: { fill: 'page', border: 'red', tone: 'red' },
  plain: { fill: 'clear', border: 'clear', tone: 'link' },
};

export function Button({ label, kind = 'primary', size = 'normal', icon, busy, disabled, style, ...props }) {
  const { fill, border, tone } = KINDS[kind];
  const look = { backgroundColor: palette[fill], borderColor: palette[border], minHeight: target[size] };
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, kind === 'plain' && styles.plain, look, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, tone, size = 'normal', style, ...props }) {
  return (
    <Touchable style={[styles.round, { width: target[size], height: target[size] }, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

/**
 * Stands bottom right in a strip of its own, where it covers no row's amount. `aboveTabBar` is for a main tab, where
 * the bar already clears the home indicator.
 */
export function AddButton({ aboveTabBar, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.strip, { paddingBottom: space.xs + (aboveTabBar ? 0 : bottom) }]}>
      <Touchable style={styles.add} {...props}>
        <Text variant="label" tone="green" align="right" numberOfLines={2} aria-hidden>
          {props.label}
        </Text>
        <View style={[styles.round, styles.disc]}>
          <Icon name="add" size="large" tone="onDark" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: target.glove / 2,
    borderWidth: 1.5,
  },
  plain: { paddingHorizontal: space.sm },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  strip: {
    alignItems: 'flex-end',
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  add: { flexDirection: 'row', alignItems: 'center', gap: space.md, maxWidth: '100%' },
  disc: { width: target.glove, height: target.glove, backgroundColor: palette.green },
});
