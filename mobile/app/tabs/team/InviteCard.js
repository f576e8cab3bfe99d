/** An open invite. The server sends its code only to the owner, who can copy or revoke it. */
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { RecordCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { useInviteActions } from '@/hooks/team/useInviteActions';

/** The code, set wide so that it can be read out over the phone. */
export const InviteCode = ({ code, ...props }) => (
  <Text selectable variant="subfigure" style={{ letterSpacing: space.xs }} {...props}>
    {code}
  </Text>
);

export function InviteCard({ invite }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { copy, revoke } = useInviteActions(invite);
  const terms = { role: t(`roles.${invite.role}`), time: format.instant(invite.expiresAt) };
  return (
    <RecordCard fill="white" title={invite.email} detail={t('team.inviteTerms', terms)}>
      {Boolean(invite.code) && (
        <Row spread wrap>
          <Row gap="none">
            <InviteCode code={invite.code} />
            <IconButton icon="copy-outline" label={t('team.copy')} onPress={copy} />
          </Row>
          <IconButton icon="trash-outline" tone="red" label={t('team.revoke')} onPress={revoke} />
        </Row>
      )}
    </RecordCard>
  );
}
