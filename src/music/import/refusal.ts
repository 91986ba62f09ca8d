import type { importText } from '../../i18n/audioImport';

export type RefusalReason = keyof typeof importText.refusals;

/** Why a file cannot be imported. `detail` names a format, for the reasons that mention one. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly detail = '',
  ) {
    super(`${reason} ${detail}`.trim());
  }
}

/** This build has no decoder for compressed audio, as in Expo Go. */
export class DecoderUnavailable extends Error {}

/** For a failure in reading or decoding audio. Any other is the storage's, and says nothing about the file. */
export function blameFile(error: unknown): never {
  throw error instanceof Refusal ? error : Object.assign(new Refusal('damaged'), { cause: error });
}
