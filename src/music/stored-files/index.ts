import type { z } from 'zod';
import { decodeEnvelope } from '../../domain/formats/storedFormat';
import { files } from '../../shared/services/files';
import { AUDIO_FOLDER } from '../import/storage/storedAudio';

/** The content hash in the name of an original or of one of its sidecar files. */
export const hashOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1).replace(/\..*/, '');

/** Reads a record that points to stored audio. Null if it is absent or unreadable, or its audio has gone. */
export async function readAudioLink<Link extends { path: string }>(
  recordPath: string,
  schema: z.ZodType<Link>,
): Promise<Link | null> {
  if (!(await files.exists(recordPath))) return null;
  const link = decodeEnvelope(await files.readText(recordPath), schema);
  return link.ok && (await files.exists(link.value.path)) ? link.value : null;
}

/** The size in bytes of each stored song with its sidecar files, by hash. */
export async function measureStoredAudio(): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  for (const path of await files.list(AUDIO_FOLDER)) {
    const { size } = await files.openBytes(path).catch(() => ({ size: 0 }));
    sizes.set(hashOf(path), (sizes.get(hashOf(path)) ?? 0) + size);
  }
  return sizes;
}
