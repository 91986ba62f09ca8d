import { existsSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';

import { check, JEST_WORKERS, reportChecks } from './support/checks';
import { findChromium, findFfmpeg, findPostgres, hasPulseAudio } from './support/programs';
import { ROOT } from './support/run';

const hasChromium = findChromium() !== undefined;
const canRecord = hasChromium && hasPulseAudio();

const leftOut = [
  !hasChromium &&
    'the browser and sound suites: install Chromium (apt install chromium), or set CHROMIUM_PATH',
  !hasPulseAudio() && 'the sound suite: install PulseAudio (apt install pulseaudio pulseaudio-utils)',
  !findFfmpeg() && 'the compressed-format tests: install FFmpeg (apt install ffmpeg)',
  !findPostgres() && 'the server suite on PostgreSQL: install it (apt install postgresql)',
].filter(Boolean);

function checkCode(): Promise<unknown> {
  return Promise.all([
    check('Types', 'tsc', '--noEmit'),
    check('Lint', 'eslint', '.', '--max-warnings=0'),
    check('Formatting', 'prettier', '--check', '.'),
    check('Unused code', 'knip').then(() => check('Import cycles', 'knip', '--cycles')),
    // Without a repository there is nothing to commit a secret to.
    existsSync(join(ROOT, '.git')) && check('Secrets', 'tsx', 'scripts/check-secrets.ts'),
  ]);
}

async function buildAndBrowse(): Promise<boolean> {
  const isBuilt = await check('Build', 'tsx', 'scripts/build.ts');
  if (isBuilt && hasChromium) await check('Browser', 'playwright', 'test', '--project=browser');
  return isBuilt;
}

async function checkEverything(): Promise<void> {
  const [isBuilt] = await Promise.all([
    buildAndBrowse(),
    check('Rules, screens and server', 'jest', JEST_WORKERS),
  ]);
  // A folder of their own keeps the other suite's screenshots.
  const recordings =
    isBuilt &&
    canRecord &&
    check('Sound', 'playwright', 'test', '--project=sound', '--output=test-results/sound');
  // Recordings are timed, so what starts after them gets only the CPU time that they leave.
  setPriority(constants.priority.PRIORITY_LOW);
  await Promise.all([recordings, checkCode()]);

  for (const suite of leftOut) console.log(`Left out ${suite}.`);
  reportChecks(process.env.CI === 'true' && leftOut.length > 0 ? ['suites left out under CI=true'] : []);
}

void checkEverything();
