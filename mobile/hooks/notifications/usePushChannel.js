/** Keeps the push channel open: stores its token on the user, and answers its events. */
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/context/session';
import { i18next } from '@/services/i18n';
import { createLocalPushChannel } from '@/services/push/PushChannel';
import { useAccountWrites } from '../account/writes';
import { useOpenNotification } from './useOpenNotification';
import { describeNotification } from './wording';

const { t } = i18next;

const words = {
  channelName: () => t('tabs.notifications'),
  describe: (notification) => describeNotification(t, notification),
  summarize: () => ({ title: t('tabs.notifications'), text: t('feed.several') }),
};

export function usePushChannel() {
  const { api, userId, user } = useSession();
  const { changeProfile } = useAccountWrites();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();

  const storeToken = useEffectEvent(
    (pushToken) => pushToken !== user.pushToken && changeProfile({ pushToken }),
  );
  const open = useEffectEvent((notification) =>
    notification
      ? openNotification(notification)
      : navigation.navigate('Tabs', { screen: 'Notifications' }, { pop: true }),
  );

  useEffect(() => {
    const channel = createLocalPushChannel({ api, userId, queryClient, words });
    // The feed needs no registration, and the next start tries again.
    channel
      .register()
      .then((token) => storeToken(token))
      .catch(() => {});
    const stops = [
      // Where no socket gets through, an event is the only sign that the screen is out of date.
      channel.onReceive(() => queryClient.invalidateQueries({}, { cancelRefetch: false })),
      channel.onOpen((notification) => open(notification)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [api, userId, queryClient]);
}
