import { LIMITS } from '../../src/domain/wedding/limits';
import { GROUP_LIMITS } from '../services/weddingRows';
import { onBothDatabases } from './support/databases';
import { Device } from './support/device';
import { moveClock, openApp } from './support/servers';
import { aMoment, aWedding, momentNames, stamp, withMomentRenamed } from './support/weddings';

onBothDatabases((newDatabase) => {
  let url: string;
  let phone: Device;
  let tablet: Device;
  beforeEach(async () => {
    ({ url } = await openApp(await newDatabase()));
    [phone, tablet] = await Device.pair(url);
  });

  test('a wedding reaches the other device unchanged, whatever its text holds', async () => {
    const wedding = aWedding(`Zoë & 明's "day" 💍\u0000\ud800'); --`);
    expect((await phone.put(wedding).expect(200)).body).toMatchObject(wedding);
    expect((await tablet.pull()).weddings).toMatchObject([wedding]);
    expect((await tablet.pull()).weddings).toEqual([]);
  });

  test('a PUT returns both devices’ edits, and the later edit of one record wins', async () => {
    const wedding = aWedding();
    await phone.put(withMomentRenamed(wedding, 0, 'Entrance', 20)).expect(200);
    const { body } = await tablet.put(
      withMomentRenamed(withMomentRenamed(wedding, 0, 'Stale', 10), 1, 'Signing', 10),
    );
    expect(momentNames(body)).toEqual(['Entrance', 'Signing']);
    expect((await phone.pull()).weddings).toEqual([body]);
  });

  test('a deleted moment stays deleted when an old copy arrives', async () => {
    const wedding = aWedding();
    const [gone, kept] = wedding.moments;
    await phone.put({ ...wedding, moments: [kept], deletions: { [gone.id]: stamp(5) } }).expect(200);
    expect((await tablet.put(wedding)).body.moments).toMatchObject([kept]);
  });

  test('a PUT that changes nothing is not reported as a change', async () => {
    const wedding = aWedding();
    wedding.moments.reverse();
    await phone.put(wedding).expect(200);
    const [pulled] = (await tablet.pull()).weddings;
    await phone.put(wedding).expect(200);
    await tablet.put(pulled).expect(200);
    expect((await tablet.pull()).weddings).toEqual([]);
  });

  test('a deleted wedding reaches the other device, and a late PUT does not bring it back', async () => {
    const [synced, neverSent] = [aWedding(), aWedding()];
    await phone.put(synced).expect(200);
    await tablet.pull();
    for (const wedding of [synced, neverSent]) {
      await phone.delete(wedding).expect(204);
      await phone.delete(wedding).expect(204);
      const { body } = await tablet.put({ ...wedding, updatedAt: stamp(1e9) }).expect(410);
      expect(body.code).toBe('wedding_deleted');
    }
    expect(await tablet.pull()).toMatchObject({ weddings: [], deletedIds: [synced.id, neverSent.id] });
  });

  test('another group cannot read, overwrite or delete a wedding whose id it knows', async () => {
    const wedding = aWedding();
    await phone.put(wedding).expect(200);
    const stranger = await Device.install(url);
    expect(await stranger.pullNames()).toEqual([]);
    const theirs = { ...wedding, name: 'Theirs', updatedAt: stamp(99), moments: [] };
    expect((await stranger.put(theirs).expect(200)).body).toMatchObject(theirs);
    await stranger.delete(wedding).expect(204);
    expect(await tablet.pull()).toMatchObject({ weddings: [wedding], deletedIds: [] });
  });

  test('no write is missed when the server’s clock stands still or goes back', async () => {
    for (const minutes of [0, 0, -30]) {
      moveClock(minutes);
      await phone.put(aWedding()).expect(200);
      expect(await tablet.pullNames()).toEqual(['Our Day']);
    }
  });

  test('many changes come in pages, each wedding once', async () => {
    const weddings = Array.from({ length: 101 }, () => aWedding());
    for (const wedding of weddings) await phone.put(wedding).expect(200);
    expect(await tablet.pull()).toMatchObject({ weddings, pages: 3 });
  });

  test('updatedSince takes any ISO time, and refuses other text', async () => {
    await phone.put(aWedding()).expect(200);
    const since = (updatedSince: string) => tablet.call('get', '/weddings').query({ updatedSince });
    expect((await since('2020-01-01T00:00:00+02:00')).body.weddings).toHaveLength(1);
    expect((await since('2999-01-01T00:00:00Z')).body.weddings).toHaveLength(0);
    expect((await since('yesterday').expect(400)).body.message).toContain('updatedSince');
  });

  test('weddings of 100 moments and 3,000 tracks fit, and come in pages of about 4 MB', async () => {
    const largest = () => aWedding('Largest', LIMITS.moments, LIMITS.tracks / LIMITS.moments);
    for (let count = 0; count < 3; count++) await phone.put(largest()).expect(200);
    const { weddings, pages } = await tablet.pull();
    expect([weddings.length, pages]).toEqual([3, 2]);
  });

  test('a request over 2 MB is refused by name', async () => {
    const { body } = await phone.put(aWedding('Wordy', 100, 30, '婚'.repeat(LIMITS.trackText))).expect(413);
    expect(body).toEqual({ code: 'request_too_large', message: 'A request can be at most 2 MB.' });
  });

  test('a merge that would pass a limit is refused by name, and the stored copy stays', async () => {
    const wedding = aWedding('Large', 1, 2000, 'x'.repeat(LIMITS.trackText));
    await phone.put(wedding).expect(200);
    const withTracks = (count: number, title?: string) => ({
      ...wedding,
      moments: [{ ...wedding.moments[0], tracks: aMoment(wedding.id, 0, count, title).tracks }],
    });
    for (const [count, limit, title] of [
      [900, '2 MB', '婚'.repeat(LIMITS.trackText)],
      [1001, '3000 tracks'],
    ] as const) {
      const { body } = await tablet.put(withTracks(count, title)).expect(413);
      expect(body).toEqual({ code: 'wedding_too_large', message: expect.stringContaining(limit) });
    }
    expect((await tablet.pull()).weddings[0].moments[0].tracks).toHaveLength(2000);
  });

  test.each([
    [101, 0, '100 moments'],
    [5000, 0, '100 moments'],
    [2, 1501, '3000 tracks'],
  ])('%i moments of %i tracks are refused by name', async (moments, tracksEach, limit) => {
    const { body } = await phone.put(aWedding('Large', moments, tracksEach)).expect(413);
    expect(body).toEqual({
      code: 'wedding_too_large',
      message: `The wedding would pass the limit of ${limit}.`,
    });
    expect(await tablet.pullNames()).toEqual([]);
  });

  test.each([
    ['moments', 413, '100 moments', (items) => ({ moments: items })],
    ['tracks', 413, '3000 tracks', (items) => ({ moments: [{ tracks: items }] })],
    ['tombstones', 400, 'at most 500', (items) => ({ tombstones: { moments: [], tracks: items } })],
  ])(
    '40,000 empty %s are refused by their count, before they are checked',
    async (_what, status, limit, holding) => {
      const { body } = await phone
        .put({ ...aWedding('Ours', 0), ...holding(Array(40_000).fill({})) })
        .expect(status);
      expect(body.message).toContain(limit);
    },
  );

  test('600,000 empty moments are refused unparsed, but brackets in titles are only text', async () => {
    const flood = phone.call('put', `/weddings/${aWedding().id}`).type('json');
    expect((await flood.send(`{"moments":[${'{},'.repeat(600_000)}`).expect(413)).body.code).toBe(
      'wedding_too_large',
    );
    await phone.put(aWedding('Ours', 1, 1000, '"\\{['.repeat(50))).expect(200);
  });

  test.each([{ weddings: 1 }, { bytes: 3000 }])(
    'a group full at %j takes no more, but can delete',
    async (limit) => {
      for (const [name, value] of Object.entries(limit)) jest.replaceProperty(GROUP_LIMITS, name, value);
      const first = aWedding();
      await phone.put(first).expect(200);
      expect((await phone.put(aWedding('Second')).expect(413)).body.code).toBe('storage_full');
      expect(await tablet.pullNames()).toEqual(['Our Day']);
      await phone.delete(first).expect(204);
    },
  );

  test('a bad wedding is refused with its cause, and nothing is stored', async () => {
    const wedding = aWedding();
    const put = () => phone.call('put', `/weddings/${wedding.id}`);
    const refusals = [
      [
        put().send({ ...wedding, moments: [{ ...wedding.moments[0], fadeOutSec: 16 }] }),
        'moments.0.fadeOutSec',
      ],
      [put().send(aWedding()), 'id in the path'],
      [put().type('json').send('{"id":'), 'JSON'],
      [put(), 'expected object'],
      [phone.call('delete', '/weddings/%00'), 'UUID'],
    ] as const;
    for (const [call, cause] of refusals) {
      expect((await call.expect(400)).body).toEqual({
        code: 'invalid_request',
        message: expect.stringContaining(cause),
      });
    }
    expect(await tablet.pull()).toMatchObject({ weddings: [], deletedIds: [] });
  });
});
