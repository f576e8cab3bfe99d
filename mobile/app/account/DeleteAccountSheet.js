/** Deletes the account, after saying what goes with it. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '@/context/session';
import { useAccountDeletion } from '@/hooks/account/settings';
import { IdentityFields } from './IdentityFields';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useSession().company?.name;
  const { form, identity, isOwner, othersCount, unsentCount, exportCosts, isExporting } =
    useAccountDeletion();
  const title = t('deletion.title');

  function openTeam() {
    onClose();
    navigation.navigate('Team');
  }

  if (othersCount > 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Text>{t('deletion.othersRemain', { count: othersCount, company })}</Text>
        <Button label={t('deletion.openTeam')} kind="outline" onPress={openTeam} />
      </Sheet>
    );
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('deletion.confirm')}
      submitKind="danger"
      onClose={onClose}
    >
      <Text>{isOwner ? t('deletion.owner', { company }) : t('deletion.member')}</Text>
      {unsentCount > 0 && <Notice kind="warning" text={t('deletion.unsent', { count: unsentCount })} />}
      {isOwner && (
        <>
          <Button
            label={t('deletion.export')}
            kind="outline"
            icon="download-outline"
            busy={isExporting}
            onPress={exportCosts}
          />
          <TextField
            label={t('onboarding.companyName')}
            hint={t('deletion.typeName', { company })}
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('confirmName')}
          />
        </>
      )}
      <IdentityFields form={form} identity={identity} />
    </FormSheet>
  );
}
