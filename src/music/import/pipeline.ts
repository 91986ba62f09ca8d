import { LIMITS } from '../../domain/wedding/limits';
import { files, isStorageFull, type ByteSource } from '../../shared/services/files';
import { contentHash } from './storage/contentHash';
import { guessExtension, openAudio } from './formats/openAudio';
import type { AudioStream } from './formats/types';
import { checkedDurationMs } from './measuring/measure';
import { trackNames } from './metadata/names';
import { createCheckpoint, stageOf, type Checkpoint, type ImportOptions } from './pacing';
import { measureIfPossible, prepareForPlayback } from './copies/prepareForPlayback';
import { Refusal } from './refusal';
import { readSentMeasurement } from './measuring/sentMeasurement';
import {
  sidecarsOf,
  isFinal,
  originalPathOf,
  readRecordIfComplete,
  type AudioRecord,
} from './storage/storedAudio';
import { readTags, type Tags } from './metadata/tags';
import type { IdentifiedAudio, ImportedAudio, IncomingFile, SentAudio } from './types';

const HASHING_SHARE = 0.1;
const MEASURING_SHARE = 0.7;

/** Runs `work`, and if it fails removes those of `paths` that were not there before. */
async function allOrNothing<Result>(paths: string[], work: () => Promise<Result>): Promise<Result> {
  const wasThere = await Promise.all(paths.map((path) => files.exists(path)));
  try {
    return await work();
  } catch (error) {
    await Promise.allSettled(paths.filter((_, index) => !wasThere[index]).map((path) => files.remove(path)));
    throw error;
  }
}

async function openIncoming(file: IncomingFile): Promise<ByteSource> {
  const refuse = (error: unknown): Promise<never> =>
    Promise.reject(new Refusal(isStorageFull(error) ? 'storageFull' : 'unreadable'));
  const { size, read } = await files.openOutsideBytes(file).catch(refuse);
  if (size > LIMITS.audioFileBytes) throw new Refusal('tooLarge');
  return { size, read: (start, length) => read(start, length).catch(refuse) };
}

/** Stores the original before any playback copy, since on a full disk the track may still play without the copy. */
async function measureAndStore(
  path: string,
  stream: AudioStream,
  checkpoint: Checkpoint,
  storeOriginal?: () => Promise<void>,
  sent?: SentAudio,
): Promise<AudioRecord> {
  const measured =
    (sent && (await readSentMeasurement(sent, stream))) ??
    (await measureIfPossible(stream, stageOf(checkpoint, 0, MEASURING_SHARE)));
  await storeOriginal?.();
  return prepareForPlayback(path, stream, measured, stageOf(checkpoint, MEASURING_SHARE, 1));
}

export async function runImport(file: IncomingFile, options: ImportOptions): Promise<ImportedAudio> {
  const checkpoint = createCheckpoint(options);
  await checkpoint();
  const source = await openIncoming(file);
  const stream = await openAudio(source);
  // A song from a wedding file already has its title and artist.
  const tags = file.sent ? {} : readTags(source, stream.extension);
  const path = originalPathOf(
    await contentHash(source, stageOf(checkpoint, 0, HASHING_SHARE)),
    stream.extension,
  );
  if (file.sent && path !== originalPathOf(file.sent.hash, stream.extension)) throw new Refusal('damaged');
  const storeOriginal = async (): Promise<void> => {
    if (!(await files.exists(path))) await files.copyIn(path, file);
  };
  const { durationMs, peakDbfs, gainDb, sound } = await allOrNothing(
    [path, ...Object.values(sidecarsOf(path)!)],
    async () => {
      const known = await readRecordIfComplete(path);
      if (!known || !isFinal(known))
        return measureAndStore(path, stream, stageOf(checkpoint, HASHING_SHARE, 1), storeOriginal, file.sent);
      await storeOriginal();
      return known;
    },
  );
  return {
    sourceId: path,
    ...trackNames(await tags, file.name),
    fileName: file.name,
    durationMs,
    peakDbfs,
    gainDb,
    sound,
  };
}

export async function identify(file: IncomingFile, options: ImportOptions): Promise<IdentifiedAudio> {
  const source = await openIncoming(file);
  const { extension, length, sampleRate } = await openAudio(source);
  return {
    sourceId: originalPathOf(await contentHash(source, createCheckpoint(options)), extension),
    ...trackNames(await readTags(source, extension), file.name),
    fileName: file.name,
    durationMs: checkedDurationMs(length, sampleRate),
  };
}

export async function readIncomingTags(file: IncomingFile): Promise<Tags> {
  const source = await openIncoming(file);
  return readTags(source, await guessExtension(source));
}

export async function remeasure(path: string, options: ImportOptions): Promise<void> {
  const checkpoint = createCheckpoint(options);
  await checkpoint();
  await measureAndStore(path, await openAudio(await files.openBytes(path)), checkpoint);
}
