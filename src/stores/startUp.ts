import { useEffect, useState } from 'react';
import { reportFailure, startCrashReports } from '../shared/services/crash-reports';
import { keepAppOffline } from '../shared/services/offline-app';
import { reminders } from '../shared/services/reminders';
import { startAudioCleanUp } from './backups/audioCleanUp';
import { useAutomaticBackups } from './backups/useAutomaticBackups';
import { loadEntitlement, watchEntitlement } from './billing/entitlementStore';
import { watchUnmeasuredOriginals } from './music/downloads';
import { loadImportReport } from './music/fileImport';
import { recheckReadiness, watchReadiness } from './music/readiness';
import { checkReminders, watchReminders } from './reminders/reminderChecks';
import { watchReminderTaps } from './reminders/reminderTaps';
import { useIsLive } from './liveGate';
import { followSavedLive, reopenLive } from './live/liveStore';
import { loadSavedLive } from './live/savedLive';
import { loadSettings } from './persistence/settingsStore';
import { useStorageHealth } from './persistence/storageHealth';
import { loadSyncMetadata } from './sync/syncState';
import { watchSync } from './sync/watchSync';
import { watchEditableWedding } from './weddings/editableWedding';
import { followOtherTabs, loadWeddings } from './weddings/weddingsStore';
import { retryFailedWrites } from './persistence/writeQueue';

/** What the first screen needs. */
const LOADS: (() => Promise<void>)[] = [
  loadSavedLive,
  loadSettings,
  loadEntitlement,
  loadSyncMetadata,
  loadWeddings,
  loadImportReport,
];

/** Background work, started after the loads. Each returns the function that stops it. */
const SERVICES: (() => () => void)[] = [
  retryFailedWrites,
  followOtherTabs,
  followSavedLive,
  watchSync,
  startAudioCleanUp,
  watchEntitlement,
  watchEditableWedding,
  watchReadiness,
  watchUnmeasuredOriginals,
  watchReminders,
  watchReminderTaps,
];

let storeUsers = 0;
let loading: Promise<unknown> = Promise.resolve();

/** The screens and the system's daily task share the stores: whichever comes first loads them. */
function openStores(): { loaded: Promise<unknown>; close: () => void } {
  if (storeUsers++ === 0) loading = Promise.all(LOADS.map((load) => load()));
  return { loaded: loading, close: () => void storeUsers-- };
}

/** The system may start the bundle for this alone, with no screen. */
async function runDailyCheck(): Promise<void> {
  if (useIsLive.getState()) return;
  const { loaded, close } = openStores();
  try {
    await loaded;
    await recheckReadiness();
    await checkReminders();
  } finally {
    close();
  }
}

/** Setup that must run while the bundle loads, even when the system starts it with no screen for the daily task. */
export function startProcess(): void {
  startCrashReports();
  keepAppOffline();
  reminders.checkDaily(runDailyCheck).catch((error: unknown) => reportFailure('reminders', error));
}

export const retryAppStart = (): void => useStorageHealth.setState({ hasFailedLoad: false });

/** Loads the stores and starts the background work. True once the app can be shown. */
export function useAppStart(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const hasFailedLoad = useStorageHealth((health) => health.hasFailedLoad);
  useEffect(() => {
    if (hasFailedLoad) return undefined;
    const { loaded, close } = openStores();
    loaded.then(
      () => {
        reopenLive();
        setIsLoaded(true);
      },
      () => useStorageHealth.setState({ hasFailedLoad: true }),
    );
    return close;
  }, [hasFailedLoad]);
  useAutomaticBackups(isLoaded);
  useEffect(() => {
    const stops = isLoaded ? SERVICES.map((start) => start()) : [];
    return () => stops.forEach((stop) => stop());
  }, [isLoaded]);
  return isLoaded;
}
