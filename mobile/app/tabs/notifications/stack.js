/** The Notifications tab, with its unread badge and the push channel that runs beside it. */
import { useUnreadCount } from '@/hooks/notifications/reads';
import { usePushChannel } from '@/hooks/notifications/usePushChannel';
import { Feed } from './Feed';

function PushListener() {
  usePushChannel();
  return null;
}

export const notificationsTab = {
  name: 'Notifications',
  path: 'notifications',
  labelKey: 'tabs.notifications',
  icon: 'bell',
  getComponent: () => Feed,
  useBadge: useUnreadCount,
  Companion: PushListener,
};
