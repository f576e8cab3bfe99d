/** Alerts in the phone's own notification centre. */
import * as Notifications from 'expo-notifications';
import { onCacheWiped } from '../cache';

const CHANNEL_ID = 'site-events';

// Without a handler, an alert raised while the app is in front is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onCacheWiped(() => Notifications.dismissAllNotificationsAsync());

export const alerts = {
  /** Rejects when the user does not allow alerts. */
  async allow(channelName) {
    // Android asks for the permission only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) throw new Error('Alerts are not allowed.');
  },

  canBeSeen: () => true,

  /** `subject` comes back to `onTap`. */
  show: ({ title, text }, subject) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body: text, data: { subject: JSON.stringify(subject) } },
      trigger: { channelId: CHANNEL_ID },
    }),

  onTap(handler) {
    function answer(response) {
      Notifications.clearLastNotificationResponse();
      handler(JSON.parse(response.notification.request.content.data.subject));
    }
    // The tap that started the app came before anyone listened.
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) answer(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
