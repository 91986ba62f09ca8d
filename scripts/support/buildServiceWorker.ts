import { build } from 'esbuild';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { getManifest } from 'workbox-build';

import { ROOT } from './run';

const MEDIA = /\.(mp3|m4a|wav|mp4|webm)$/;
const LARGEST_MEDIA_BYTES = 256 * 1024;

/** Writes a service worker that stores every file of the built app, apart from large audio and video. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where Expo puts the icon font.
    globIgnores: ['metadata.json', 'service-worker.js'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A name that holds its content's hash can come from the browser's cache.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const files = manifestEntries.filter(
    ({ url }) => !MEDIA.test(url) || statSync(join(folder, url)).size <= LARGEST_MEDIA_BYTES,
  );
  await build({
    entryPoints: [join(ROOT, 'src/shared/services/offline-app/serviceWorker.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
