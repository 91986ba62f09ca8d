import { Router } from 'express';
import { z } from 'zod';

import { changesQuerySchema } from '../../src/domain/api';
import { idSchema, weddingSchema } from '../../src/domain/schemas';
import type { Backend } from '../backend';
import { ApiError } from '../errors';
import { jsonBody } from '../middleware/jsonBody';
import { requireInstall } from '../middleware/requireInstall';
import { readChanges } from '../services/changes';
import { deleteWedding, putWedding } from '../services/weddings';

const pathSchema = z.object({ id: idSchema });

export function weddingRoutes({ db, signingKey }: Backend): Router {
  return Router()
    .use(requireInstall(signingKey))
    .get('/', async (request, response) => {
      const { updatedSince = 0 } = changesQuerySchema.parse(request.query);
      const since = new Date(updatedSince).getTime();
      const { documents, ...rest } = await readChanges(db, response.locals.installId, since);
      response.type('json').send(`{"weddings":[${documents.join()}],${JSON.stringify(rest).slice(1)}`);
    })
    .put('/:id', jsonBody, async (request, response) => {
      const wedding = weddingSchema.parse(request.body);
      if (wedding.id !== request.params.id)
        throw new ApiError('invalid_request', 'id: it differs from the id in the path.');
      response.type('json').send(await putWedding(db, response.locals.installId, wedding));
    })
    .delete('/:id', async (request, response) => {
      await deleteWedding(db, response.locals.installId, pathSchema.parse(request.params).id);
      response.sendStatus(204);
    });
}
