import { Router } from 'express';

import { joinRequestSchema } from '../../src/domain/api/api';
import type { Backend } from '../backend';
import { jsonBody } from '../middleware/jsonBody';
import { limitNewGroups, limitPairingGuesses } from '../middleware/rateLimits';
import { requireInstall } from '../middleware/requireInstall';
import { countDevices, eraseGroup } from '../services/groups';
import { createPairingCode, joinGroup, leaveGroup } from '../services/pairing';

export function syncGroupRoutes(backend: Backend): Router {
  const { db, signingKey } = backend;
  return Router()
    .use(requireInstall(signingKey))
    .get('/', async (_request, response) => {
      response.json({ deviceCount: await countDevices(db, response.locals.installId) });
    })
    .delete('/', async (_request, response) => {
      await eraseGroup(db, response.locals.installId);
      response.sendStatus(204);
    })
    .post('/codes', async (_request, response) => {
      response.status(201).json(await createPairingCode(db, response.locals.installId));
    })
    .post('/join', limitPairingGuesses(backend), jsonBody, async (request, response) => {
      const { code } = joinRequestSchema.parse(request.body);
      response.json(await joinGroup(db, response.locals.installId, code));
    })
    .post('/leave', limitNewGroups(backend), async (_request, response) => {
      response.json(await leaveGroup(db, response.locals.installId));
    });
}
