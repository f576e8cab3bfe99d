/** How this device makes itself known to a server. */
import Constants from 'expo-constants';
import memoize from 'lodash/memoize.js';
import { Platform } from 'react-native';
import { newId } from './ids';
import { storedValue } from './storedValue';

const keysByServer = storedValue('deviceKeys', {});

/**
 * Outlives every sign-in, so that a stranger's guesses can't lock this device out. Each server gets its own, which
 * is of no use on another. A device with no room to store it keeps it until the app closes.
 */
export const deviceKeyFor = memoize(async (server) => {
  const fresh = newId();
  const keeping = keysByServer.update((keys) => (keys[server] ? keys : { ...keys, [server]: fresh }));
  return keeping.then(
    (keys) => keys[server],
    () => fresh,
  );
});

/** For the list of sign-ins. A browser names itself in every request. */
export const deviceName = Platform.OS === 'web' ? undefined : Constants.deviceName;
