/** A yes or no, as a tick box beside its label. */
import { StyleSheet } from 'react-native';
import { space, target } from '@/constants/sizes';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

export function CheckField({ label, hint, error, value, onChange, disabled, size = 'normal' }) {
  return (
    <Field hint={hint} error={error}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        style={[styles.row, { minHeight: target[size] }]}
        onPress={() => onChange(!value)}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size="large"
          tone={value ? 'green' : 'secondary'}
        />
        <Text>{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
