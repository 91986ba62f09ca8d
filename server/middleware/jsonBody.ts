import express from 'express';

import { LIMITS } from '../../src/domain/wedding/limits';
import { ApiError } from '../errors';

/**
 * The most objects and arrays that a body may hold: several times as many as the largest wedding has. About 600,000
 * fit in a request, and parsing those would block the server.
 */
const MOST_CONTAINERS = 50_000;
const [QUOTE, BACKSLASH, BRACE, BRACKET] = Buffer.from('"\\{[');

function refuseTooManyContainers(_request: unknown, _response: unknown, body: Buffer): void {
  let [count, isInString] = [0, false];
  for (let index = 0; index < body.length; index++) {
    const byte = body[index];
    if (byte === BACKSLASH) index++;
    else if (byte === QUOTE) isInString = !isInString;
    else if (!isInString && (byte === BRACE || byte === BRACKET) && ++count > MOST_CONTAINERS)
      throw new ApiError(
        'wedding_too_large',
        `This is far more than a wedding's limit of ${LIMITS.moments} moments and ${LIMITS.tracks} tracks.`,
      );
  }
}

/** Routes add it after their token and rate checks, so a refused call is never read into memory. */
export const jsonBody = express.json({ limit: LIMITS.requestBytes, verify: refuseTooManyContainers });
