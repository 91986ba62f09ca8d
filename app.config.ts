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
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#7e22ce' },
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/favicon.png', themeColor: PAGE_COLOR },
  plugins: [
    './plugins/withStorageRoom',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOR }],
    'expo-background-task',
    'expo-notifications',
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
  ],
};

export default withCrashReports(config);
