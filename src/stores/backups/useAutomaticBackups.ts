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

const DEBOUNCE_MS = 60_000;

let runNow: (() => Promise<boolean>) | undefined;

/** Writes the pending change backups without waiting for the debounce. True if none failed. */
export const backUpChangesNow = async (): Promise<boolean> => runNow?.() ?? true;

/** Writes today's daily backup. If that exists, writes any change backup that was missed because the app was killed. */
async function backUpForToday(wedding: Wedding): Promise<void> {
  const { entries } = await readIndex(wedding.id);
  if (!entries.some(({ trigger, createdAt }) => trigger === 'daily' && isToday(createdAt))) {
    await backUpWedding(wedding, 'daily');
  } else if (entries[0]?.contents?.changedAt !== latestStamp(wedding)) {
    await backUpWedding(wedding, 'change');
  }
}

/** Returns the function that stops the backups. */
function startBackups(debounce: (task: () => void) => void): () => void {
  const oneRunAtATime = pLimit(1);
  const changed = new Set<string>();
  const dueDaily = new Set<string>();
  let dayBegun: Date | null = null;
  let isStopped = false;

  /** Backs up each wedding in `ids`, and leaves only those that failed in the set. True if none did. */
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
      if (!isDone) debounce(() => void run(true));
      return isDone;
    });
  }

  const stopWatching = useWeddings.subscribe(({ byId }, before) => {
    for (const wedding of Object.values(byId)) {
      const old = before.byId[wedding.id];
      if (wedding === old || wedding.isDemo || (old && !old.isDemo && isSamePlan(old, wedding))) continue;
      changed.add(wedding.id);
      debounce(() => void run(true));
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
  const debounce = useDebouncedCallback((task: () => void) => task(), DEBOUNCE_MS);
  useEffect(() => {
    if (!isLoaded) return undefined;
    const stop = startBackups(debounce);
    return () => {
      stop();
      debounce.cancel();
    };
  }, [isLoaded, debounce]);
}
