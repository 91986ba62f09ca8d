import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import request from 'supertest';

import { openApp, scratchFolder } from './support/servers';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;

async function openBuiltApp(env = {}) {
  const webFolder = scratchFolder();
  writeFileSync(join(webFolder, 'index.html'), '<title>App</title>');
  writeFileSync(join(webFolder, 'sw.js'), '');
  writeFileSync(join(webFolder, SCRIPT), 'void 0;'.repeat(1000));
  return request((await openApp(env, { webFolder })).url);
}

test('hashed files are compressed and kept for good, while the page and service worker are always checked', async () => {
  const app = await openBuiltApp();
  await app
    .get(`/${SCRIPT}`)
    .expect(200)
    .expect('Content-Encoding', 'gzip')
    .expect('Cache-Control', /immutable/);
  for (const path of ['/', '/index.html', '/sw.js'])
    await app.get(path).expect(200).expect('Cache-Control', 'no-cache');
});

test('a screen’s address opens the app, but a missing file or call does not', async () => {
  const app = await openBuiltApp();
  await app.get('/settings/backups').expect(200, '<title>App</title>');
  await app.get('/gone.js').expect(404);
  expect((await app.get('/api/gone').expect(404)).body.code).toBe('not_found');
});

test('the page runs only its own scripts, cannot be framed elsewhere, and does not insist on HTTPS', async () => {
  const { headers } = await (await openBuiltApp()).get('/').expect('X-Content-Type-Options', 'nosniff');
  const policy = headers['content-security-policy'].split(';');
  expect(policy).toEqual(
    expect.arrayContaining(["script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'self'"]),
  );
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(headers['x-powered-by']).toBeUndefined();
});

test('without a build, the page says how to make one', async () => {
  await request((await openApp({})).url)
    .get('/')
    .expect(503, /npm run build/);
});

test('only the sites in ALLOWED_ORIGINS may call the API from a page', async () => {
  const allowed = async (env: object) =>
    (await (await openBuiltApp(env)).get('/api/originals').set('Origin', 'https://app.example')).headers[
      'access-control-allow-origin'
    ];
  expect(await allowed({})).toBeUndefined();
  expect(await allowed({ ALLOWED_ORIGINS: 'https://other.example, https://app.example/' })).toBe(
    'https://app.example',
  );
});
