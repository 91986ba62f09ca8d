import { importText } from '../../i18n/audioImport';
import { isStorageFull } from '../../shared/services/files';
import { holdingStoredAudio } from './cleanUp';
import type { ImportOptions } from './pacing';
import { Refusal, type RefusalReason } from './refusal';
import type { ImportedAudio, IncomingFile } from './types';
import { inTurn } from './workQueue';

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

/**
 * Brings a file into app storage, measured and ready to play, or rejects with an `ImportError` and leaves nothing
 * behind. If the result is not put in a wedding at once, wrap both steps in `holdingStoredAudio`.
 */
export function importAudioFile(file: IncomingFile, options: ImportOptions = {}): Promise<ImportedAudio> {
  return holdingStoredAudio(async () => {
    try {
      const { runImport } = await import('./pipeline').catch(() => Promise.reject(new Refusal('notLoaded')));
      return await inTurn(() => runImport(file, options));
    } catch (error) {
      throw new ImportError(file.name, error);
    }
  });
}

/** A file's place on its album, from its tags alone. Null for what they do not say. */
export async function readTrackPlace(
  file: IncomingFile,
): Promise<{ disc: number | null; track: number | null }> {
  const tags = await import('./pipeline')
    .then(({ readIncomingTags }) => readIncomingTags(file))
    .catch(() => null);
  return { disc: tags?.disc ?? null, track: tags?.track ?? null };
}
