import { withCleanUpPaused } from './storage/cleanUpPause';
import type { ImportOptions } from './pacing';
import { ImportError, refuseAsNotLoaded } from './refusal';
import type { IdentifiedAudio, ImportedAudio, IncomingFile, SongFile } from './types';
import { withUnzipped } from './picking/unzip';
import { withAudioLock } from './storage/audioLock';

function withPipeline<Result>(
  file: SongFile,
  signal: AbortSignal | undefined,
  run: (pipeline: typeof import('./pipeline'), file: IncomingFile) => Promise<Result>,
): Promise<Result> {
  return withCleanUpPaused(async () => {
    try {
      const pipeline = await import('./pipeline').catch(refuseAsNotLoaded);
      return await withUnzipped(file, (plain) => run(pipeline, plain), signal);
    } catch (error) {
      throw new ImportError(file.name, error);
    }
  });
}

/**
 * Brings a file into app storage, measured and ready to play, or rejects with an `ImportError` and leaves nothing
 * behind. If the result is not put in a wedding at once, wrap both steps in `withCleanUpPaused`.
 */
export const importAudioFile = (file: SongFile, options: ImportOptions = {}): Promise<ImportedAudio> =>
  withPipeline(file, options.signal, ({ runImport }, plain) =>
    withAudioLock(() => runImport(plain, options)),
  );

/** Tells which song a file is, without decoding or storing it. It rejects as an import does. */
export const identifyAudioFile = (file: SongFile, signal: AbortSignal): Promise<IdentifiedAudio> =>
  withPipeline(file, signal, ({ identify }, plain) => identify(plain, { signal }));

/** A file's disc and track numbers, from its tags. Each is null if it is not there. */
export async function readTrackPlace(
  file: SongFile,
  signal?: AbortSignal,
): Promise<{ disc: number | null; track: number | null }> {
  const tags = await withPipeline(file, signal, ({ readIncomingTags }, plain) =>
    readIncomingTags(plain),
  ).catch(() => null);
  return { disc: tags?.disc ?? null, track: tags?.track ?? null };
}
