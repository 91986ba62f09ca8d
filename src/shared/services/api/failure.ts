import type { ApiErrorCode } from '../../../domain/api/api';

/**
 * The server's error codes, and five from the client: no reply, a wifi sign-in page, a reply that fails its schema,
 * a build with no server address, and a server that has no record of this install.
 */
export type ApiFailureCode =
  ApiErrorCode | 'unreachable' | 'sign_in_page' | 'bad_reply' | 'no_address' | 'unknown_install';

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
