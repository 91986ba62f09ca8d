import { keepAwake } from '../../shared/services/keep-awake';

let openHolds = 0;
let holdCount = 0;

/** Keeps clean-up away, and the screen on, while `work` imports audio that no wedding refers to yet. */
export async function holdingStoredAudio<Result>(work: () => Promise<Result>): Promise<Result> {
  openHolds += 1;
  holdCount += 1;
  // With its screen off, Android stops the timers that an import waits on.
  const allowSleep = keepAwake(`import-${holdCount}`);
  try {
    return await work();
  } finally {
    openHolds -= 1;
    allowSleep();
  }
}

/** Gives a check for whether any hold has been open since this call. */
export function watchHolds(): () => boolean {
  const closedBefore = holdCount - openHolds;
  return () => holdCount > closedBefore;
}
