import { audioKey, type AudioAddress } from '../../domain/audio/audioKey';
import { audioOf } from '../../domain/backups/backupIndex';
import { allTracks } from '../../domain/wedding/records';
import { listDownloads } from '../../music/originals';
import { hashOf } from '../../music/stored-files';
import { storedPathOf } from '../../music/track-audio';
import { listBackedUpWeddings, readIndex } from '../persistence/backupFiles';
import { useHistories } from '../weddings/editHistory';
import { getWedding, getWeddings } from '../weddings/weddingsStore';

/** A reason to keep a song. The user can waive any of them but `wedding`. */
export type AudioUse = 'wedding' | 'playedDownload' | 'download' | 'olderBackup' | `deleted ${string}`;

/** By content hash. */
export type AudioUses = Map<string, Set<AudioUse>>;

/** The stored songs that these tracks play on this device. */
export async function hashesOf(tracks: AudioAddress[]): Promise<string[]> {
  const distinct = new Map(tracks.map((track) => [audioKey(track), track]));
  const paths = await Promise.all([...distinct.values()].map(storedPathOf));
  return paths.filter((path) => path !== null).map(hashOf);
}

/** Every track that a wedding has, or that Undo or Redo could give it. */
function reachableTracks(): AudioAddress[] {
  const versions = getWeddings().flatMap((wedding) => {
    const { undo = [], redo = [] } = useHistories.getState()[wedding.id] ?? {};
    const edits = [...undo, ...redo].flatMap((step) => step.edits);
    return [wedding, ...edits.flatMap(({ before, after }) => [before, after])];
  });
  return allTracks({ moments: [...new Set(versions.flatMap(({ moments }) => moments))] });
}

/** `isComplete` is false where a backup could not be read. */
export async function findAudioUses(): Promise<{ uses: AudioUses; isComplete: boolean }> {
  const uses: AudioUses = new Map();
  const downloaded = new Set((await listDownloads()).map(({ path }) => hashOf(path)));
  const add = (hash: string, use: AudioUse): unknown => uses.set(hash, new Set(uses.get(hash)).add(use));
  async function addTracks(tracks: AudioAddress[], use: AudioUse, ifDownloaded: AudioUse): Promise<void> {
    for (const hash of await hashesOf(tracks.filter(({ source }) => source !== 'original'))) add(hash, use);
    for (const hash of await hashesOf(tracks.filter(({ source }) => source === 'original')))
      add(hash, downloaded.has(hash) ? ifDownloaded : use);
  }

  for (const hash of downloaded) add(hash, 'download');
  await addTracks(reachableTracks(), 'wedding', 'playedDownload');
  let isComplete = true;
  for (const id of new Set(
    [...getWeddings(), ...(await listBackedUpWeddings())].map((wedding) => wedding.id),
  )) {
    const index = await readIndex(id);
    isComplete &&= index.entries.every(({ contents }) => contents !== null);
    await addTracks(audioOf(index), getWedding(id) ? 'olderBackup' : `deleted ${id}`, 'download');
  }
  // Sync or a restore may have brought more while the backups were read.
  await addTracks(reachableTracks(), 'wedding', 'playedDownload');
  return { uses, isComplete };
}

export const isRemovable = (uses: AudioUses, hash: string, waived: AudioUse[]): boolean =>
  [...(uses.get(hash) ?? [])].every((use) => waived.includes(use));
