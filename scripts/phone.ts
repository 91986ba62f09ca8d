// Makes a release build and installs it on a connected phone. Further arguments go to `expo run`.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, run, TOOL_OPTIONS } from './support/run';

const MANIFEST = join(ROOT, 'package.json');
const [platform = '', ...options] = process.argv.slice(2);
const release = platform === 'ios' ? ['--configuration', 'Release'] : ['--variant', 'release'];

// Generated afresh, since the server's address and the Google files decide what the project holds.
const manifest = readFileSync(MANIFEST);
const isGenerated = run('expo', 'prebuild', '--clean', '--no-install', '--platform', platform);
// Prebuild adds Expo and React Native to the server's dependencies. The app has them in src/package.json.
writeFileSync(MANIFEST, manifest);
if (!isGenerated) process.exit(1);

// Uses the caller's environment, not the headless one, so that Expo can ask which phone and signing team to use.
const build = [`run:${platform}`, ...release, '--no-bundler', '--device', ...options];
process.exitCode =
  spawnSync('expo', build, { ...TOOL_OPTIONS, env: process.env, stdio: 'inherit' }).status ?? 1;
