import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { packages } from '../../package-lock.json';
import { dependencies } from '../../package.json';
import { listScores } from '../originals/catalogue';
import { install } from './support/installed';

test('the server loads no package or file that an install of the command would lack', () => {
  const { folder: cwd, command } = install();
  const [shortest] = listScores().sort((a, b) => a.durationMs - b.durationMs);
  execFileSync(process.execPath, [command, 'render', shortest.id], { cwd, env: {} });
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
