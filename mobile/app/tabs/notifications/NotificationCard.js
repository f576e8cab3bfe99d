/** One notification. An unread one has its kind's colour and a tag; a read one is grey. */
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { describeNotification } from '@/hooks/notifications/wording';

const LOOKS = {
  report_submitted: { icon: 'document-text', fill: 'blue', tone: 'link' },
  stage_finalized: { icon: 'lock-closed', fill: 'green', tone: 'green' },
  member_joined: { icon: 'person-add', fill: 'purple', tone: 'ink' },
  budget_alert: { icon: 'warning', fill: 'orange', tone: 'amber' },
};
const PLAIN_LOOK = { icon: 'notifications', fill: 'blue', tone: 'link' };

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, text } = describeNotification(t, notification);
  const { icon, fill, tone } = LOOKS[notification.type] ?? PLAIN_LOOK;
  const isUnread = !notification.readAt;
  return (
    <Card fill={isUnread ? fill : 'grey'} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Icon name={icon} tone={isUnread ? tone : 'secondary'} />
        <Stack gap="xs" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{text}</Text>
          <Row spread wrap>
            <Text variant="caption" tone="secondary">
              {format.instant(notification.createdAt)}
            </Text>
            {isUnread && <Tag tone="link" label={t('feed.unread')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
