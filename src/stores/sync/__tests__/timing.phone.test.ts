import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { standIn } from '../../../__tests__/support/standInServer';
import { updateWedding } from '../../../domain/wedding/changes';
import { reportFailure } from '../../../shared/services/crash-reports';
import { useIsLive } from '../../liveGate';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding } from '../../weddings/weddingsStore';
import { setSyncOn } from '../syncActions';
import { startFastPolling, syncNow } from '../watchSync';
import {
  addSyncedWedding,
  addWedding,
  duringNext,
  editElsewhere,
  pass,
  problem,
  puts,
  relaunch,
  setTier,
  stopSync,
} from './device';

jest.mock('../../../shared/services/crash-reports');

const rename = (name) => updateWedding({ name });
const tellAppState = (state) => AppState.addEventListener.mock.calls.at(-1)[1](state);

test('sync is off by default, and sends nothing', async () => {
  addWedding();
  await pass(120_000);
  expect(standIn.requests).toEqual([]);
});

test('the free tier sends nothing, and an upgrade starts sync at once', async () => {
  setTier('free');
  const { id } = addWedding();
  setSyncOn(true);
  await pass(120_000);
  expect(standIn.requests).toEqual([]);
  setTier('full');
  await pass();
  expect(standIn.wedding(id).name).toBe('Our Day');
});

test('the demo is never sent', async () => {
  addWedding({ isDemo: true });
  const { id } = await addSyncedWedding();
  expect([...standIn.stored.keys()]).toEqual([id]);
});

test('a burst of edits is sent as one request, 1.5 s after the first', async () => {
  const { id } = await addSyncedWedding();
  for (const name of ['O', 'Ou', 'Ours']) {
    expect(puts()).toEqual([]);
    editWedding(id, rename(name));
    await pass(500);
  }
  expect(puts().map(({ body }) => body.name)).toEqual(['Ours']);
});

test('an idle app makes one read every 30 s, and no writes', async () => {
  await addSyncedWedding();
  await pass(120_000);
  expect(standIn.calls()).toEqual(Array(4).fill('GET /weddings/revisions'));
});

test.each([
  ['launch', () => relaunch()],
  ['returning to the foreground', () => tellAppState('active')],
  ['reconnecting', () => addNetworkStateListener.mock.calls.at(-1)[0]({ isConnected: true })],
])('changes are fetched on %s', async (_when, happen) => {
  const { id } = await addSyncedWedding();
  editElsewhere(id, rename('Theirs'));
  await happen();
  await pass();
  expect(getWedding(id).name).toBe('Theirs');
});

test('leaving the app sends an edit at once', async () => {
  const { id } = await addSyncedWedding();
  editWedding(id, rename('Ours'));
  tellAppState('background');
  await pass();
  expect(standIn.wedding(id).name).toBe('Ours');
});

test('Live Mode holds back requests, and a reply that arrives during it', async () => {
  const { id } = await addSyncedWedding();
  editElsewhere(id, rename('Theirs'));
  duringNext('GET /weddings', () => useIsLive.setState(true));
  void syncNow();
  await pass(600_000);
  expect([getWedding(id).name, standIn.calls()]).toEqual(['Our Day', ['GET /weddings/revisions']]);
  useIsLive.setState(false);
  await pass();
  expect(getWedding(id).name).toBe('Theirs');
});

test('turning sync off drops a reply that was on its way', async () => {
  const { id } = await addSyncedWedding();
  editElsewhere(id, rename('Theirs'));
  duringNext('GET /weddings', () => setSyncOn(false));
  await pass(120_000);
  expect([getWedding(id).name, standIn.calls()]).toEqual(['Our Day', ['GET /weddings/revisions']]);
});

test.each([
  ['is unreachable', { failure: 'network' }],
  ['fails', { failure: 'server_error' }],
  ['hangs', { delayMs: 60_000 }],
  ['refuses every token', { refusesTokens: true }],
])('while the server %s, sync pauses, is reported once, and later catches up', async (_how, fault) => {
  const { id } = await addSyncedWedding();
  reportFailure.mockClear();
  Object.assign(standIn, fault);
  expect(editWedding(id, rename('Ours')).ok).toBe(true);
  await pass(300_000);
  expect(problem()).not.toBeNull();
  expect(reportFailure.mock.calls).toEqual([['sync', expect.any(Error)]]);
  expect(standIn.requests.length).toBeLessThan(30);

  Object.assign(standIn, { failure: null, delayMs: 0, refusesTokens: false });
  await pass(75_000);
  expect([standIn.wedding(id).name, problem()]).toEqual(['Ours', null]);
});

test('a wedding that is too large is named, is not sent again, and holds back no other', async () => {
  await addSyncedWedding();
  addWedding({ name: 'Huge' });
  const { id } = addWedding({ name: 'Small' });
  duringNext('GET /weddings', () => {
    standIn.failure = 'request_too_large';
    duringNext('PUT', () => (standIn.failure = null));
  });
  await pass(120_000);
  expect(puts().map(({ body }) => body.name)).toEqual(['Huge', 'Small']);
  expect([standIn.wedding(id).name, problem()]).toEqual([
    'Small',
    { code: 'request_too_large', weddingName: 'Huge' },
  ]);
});

test('a round can be asked for before sync is being watched', async () => {
  const { id } = await addSyncedWedding();
  editElsewhere(id, rename('Theirs'));
  stopSync();
  await syncNow();
  expect(getWedding(id).name).toBe('Theirs');
});

test('Go Live fetches as it opens, takes an edit made 3 s before the start, and then stops asking', async () => {
  const { id } = await addSyncedWedding();
  editElsewhere(id, rename('Before'));
  const stop = startFastPolling();
  await pass();
  expect(getWedding(id).name).toBe('Before');
  // The other device sends 1.5 s after its edit.
  await pass(1600);
  editElsewhere(id, rename('While open'));
  await pass(1500);
  expect(getWedding(id).name).toBe('While open');
  stop();
  standIn.requests.length = 0;
  await pass(20_000);
  expect(standIn.calls()).toEqual([]);
});
