/** Without its files Firebase's native code is left out, since its build step on iOS fails when they are missing. */
import firebase from './firebaseFiles.cjs';

const UNLINKED = { platforms: { android: null, ios: null } };

export const dependencies = firebase.arePresent
  ? {}
  : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED };
