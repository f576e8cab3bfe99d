/** An invite in the forms in which it can be passed on: a QR code, six characters and a link. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { useInviteActions } from '@/hooks/team/useInviteActions';
import { QrCode } from './QrCode';

const MAIL_NOTICES = { sending: 'info', sent: 'success', failed: 'warning' };

/** The code, set wide so that it can be read out over the phone, and the button that copies it. */
export function InviteCode({ invite }) {
  const { t } = useTranslation();
  const { copyCode } = useInviteActions(invite);
  return (
    <Row gap="none">
      <Text selectable variant="subfigure" style={styles.code}>
        {invite.code}
      </Text>
      <IconButton icon="copy-outline" label={t('team.copy')} onPress={copyCode} />
    </Row>
  );
}

export function ShareButton({ invite }) {
  const { t } = useTranslation();
  const { share } = useInviteActions(invite);
  return <Button icon="share-outline" label={t('team.share')} onPress={share} />;
}

export function InviteDetails({ invite }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { link, isLinkLocal, copyLink } = useInviteActions(invite);
  const { email, mailStatus, expiresAt } = invite;
  return (
    <>
      <Card fill="aqua" style={styles.card}>
        <QrCode text={link} label={t('team.qrCode')} />
        <InviteCode invite={invite} />
      </Card>
      <Row gap="xs">
        <Stack grow>
          <Text selectable variant="small" tone="secondary">
            {link}
          </Text>
        </Stack>
        <IconButton icon="link-outline" label={t('team.copyLink')} onPress={copyLink} />
      </Row>
      <Text>{t('team.passOn', { email, time: format.instant(expiresAt) })}</Text>
      {Boolean(mailStatus) && <Notice kind={MAIL_NOTICES[mailStatus]} text={t(`team.mail.${mailStatus}`)} />}
      {isLinkLocal && <Notice kind="warning" text={t('team.localLink')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: space.xs },
  code: { letterSpacing: space.xs },
});
