import express, { type Express } from 'express';
import { join } from 'node:path';

import { webAppRoutes } from './routes/webApp';

export function createApp(): Express {
  return express()
    .disable('x-powered-by')
    .get('/api/health', (_request, response) => response.json({ status: 'ok' }))
    .use('/api', (_request, response) => response.sendStatus(404))
    .use(webAppRoutes(join(__dirname, '../dist/web')));
}
