import express, { type Express } from 'express';
import { join } from 'node:path';

import type { Backend } from './backend';
import { errorHandler } from './middleware/errorHandler';
import { securityHeaders } from './middleware/securityHeaders';
import { apiRoutes } from './routes/api';
import { webAppRoutes } from './routes/webApp';

export function createApp(backend: Backend, webFolder = join(__dirname, '../dist/web')): Express {
  return express()
    .set('trust proxy', backend.settings.TRUSTED_PROXIES)
    .use(securityHeaders)
    .use('/api', apiRoutes(backend))
    .use(webAppRoutes(webFolder))
    .use(errorHandler(backend.log));
}
