import { execFileSync, spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '../../server/__tests__/support/servers';
import { ROOT, TOOL_OPTIONS } from '../support/run';

function scan(files: Record<string, string>) {
  const cwd = scratchFolder();
  execFileSync('git', ['init', '--quiet'], { cwd, stdio: 'ignore' });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(cwd, name), text);
  return spawnSync('tsx', [join(ROOT, 'scripts/check-secrets.ts')], {
    ...TOOL_OPTIONS,
    cwd,
    encoding: 'utf8',
  });
}

const filler = (length: number) => 'A1'.repeat(length).slice(0, length);

// Joined here, so that this file passes the scan.
const PLANTED = [
  ['-----BEGIN RSA PRIVATE', ' KEY-----'],
  ['AIza', filler(35)],
  ['AKIA', filler(16)],
  ['ghp_', filler(36)],
  [`eyJ${filler(20)}.eyJ${filler(20)}.`, filler(43)],
  ['TOKEN_SECRET=', filler(40)],
  ['postgres://app:hunter2', '@db.example.com/music'],
].map((halves) => halves.join(''));

test('each planted secret fails the scan, by its place and without being printed', () => {
  const { status, stdout } = scan({ 'notes.md': PLANTED.join('\n'), '.env.local': '', 'upload.jks': '' });
  expect(status).toBe(1);
  for (const [index, secret] of PLANTED.entries()) {
    expect(stdout).toContain(`notes.md:${index + 1}: `);
    expect(stdout).not.toContain(secret);
  }
  expect(stdout).toContain('.env.local: ');
  expect(stdout).toContain('upload.jks: ');
});

test('examples and ignored files pass', () => {
  const { status, stdout } = scan({
    '.env.example': 'DATABASE_URL=postgres://user:password@localhost/music',
    '.gitignore': '.env',
    '.env': PLANTED.join('\n'),
  });
  expect([status, stdout]).toEqual([0, 'No secrets in 2 files.\n']);
});
