import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

import { ROOT, TOOL_OPTIONS } from './run';

const CONFIGURATION = [
  'package.json',
  'app.config.ts',
  'firebase.config.js',
  'react-native.config.js',
  'plugins',
];
const IOS_APP = 'ios/WeddingMusicPlaylist';
const GENERATED = {
  infoPlist: `${IOS_APP}/Info.plist`,
  entitlements: `${IOS_APP}/WeddingMusicPlaylist.entitlements`,
  appDelegate: `${IOS_APP}/AppDelegate.swift`,
  podSettings: 'ios/Podfile.properties.json',
  manifest: 'android/app/src/main/AndroidManifest.xml',
  gradle: 'android/app/build.gradle',
};
const DUMMY_GOOGLE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>',
};

export type NativeProjects = Record<keyof typeof GENERATED, string>;

/** Generates the iOS and Android projects in a scratch folder, and returns the text of their main files. */
export function generateNativeProjects(serverUrl: string, hasGoogleFiles: boolean): NativeProjects {
  const cwd = mkdtempSync(join(tmpdir(), 'wedding-phones-'));
  try {
    for (const name of CONFIGURATION) cpSync(join(ROOT, name), join(cwd, name), { recursive: true });
    for (const name of ['node_modules', 'assets']) symlinkSync(join(ROOT, name), join(cwd, name), 'junction');
    if (hasGoogleFiles)
      for (const [name, text] of Object.entries(DUMMY_GOOGLE_FILES)) writeFileSync(join(cwd, name), text);
    const env = { ...TOOL_OPTIONS.env, EXPO_PUBLIC_SERVER_URL: serverUrl };
    execFileSync('expo', ['prebuild', '--no-install'], { ...TOOL_OPTIONS, cwd, env, stdio: 'pipe' });
    const read = ([name, path]: [string, string]) => [name, readFileSync(join(cwd, path), 'utf8')];
    return Object.fromEntries(Object.entries(GENERATED).map(read));
  } finally {
    rmSync(cwd, { recursive: true, force: true });
  }
}

function autolink(command: string): unknown {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(String(execFileSync('expo-modules-autolinking', args, TOOL_OPTIONS)));
}

/** The libraries that an Android build links. */
export function linkedLibraries(): string[] {
  const { modules } = z
    .object({ modules: z.array(z.object({ packageName: z.string() })) })
    .parse(autolink('resolve'));
  const { dependencies } = z
    .object({ dependencies: z.record(z.string(), z.unknown()) })
    .parse(autolink('react-native-config'));
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

/** What Android's build would merge from the app's manifest and the libraries' own, by last word. */
export function mergePermissions(manifest: string, libraries: string[]): string[] {
  const others = libraries
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const tags = [manifest, ...others].flatMap((text) => text.match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (tag: string) => /android:name="[^"]*\.(\w+)"/.exec(tag)?.[1] ?? tag;
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !blocked.includes(name));
}
