/** The phone app's native settings. Crash reports and Android's map are switched on by their keys being there. */
import firebase from './firebaseFiles.cjs';
import permissions from './locales/permissions.json' with { type: 'json' };

const BRAND_YELLOW = '#FFDE1A';
const FIREBASE_LINKING = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

/** The stores take each build only under a higher number than the last. */
function buildNumber() {
  const number = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d{0,8}$/.test(number))
    throw new Error('BUILD_NUMBER must be a whole number from 1 to 999999999.');
  return number;
}

export default () => {
  const hasFirebase = firebase.arePresent;
  const androidMapKey = process.env.ANDROID_MAPS_KEY;
  const appId = process.env.APP_ID ?? 'app.sitetracking';

  return {
    name: 'Site Tracking',
    slug: 'construction-site-tracking',
    version: '2.0.0',
    scheme: 'sitetracking',
    icon: './assets/icon.png',
    userInterfaceStyle: 'light',
    locales: Object.fromEntries(Object.entries(permissions).map(([language, ios]) => [language, { ios }])),
    ios: {
      bundleIdentifier: appId,
      buildNumber: buildNumber(),
      supportsTablet: true,
      // The app never asks for motion, but expo-location links to it, and the App Store then wants a reason.
      infoPlist: { ...permissions.en },
      ...(hasFirebase && { googleServicesFile: firebase.ios }),
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber()),
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_YELLOW },
      // A restored outbox would have no keychain to go with it, and the cache holds a firm's figures.
      allowBackup: false,
      blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
      ...(hasFirebase && { googleServicesFile: firebase.android }),
    },
    web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_YELLOW },
    experiments: { baseUrl: process.env.WEB_BASE_PATH },
    extra: { hasFirebase, hasAndroidMapKey: Boolean(androidMapKey) },
    plugins: [
      './withoutPush.cjs',
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_YELLOW },
      ],
      [
        'expo-build-properties',
        {
          android: { usesCleartextTraffic: false },
          ios: { enableSceneSupport: true, ...(hasFirebase && FIREBASE_LINKING) },
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(permissions) }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
      '@react-native-community/datetimepicker',
      'expo-background-task',
      'expo-font',
      'expo-notifications',
      ...(hasFirebase
        ? [
            ['@react-native-firebase/app', { ios: { disableSPM: true } }],
            '@react-native-firebase/crashlytics',
          ]
        : []),
    ],
  };
};
