import express from 'express';

import { LIMITS } from '../../src/domain/wedding/limits';

/** Routes add it after their token and rate checks, so a refused call is never read into memory. */
export const jsonBody = express.json({ limit: LIMITS.requestBytes });
