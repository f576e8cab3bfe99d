/** The sheets that change the user's own name, address and password. */
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '@/components/fields/CredentialFields';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '@/context/session';
import { useCredentialChange, useProfileChange } from '@/hooks/account/settings';
import { usePasswordOffer } from '@/hooks/account/signIn';
import { showToast } from '@/services/toast';
import { IdentityFields } from './IdentityFields';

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

export function EmailSheet({ onClose }) {
  const { t } = useTranslation();
  const { email, hasPassword } = useSession().user;
  const { form, identity } = useCredentialChange({ newEmail: email }, ({ user }) => {
    onClose();
    showToast({ text: t('settings.emailSaved', { email: user.email }) });
  });

  if (!hasPassword) {
    return (
      <Sheet title={t('settings.changeEmail')} onClose={onClose}>
        <Text>{t('errors.password_needed')}</Text>
      </Sheet>
    );
  }
  return (
    <FormSheet title={t('settings.changeEmail')} form={form} onClose={onClose}>
      <EmailField hint={t('settings.emailHint')} {...form.field('newEmail')} />
      <IdentityFields form={form} identity={identity} />
    </FormSheet>
  );
}

export function PasswordSheet({ intro, onClose }) {
  const { t } = useTranslation();
  const { form, identity } = useCredentialChange({ password: '' }, () => {
    onClose();
    showToast({ text: t('settings.passwordSaved') });
  });
  return (
    <FormSheet title={t('settings.setPassword')} form={form} onClose={onClose}>
      {Boolean(intro) && <Text tone="secondary">{intro}</Text>}
      <IdentityFields form={form} identity={identity} />
      <PasswordField
        isNew
        label={t('settings.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Text variant="small" tone="secondary">
        {t('settings.passwordEndsOthers')}
      </Text>
    </FormSheet>
  );
}

/** Opens by itself after a code sign-in, when the password is forgotten, was cleared, or was never set. */
export function PasswordOffer() {
  const { t } = useTranslation();
  const { isOpen, close } = usePasswordOffer();
  return isOpen && <PasswordSheet intro={t('settings.passwordOffer')} onClose={close} />;
}
