import { LIMITS } from '../../domain/limits';
import { files } from '../../shared/services/files';
import { contentHash } from './contentHash';
import { openAudio } from './formats/openAudio';
import { trackNames } from './names';
import { createCheckpoint, stageOf, type ImportOptions } from './pacing';
import { prepareForPlayback } from './prepare';
import { Refusal } from './refusal';
import { companionsOf, originalPathOf, readRecordIfComplete } from './storedAudio';
import { readTags } from './tags';
import type { ImportedAudio, IncomingFile } from './types';

const HASHING_SHARE = 0.1;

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

export async function runImport(file: IncomingFile, options: ImportOptions): Promise<ImportedAudio> {
  const checkpoint = createCheckpoint(options);
  await checkpoint(0);
  const source = await files.openOutsideBytes(file).catch(() => Promise.reject(new Refusal('unreadable')));
  if (source.size === 0) throw new Refusal('empty');
  if (source.size > LIMITS.audioFileBytes) throw new Refusal('tooLarge');
  await source.read(0, 1).catch(() => Promise.reject(new Refusal('unreadable')));

  const stream = await openAudio(source);
  const tags = readTags(source, stream.extension);
  const path = originalPathOf(
    await contentHash(source, stageOf(checkpoint, 0, HASHING_SHARE)),
    stream.extension,
  );
  const { durationMs, peakDbfs, gainDb } = await allOrNothing(
    [path, ...Object.values(companionsOf(path)!)],
    async () => {
      const record =
        (await readRecordIfComplete(path)) ??
        (await prepareForPlayback(path, stream, stageOf(checkpoint, HASHING_SHARE, 1)));
      if (!(await files.exists(path))) await files.copyIn(path, file);
      return record;
    },
  );
  return { sourceId: path, ...trackNames(await tags, file.name), durationMs, peakDbfs, gainDb };
}

export async function rebuildFromOriginal(path: string): Promise<void> {
  // Two tracks can share a file, and both ask.
  if (await readRecordIfComplete(path)) return;
  await prepareForPlayback(path, await openAudio(await files.openBytes(path)), createCheckpoint());
}
