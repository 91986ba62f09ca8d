import { isToday } from 'date-fns/isToday';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { isSamePlan } from '../../domain/merge/compare';
import type { Wedding } from '../../domain/wedding/schemas';
import { latestStamp } from '../../domain/merge/stamps';
import { reportFailure } from '../../shared/services/crash-reports';
import { whenNotLive } from '../liveGate';
import { useStorageHealth } from '../persistence/storageHealth';
import { getWedding, getWeddings, useWeddings } from '../weddings/weddingsStore';
import { backUpWedding, readIndex } from '../persistence/backupFiles';

const QUIET_MS = 60_000;

let runNow: (() => Promise<boolean>) | undefined;

/** Makes the backups that are waiting for their quiet minute. True if none failed. */
export const backUpChangesNow = async (): Promise<boolean> => runNow?.() ?? true;

/** Also makes the change backup that a killed app had no time for. */
async function backUpForToday(wedding: Wedding): Promise<void> {
  const { entries } = await readIndex(wedding.id);
  if (!entries.some(({ trigger, createdAt }) => trigger === 'daily' && isToday(createdAt))) {
    await backUpWedding(wedding, 'daily');
  } else if (entries[0]?.contents?.changedAt !== latestStamp(wedding)) {
    await backUpWedding(wedding, 'change');
  }
}

/** `later` runs a task a minute after it was last called. Returns the function that stops the backups. */
function startBackups(later: (task: () => void) => void): () => void {
  const oneRunAtATime = pLimit(1);
  const changed = new Set<string>();
  const dueDaily = new Set<string>();
  let dayBegun: Date | null = null;
  let isStopped = false;

  /** Empties `ids`, but for the weddings whose backup failed. True if none did. */
  async function backUpEach(ids: Set<string>, backUp: (wedding: Wedding) => Promise<void>): Promise<boolean> {
    let hasFailed = false;
    for (const id of [...ids]) {
      await whenNotLive();
      if (isStopped) break;
      ids.delete(id);
      const wedding = getWedding(id);
      if (!wedding) continue;
      await backUp(wedding).catch((error: unknown) => {
        if (!hasFailed) reportFailure('storage', error);
        hasFailed = true;
        ids.add(id);
      });
    }
    return !hasFailed;
  }

  function run(includesChanges: boolean): Promise<boolean> {
    return oneRunAtATime(async () => {
      if (!dayBegun || !isToday(dayBegun)) {
        dayBegun = new Date();
        getWeddings().forEach(({ id }) => dueDaily.add(id));
      }
      const changesDone =
        !includesChanges || (await backUpEach(changed, (one) => backUpWedding(one, 'change')));
      const isDone = (await backUpEach(dueDaily, backUpForToday)) && changesDone;
      if (isStopped) return isDone;
      if (!isDone || includesChanges) useStorageHealth.setState({ hasFailedBackup: !isDone });
      if (!isDone) later(() => void run(true));
      return isDone;
    });
  }

  const stopWatching = useWeddings.subscribe(({ byId }, before) => {
    for (const wedding of Object.values(byId)) {
      const old = before.byId[wedding.id];
      if (wedding === old || wedding.isDemo || (old && !old.isDemo && isSamePlan(old, wedding))) continue;
      changed.add(wedding.id);
      later(() => void run(true));
    }
  });
  const appState = AppState.addEventListener('change', (state) => void run(state === 'background'));
  useStorageHealth.setState({ hasFailedBackup: false });
  void run(false);
  runNow = () => run(true);

  return () => {
    isStopped = true;
    stopWatching();
    appState.remove();
  };
}

/** Backs up every wedding once a day, and a changed one a minute after the last edit or on leaving the app. */
export function useAutomaticBackups(isLoaded: boolean): void {
  const later = useDebouncedCallback((task: () => void) => task(), QUIET_MS);
  useEffect(() => {
    if (!isLoaded) return undefined;
    const stop = startBackups(later);
    return () => {
      stop();
      later.cancel();
    };
  }, [isLoaded, later]);
}
