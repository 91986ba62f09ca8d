import type { ExpoConfig } from 'expo/config';
import { withCrashReports } from './firebase.config';

const APP_ID = 'app.weddingmusicplaylist';
const PAGE_COLOR = '#0d1117';

const config: ExpoConfig = {
  name: 'Wedding Music Playlist',
  slug: 'wedding-music-playlist',
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // expo-media-library adds these, and the app only ever reads audio.
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#7e22ce' },
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/favicon.png', themeColor: PAGE_COLOR },
  plugins: [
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
