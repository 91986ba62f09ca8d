import { findChromium, findFfmpeg, findPostgres, hasPulseAudio } from './support/programs';
import { run } from './support/run';

const hasChromium = findChromium() !== undefined;
const canRecord = hasChromium && hasPulseAudio();

const leftOut = [
  !hasChromium &&
    'the browser and sound suites: install Chromium (apt install chromium), or set CHROMIUM_PATH',
  !hasPulseAudio() && 'the sound suite: install PulseAudio (apt install pulseaudio pulseaudio-utils)',
  !findFfmpeg() && 'the compressed-format tests: install FFmpeg (apt install ffmpeg)',
  !findPostgres() && 'the server suite on PostgreSQL: install it (apt install postgresql)',
].filter(Boolean);

const failed: string[] = [];

function check(name: string, tool: string, ...args: string[]): boolean {
  console.log(`\n== ${name}`);
  const passed = run(tool, ...args);
  if (!passed) failed.push(name);
  return passed;
}

check('Lint', 'eslint', '.', '--max-warnings=0');
check('Formatting', 'prettier', '--check', '.');
check('Types', 'tsc', '--noEmit');
check('Unused code', 'knip');
check('Rules, screens and server', 'jest');
if (check('Web build', 'tsx', 'scripts/build.ts')) {
  if (hasChromium) check('Browser', 'playwright', 'test', '--project=browser');
  // Recordings are timed, so nothing else runs beside them.
  if (canRecord) check('Sound', 'playwright', 'test', '--project=sound');
}

console.log();
for (const suite of leftOut) console.log(`Left out ${suite}.`);
if (process.env.CI === 'true' && leftOut.length > 0) failed.push('suites left out under CI=true');
console.log(failed.length > 0 ? `Failed: ${failed.join('; ')}.` : 'Every check that ran passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
