import { Router } from 'express';

import { refreshRequestSchema } from '../../src/domain/api/api';
import type { Backend } from '../backend';
import { jsonBody } from '../middleware/jsonBody';
import { limitNewGroups } from '../middleware/rateLimits';
import { createInstall, refreshInstall } from '../services/installs';

export function installRoutes(backend: Backend): Router {
  const { db, signingKey } = backend;
  return Router()
    .post('/', limitNewGroups(backend), async (_request, response) => {
      response.status(201).json(await createInstall(db, signingKey));
    })
    .post('/refresh', jsonBody, async (request, response) => {
      const { refreshToken } = refreshRequestSchema.parse(request.body);
      response.json(await refreshInstall(db, signingKey, refreshToken));
    });
}
