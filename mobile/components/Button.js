/** The app's buttons: the pill, the bare icon, and the round one that adds. */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { lifted, radius, space, target } from '@/constants/sizes';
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

/** Floats bottom right. `aboveTabBar` is for a main tab, where the bar already clears the home indicator. */
export function AddButton({ aboveTabBar, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Touchable
      style={[styles.round, styles.add, { bottom: space.xl + (aboveTabBar ? 0 : bottom) }]}
      {...props}
    >
      <Icon name="add" size="large" tone="onDark" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: target.glove / 2,
    borderWidth: 1.5,
  },
  plain: { paddingHorizontal: space.sm },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  add: {
    position: 'absolute',
    right: space.xl,
    width: target.glove,
    height: target.glove,
    backgroundColor: palette.green,
    ...lifted,
  },
});
