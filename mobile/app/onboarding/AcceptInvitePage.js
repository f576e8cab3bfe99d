/** Joins a company with the code of an invite, typed or brought by its link. */
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/fields/CodeField';
import { SubmitButton } from '@/components/FormSheet';
import { useSession } from '@/context/session';
import { useInviteForm } from '@/hooks/account/onboarding';
import { YellowPage } from '../account/YellowPage';

export function AcceptInvitePage({ navigation, onDeclineLink }) {
  const { t } = useTranslation();
  const form = useInviteForm();
  const isLinked = Boolean(onDeclineLink);
  const { email } = useSession().user;
  return (
    <YellowPage
      title={t('onboarding.join')}
      intro={isLinked ? t('onboarding.linkedIntro', { email }) : t('onboarding.joinIntro')}
      onBack={onDeclineLink ?? navigation.goBack}
    >
      <CodeField
        label={t('onboarding.inviteCode')}
        keyboardType="default"
        autoComplete="off"
        autoFocus={!isLinked}
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <SubmitButton form={form} label={t('onboarding.joinSubmit')} kind="dark" />
    </YellowPage>
  );
}
