import type { ApiErrorCode } from '../../../domain/api/api';

/**
 * The server's own refusals, and four of the client's: no answer, an answer that fails its schema, a build with
 * no server address, and a server that has no record of this install.
 */
export type ApiFailureCode = ApiErrorCode | 'unreachable' | 'bad_reply' | 'no_address' | 'unknown_install';

export class ApiFailure extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiFailureCode,
    message: string = code,
  ) {
    super(message);
  }
}

export const failureCodeOf = (error: unknown): ApiFailureCode | null =>
  error instanceof ApiFailure ? error.code : null;
