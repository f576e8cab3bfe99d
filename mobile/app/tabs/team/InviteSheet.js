/** Takes an email address and a role, then shows the code to pass on. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useInviteActions } from '@/hooks/team/useInviteActions';
import { useNewInvite } from '@/hooks/team/useNewInvite';
import { InviteCode } from './InviteCard';
import { RoleField } from './RoleField';

function CopyButton({ invite }) {
  const { t } = useTranslation();
  const { copy } = useInviteActions(invite);
  return <Button icon="copy-outline" label={t('team.copy')} onPress={copy} />;
}

export function InviteSheet({ onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, invite } = useNewInvite();

  // The code takes the form's place in the same sheet: iOS can't show one sheet while another is closing.
  if (invite) {
    return (
      <FormSheet
        title={t('team.codeTitle')}
        form={form}
        footer={<CopyButton invite={invite} />}
        onClose={onClose}
      >
        <Card fill="aqua">
          <InviteCode code={invite.code} variant="figure" align="center" />
        </Card>
        <Text>{t('team.passOn', { email: invite.email, time: format.instant(invite.expiresAt) })}</Text>
      </FormSheet>
    );
  }
  return (
    <FormSheet title={t('team.invite')} submitLabel={t('team.createCode')} form={form} onClose={onClose}>
      <TextField
        label={t('team.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        {...form.field('email')}
      />
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
}
