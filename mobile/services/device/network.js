/** Tells when the phone gains or loses its connection. */
import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would ask a Google address every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(connected)` on each change, and at once if there is no connection. Returns how to stop. */
export function watchConnection(listener) {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    const connected = isConnected !== false;
    if (connected !== wasConnected) listener(connected);
    wasConnected = connected;
  });
}
