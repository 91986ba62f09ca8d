import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildServer } from './support/buildServer';
import { buildServiceWorker } from './support/buildServiceWorker';
import { ROOT, run } from './support/run';
import { sourceHash } from './support/sourceHash';

const WEB_FOLDER = join(ROOT, 'dist/web');
const STAMP = join(ROOT, 'dist/web.sha256');

/** Keep every step that writes to dist/web in this function, so that the stamp covers them all. */
async function buildWebApp(): Promise<void> {
  if (!run('expo', 'export', '--platform', 'web', '--output-dir', 'dist/web')) process.exit(1);
  await buildServiceWorker(WEB_FOLDER);
}

async function buildIfChanged(): Promise<void> {
  const hash = sourceHash();
  const isBuilt = existsSync(STAMP) && existsSync(join(WEB_FOLDER, 'index.html'));
  if (isBuilt && readFileSync(STAMP, 'utf8') === hash) return console.log('The web app is up to date.');
  // The stamp is written last, so a build that is cut short is run again.
  rmSync(STAMP, { force: true });
  await buildWebApp();
  writeFileSync(STAMP, hash);
}

void buildServer().then(buildIfChanged);
