import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { API_ERROR_STATUS, type ApiErrorReply } from '../../src/domain/api/api';
import { LIMITS } from '../../src/domain/wedding/limits';
import { ApiError, megabytes } from '../errors';

const ISSUES_SHOWN = 3;

function refusalFor(error: unknown): ApiErrorReply | undefined {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (error instanceof ZodError) {
    const issues = error.issues
      .slice(0, ISSUES_SHOWN)
      .map(({ path, message }) => `${path.join('.') || 'value'}: ${message}`);
    return { code: 'invalid_request', message: issues.join('; ') };
  }
  // Express and its middleware mark the caller's mistakes with a status.
  if (!(error instanceof Error && 'status' in error) || Number(error.status) >= 500) return undefined;
  switch (error.status) {
    case API_ERROR_STATUS.request_too_large:
      return {
        code: 'request_too_large',
        message: `A request can be at most ${megabytes(LIMITS.requestBytes)}.`,
      };
    case API_ERROR_STATUS.range_not_satisfiable:
      return { code: 'range_not_satisfiable', message: 'That range lies outside the file.' };
    case API_ERROR_STATUS.not_found:
      return { code: 'not_found', message: 'There is no such file.' };
    default:
      return { code: 'invalid_request', message: error.message };
  }
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    const refusal = refusalFor(error);
    if (!refusal) log.error({ err: error, method: request.method, path: request.path }, 'A request failed');
    if (response.headersSent) return next(error);
    const reply = refusal ?? { code: 'server_error', message: 'The server failed. Its log has the cause.' };
    if (reply.code === 'unauthorised') response.set('WWW-Authenticate', 'Bearer');
    // A failed `sendFile` may already have set the content type and caching, so both are set again.
    response.status(API_ERROR_STATUS[reply.code]).type('json').set('Cache-Control', 'no-store').json(reply);
  };
}
