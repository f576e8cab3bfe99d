/** Joins a company with the code of an invite. */
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/fields/CodeField';
import { SubmitButton } from '@/components/FormSheet';
import { useInviteForm } from '@/hooks/account/onboarding';
import { YellowPage } from '../account/YellowPage';

export function AcceptInvitePage({ navigation }) {
  const { t } = useTranslation();
  const form = useInviteForm();
  return (
    <YellowPage title={t('onboarding.join')} intro={t('onboarding.joinIntro')} onBack={navigation.goBack}>
      <CodeField
        label={t('onboarding.inviteCode')}
        keyboardType="default"
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <SubmitButton form={form} label={t('onboarding.joinSubmit')} kind="dark" />
    </YellowPage>
  );
}
