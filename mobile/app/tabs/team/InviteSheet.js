/** Takes an email address and a role, then shows the code to pass on. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useInviteActions } from '@/hooks/team/useInviteActions';
import { useInviteForm } from '@/hooks/team/useInviteForm';
import { InviteCode } from './InviteCard';
import { RoleField } from './RoleField';

function CodeSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { copy } = useInviteActions(invite);
  return (
    <Sheet title={t('team.codeTitle')} onClose={onClose}>
      <Card fill="aqua">
        <InviteCode code={invite.code} variant="figure" align="center" />
      </Card>
      <Text>{t('team.passOn', { email: invite.email, time: format.instant(invite.expiresAt) })}</Text>
      <Button icon="copy-outline" label={t('team.copy')} onPress={copy} />
    </Sheet>
  );
}

export function InviteSheet({ onClose }) {
  const { t } = useTranslation();
  const [invite, setInvite] = useState(null);
  const form = useInviteForm({ onSaved: setInvite });
  if (invite) return <CodeSheet invite={invite} onClose={onClose} />;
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
