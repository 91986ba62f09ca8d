import { cpSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { bin, dependencies, files } from '../../../package.json';
import { ROOT } from '../../../scripts/support/run';
import { scratchFolder } from './servers';

export const SCALE =
  'X:1\nT:Scale\nC:Traditional\nG:prelude\nN:piano\nM:4/4\nL:1/4\nQ:1/4=120\nK:C\nV:1\n%%MIDI program 0\nCDEF|G4|]\n';

/** What an install gives the command: the packed files, and the packages that it lists. */
export function install() {
  const folder = scratchFolder();
  const serverFiles = files.filter((path) => path !== 'dist/web');
  for (const path of serverFiles) cpSync(join(ROOT, path), join(folder, path), { recursive: true });
  for (const path of Object.keys(dependencies).map((name) => `node_modules/${name}`)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    symlinkSync(join(ROOT, path), join(folder, path), 'junction');
  }
  return { folder, command: join(folder, bin['wedding-music-playlist']) };
}

/** An install in which one piece is only a scale, since a whole piece is slow to render. */
export function installWithScaleAs(id: string) {
  const installed = install();
  writeFileSync(join(installed.folder, `server/originals/scores/${id}.abc`), SCALE);
  return installed;
}
