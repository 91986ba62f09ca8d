import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { packages } from '../../package-lock.json';
import { bin, dependencies, files } from '../../package.json';
import { ROOT } from '../../scripts/support/run';
import { listScores } from '../originals/catalogue';
import { scratchFolder } from './support/servers';

/** What an install gives the command: the packed files, and the packages that it lists. */
function install() {
  const folder = scratchFolder();
  const serverFiles = files.filter((path) => path !== 'dist/web');
  for (const path of serverFiles) cpSync(join(ROOT, path), join(folder, path), { recursive: true });
  for (const path of Object.keys(dependencies).map((name) => `node_modules/${name}`)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    symlinkSync(join(ROOT, path), join(folder, path), 'junction');
  }
  return folder;
}

test('the server loads no package or file that an install of the command would lack', () => {
  const cwd = install();
  const [shortest] = listScores().sort((a, b) => a.durationMs - b.durationMs);
  execFileSync(process.execPath, [bin['wedding-music-playlist'], 'render', shortest.id], { cwd, env: {} });
  expect(readdirSync(join(cwd, 'data/originals'))).toEqual([expect.stringContaining(shortest.id)]);
});

test('an install of the command brings no Expo, React or compiler', () => {
  const names = new Set(Object.keys(dependencies));
  for (const name of names) {
    for (const needed of Object.keys(packages[`node_modules/${name}`]?.dependencies ?? {})) names.add(needed);
  }
  expect(names).toContain('body-parser');
  expect([...names].filter((name) => /^@?(expo\b|react\b|tsx$|typescript$|esbuild$)/.test(name))).toEqual([]);
});

test('a production audit sees what the app ships', () => {
  for (const name of ['react-native', 'expo-audio', 'axios'])
    expect(packages[`node_modules/${name}`]).not.toHaveProperty('dev');
});
