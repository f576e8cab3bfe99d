/** An open invite. The server sends its code only to the owner, who can pass it on or revoke it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { RecordCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useProjects } from '@/hooks/reads';
import { useInviteActions } from '@/hooks/team/useInviteActions';
import { InviteCode, InviteDetails, ShareButton } from './InviteDetails';

export function InviteCard({ invite }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { revoke } = useInviteActions(invite);
  const [isOpen, setOpen] = useState(false);
  const sites = useProjects().items.filter(({ id }) => invite.projectIds?.includes(id));
  const terms = { role: t(`roles.${invite.role}`), time: format.instant(invite.expiresAt) };
  return (
    <RecordCard fill="white" title={invite.email} detail={t('team.inviteTerms', terms)}>
      {sites.length > 0 && <Text variant="small">{sites.map(({ name }) => name).join(' · ')}</Text>}
      {invite.mailStatus === 'failed' && (
        <Text variant="small" tone="amber">
          {t('team.mail.failed')}
        </Text>
      )}
      {Boolean(invite.code) && (
        <Row spread wrap>
          <InviteCode invite={invite} />
          <Row gap="none">
            <IconButton icon="qr-code-outline" label={t('team.showInvite')} onPress={() => setOpen(true)} />
            <IconButton icon="trash-outline" tone="red" label={t('team.revoke')} onPress={revoke} />
          </Row>
        </Row>
      )}
      {isOpen && (
        <Sheet
          title={t('team.codeTitle')}
          footer={<ShareButton invite={invite} />}
          onClose={() => setOpen(false)}
        >
          <InviteDetails invite={invite} />
        </Sheet>
      )}
    </RecordCard>
  );
}
