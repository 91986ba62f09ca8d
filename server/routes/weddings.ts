import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';

import { changesQuerySchema, putQuerySchema } from '../../src/domain/api/api';
import { idSchema } from '../../src/domain/wedding/schemas';
import type { Backend } from '../backend';
import { jsonBody } from '../middleware/jsonBody';
import { requireInstall } from '../middleware/requireInstall';
import { readChanges, readRevisions } from '../services/changes';
import { revisionOf } from '../services/revisions';
import { deleteWedding, putWedding, readWedding } from '../services/weddings';

const pathSchema = z.object({ id: idSchema });

const sinceOf = (query: unknown): number =>
  new Date(changesQuerySchema.parse(query).updatedSince ?? 0).getTime();

export function weddingRoutes({ db, signingKey }: Backend): Router {
  return Router()
    .use(requireInstall(signingKey), compression())
    .get('/', async (request, response) => {
      const { documents, ...rest } = await readChanges(db, response.locals.installId, sinceOf(request.query));
      response.type('json').send(`{"weddings":[${documents.join()}],${JSON.stringify(rest).slice(1)}`);
    })
    .get('/revisions', async (_request, response) => {
      response.json(await readRevisions(db, response.locals.installId));
    })
    .get('/:id', async (request, response) => {
      const { id } = pathSchema.parse(request.params);
      response.json(await readWedding(db, response.locals.installId, id, sinceOf(request.query)));
    })
    .put('/:id', jsonBody, async (request, response) => {
      const expected = putQuerySchema.parse(request.query).revision;
      const { id } = pathSchema.parse(request.params);
      const row = await putWedding(db, response.locals.installId, { id, json: request.body, expected });
      if (expected) response.json({ revision: revisionOf(row) });
      else response.type('json').send(row.document);
    })
    .delete('/:id', async (request, response) => {
      await deleteWedding(db, response.locals.installId, pathSchema.parse(request.params).id);
      response.sendStatus(204);
    });
}
