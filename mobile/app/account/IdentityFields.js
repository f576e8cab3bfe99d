/** The part of a form that asks for the current password, or else for a mailed code. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/fields/CredentialFields';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { MailedCodeField } from './MailedCodeField';

/** Takes what useConfirmedForm gives. */
export function IdentityFields({ form, identity: { field, sent, askForCode, isAsking } }) {
  const { t } = useTranslation();
  const codeButton = (label, look) => <Button label={label} busy={isAsking} onPress={askForCode} {...look} />;

  if (!field) return null;
  if (field === 'currentPassword') {
    return (
      <Stack gap="none">
        <PasswordField
          label={t('identity.currentPassword')}
          onSubmitEditing={form.submit}
          {...form.field('currentPassword')}
        />
        {codeButton(t('identity.codeInstead'), { kind: 'plain' })}
      </Stack>
    );
  }
  return (
    <Stack>
      <Text tone="secondary">
        {sent
          ? t('auth.codeFor', { email: sent.email, minutes: LIMITS.emailCodeMinutes })
          : t('identity.byCode')}
      </Text>
      {sent && <MailedCodeField key={sent.count} sent={sent} form={form} />}
      {sent
        ? codeButton(t('auth.newCode'), { kind: 'plain' })
        : codeButton(t('auth.useCode'), { kind: 'outline', icon: 'mail-outline' })}
    </Stack>
  );
}
