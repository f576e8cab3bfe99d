/** The sheets that change the user's own name and password. */
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/fields/CredentialFields';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useSession } from '@/context/session';
import { useProfileChange } from '@/hooks/account/settings';
import { usePasswordOffer } from '@/hooks/account/signIn';
import { showToast } from '@/services/toast';

export function NameSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useProfileChange({ displayName: useSession().user.displayName }, onClose);
  return (
    <FormSheet title={t('auth.name')} form={form} onClose={onClose}>
      <TextField
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ intro, onClose }) {
  const { t } = useTranslation();
  const form = useProfileChange({ password: '' }, () => {
    onClose();
    showToast({ text: t('settings.passwordSaved') });
  });
  return (
    <FormSheet title={t('settings.setPassword')} form={form} onClose={onClose}>
      {Boolean(intro) && <Text tone="secondary">{intro}</Text>}
      <PasswordField
        isNew
        label={t('settings.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormSheet>
  );
}

/** Opens by itself after a code sign-in, when the password is forgotten, was cleared, or was never set. */
export function PasswordOffer() {
  const { t } = useTranslation();
  const { isOpen, close } = usePasswordOffer();
  return isOpen && <PasswordSheet intro={t('settings.passwordOffer')} onClose={close} />;
}
