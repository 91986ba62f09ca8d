import { importText } from '../../i18n/audioImport';
import { isStorageFull } from '../../shared/services/files';
import { withCleanUpPaused } from './storage/cleanUpPause';
import type { ImportOptions } from './pacing';
import { Refusal, type RefusalReason } from './refusal';
import type { IdentifiedAudio, ImportedAudio, IncomingFile, SongFile } from './types';
import { withUnzipped } from './picking/unzip';
import { withAudioLock } from './storage/audioLock';

/** Its message is for the user: it names the file and the cause. */
export class ImportError extends Error {
  readonly reason: RefusalReason;

  constructor(fileName: string, cause: unknown) {
    const { reason, detail } =
      cause instanceof Refusal ? cause : new Refusal(isStorageFull(cause) ? 'storageFull' : 'storageFailed');
    super(importText.refused(fileName, importText.refusals[reason](detail)), { cause });
    this.reason = reason;
  }
}

function withPipeline<Result>(
  file: SongFile,
  signal: AbortSignal | undefined,
  run: (pipeline: typeof import('./pipeline'), file: IncomingFile) => Promise<Result>,
): Promise<Result> {
  return withCleanUpPaused(async () => {
    try {
      const pipeline = await import('./pipeline').catch(() => Promise.reject(new Refusal('notLoaded')));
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
