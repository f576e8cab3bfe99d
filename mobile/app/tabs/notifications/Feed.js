/** The user's notifications, newest first. */
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/session';
import { useFeed, useUnreadCount } from '@/hooks/notifications/reads';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { NOTIFICATIONS } from '@/hooks/notifications/writes';
import { useBusyTask, useWrites } from '@/hooks/writes';
import { NotificationCard } from './NotificationCard';

function ReadAllButton() {
  const { t } = useTranslation();
  const notifications = useWrites(NOTIFICATIONS);
  const { run, isBusy } = useBusyTask();
  const readAll = () => run(() => notifications.send('POST', ['read-all'], {}));
  return <IconButton icon="checkmark-done" label={t('feed.readAll')} disabled={isBusy} onPress={readAll} />;
}

export function Feed() {
  const { t } = useTranslation();
  const { can } = useSession();
  const open = useOpenNotification();
  const hasUnread = useUnreadCount() > 0;
  return (
    <Screen title={t('tabs.notifications')} actions={hasUnread && <ReadAllButton />}>
      <List
        singleColumn
        read={useFeed()}
        empty={{
          icon: 'notifications-outline',
          text: can('seeMoney') ? t('feed.empty') : t('feed.emptyOnSite'),
        }}
        renderCard={(notification) => (
          <NotificationCard notification={notification} onPress={() => open(notification)} />
        )}
      />
    </Screen>
  );
}
