/** A chip. A chosen one turns pastel and gets a tick. */
import { StyleSheet } from 'react-native';
import { palette, pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is `radio` for one of several, `checkbox` for a switch, `button` for a chip that opens something. */
export function Chip({
  label,
  chosen,
  icon,
  trailingIcon,
  fill = 'blue',
  role = 'radio',
  size = 'normal',
  ...props
}) {
  const leading = chosen ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : Boolean(chosen)}
      style={[
        styles.chip,
        { minHeight: target[size] },
        chosen && { backgroundColor: pastels[fill], borderColor: palette.ink },
      ]}
      {...props}
    >
      {leading && <Icon name={leading} size="small" />}
      <Text variant={chosen ? 'label' : 'small'}>{label}</Text>
      {trailingIcon && <Icon name={trailingIcon} size="small" tone="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minWidth: target.normal,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.fieldFill,
  },
});
