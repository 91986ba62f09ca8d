import { z } from 'zod';
import { audioKey, type AudioAddress } from '../../domain/audio/audioKey';
import { decodeEnvelope, encodeEnvelope } from '../../domain/formats/storedFormat';
import { files } from '../../shared/services/files';

const FOLDER = 'own-copies';
/** File systems allow 255 bytes. */
const LONGEST_NAME = 200;

/** Imported audio that plays on this device alone, in place of audio that a wedding names. */
const ownCopySchema = z.object({ key: z.string(), path: z.string(), gainDb: z.number() });

function recordPathOf(track: AudioAddress): string {
  const name = audioKey(track).replace(/\W/g, (character) => `-${character.charCodeAt(0).toString(16)}`);
  return `${FOLDER}/${name.slice(-LONGEST_NAME)}.json`;
}

async function readAt(recordPath: string): Promise<z.infer<typeof ownCopySchema> | null> {
  if (!(await files.exists(recordPath))) return null;
  const copy = decodeEnvelope(await files.readText(recordPath), ownCopySchema);
  return copy.ok && (await files.exists(copy.value.path)) ? copy.value : null;
}

/** The track as this device plays it: pointed at its own copy of the audio, if it has one. */
export async function withOwnCopy<Track extends AudioAddress>(track: Track): Promise<Track> {
  const copy = await readAt(recordPathOf(track));
  return copy?.key === audioKey(track)
    ? { ...track, source: 'file', sourceId: copy.path, gainDb: copy.gainDb }
    : track;
}

/** Has every track at this address play the imported audio. No wedding is edited, so nothing syncs. */
export function keepOwnCopy(track: AudioAddress, audio: { sourceId: string; gainDb: number }): Promise<void> {
  const [key, path] = [audioKey(track), audio.sourceId];
  if (key === audioKey({ source: 'file', sourceId: path })) return files.remove(recordPathOf(track));
  return files.write(recordPathOf(track), encodeEnvelope({ key, path, gainDb: audio.gainDb }));
}

/** Drops the records whose audio has been removed. */
export async function forgetLostCopies(): Promise<void> {
  for (const recordPath of await files.list(FOLDER)) {
    if (!(await readAt(recordPath))) await files.remove(recordPath);
  }
}
