import { Router } from 'express';
import { basename, dirname } from 'node:path';

import { catalogueQuerySchema } from '../../src/domain/api';
import type { Backend } from '../backend';

export function originalRoutes({ originals }: Backend): Router {
  return Router()
    .get('/', async (request, response) => {
      const { since = 0 } = catalogueQuerySchema.parse(request.query);
      const folderUrl = `${request.protocol}://${request.host}${request.baseUrl}`;
      response.json(await originals.list(new Date(since).getTime(), folderUrl));
    })
    .get('/:file', async (request, response) => {
      const path = await originals.audioPath(request.params.file);
      // With a root, a DATA_DIR under a hidden folder is still served.
      response.set('Cache-Control', 'no-cache').sendFile(basename(path), { root: dirname(path) });
    });
}
