/** One choice among a few, as chips. `options` are `{ value, label, icon?, fill?, disabled? }`; `optional` lets a tap undo it. */
import { pastelAt } from '@/constants/palette';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field } from './Field';

export function ChipsField({ label, hint, error, options, value, onChange, optional, size }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            disabled={option.disabled}
            size={size}
            fill={option.fill ?? pastelAt(index)}
            chosen={option.value === value}
            onPress={() => onChange(optional && option.value === value ? null : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
