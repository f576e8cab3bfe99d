/** Small values that outlive a restart, in the system's keychain. */
import * as SecureStore from 'expo-secure-store';
import { recordError } from '../crashLog';

// The background task sends reports while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const preferences = {
  /** An entry that can't be decrypted counts as missing, so that the app still starts and can write it anew. */
  read: (key) =>
    SecureStore.getItemAsync(key, OPTIONS).catch((error) => {
      recordError(error, 'keychain');
      return null;
    }),
  write: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  /** Only a browser has other tabs that could change them. */
  onOutsideChange() {},
};
