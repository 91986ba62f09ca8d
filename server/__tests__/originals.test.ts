import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import request from 'supertest';

import { mp3Tone, wavTone } from '../../e2e/support/tones';
import { catalogueSchema } from '../../src/domain/api/api';
import { id3, music, wav, wavInfo } from '../../src/music/import/__tests__/makeAudio';
import { unpublish } from '../commands/unpublish';
import { listScores } from '../originals/catalogue';
import { RenderQueue } from '../services/renderQueue';
import { onBothDatabases } from './support/databases';
import { installWithScaleAs, SCALE } from './support/installed';
import { afterTest, moveClock, openApp, runCommand, scratchFolder, startProcess } from './support/servers';

function scoresNamed(...ids: string[]) {
  const folder = scratchFolder();
  for (const id of ids) writeFileSync(join(folder, `${id}.abc`), SCALE);
  return listScores(folder);
}

async function catalogue(url: string, since?: string) {
  return catalogueSchema.parse((await request(url).get('/api/originals').query({ since }).expect(200)).body);
}

const download = (fileUrl: string) => request(fileUrl).get('').responseType('blob');

function saved({ name, buffer }: { name: string; buffer: Buffer }) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, buffer);
  return path;
}

test('a first start lists every score at once, with nothing rendered', async () => {
  const server = await startProcess({});
  const records = await catalogue(server.url);
  expect(records).toMatchObject(listScores().map(({ id, title, durationMs }) => ({ id, title, durationMs })));
  expect(readdirSync(server.dataDir)).not.toContain('originals');
});

test('a track renders once however many ask, and is then served from the cache, in ranges too', async () => {
  const renders = jest.spyOn(RenderQueue.prototype, 'render');
  const scores = scoresNamed('scale');
  const { url, dataDir } = await openApp({}, { scores });
  const [{ fileUrl, durationMs }] = await catalogue(url);
  const [first, second] = await Promise.all(
    [1, 2].map(() => download(fileUrl).expect(200).expect('Content-Type', 'audio/mpeg')),
  );
  expect(second.body.equals(first.body)).toBe(true);
  const bytesPerMs = 160 / 8;
  expect(Math.abs(first.body.length / bytesPerMs - durationMs)).toBeLessThan(100);

  const [restarted] = await catalogue((await openApp({ DATA_DIR: dataDir }, { scores })).url);
  const part = await download(restarted.fileUrl).set('Range', 'bytes=100-199').expect(206);
  expect(part.body).toEqual(first.body.subarray(100, 200));
  await download(fileUrl).set('If-None-Match', first.headers.etag).expect(304);
  const beyond = await request(fileUrl).get('').set('Range', 'bytes=99999999-').expect(416);
  expect(beyond.body.code).toBe('range_not_satisfiable');
  expect(renders).toHaveBeenCalledTimes(1);
});

test('a render that fails is an error, caches nothing, and is tried again', async () => {
  const scores = scoresNamed('scale');
  const { url, dataDir } = await openApp({}, { scores });
  writeFileSync(scores[0].path, 'not a score');
  await request(url).get('/api/originals/scale.mp3').expect(500);
  expect(readdirSync(dataDir)).not.toContain('originals');
  writeFileSync(scores[0].path, SCALE);
  await request(url).get('/api/originals/scale.mp3').expect(200);
});

test('fileUrl follows the host that was asked, and forwarded names only behind a trusted proxy', async () => {
  const scores = scoresNamed('scale');
  const fileUrlWith = async (TRUSTED_PROXIES: string) => {
    const { url } = await openApp({ TRUSTED_PROXIES }, { scores });
    const forwarded = { 'X-Forwarded-Host': 'music.example', 'X-Forwarded-Proto': 'https' };
    const { body } = await request(url)
      .get('/api/originals')
      .set({ Host: 'laptop.local:3000', ...forwarded });
    return body[0].fileUrl;
  };
  expect(await fileUrlWith('0')).toBe('http://laptop.local:3000/api/originals/scale.mp3');
  expect(await fileUrlWith('1')).toBe('https://music.example/api/originals/scale.mp3');
});

test('a caller that will not wait for a render is told to ask again', async () => {
  let finish;
  jest.spyOn(RenderQueue.prototype, 'render').mockReturnValue(new Promise((resolve) => (finish = resolve)));
  const { url } = await openApp({}, { scores: scoresNamed('scale') });
  const ask = (wait: number) =>
    request(url).head('/api/originals/scale.mp3').set('Prefer', `respond-async, wait=${wait}`);
  await ask(0).expect(202);
  finish(Buffer.from('audio'));
  await ask(30).expect(200);
});

test('rendering ahead starts with the best known, passes over a failure and clears outdated renders', async () => {
  const renders = jest.spyOn(RenderQueue.prototype, 'render').mockResolvedValue(Buffer.from('audio'));
  renders.mockRejectedValueOnce(new Error('Out of memory'));
  const { backend, dataDir } = await openApp(
    {},
    { scores: scoresNamed('aria', 'bridal-chorus', 'canon-in-d') },
  );
  const folder = join(dataDir, 'originals');
  mkdirSync(folder);
  for (const name of ['aria.0123456789abcdef.0.9.0.mp3', 'orig_1.mp3']) writeFileSync(join(folder, name), '');
  const onFailure = jest.fn();
  await backend.originals.renderAhead(onFailure);
  expect(renders.mock.calls.map(([path]) => basename(path, '.abc'))).toEqual([
    'canon-in-d',
    'bridal-chorus',
    'aria',
  ]);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(readdirSync(folder).map((name) => name.split('.')[0])).toEqual(['aria', 'bridal-chorus', 'orig_1']);
});

test('by default a running server renders before it is asked', async () => {
  const { folder, command } = installWithScaleAs('canon-in-d');
  const dataDir = scratchFolder();
  const env = { DATA_DIR: dataDir, PORT: '0' };
  const server = spawn(process.execPath, [command], { cwd: folder, env, stdio: 'ignore' });
  const closed = once(server, 'close');
  afterTest(() => server.kill() && closed);
  const rendered = () =>
    readdirSync(dataDir, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.mp3'));
  while (rendered().length === 0) await setTimeout(200);
  expect(rendered()).toEqual([expect.stringContaining('canon-in-d')]);
});

const tone = wavTone({ title: 'tone', seconds: 3 }).buffer;

test.each([
  ['notes.mp3', Buffer.from('These are not sounds.'), [], 'not audio'],
  ['empty.wav', Buffer.alloc(0), [], 'is empty'],
  ['blip.wav', wavTone({ title: 'blip', seconds: 0.2 }).buffer, [], 'at least 1 second'],
  ['half.wav', tone.subarray(0, tone.length / 2), [], 'cut off'],
  ['blank.wav', tone, ['--title', ' \u200b'], 'title is blank'],
])('publishing %s is refused with the cause', async (name, buffer, options, cause) => {
  const { code, stderr } = await runCommand(['publish', saved({ name, buffer }), ...options]);
  expect([code, stderr]).toEqual([1, expect.stringContaining(cause)]);
});

test('publishing a file that is not there says so', async () => {
  expect((await runCommand(['publish', 'gone.mp3'])).stderr).toBe(
    'Cannot publish gone.mp3: there is no such file.\n',
  );
});

test('a published track is named as the app would name it', async () => {
  const { url, dataDir } = await openApp({});
  const mp3 = await mp3Tone({ title: 'tone', seconds: 2 });
  for (const buffer of [
    wav(music(), { before: [wavInfo(Buffer.from('Dvořák'))] }),
    Buffer.concat([id3({ TIT2: 'Thunder', TPE1: 'AC/DC' }), mp3.buffer]),
  ])
    await runCommand(['publish', saved({ name: 'track', buffer })], { DATA_DIR: dataDir });
  expect(await catalogue(url)).toMatchObject([{ title: 'Dvořák' }, { title: 'Thunder', composer: 'AC/DC' }]);
});

onBothDatabases((newDatabase) => {
  test('a score that an upgrade brings is the only one newer than the rest', async () => {
    const database = await newDatabase();
    const before = await openApp(database, { scores: scoresNamed('old') });
    const [{ addedAt }] = await catalogue(before.url);
    moveClock(1);
    const { url } = await openApp(
      { ...database, DATA_DIR: before.dataDir },
      { scores: scoresNamed('new', 'old') },
    );
    expect(await catalogue(url)).toMatchObject([{ id: 'old', addedAt }, { id: 'new' }]);
    expect(await catalogue(url, addedAt)).toMatchObject([{ id: 'new' }]);
    await request(url).get('/api/originals?since=soon').expect(400);
  });

  test('a published track appears on a running server, and downloads as it was given', async () => {
    const database = await newDatabase();
    const { url, dataDir } = await openApp(database, { scores: scoresNamed('scale') });
    const [{ addedAt }] = await catalogue(url);
    // With PostgreSQL the publisher needs no folder in common with the server.
    const env = { ...database, DATA_DIR: database.DATABASE_URL ? scratchFolder() : dataDir };
    const publish = async (...args: string[]) =>
      expect(await runCommand(['publish', ...args], env)).toMatchObject({ code: 0, stderr: '' });
    const dance = wavTone({ title: 'Première danse', seconds: 2 });

    await publish(saved(dance), '--occasion', 'reception', '--composer', 'Us');
    const [track] = await catalogue(url, addedAt);
    expect(track).toMatchObject({ title: 'Première danse', durationMs: 2000 });
    expect((await download(track.fileUrl).expect(200)).body.equals(dance.buffer)).toBe(true);

    const mp3 = await mp3Tone({ title: 'misnamed', seconds: 3 });
    await publish(saved({ ...mp3, name: 'misnamed.wav' }), '--peak-dbfs', '-6', '--occasion', 'signing');
    await publish(saved(dance), '--title', 'First dance');
    expect(await catalogue(url, track.addedAt)).toMatchObject([
      { peakDbfs: -6, occasion: 'signing', fileUrl: expect.stringMatching(/\.mp3$/) },
      { id: track.id, title: 'First dance', occasion: 'reception', composer: 'Us' },
    ]);
  });

  test('unpublish withdraws the one track that it names, and otherwise says why not', async () => {
    const database = await newDatabase();
    const { url, dataDir, backend } = await openApp(database, { scores: scoresNamed('scale') });
    const run = (...args: string[]) => runCommand(args, { ...database, DATA_DIR: dataDir });
    for (const seconds of [2, 3]) await run('publish', saved(wavTone({ title: 'Waltz', seconds })));
    const [builtIn, first, second] = await catalogue(url);
    await download(first.fileUrl).expect(200);

    await expect(unpublish(backend, 'Waltz')).rejects.toThrow(second.id);
    await expect(unpublish(backend, 'Scale')).rejects.toThrow('built in');
    expect((await run('unpublish', first.id)).code).toBe(0);
    expect(await catalogue(url)).toEqual([builtIn, second]);
    await download(first.fileUrl).expect(404);
    expect(readdirSync(join(dataDir, 'originals'))).toEqual([]);
    await expect(unpublish(backend, first.id)).rejects.toThrow('not among the published');
  });

  test('only a name in the catalogue is served', async () => {
    const { url } = await openApp(await newDatabase());
    for (const name of ['unknown.mp3', '..%2Fserver.sqlite', '%00']) {
      expect((await request(url).get(`/api/originals/${name}`).expect(404)).body.code).toBe('not_found');
    }
  });
});
