/** An overlay floats over every screen, so it steps aside while its own is covered, as after a tap on an alert. */
import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

export function useIsScreenInFront() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
