import { watchHolds } from '../../music/import';
import { AUDIO_FOLDER } from '../../music/import/storedAudio';
import { UNPACKING_FOLDER } from '../../music/import/unzip';
import { inTurn } from '../../music/import/workQueue';
import { forgetLostCopies } from '../../music/own-copies';
import { hashOf } from '../../music/stored-files';
import { files } from '../../shared/services/files';
import { tabs } from '../../shared/services/tabs';
import { useIsLive, whenNotLive } from '../liveGate';
import { useStorageHealth } from '../persistence/storageHealth';
import { useHistories } from '../weddings/editHistory';
import { getWedding, weddingIdOf } from '../weddings/weddingsStore';
import { findAudioUses, isRemovable, type AudioUse } from './audioUses';

/** Why it cannot be known which songs are needed. */
export type Obstacle = 'otherTab' | 'busy' | 'unreadable';

export const unreadableWeddingIds = (): string[] =>
  Object.keys(useStorageHealth.getState().unreadable).flatMap((key) => weddingIdOf(key) ?? []);

/** A wedding file can bring a deleted wedding back, and its old steps would then find their songs gone. */
const forgetStepsOfDeletedWeddings = (): void =>
  useHistories.setState(
    (all) => Object.fromEntries(Object.entries(all).filter(([id]) => getWedding(id))),
    true,
  );

/**
 * The one place where songs are deleted: each that has no use but those that the user has waived. It needs no free
 * space. In any doubt it stops, and gives the reason.
 */
export async function removeUnusedAudio(waived: AudioUse[] = []): Promise<Obstacle | null> {
  const isRequested = waived.length > 0;
  const hasBeenHeld = watchHolds();
  async function findObstacle(): Promise<Obstacle | null> {
    // Another tab's imports and undo steps cannot be seen from here.
    if (!((await tabs.isAlone()) ?? isRequested)) return 'otherTab';
    if (hasBeenHeld() || useIsLive.getState()) return 'busy';
    return unreadableWeddingIds().length > 0 ? 'unreadable' : null;
  }
  async function remove(): Promise<Obstacle | null> {
    const { uses, isComplete } = await findAudioUses();
    if (!isComplete && !isRequested) return 'unreadable';
    forgetStepsOfDeletedWeddings();
    const unused = (await files.list(AUDIO_FOLDER)).filter((path) => isRemovable(uses, hashOf(path), waived));
    // Records go first: a song that is left without one is measured again, and so gets back all its parts.
    unused.sort((a, b) => Number(b.endsWith('.json')) - Number(a.endsWith('.json')));
    for (const path of [...unused, ...(await files.list(UNPACKING_FOLDER))]) {
      const obstacle = await findObstacle();
      if (obstacle) return obstacle;
      await files.remove(path);
    }
    await forgetLostCopies();
    return null;
  }
  // Imports share this queue, so none can finish between the search and the deletes.
  return inTurn(async () => (await findObstacle()) ?? remove());
}

/** What cannot go now is left for a later launch, or for Storage. It never rejects. */
export async function cleanUpAudio(): Promise<void> {
  await removeUnusedAudio().catch(() => undefined);
}

export function startAudioCleanUp(): () => void {
  const timer = setTimeout(() => void whenNotLive().then(cleanUpAudio));
  return () => clearTimeout(timer);
}
