/** Signs in with a code sent by email, which is also how a forgotten password is replaced. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { CodeField } from '@/components/fields/CodeField';
import { EmailField } from '@/components/fields/CredentialFields';
import { SubmitButton } from '@/components/FormSheet';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useCodeRequest, useCodeSignIn } from '@/hooks/account/signIn';
import { AuthPage } from './AuthPage';

function CodeStep({ request: { form: resend, sent, changeEmail }, forgotPassword }) {
  const { t } = useTranslation();
  const { email, sendsMail, count } = sent;
  const form = useCodeSignIn({ email, forgotPassword });
  const intro = t('auth.codeFor', { email, minutes: LIMITS.emailCodeMinutes });

  return (
    <AuthPage title={t('auth.enterCode')} intro={intro} onBack={changeEmail}>
      {!sendsMail && <Notice kind="warning" text={t('auth.noMail')} />}
      {count > 1 && <Notice kind="success" text={t('auth.newCodeMade')} />}
      <CodeField
        label={t('auth.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Stack gap="sm">
        <SubmitButton form={form} label={t('auth.signIn')} kind="dark" />
        <SubmitButton form={resend} label={t('auth.newCode')} kind="plain" />
      </Stack>
    </AuthPage>
  );
}

export function EmailCodePage({ route }) {
  const { t } = useTranslation();
  const request = useCodeRequest();
  const { form, sent } = request;
  const forgotPassword = Boolean(route.params?.forgot);
  if (sent) return <CodeStep key={sent.count} request={request} forgotPassword={forgotPassword} />;

  return (
    <AuthPage
      title={forgotPassword ? t('auth.forgot') : t('auth.codeTitle')}
      intro={forgotPassword ? t('auth.forgotIntro') : t('auth.codeIntro')}
    >
      <EmailField enterKeyHint="send" onSubmitEditing={form.submit} {...form.field('email')} />
      <SubmitButton form={form} label={t('auth.sendCode')} kind="dark" />
    </AuthPage>
  );
}
