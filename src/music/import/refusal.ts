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

/**
 * Rethrows an error from parsing or decoding as a `Refusal`. Do not use it for storage errors, which are not the
 * file's fault.
 */
export function refuseAsDamaged(error: unknown): never {
  throw error instanceof Refusal ? error : Object.assign(new Refusal('damaged'), { cause: error });
}
