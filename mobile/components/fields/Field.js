/** What every field shares: its label above, its box, and its error or hint below. */
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { useRedField } from '../FormScroller';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function Field({ label, hint, error, children }) {
  const view = useRedField(Boolean(error));
  return (
    <Stack ref={view} gap="xs">
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint) && (
        <Text variant="small" tone={error ? 'red' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}

export function boxStyle({ size = 'normal', error, isFocused }) {
  const accent = error ? palette.red : isFocused && palette.active;
  return [
    styles.box,
    { minHeight: target[size] },
    accent && { borderColor: accent, boxShadow: `0 0 0 1px ${accent}` },
  ];
}

/** A field's box that opens a picker. */
export function BoxButton({ label, text, placeholder, icon, size, error, ...props }) {
  return (
    <Touchable label={text ? `${label}: ${text}` : label} style={boxStyle({ size, error })} {...props}>
      <Text tone={text ? 'ink' : 'placeholder'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name={icon} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.fieldFill,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
