/** Firebase Crashlytics, loaded only in a release build that has Firebase's files. */
import Constants from 'expo-constants';

/** `{ record, setUser }`, or null when there is nowhere to report. Every error passes through `anonymous`. */
export function openCrashReporter(anonymous) {
  if (__DEV__ || !Constants.expoConfig?.extra?.hasFirebase) return null;
  // Required here and not imported: a build without Firebase throws on loading it.
  const { getCrashlytics, recordError, setUserId } = require('@react-native-firebase/crashlytics');

  const crashlytics = getCrashlytics();
  const record = (error, context) => recordError(crashlytics, anonymous(error), context);

  // Crashlytics has just installed a handler that would send each message as it is.
  const reportCrash = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) => reportCrash(anonymous(error), isFatal));
  // Its own rejection tracker watches a promise library that Hermes does not use.
  global.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => record(error, 'unhandledRejection'),
  });

  return { record, setUser: (id) => setUserId(crashlytics, id) };
}
