/** Creates an account. An invite's link opens here. */
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmailField, PasswordField } from '@/components/fields/CredentialFields';
import { TextField } from '@/components/fields/TextField';
import { SubmitButton } from '@/components/FormSheet';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { agreeToLinkedInvite, useLinkedCode } from '@/hooks/account/linkedInvite';
import { useSignUpForm } from '@/hooks/account/signIn';
import { AuthPage } from './AuthPage';

export function SignUpPage({ navigation }) {
  const { t } = useTranslation();
  const form = useSignUpForm();
  const email = useRef(null);
  const password = useRef(null);
  const code = useLinkedCode();

  useEffect(() => {
    if (form.isSubmitting) agreeToLinkedInvite();
  }, [form.isSubmitting]);

  return (
    <AuthPage title={t('auth.signUpTitle')} intro={code ? t('auth.invitedIntro') : t('auth.signUpIntro')}>
      {Boolean(code) && <Notice kind="success" icon="key" text={t('auth.invitedCode', { code })} />}
      <TextField
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => email.current.focus()}
        {...form.field('displayName')}
      />
      <EmailField
        ref={email}
        enterKeyHint="next"
        onSubmitEditing={() => password.current.focus()}
        {...form.field('email')}
      />
      <PasswordField
        isNew
        ref={password}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Stack gap="sm">
        <SubmitButton form={form} label={t('auth.signUp')} kind="dark" />
        <Button label={t('auth.haveAccount')} kind="plain" onPress={() => navigation.popTo('SignIn')} />
      </Stack>
    </AuthPage>
  );
}
