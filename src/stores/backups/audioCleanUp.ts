import { watchCleanUpPauses } from '../../music/import';
import { AUDIO_FOLDER } from '../../music/import/storage/storedAudio';
import { UNPACKING_FOLDER } from '../../music/import/picking/unzip';
import { withAudioLock } from '../../music/import/storage/audioLock';
import { forgetLostCopies } from '../../music/own-copies';
import { hashOf } from '../../music/stored-files';
import { files } from '../../shared/services/files';
import { tabs } from '../../shared/services/tabs';
import { useIsLive, whenNotLive } from '../liveGate';
import { useStorageHealth } from '../persistence/storageHealth';
import { useHistories } from '../weddings/editHistory';
import { getWedding, weddingIdOf } from '../weddings/weddingsStore';
import { findAudioUses, isRemovable, type AudioUse } from './audioUses';

/** Why the clean-up cannot safely tell which songs are unused. */
export type Obstacle = 'otherTab' | 'busy' | 'unreadable';

export const unreadableWeddingIds = (): string[] =>
  Object.keys(useStorageHealth.getState().unreadable).flatMap((key) => weddingIdOf(key) ?? []);

/**
 * Drops the undo history of deleted weddings. A wedding file could bring one back, and its history would refer to
 * deleted songs.
 */
const forgetStepsOfDeletedWeddings = (): void =>
  useHistories.setState(
    (all) => Object.fromEntries(Object.entries(all).filter(([id]) => getWedding(id))),
    true,
  );

/**
 * Deletes each song that is unused, or whose only uses are in `waived`. Nothing else deletes songs. It needs no
 * free space. If it cannot be sure what is unused, it stops and returns the reason.
 */
export async function removeUnusedAudio(waived: AudioUse[] = []): Promise<Obstacle | null> {
  const isRequested = waived.length > 0;
  const hasBeenPaused = watchCleanUpPauses();
  async function findObstacle(): Promise<Obstacle | null> {
    // Another tab's imports and undo steps cannot be seen from here.
    if (!((await tabs.isAlone()) ?? isRequested)) return 'otherTab';
    if (hasBeenPaused() || useIsLive.getState()) return 'busy';
    return unreadableWeddingIds().length > 0 ? 'unreadable' : null;
  }
  async function remove(): Promise<Obstacle | null> {
    const { uses, isComplete } = await findAudioUses();
    if (!isComplete && !isRequested) return 'unreadable';
    forgetStepsOfDeletedWeddings();
    const unused = (await files.list(AUDIO_FOLDER)).filter((path) => isRemovable(uses, hashOf(path), waived));
    // Info records go first. If this is interrupted, a song without one is measured again, which rebuilds its other
    // sidecar files.
    unused.sort((a, b) => Number(b.endsWith('.json')) - Number(a.endsWith('.json')));
    for (const path of [...unused, ...(await files.list(UNPACKING_FOLDER))]) {
      const obstacle = await findObstacle();
      if (obstacle) return obstacle;
      await files.remove(path);
    }
    await forgetLostCopies();
    return null;
  }
  // Imports take the same lock, so none can finish between the search and the deletes.
  return withAudioLock(async () => (await findObstacle()) ?? remove());
}

/**
 * A background clean-up, which never rejects. Whatever it cannot remove waits for a later launch or the Storage
 * screen.
 */
export async function cleanUpAudio(): Promise<void> {
  await removeUnusedAudio().catch(() => undefined);
}

export function startAudioCleanUp(): () => void {
  const timer = setTimeout(() => void whenNotLive().then(cleanUpAudio));
  return () => clearTimeout(timer);
}
