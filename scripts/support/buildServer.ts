import { build } from 'esbuild';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';
import { ROOT } from './run';

/** Bundles the server. Packages in `dependencies` stay external, since npm installs them; the rest is compiled in. */
export async function buildServer(): Promise<void> {
  const outdir = join(ROOT, 'dist');
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: { server: 'server/cli.ts', renderWorker: 'server/services/renderWorker.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // react-native-audio-api cannot load in Node. The import code catches that and carries on without a decoder.
    external: [...Object.keys(dependencies), 'react-native-audio-api'],
    write: false,
  });
  mkdirSync(outdir, { recursive: true });
  // Each file is replaced atomically, because a test may be starting the server at the same time.
  for (const { path, contents } of outputFiles) {
    writeFileSync(`${path}.${process.pid}`, contents);
    renameSync(`${path}.${process.pid}`, path);
  }
}
