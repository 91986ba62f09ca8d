import { keepAwake } from '../../../shared/services/keep-awake';

let activePauses = 0;
let pauseCount = 0;

/** Runs `work` with the audio clean-up paused, so that audio that is not in a wedding yet is not deleted as unused. */
export async function withCleanUpPaused<Result>(work: () => Promise<Result>): Promise<Result> {
  activePauses += 1;
  pauseCount += 1;
  // The screen is kept on, because with it off Android stops the timers that an import waits on.
  const allowSleep = keepAwake(`import-${pauseCount}`);
  try {
    return await work();
  } finally {
    activePauses -= 1;
    allowSleep();
  }
}

/** Returns a function that says whether the clean-up has been paused at any time since this call. */
export function watchCleanUpPauses(): () => boolean {
  const endedBefore = pauseCount - activePauses;
  return () => pauseCount > endedBefore;
}
