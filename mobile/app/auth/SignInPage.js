/** Signs in with a password, or leads on to the email code. */
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmailField, PasswordField } from '@/components/fields/CredentialFields';
import { SubmitButton } from '@/components/FormSheet';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { handOverEmail, useEndedSignIn, usePasswordSignIn } from '@/hooks/account/signIn';
import { AuthPage } from './AuthPage';

function EndedNotice() {
  const { t } = useTranslation();
  const ended = useEndedSignIn();
  if (!ended) return null;
  const count = ended.unsentCount;
  return <Notice kind="warning" text={count > 0 ? t('auth.reportsWait', { count }) : t('auth.signedOut')} />;
}

export function SignInPage({ navigation }) {
  const { t } = useTranslation();
  const form = usePasswordSignIn();
  const password = useRef(null);

  function askForCode(params) {
    handOverEmail(form.values.email);
    navigation.navigate('EmailCode', params);
  }

  // As the first page it must stay, or there would be nothing to go back to.
  const openSignUp = () =>
    navigation.canGoBack() ? navigation.replace('SignUp') : navigation.navigate('SignUp');

  return (
    <AuthPage title={t('auth.welcomeBack')} intro={t('auth.signInIntro')}>
      <EndedNotice />
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => password.current.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={password}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Stack gap="sm">
        <SubmitButton form={form} label={t('auth.signIn')} kind="dark" />
        <Button label={t('auth.useCode')} kind="outline" icon="mail-outline" onPress={() => askForCode()} />
        <Row spread wrap gap="none">
          <Button label={t('auth.forgot')} kind="plain" onPress={() => askForCode({ forgot: true })} />
          <Button label={t('auth.signUp')} kind="plain" onPress={openSignUp} />
        </Row>
      </Stack>
    </AuthPage>
  );
}
