/** Signs in with a code sent by email, which is also how a forgotten password is replaced. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/fields/CredentialFields';
import { SubmitButton } from '@/components/FormSheet';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useCodeRequest, useCodeSignIn } from '@/hooks/account/signIn';
import { MailedCodeField } from '../account/MailedCodeField';
import { AuthPage } from './AuthPage';

function CodeStep({ request: { form: resend, sent, changeEmail } }) {
  const { t } = useTranslation();
  const { form, hasNoAccount } = useCodeSignIn(sent);
  const intro = t('auth.codeFor', { email: sent.email, minutes: LIMITS.emailCodeMinutes });

  return (
    <AuthPage title={t('auth.enterCode')} intro={intro} onBack={changeEmail}>
      <MailedCodeField sent={sent} form={form} />
      {hasNoAccount && <Notice kind="warning" text={t('auth.noAccount')} />}
      <Stack gap="sm">
        <SubmitButton
          form={form}
          label={hasNoAccount ? t('auth.createAnyway') : t('auth.signIn')}
          kind="dark"
        />
        <Stack gap="none">
          <SubmitButton form={resend} label={t('auth.newCode')} kind="plain" />
          <Button label={t('auth.otherEmail')} kind="plain" onPress={changeEmail} />
        </Stack>
      </Stack>
    </AuthPage>
  );
}

export function EmailCodePage({ route }) {
  const { t } = useTranslation();
  const isForgotten = Boolean(route.params?.forgot);
  const request = useCodeRequest({ isForgotten });
  const { form, sent } = request;
  if (sent) return <CodeStep key={sent.count} request={request} />;

  return (
    <AuthPage
      title={isForgotten ? t('auth.forgot') : t('auth.codeTitle')}
      intro={isForgotten ? t('auth.forgotIntro') : t('auth.codeIntro')}
    >
      <EmailField enterKeyHint="send" onSubmitEditing={form.submit} {...form.field('email')} />
      <SubmitButton form={form} label={t('auth.sendCode')} kind="dark" />
    </AuthPage>
  );
}
