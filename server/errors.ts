import type { ApiErrorCode } from '../src/domain/api/api';

/** A refusal that the caller is told about. Any other error is logged and answered with a 500. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function messageOf(error: unknown): string {
  // Node reports a failed connection to a host with several addresses as an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(messageOf).join('; ');
  return error instanceof Error ? error.message : String(error);
}

export function megabytes(bytes: number): string {
  return `${bytes / 1024 ** 2} MB`;
}
