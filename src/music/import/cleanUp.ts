import { files } from '../../shared/services/files';
import { keepAwake } from '../../shared/services/keep-awake';
import { AUDIO_FOLDER, companionsOf } from './storedAudio';
import { inTurn } from './workQueue';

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

/** Removes all stored audio but the given originals. It gives way to any import, leaving the rest for next time. */
export async function removeStoredAudioExcept(findPathsInUse: () => Promise<string[]>): Promise<void> {
  if (openHolds > 0) return;
  const holdsBefore = holdCount;
  const inUse = new Set(
    (await findPathsInUse()).flatMap((path) => [path, ...Object.values(companionsOf(path) ?? {})]),
  );
  await inTurn(async () => {
    for (const path of await files.list(AUDIO_FOLDER)) {
      if (holdCount !== holdsBefore) return;
      if (!inUse.has(path)) await files.remove(path);
    }
  });
}
