import cors from 'cors';
import { Router } from 'express';
import { sql } from 'kysely';

import type { Backend } from '../backend';
import { ApiError } from '../errors';
import { limitRequests } from '../middleware/rateLimits';
import { installRoutes } from './installs';
import { originalRoutes } from './originals';
import { syncGroupRoutes } from './syncGroup';
import { weddingRoutes } from './weddings';

export function apiRoutes(backend: Backend): Router {
  return Router()
    .use(cors({ origin: backend.settings.ALLOWED_ORIGINS, exposedHeaders: ['Retry-After'] }))
    .use((_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .get('/health', async (_request, response) => {
      await sql`select 1`.execute(backend.db).catch((error: unknown) => {
        backend.log.error(error, 'The health check failed');
        throw new ApiError('database_unreachable', 'The database cannot be reached.');
      });
      response.json({ status: 'ok' });
    })
    .use(limitRequests(backend))
    .use('/installs', installRoutes(backend))
    .use('/originals', originalRoutes(backend))
    .use('/weddings', weddingRoutes(backend))
    .use('/sync-group', syncGroupRoutes(backend))
    .use(() => {
      throw new ApiError('not_found', 'The API has no such call.');
    });
}
