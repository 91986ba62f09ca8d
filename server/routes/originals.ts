import { Router } from 'express';
import { basename, dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { catalogueQuerySchema } from '../../src/domain/api/api';
import type { Backend } from '../backend';

const LONGEST_WAIT_SEC = 60;

/** The path, or null once a caller that sent `Prefer: respond-async, wait=5` (RFC 7240) has waited that long. */
function withinWait(finding: Promise<string>, prefer = ''): Promise<string | null> {
  const waitSec = prefer.includes('respond-async') && /\bwait=(\d+)/.exec(prefer)?.[1];
  if (!waitSec) return finding;
  const waitMs = Math.min(Number(waitSec), LONGEST_WAIT_SEC) * 1000;
  return Promise.race([finding, setTimeout(waitMs, null, { ref: false })]);
}

export function originalRoutes({ originals }: Backend): Router {
  return Router()
    .get('/', async (request, response) => {
      const { since = 0 } = catalogueQuerySchema.parse(request.query);
      const folderUrl = `${request.protocol}://${request.host}${request.baseUrl}`;
      response.json(await originals.list(new Date(since).getTime(), folderUrl));
    })
    .get('/:file', async (request, response) => {
      const path = await withinWait(originals.audioPath(request.params.file), request.get('Prefer'));
      if (!path) return void response.status(202).end();
      // `sendFile` refuses a path through a dot-folder unless that folder is part of `root`, and DATA_DIR may be in
      // one.
      response.set('Cache-Control', 'no-cache').sendFile(basename(path), { root: dirname(path) });
    });
}
