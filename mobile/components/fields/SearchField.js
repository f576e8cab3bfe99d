/** A search box with a button that clears it. */
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/sizes';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { TextField } from './TextField';

export function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  const clear = (
    <IconButton
      icon="close-circle"
      tone="secondary"
      label={t('common.clear')}
      onPress={() => onChange('')}
      style={{ marginRight: -space.lg, marginVertical: -space.xs }}
    />
  );
  return (
    <TextField
      aria-label={name}
      placeholder={name}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" tone="secondary" />}
      trailing={value ? clear : null}
      {...props}
    />
  );
}
