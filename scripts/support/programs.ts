import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findProgram(name: string, otherFolders: string[] = []): string | undefined {
  return [...(process.env.PATH ?? '').split(delimiter), ...otherFolders]
    .map((folder) => join(folder, name))
    .find(existsSync);
}

export function findChromium(): string | undefined {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) => findProgram(name));
  return process.env.CHROMIUM_PATH ?? [...onPath, MAC_CHROME].find((path) => path && existsSync(path));
}

/** Prefers the headless shell, which runs the browser tests on a quarter less CPU. */
export const findHeadlessChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell') ?? findChromium();

export const findFfmpeg = (): string | undefined => findProgram('ffmpeg');

export function hasPulseAudio(): boolean {
  return ['pulseaudio', 'parec'].every((name) => findProgram(name));
}

/** The folder of PostgreSQL's server programs, which Debian keeps off PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const initdb = findProgram(
    'initdb',
    versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
  return initdb && dirname(initdb);
}
