import type { ExpoConfig } from 'expo/config';
import { firebaseLinking, withCrashReports } from './firebase.config';

const APP_ID = 'app.weddingmusicplaylist';
const PAGE_COLOR = '#0d1117';

/** Release builds refuse `http://`, so it is allowed only in a build whose own server has such an address. */
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const clearTextHost = /^http:/i.test(serverUrl) ? new URL(serverUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Wedding Music Playlist',
  slug: 'wedding-music-playlist',
  version: '1.2.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Wedding file',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.zip-archive'],
        },
      ],
      // The app is then given a copy, which it may read and delete freely.
      LSSupportsOpeningDocumentsInPlace: false,
      NSLocalNetworkUsageDescription:
        'To download music from your server and sync with it, if it is on this network.',
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        ...(clearTextHost && {
          NSExceptionDomains: { [clearTextHost]: { NSExceptionAllowsInsecureHTTPLoads: true } },
        }),
      },
    },
  },
  android: {
    package: APP_ID,
    intentFilters: [
      {
        action: 'VIEW',
        category: 'DEFAULT',
        data: ['application/zip', 'application/x-zip-compressed'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
    blockedPermissions: [
      // Expo's template adds this for its debugging overlay.
      'android.permission.SYSTEM_ALERT_WINDOW',
      // expo-media-library adds these, and the app only ever reads audio.
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#7e22ce' },
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/favicon.png', themeColor: PAGE_COLOR },
  // Plugins change the native projects from last to first.
  plugins: [
    './plugins/withoutPush',
    // Before Firebase's plugins, which need a line of the app delegate that scene support removes.
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true, ...firebaseLinking },
        android: { usesCleartextTraffic: clearTextHost !== undefined },
      },
    ],
    './plugins/withStorageRoom',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOR }],
    'expo-background-task',
    'expo-notifications',
    [
      'expo-media-library',
      { granularPermissions: ['audio'], photosPermission: false, savePhotosPermission: false },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
  ],
};

export default withCrashReports(config);
