// The server's `publish` runs this too, so nothing that it imports may need React Native.
import type { ByteSource } from '../../shared/services/files';
import { openAudio } from './formats/openAudio';
import type { AudioStream } from './formats/types';
import { checkedDurationMs, measure } from './measuring/measure';
import { trackNames } from './metadata/names';
import { createCheckpoint } from './pacing';
import { refuseAsDamaged, DecoderUnavailable, ImportError, Refusal } from './refusal';
import { readTags } from './metadata/tags';

export interface Inspection extends Pick<AudioStream, 'extension' | 'plays'> {
  durationMs: number;
  title: string;
  /** The artist, where no composer is named. */
  composer: string;
}

async function inspect(source: ByteSource, fileName: string): Promise<Inspection> {
  const stream = await openAudio(source);
  const { extension, plays, length, sampleRate } = stream;
  const durationMs = checkedDurationMs(length, sampleRate);
  await measure(stream, createCheckpoint()).catch(
    (error: unknown) => error instanceof DecoderUnavailable || refuseAsDamaged(error),
  );
  const tags = await readTags(source, extension);
  const { title, artist } = trackNames({ ...tags, artist: tags.composer || tags.artist }, fileName);
  return { extension, plays, durationMs, title, composer: artist };
}

/** What an import would make of a file, without storing it. A refusal is an error in the import's own words. */
export function inspectAudio(source: ByteSource, fileName: string): Promise<Inspection> {
  return inspect(source, fileName).catch((error: unknown) => {
    throw error instanceof Refusal ? new ImportError(fileName, error) : error;
  });
}
