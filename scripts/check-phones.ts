// What can be checked of the phone apps without Apple's or Google's tools.
import { execFileSync } from 'node:child_process';
import { z } from 'zod';

import { run, TOOL_OPTIONS } from './support/run';

const manifestEntries = z.array(z.object({ $: z.record(z.string(), z.unknown()) })).default([]);
const nativeConfigSchema = z.object({
  ios: z.object({ infoPlist: z.looseObject({ UIBackgroundModes: z.array(z.string()).default([]) }) }),
  android: z.object({
    manifest: z.object({
      manifest: z.object({
        'uses-permission': manifestEntries,
        application: z.tuple([z.object({ service: manifestEntries })]),
      }),
    }),
  }),
});

function checkNativeConfig(): boolean {
  const printed = execFileSync('expo', ['config', '--type', 'introspect', '--json'], TOOL_OPTIONS);
  const { ios, android } = nativeConfigSchema.parse(JSON.parse(String(printed))._internal.modResults);
  const { application, 'uses-permission': entries } = android.manifest.manifest;
  const permissions = entries
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => String($['android:name']));
  const asksFor = (pattern: RegExp) =>
    [...Object.keys(ios.infoPlist), ...permissions].some((name) => pattern.test(name));

  const checks = {
    'iOS plays in the background': ios.infoPlist.UIBackgroundModes.includes('audio'),
    'Android plays in the background':
      asksFor(/FOREGROUND_SERVICE_MEDIA_PLAYBACK/) &&
      application[0].service.some(({ $ }) => $['android:foregroundServiceType'] === 'mediaPlayback'),
    'neither asks for the microphone': !asksFor(/microphone|RECORD_AUDIO/i),
    'neither asks for photos': !asksFor(
      /NSPhotoLibrary|NSCamera|\.CAMERA|READ_MEDIA_(IMAGES|VIDEO|VISUAL)|MEDIA_LOCATION/,
    ),
  };
  for (const [claim, holds] of Object.entries(checks)) console.log(`${holds ? 'ok    ' : 'FAILED'} ${claim}`);
  return Object.values(checks).every(Boolean);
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

process.exitCode = [checkNativeConfig(), exportBundles()].every(Boolean) ? 0 : 1;
