import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.weddingmusicplaylist';
const PAGE_COLOR = '#0d1117';

const config: ExpoConfig = {
  name: 'Wedding Music Playlist',
  slug: 'wedding-music-playlist',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single', bundler: 'metro', themeColor: PAGE_COLOR },
  plugins: [
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
  ],
};

export default config;
