import { audioOf } from '../../domain/backups/backupIndex';
import { allTracks } from '../../domain/wedding/records';
import { files } from '../../shared/services/files';
import { tabs } from '../../shared/services/tabs';
import { removeAudioExcept } from '../../music/track-audio';
import { useIsLive, whenNotLive } from '../liveGate';
import { listSetAside } from '../persistence/storage';
import { useStorageHealth } from '../persistence/storageHealth';
import { getWeddings } from '../weddings/weddingsStore';
import { saveNow } from '../persistence/writeQueue';
import { listBackedUpWeddings, readIndex } from '../persistence/backupFiles';

/** Where a wedding file's songs wait for import, one at a time. */
export const UNPACKING_FOLDER = 'unpacking';

type AudioInUse = ReturnType<typeof audioOf>;

/** Whether every wedding that could need audio is one that this tab can see. */
async function seesEveryWedding(): Promise<boolean> {
  const hasSetAsideWedding = (await listSetAside()).some((path) => path.includes('/wedding-'));
  const isKnown = !hasSetAsideWedding && (await tabs.isAlone()) && (await saveNow());
  return isKnown && !useIsLive.getState() && Object.keys(useStorageHealth.getState().unreadable).length === 0;
}

/** Rejects unless the answer is certain to be complete. */
async function findAudioInUse(): Promise<AudioInUse> {
  const weddingsAtStart = getWeddings();
  const ids = new Set([...weddingsAtStart, ...(await listBackedUpWeddings())].map(({ id }) => id));
  const backedUp: AudioInUse[] = [];
  for (const id of ids) {
    await whenNotLive();
    const index = await readIndex(id);
    if (index.entries.some(({ contents }) => contents === null)) throw new Error('A backup cannot be read');
    backedUp.push(audioOf(index));
  }
  if (!(await seesEveryWedding())) throw new Error('Some audio may be in use elsewhere');
  return [...backedUp, ...[...new Set([...weddingsAtStart, ...getWeddings()])].map(allTracks)].flat();
}

/** Removes the audio that no wedding or backup plays. In any doubt it removes nothing, and a later launch tries. */
export async function cleanUpAudio(): Promise<void> {
  await whenNotLive();
  await removeAudioExcept(findAudioInUse).catch(() => undefined);
}

/** What an app that was killed while opening a wedding file left behind. */
async function cleanUpUnpacking(): Promise<void> {
  for (const path of await files.list(UNPACKING_FOLDER)) if (await tabs.isAlone()) await files.remove(path);
}

export function startAudioCleanUp(): () => void {
  const timer = setTimeout(() => void Promise.allSettled([cleanUpUnpacking(), cleanUpAudio()]));
  return () => clearTimeout(timer);
}
