import { AppState } from 'react-native';
import { failureCodeOf } from '../../shared/services/api';
import { reportFailure } from '../../shared/services/crash-reports';
import { getWeddings } from '../weddings/weddingsStore';
import { isUnsent, runRound } from './syncRound';
import { isSyncActive, useSyncMetadata, useSyncProgress, type SyncProblem } from './syncState';
import { SyncStopped, createSyncCheckpoint } from './checkpoint';

const AFTER_EDIT_MS = 1500;
const POLL_MS = 30_000;
const RETRY_MS = { first: 5000, longest: 60_000 };

interface Scheduler {
  /** Resolves after a whole round that began after the call. It never rejects. */
  syncNow: () => Promise<void>;
  /** Lets a burst of edits share one round. */
  syncSoon: () => void;
  stop: () => void;
}

export const hasUnsentWork = (): boolean =>
  useSyncMetadata.getState().unsentDeletes.length > 0 || getWeddings().some(isUnsent);

function showOutcome(problem: SyncProblem | null, cause: unknown): void {
  // One report for each outage, rather than one for each try.
  if (problem && problem.code !== useSyncProgress.getState().problem?.code) reportFailure('sync', cause);
  useSyncProgress.setState({ problem, isBehind: hasUnsentWork() });
}

/** Runs sync rounds one at a time: on request, by polling while the app is open, and with backoff after a failure. */
export function createScheduler(): Scheduler {
  let isRunning = true;
  let failures = 0;
  let latest: Promise<void> = Promise.resolve();
  let isLatestWaiting = false;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  const checkpoint = createSyncCheckpoint(() => isRunning);

  async function attempt(): Promise<void> {
    isLatestWaiting = false;
    clearTimeout(pollTimer);
    try {
      const refusal = await runRound(checkpoint);
      await checkpoint();
      failures = 0;
      showOutcome(refusal, new Error('The server refused a wedding.'));
    } catch (error) {
      if (error instanceof SyncStopped || !isRunning || !isSyncActive()) return;
      failures += 1;
      showOutcome({ code: failureCodeOf(error) ?? 'device' }, error);
    }
    const waitMs = failures ? Math.min(RETRY_MS.first * 2 ** (failures - 1), RETRY_MS.longest) : POLL_MS;
    pollTimer = setTimeout(() => {
      if (AppState.currentState !== 'background') void syncNow();
    }, waitMs);
  }

  function syncNow(): Promise<void> {
    clearTimeout(editTimer);
    editTimer = undefined;
    if (!isSyncActive()) return Promise.resolve();
    if (isLatestWaiting) return latest;
    isLatestWaiting = true;
    return (latest = latest.then(attempt));
  }

  function syncIfStillUnsent(): void {
    editTimer = undefined;
    // Storing another device's edit also triggers `syncSoon`. Once that round has ended, there is nothing to send.
    if (hasUnsentWork()) void syncNow();
    else useSyncProgress.setState({ isBehind: false });
  }

  return {
    syncNow,
    syncSoon: () => void (editTimer ??= setTimeout(syncIfStillUnsent, AFTER_EDIT_MS)),
    stop() {
      isRunning = false;
      clearTimeout(pollTimer);
      clearTimeout(editTimer);
    },
  };
}
