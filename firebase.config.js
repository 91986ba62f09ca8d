const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ANDROID_FILE = './google-services.json';
const IOS_FILE = './GoogleService-Info.plist';

/** Firebase's plugins refuse to run without both files, so crash reports are on only when both are there. */
const hasCrashReports = [ANDROID_FILE, IOS_FILE].every((file) => existsSync(join(__dirname, file)));

/** @type {(config: import('expo/config').ExpoConfig) => import('expo/config').ExpoConfig} */
function withCrashReports(config) {
  if (!hasCrashReports) return config;
  return {
    ...config,
    extra: { ...config.extra, hasCrashReports },
    android: { ...config.android, googleServicesFile: ANDROID_FILE },
    ios: { ...config.ios, googleServicesFile: IOS_FILE },
    plugins: [
      ...(config.plugins ?? []),
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
    ],
  };
}

/** For the one `expo-build-properties` entry, since a second entry would erase the first one's settings. */
const firebaseLinking = hasCrashReports
  ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
  : {};

module.exports = { firebaseLinking, hasCrashReports, withCrashReports };
