import { execFileSync } from 'node:child_process';
import { join, relative } from 'node:path';

import { packages } from '../../package-lock.json';

const ROOT = join(__dirname, '../..');
const LOAD_EVERYTHING = `
  require('./server/typescript');
  for (const path of ['backend', 'commands/serve', 'commands/publish', 'originals/renderScore']) require('./server/' + path);
  console.log(Object.keys(require.cache).join('\\n'));`;

test('the server loads no package that an install of the command would lack', () => {
  const files = execFileSync(process.execPath, ['-e', LOAD_EVERYTHING], { cwd: ROOT, encoding: 'utf8' });
  const folders = files
    .split('\n')
    .map((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(relative(ROOT, file))?.[0]);
  expect(folders).toContain('node_modules/express');
  expect([...new Set(folders)].filter((folder) => folder && packages[folder].dev)).toEqual([]);
});
