import { check, JEST_WORKERS, reportChecks } from './support/checks';
import { run } from './support/run';

/** The rules, the engine, the server's API, and Live Mode's screen. The long simulations are left out. */
const QUICK_TESTS = [
  'src/domain/',
  'src/playback/__tests__/(plan|joins|fadeOut|liveControls|trouble)',
  'src/music/output/__tests__/adapter',
  'server/__tests__/(installs|webApp)',
  'src/features/live/__tests__/liveMode',
];

const asked = process.argv.slice(2);

function runAsked(): boolean {
  if (!asked.some((word) => /(^|\/)e2e\/|\.spec\b/.test(word))) return run('jest', JEST_WORKERS, ...asked);
  return run('tsx', 'scripts/build.ts') && run('playwright', 'test', '--workers=1', ...asked);
}

if (asked.length > 0) {
  process.exitCode = runAsked() ? 0 : 1;
} else {
  void Promise.all([
    check('Types', 'tsc', '--noEmit'),
    check('Quick tests', 'jest', JEST_WORKERS, ...QUICK_TESTS, '--ignoreProjects=android'),
  ]).then(() => reportChecks());
}
