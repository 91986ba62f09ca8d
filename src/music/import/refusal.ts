import { importText } from '../../i18n/audioImport';
import { isStorageFull } from '../../shared/services/files/errors';

type RefusalReason = keyof typeof importText.refusals;

/** Why a file cannot be imported. `detail` names a format, for the reasons that mention one. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly detail = '',
  ) {
    super(`${reason} ${detail}`.trim());
  }
}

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

/** This build has no decoder for compressed audio, as in Expo Go. */
export class DecoderUnavailable extends Error {}

/**
 * Rethrows an error from parsing or decoding as a `Refusal`. Do not use it for storage errors, which are not the
 * file's fault.
 */
export function refuseAsDamaged(error: unknown): never {
  throw error instanceof Refusal ? error : Object.assign(new Refusal('damaged'), { cause: error });
}

/** For code that loads on first use, which a browser cannot fetch while offline. */
export function refuseAsNotLoaded(): never {
  throw new Refusal('notLoaded');
}
