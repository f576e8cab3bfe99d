/** The email and password fields, set up for the keyboard and for password managers. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { space } from '@/constants/sizes';
import { IconButton } from '../Button';
import { TextField } from './TextField';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField label={t('auth.email')} inputMode="email" autoComplete="email" {...AS_TYPED} {...props} />
  );
}

/** `isNew` is for choosing a password. It can be shown, so it is not asked for twice. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      hint={isNew && t('auth.passwordHint', { min: LIMITS.passwordMinLength })}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? t('auth.hidePassword') : t('auth.showPassword')}
          tone="secondary"
          style={{ marginRight: -space.md }}
          onPress={() => setShown(!isShown)}
        />
      }
      {...AS_TYPED}
      {...props}
    />
  );
}
