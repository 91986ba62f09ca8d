// What can be checked of the phone apps without Apple's or Google's tools.
import {
  generateNativeProjects,
  linkedLibraries,
  mergePermissions,
  type NativeProjects,
} from './support/nativeProjects';
import { run } from './support/run';

const WANTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

type Claims = Record<string, boolean>;

const libraries = linkedLibraries();

function claimsOfEveryBuild({ infoPlist, entitlements, appDelegate, manifest }: NativeProjects): Claims {
  const asked = mergePermissions(manifest, libraries);
  const unwanted = asked.filter((name) => !WANTED_PERMISSIONS.includes(name));
  return {
    'iOS plays in the background':
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>audio</.test(infoPlist),
    'iOS starts through a scene':
      infoPlist.includes('EXExpoAppSceneDelegate') && appDelegate.includes('ExpoReactNativeFactoryProvider'),
    'iOS needs no entitlement, so a free account can sign it': !entitlements.includes('<key>'),
    'iOS says why it uses the local network': infoPlist.includes('NSLocalNetworkUsageDescription'),
    'iOS asks for no microphone, camera or photos': !/NS(Microphone|Camera|PhotoLibrary)/.test(infoPlist),
    'iOS is offered a copy of a wedding file':
      /LSItemContentTypes<\/key>\s*<array>\s*<string>public\.zip-archive</.test(infoPlist) &&
      /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/.test(infoPlist),
    'Android is offered a wedding file': manifest.includes('android:mimeType="application/zip"'),
    'Android plays in the background':
      asked.includes('FOREGROUND_SERVICE_MEDIA_PLAYBACK') &&
      manifest.includes('foregroundServiceType="mediaPlayback"'),
    [`Android asks for nothing unwanted ${unwanted.join(', ')}`]: unwanted.length === 0,
  };
}

function report(heading: string, claims: Claims): boolean {
  console.log(heading);
  for (const [claim, holds] of Object.entries(claims))
    console.log(`  ${holds ? 'ok    ' : 'FAILED'} ${claim}`);
  return Object.values(claims).every(Boolean);
}

function checkNativeProjects(): boolean {
  const plain = generateNativeProjects('https://music.example.com', false);
  const full = generateNativeProjects('http://music.example.com:3000', true);
  return [
    report('With an https server and no crash reports:', {
      ...claimsOfEveryBuild(plain),
      "the app's native libraries are linked": ['expo-audio', 'react-native-screens'].every((name) =>
        libraries.includes(name),
      ),
      'neither allows clear text': !/usesCleartextTraffic="true"|NSExceptionDomains/.test(
        plain.manifest + plain.infoPlist,
      ),
      'neither starts Firebase': !/firebase/i.test(plain.appDelegate + plain.gradle),
    }),
    report('With an http server and crash reports:', {
      ...claimsOfEveryBuild(full),
      'Android may reach the server': full.manifest.includes('usesCleartextTraffic="true"'),
      'iOS may reach the server':
        /music\.example\.com<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTPLoads<\/key>\s*<true/.test(
          full.infoPlist,
        ),
      'iOS starts Firebase, linked statically':
        full.appDelegate.includes('FirebaseApp.configure()') &&
        full.podSettings.includes('"ios.useFrameworks": "static"') &&
        /forceStaticLinking.*RNFBApp.*RNFBCrashlytics/.test(full.podSettings),
      'Android starts Crashlytics': full.gradle.includes('com.google.firebase.crashlytics'),
    }),
  ].every(Boolean);
}

/** The bundles catch imports that only a browser accepts. Hermes' compiler has no build for Arm Linux. */
function exportBundles(): boolean {
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  return run(
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    'dist/phones',
    ...bytecode,
  );
}

process.exitCode = [checkNativeProjects(), exportBundles()].every(Boolean) ? 0 : 1;
