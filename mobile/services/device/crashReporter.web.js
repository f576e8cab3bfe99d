/** Crashlytics has no browser version, so the web app reports nothing. */
export const openCrashReporter = () => null;
