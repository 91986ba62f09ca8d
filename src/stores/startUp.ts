import { useEffect, useState } from 'react';
import { startAudioCleanUp } from './backups/audioCleanUp';
import { useAutomaticBackups } from './backups/useAutomaticBackups';
import { loadEntitlement, watchEntitlement } from './billing/entitlementStore';
import { watchReadiness } from './music/readiness';
import { watchReminders } from './reminders/reminderChecks';
import { watchReminderTaps } from './reminders/reminderTaps';
import { loadSavedLive, reopenLive } from './live/liveStore';
import { loadSettings } from './persistence/settingsStore';
import { useStorageHealth } from './persistence/storageHealth';
import { loadLedger } from './sync/syncState';
import { watchSync } from './sync/watchSync';
import { followOtherTabs, loadWeddings } from './weddings/weddingsStore';
import { retryFailedWrites } from './persistence/writeQueue';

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
