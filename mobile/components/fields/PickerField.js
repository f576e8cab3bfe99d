/** One choice among many, made in a sheet. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../PickerSheet';
import { BoxButton, Field } from './Field';

export function PickerField({ label, hint, error, options, value, onChange, placeholder, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <BoxButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        icon="chevron-down"
        error={error}
        onPress={() => setOpen(true)}
        {...props}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
