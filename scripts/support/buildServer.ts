import { build } from 'esbuild';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';
import { ROOT } from './run';

/** An install brings `dependencies`. Whatever else the server imports, from src/ or a library, is compiled in. */
export async function buildServer(): Promise<void> {
  const outdir = join(ROOT, 'dist');
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: { server: 'server/cli.ts', renderWorker: 'server/services/renderWorker.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The phones' decoder does not load in Node, which the import's code allows for.
    external: [...Object.keys(dependencies), 'react-native-audio-api'],
    write: false,
  });
  mkdirSync(outdir, { recursive: true });
  // Other tests may be starting the command, and must not meet half a file.
  for (const { path, contents } of outputFiles) {
    writeFileSync(`${path}.${process.pid}`, contents);
    renameSync(`${path}.${process.pid}`, path);
  }
}
