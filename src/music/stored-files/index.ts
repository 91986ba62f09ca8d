import { files } from '../../shared/services/files';
import { AUDIO_FOLDER } from '../import/storedAudio';
import { inTurn } from '../import/workQueue';
import { forgetLostCopies } from '../own-copies';

/** The content hash that an original shares with its copies and records. */
export const hashOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1).replace(/\..*/, '');

export const listStoredHashes = async (): Promise<Set<string>> =>
  new Set((await files.list(AUDIO_FOLDER)).map(hashOf));

/** The bytes that each stored song takes, with its copies and records, by hash. */
export async function measureStoredAudio(): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  for (const path of await files.list(AUDIO_FOLDER)) {
    const { size } = await files.openBytes(path).catch(() => ({ size: 0 }));
    sizes.set(hashOf(path), (sizes.get(hashOf(path)) ?? 0) + size);
  }
  return sizes;
}

/** Removes songs with all that belongs to them. It asks which once no import runs, and needs no free space. */
export function removeStoredAudio(findHashes: () => Promise<string[]>): Promise<void> {
  return inTurn(async () => {
    const paths = await files.list(AUDIO_FOLDER);
    const unwanted = new Set(await findHashes());
    for (const path of paths) if (unwanted.has(hashOf(path))) await files.remove(path);
    await forgetLostCopies();
  });
}
