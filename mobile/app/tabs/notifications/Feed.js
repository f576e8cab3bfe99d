/** The user's notifications, newest first. */
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/session';
import { useFeed, useUnreadCount } from '@/hooks/notifications/reads';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useErrand, useSend } from '@/hooks/writes';
import { FEED_PATH } from '@/services/push/feed';
import { NotificationCard } from './NotificationCard';

function ReadAllButton() {
  const { t } = useTranslation();
  const send = useSend();
  const { run, isBusy } = useErrand();
  const readAll = () => run(() => send('POST', `${FEED_PATH}/read-all`, {}));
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
