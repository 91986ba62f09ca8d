import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Wedding } from '../../domain/wedding/schemas';
import { tabs } from '../../shared/services/tabs';
import { onWeddingDeleted } from '../weddings/deletions';
import { useEntitlement } from '../billing/entitlementStore';
import { useWeddings } from '../weddings/weddingsStore';
import { isWaiting } from '../persistence/writeQueue';
import { createScheduler, hasUnsentWork } from './scheduler';
import { isUnsent } from './syncRound';
import {
  isSyncActive,
  isSynced,
  SYNC_METADATA_KEY,
  loadSyncMetadata,
  stopTracking,
  useSyncMetadata,
  useSyncProgress,
} from './syncState';

const FAST_POLL_MS = 1500;

let scheduler = createScheduler();

export const syncNow = (): Promise<void> => scheduler.syncNow();

/** Syncs now and then often until stopped, so that Live Mode can start with the latest edits and need not wait. */
export function startFastPolling(): () => void {
  void syncNow();
  const timer = setInterval(() => void syncNow(), FAST_POLL_MS);
  return () => clearInterval(timer);
}

function scheduleUpload(): void {
  if (!isSyncActive()) return;
  useSyncProgress.setState({ isBehind: true });
  scheduler.syncSoon();
}

/** Queues the delete even while sync is off, or the wedding would come back when sync is turned on again. */
function queueDelete(wedding: Wedding): void {
  // This wedding does not sync, so its delete is not sent. If it stayed tracked, it would look lost and be fetched
  // again.
  if (!isSynced(wedding)) return void stopTracking(wedding.id);
  const { agreed, unsentDeletes } = useSyncMetadata.getState();
  if (!(wedding.id in agreed || isSyncActive())) return;
  useSyncMetadata.setState({ unsentDeletes: [...unsentDeletes, wedding.id] });
  scheduleUpload();
}

/** Syncs at launch, soon after an edit, and on returning to the app or the network. */
export function watchSync(): () => void {
  let wasActive = false;
  function followSwitch(): void {
    if (wasActive === isSyncActive()) return;
    wasActive = !wasActive;
    useSyncProgress.setState({ isBehind: true, problem: null });
    void syncNow();
  }

  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      // Leaving may be the last chance to send.
      if (state === 'active' || (isSyncActive() && hasUnsentWork())) void syncNow();
    }),
    addNetworkStateListener(() => void syncNow()),
  ];
  const stops = [
    useSyncMetadata.subscribe(followSwitch),
    useEntitlement.subscribe(followSwitch),
    onWeddingDeleted(queueDelete),
    useWeddings.subscribe(({ byId }, before) => {
      if (!isSyncActive()) return;
      const changed = Object.values(byId).filter((wedding) => wedding !== before.byId[wedding.id]);
      if (changed.some(isUnsent)) scheduleUpload();
    }),
    tabs.listen((key) => {
      if (key === SYNC_METADATA_KEY && !isWaiting(key)) loadSyncMetadata().catch(() => undefined);
    }),
  ];
  followSwitch();
  return () => {
    scheduler.stop();
    scheduler = createScheduler();
    subscriptions.forEach((subscription) => subscription.remove());
    stops.forEach((stop) => stop());
  };
}
