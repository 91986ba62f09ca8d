import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';

import type { Backend } from '../backend';
import { AttemptStore } from '../database/attemptStore';
import { ApiError } from '../errors';

const MINUTE_MS = 60_000;

function limiter(what: string, limit: number, minutes: number, options?: Partial<Options>): RequestHandler {
  const message = `Too many ${what}: the limit is ${limit} in ${minutes} min.`;
  return rateLimit({
    limit,
    windowMs: minutes * MINUTE_MS,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError('too_many_requests', message)),
    ...options,
  });
}

export function limitRequests({ settings }: Backend): RequestHandler {
  return limiter('requests', settings.REQUESTS_PER_MINUTE, 1);
}

/** Covers registering an install and leaving a group, since both create a sync group. */
export function limitNewGroups({ settings, db }: Backend): RequestHandler {
  return limiter('new installs', settings.INSTALLS_PER_HOUR, 60, { store: new AttemptStore(db, 'group:') });
}

/** Counts by IP address, not by install, since anyone can register more installs. */
export function limitPairingGuesses({ db }: Backend): RequestHandler {
  return limiter('wrong pairing codes', 10, 15, {
    store: new AttemptStore(db, 'guess:'),
    skipSuccessfulRequests: true,
  });
}
