/** Asks whether to found a company or to join one. A removed member lands here too. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/account/SettingRow';
import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useUnsentCount } from '@/context/outbox';
import { useSession } from '@/context/session';
import { forgetLinkedInvite, useLinkedCode } from '@/hooks/account/linkedInvite';
import { useMayFound } from '@/hooks/account/reads';
import { useLeave } from '@/hooks/account/settings';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { EmailSheet, NameSheet, PasswordOffer } from '../account/ProfileSheets';
import { YellowPage } from '../account/YellowPage';
import { AcceptInvitePage } from './AcceptInvitePage';

export function StartPage({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const unsentCount = useUnsentCount();
  const signOut = useLeave();
  const [OpenSheet, setOpenSheet] = useState(null);
  const isClosed = useMayFound() === false;
  // Held here, so that the invite's page stays up between using the code and seeing the company.
  const [isLinked, setLinked] = useState(Boolean(useLinkedCode()));

  function declineLink() {
    forgetLinkedInvite();
    setLinked(false);
  }
  if (isLinked) return <AcceptInvitePage onDeclineLink={declineLink} />;

  return (
    <YellowPage
      title={t('onboarding.hello', { name: user.displayName })}
      intro={isClosed ? t('onboarding.inviteOnly') : t('onboarding.intro')}
    >
      <Stack gap="sm">
        {unsentCount > 0 && (
          <SettingRow
            icon="cloud-upload-outline"
            fill="orange"
            title={t('onboarding.unsent')}
            detail={t('onboarding.unsentDetail', { count: unsentCount })}
            onPress={() => navigation.navigate('Outbox')}
          />
        )}
        {!isClosed && (
          <SettingRow
            icon="business-outline"
            fill="green"
            title={t('onboarding.create')}
            detail={t('onboarding.createDetail')}
            onPress={() => navigation.navigate('CreateCompany')}
          />
        )}
        <SettingRow
          icon="key-outline"
          title={t('onboarding.join')}
          detail={t('onboarding.joinDetail')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        <SettingRow
          icon="person-outline"
          fill="grey"
          title={t('onboarding.changeName')}
          detail={user.displayName}
          onPress={() => setOpenSheet(() => NameSheet)}
        />
        <SettingRow
          icon="mail-outline"
          fill="grey"
          title={t('settings.changeEmail')}
          detail={user.email}
          onPress={() => setOpenSheet(() => EmailSheet)}
        />
        {isClosed && (
          <Text variant="small" tone="secondary">
            {t('errors.new_companies_closed')}
          </Text>
        )}
        <Row spread wrap gap="none">
          <Button label={t('settings.signOut')} kind="plain" onPress={signOut} />
          <Button
            label={t('deletion.title')}
            kind="plain"
            onPress={() => setOpenSheet(() => DeleteAccountSheet)}
          />
        </Row>
      </Stack>
      {OpenSheet && <OpenSheet onClose={() => setOpenSheet(null)} />}
      <PasswordOffer />
    </YellowPage>
  );
}
