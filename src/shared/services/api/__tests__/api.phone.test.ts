import * as SecureStore from 'expo-secure-store';
import { api } from '..';
import { aWedding } from '../../../../__tests__/support/fixtures';
import { CATALOGUE, standIn } from '../../../../__tests__/support/standInServer';

afterEach(() => jest.useRealTimers());

test('calls that start together register once, and the token is kept in the keychain', async () => {
  const [catalogue] = await Promise.all([api.originals.list(), api.syncGroup.read()]);
  await api.syncGroup.read();
  expect(catalogue).toEqual(CATALOGUE);
  expect(standIn.calls().filter((call) => call === 'POST /installs')).toHaveLength(1);
  expect(await SecureStore.getItemAsync('install')).toContain(standIn.requests.at(-1).token);
});

test('`since` asks for newer records only', async () => {
  expect(await api.originals.list(CATALOGUE[1].addedAt)).toEqual([CATALOGUE[2]]);
});

test('an expired token is refreshed once for all waiting calls, and the install stays the same', async () => {
  const before = await api.install.identify();
  standIn.tokens.clear();
  const wedding = aWedding();
  await Promise.all([api.weddings.put(wedding), api.originals.list()]);
  expect(standIn.wedding(wedding.id)).toEqual(wedding);
  expect(standIn.calls().filter((call) => call.includes('/installs'))).toEqual([
    'POST /installs',
    'POST /installs/refresh',
  ]);
  expect(await api.install.identify()).toBe(before);
});

test('a second 401 counts as an unreachable server', async () => {
  standIn.refusesTokens = true;
  await expect(api.originals.list()).rejects.toMatchObject({ code: 'unreachable' });
  expect(standIn.calls()).toEqual([
    'POST /installs',
    'GET /originals',
    'POST /installs/refresh',
    'GET /originals',
  ]);
});

test('a server that has lost the install does not cost the device its tokens', async () => {
  const before = await api.install.identify();
  standIn.reset();
  await expect(api.syncGroup.read()).rejects.toMatchObject({ code: 'unknown_install' });
  expect(await api.install.identify()).toBe(before);
  await api.install.forget();
  expect(await api.install.identify()).not.toBe(before);
});

test('a call is answered at 14.9 s, and given up at 15 s', async () => {
  await api.install.identify();
  jest.useFakeTimers();
  const outcomes = [];
  for (const delayMs of [14_900, 60_000]) {
    standIn.delayMs = delayMs;
    api.originals.list().then(
      () => outcomes.push('answered'),
      ({ code }) => outcomes.push(code),
    );
    await jest.advanceTimersByTimeAsync(15_000);
  }
  expect(outcomes).toEqual(['answered', 'unreachable']);
});

test.each([
  ['network', 'unreachable'],
  ['too_many_requests', 'too_many_requests'],
])('the failure "%s" is named "%s"', async (failure, code) => {
  standIn.failure = failure;
  await expect(api.originals.list()).rejects.toMatchObject({ code });
});

test('a reply that fails its schema is refused', async () => {
  standIn.catalogue = [{ ...CATALOGUE[0], fileUrl: 'file:///music.mp3' }];
  await expect(api.originals.list()).rejects.toMatchObject({ code: 'bad_reply' });
});

test('a build without a server address sends nothing', async () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  await expect(api.originals.list()).rejects.toMatchObject({ code: 'no_address' });
  expect(standIn.requests).toEqual([]);
});
