import AsyncStorage from '@react-native-async-storage/async-storage';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { standIn } from '../../../__tests__/support/standInServer';
import { FREE_ENTITLEMENT } from '../../../domain/tiers/tiers';
import { stampChanges } from '../../../domain/merge/stamps';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { readBackup, readIndex } from '../../persistence/backupFiles';
import { useEntitlement } from '../../billing/entitlementStore';
import { useIsLive } from '../../liveGate';
import { loadSettings } from '../../persistence/settingsStore';
import { getWedding, loadWeddings, putWedding } from '../../weddings/weddingsStore';
import { saveNow } from '../../persistence/writeQueue';
import { setSyncOn } from '../syncActions';
import { loadSyncMetadata, useSyncProgress } from '../syncState';
import { syncNow, watchSync } from '../watchSync';

export let stopSync = () => {};

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const momentNames = (wedding) => wedding.moments.map(({ name }) => name);
export const problem = () => useSyncProgress.getState().problem;
export const puts = () => standIn.requests.filter(({ call }) => call.startsWith('PUT'));
export const setTier = (tier) => useEntitlement.setState({ ...FREE_ENTITLEMENT, tier });

/** Starts on what storage holds, after it is replaced by `stored` if that is given. */
export async function relaunch(stored?) {
  stopSync();
  await saveNow();
  if (stored) {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(stored));
  }
  await Promise.all([loadSettings(), loadSyncMetadata(), loadWeddings()]);
  stopSync = watchSync();
  await pass();
}

/** An edit that another device has sent. */
export function editElsewhere(id, change, time = Date.now() + standIn.clockLeadMs) {
  const theirs = standIn.wedding(id);
  standIn.put(stampChanges(theirs, change(theirs), new Date(time)));
}

/** Oldest first. */
export async function backupsOf(id) {
  const { entries } = await readIndex(id);
  return Promise.all([...entries].reverse().map(async (entry) => (await readBackup(id, entry)).value));
}

export function addWedding(fields = {}) {
  const moments = ['Prelude', 'Entrance', 'Exit'].map((name) => aMoment({ name, tracks: [aTrack()] }));
  const wedding = aWedding({ moments, ...fields });
  putWedding(wedding);
  return wedding;
}

/** A wedding that this device and the server agree on. */
export async function addSyncedWedding(fields = {}) {
  const { id } = addWedding(fields);
  setSyncOn(true);
  await pass();
  await syncNow();
  standIn.requests.length = 0;
  return getWedding(id);
}

/** Runs `action` once, between the server's handling of the next such call and its reply. */
export function duringNext(call, action) {
  standIn.beforeReply = async (request) => {
    if (!request.call.startsWith(call)) return;
    standIn.beforeReply = async () => undefined;
    await action();
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  localFiles.reset();
  setTier('pro');
  await relaunch({});
});

afterEach(async () => {
  stopSync();
  useIsLive.setState(false);
  await pass(15_000);
  jest.useRealTimers();
});
