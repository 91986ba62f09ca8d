import type { RequestHandler } from 'express';
import type { KeyObject } from 'node:crypto';

import { ApiError } from '../errors';
import { readToken } from '../services/tokens';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set only on routes that use `requireInstall`. */
    installId: string;
  }
}

export function requireInstall(key: KeyObject): RequestHandler {
  return (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const installId = token && readToken(key, token);
    if (!installId) throw new ApiError('unauthorised', 'The bearer token is missing, expired or not valid.');
    response.locals.installId = installId;
    next();
  };
}
