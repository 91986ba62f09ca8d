import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

import { ROOT } from './run';

const SOURCE_FOLDERS = ['src', 'assets', 'public', 'modules', 'plugins', 'scripts'];
const ROOT_SOURCE = /\.(tsx?|[cm]?js|json)$|^\.env/;

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => name !== '__tests__')
    .flatMap((name) => filesIn(join(path, name)));
}

/** Changes whenever anything that goes into the web build does. */
export function sourceHash(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  const sources = [...SOURCE_FOLDERS, ...readdirSync(ROOT).filter((name) => ROOT_SOURCE.test(name))];
  for (const path of sources.flatMap((name) => filesIn(join(ROOT, name))).sort()) {
    hash.update(`${relative(ROOT, path)}\0`).update(readFileSync(path));
  }
  return hash.digest('hex');
}
