import { useEffect, useState } from 'react';
import { startAudioCleanUp } from './backups/audioCleanUp';
import { useAutomaticBackups } from './backups/useAutomaticBackups';
import { loadEntitlement, watchEntitlement } from './entitlementStore';
import { watchReadiness } from './readiness';
import { watchReminders } from './reminderChecks';
import { watchReminderTaps } from './reminderTaps';
import { loadSavedLive, reopenLive } from './liveStore';
import { loadSettings } from './settingsStore';
import { useStorageHealth } from './storageHealth';
import { loadLedger } from './sync/syncState';
import { watchSync } from './sync/watchSync';
import { followOtherTabs, loadWeddings } from './weddingsStore';
import { retryFailedWrites } from './writeQueue';

/** What the first screen needs. */
const LOADS: (() => Promise<void>)[] = [
  loadSavedLive,
  loadSettings,
  loadEntitlement,
  loadLedger,
  loadWeddings,
];

/** Background work, started after the loads. Each returns the function that stops it. */
const SERVICES: (() => () => void)[] = [
  retryFailedWrites,
  followOtherTabs,
  watchSync,
  startAudioCleanUp,
  watchEntitlement,
  watchReadiness,
  watchReminders,
  watchReminderTaps,
];

export const retryAppStart = (): void => useStorageHealth.setState({ hasFailedLoad: false });

/** Loads the stores and starts the background work. True once the app can be shown. */
export function useAppStart(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const hasFailedLoad = useStorageHealth((health) => health.hasFailedLoad);
  useEffect(() => {
    if (hasFailedLoad) return;
    Promise.all(LOADS.map((load) => load())).then(
      () => {
        reopenLive();
        setIsLoaded(true);
      },
      () => useStorageHealth.setState({ hasFailedLoad: true }),
    );
  }, [hasFailedLoad]);
  useAutomaticBackups(isLoaded);
  useEffect(() => {
    const stops = isLoaded ? SERVICES.map((start) => start()) : [];
    return () => stops.forEach((stop) => stop());
  }, [isLoaded]);
  return isLoaded;
}
