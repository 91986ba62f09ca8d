import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readSettings } from '../settings';
import { installWithScaleAs } from './support/installed';
import { openApp, runCommand, scratchFolder } from './support/servers';

test('by default the server is reachable from this machine alone, and an empty setting changes nothing', () => {
  expect(readSettings({ HOST: '', PORT: ' ' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://db'],
  ['TOKEN_SECRET', 'short'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('--help names the commands and settings, and writes nothing', async () => {
  const folder = scratchFolder();
  const { code, stdout } = await runCommand(['--help'], {}, folder);
  expect(code).toBe(0);
  for (const word of ['serve', 'render', 'publish', 'PORT', 'HOST', 'DATA_DIR'])
    expect(stdout).toContain(word);
  expect(readdirSync(folder)).toEqual([]);
});

test('a mistyped command starts no server', async () => {
  const { code, stderr } = await runCommand(['pubish'], { PORT: '0' });
  expect([code, stderr]).toEqual([1, expect.stringContaining('pubish')]);
});

test('a port in use is explained', async () => {
  const { code, stderr } = await runCommand([], { PORT: new URL((await openApp({})).url).port });
  expect([code, stderr]).toEqual([1, expect.stringMatching(/already in use.*Set PORT/)]);
});

test('render fills the cache of the DATA_DIR that .env names', () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, '.env'), '\ufeffDATA_DIR="my data"\r\n');
  const { command } = installWithScaleAs('scale');
  const options = { cwd: folder, env: {}, encoding: 'utf8', timeout: 50_000 } as const;
  expect(spawnSync(process.execPath, [command, 'render', 'scale'], options)).toMatchObject({
    status: 0,
    stdout: '1/1 Scale\n',
  });
  expect(readdirSync(join(folder, 'my data/originals'))).toEqual([expect.stringContaining('scale')]);
});
