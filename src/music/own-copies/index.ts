import { z } from 'zod';
import { audioKey, type AudioAddress } from '../../domain/audio/audioKey';
import { encodeEnvelope } from '../../domain/formats/storedFormat';
import { files } from '../../shared/services/files';
import type { ImportedAudio } from '../import';
import { readAudioLink } from '../stored-files';

const FOLDER = 'own-copies';
/** File systems allow 255 bytes. */
const LONGEST_NAME = 200;

/** An own copy is imported audio that this device plays in place of a track's missing audio. */
const ownCopySchema = z.object({
  key: z.string(),
  path: z.string(),
  gainDb: z.number(),
  fileName: z.string().default(''),
});
export type OwnCopy = z.infer<typeof ownCopySchema>;

function recordPathOf(track: AudioAddress): string {
  const name = audioKey(track).replace(/\W/g, (character) => `-${character.charCodeAt(0).toString(16)}`);
  return `${FOLDER}/${name.slice(-LONGEST_NAME)}.json`;
}

export async function readOwnCopy(track: AudioAddress): Promise<OwnCopy | null> {
  const copy = await readAudioLink(recordPathOf(track), ownCopySchema);
  return copy?.key === audioKey(track) ? copy : null;
}

/** Makes every track with this `audioKey` play the imported audio. No wedding is edited, so nothing syncs. */
export async function keepOwnCopy(
  track: AudioAddress,
  { sourceId: path, gainDb, fileName }: ImportedAudio,
): Promise<void> {
  if (track.sourceId !== path)
    await files.write(recordPathOf(track), encodeEnvelope({ key: audioKey(track), path, gainDb, fileName }));
}

/** Drops the records whose audio has been removed. */
export async function forgetLostCopies(): Promise<void> {
  for (const recordPath of await files.list(FOLDER)) {
    if (!(await readAudioLink(recordPath, ownCopySchema))) await files.remove(recordPath);
  }
}
