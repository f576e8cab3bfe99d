/** After an address's first code: says what became of its password, and asks whose the account was. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useKeepAccount, useStartClean } from '@/hooks/account/claim';
import { signOut } from '@/services/signOut';
import { IdentityFields } from './IdentityFields';
import { YellowPage } from './YellowPage';

function StartCleanSheet({ onClose }) {
  const { t } = useTranslation();
  const { form, identity } = useStartClean();
  return (
    <FormSheet
      title={t('claim.cleanTitle')}
      form={form}
      submitLabel={t('claim.cleanConfirm')}
      onClose={onClose}
    >
      <Text>{t('claim.cleanIntro', { email: useSession().user.email })}</Text>
      <IdentityFields form={form} identity={identity} />
    </FormSheet>
  );
}

function ClaimPage() {
  const { t } = useTranslation();
  const session = useSession();
  const { user, company } = session;
  const format = useFormat();
  const { keep, isKeeping } = useKeepAccount();
  const [isDisowning, setDisowning] = useState(false);

  return (
    <YellowPage title={t('claim.title')} intro={t('claim.intro', { email: user.email })}>
      <Card>
        <Fact label={t('claim.name')}>{user.displayName}</Fact>
        {company && <Fact label={t('settings.company')}>{company.name}</Fact>}
        <Fact label={t('claim.created')}>{format.instant(user.createdAt)}</Fact>
      </Card>
      <Text variant="small" tone="secondary">
        {t('claim.cleared')}
      </Text>
      <Stack gap="sm">
        <Button label={t('claim.mine')} kind="dark" busy={isKeeping} onPress={keep} />
        <Button
          label={t('claim.notMine')}
          kind="outline"
          disabled={isKeeping}
          onPress={() => setDisowning(true)}
        />
        <Button label={t('settings.signOut')} kind="plain" onPress={() => signOut(session)} />
      </Stack>
      {isDisowning && <StartCleanSheet onClose={() => setDisowning(false)} />}
    </YellowPage>
  );
}

export const claimPages = [{ name: 'Claim', path: '', getComponent: () => ClaimPage }];
