import { check, JEST_WORKERS, reportChecks } from './support/checks';
import { run } from './support/run';

/** The rules, the engine, the server's API, and the screens of the main job. */
const QUICK_TESTS = [
  'src/domain/',
  'src/playback/',
  'src/music/output/',
  'server/__tests__/(installs|pairing|webApp)',
  'src/features/live/__tests__/liveMode',
  'src/features/timeline/__tests__/timeline',
];
const LONG_SIMULATIONS = 'alwaysTrue|longDay';

const asked = process.argv.slice(2);

function runAsked(): boolean {
  if (!asked.some((word) => /(^|\/)e2e\/|\.spec\b/.test(word))) return run('jest', JEST_WORKERS, ...asked);
  return run('tsx', 'scripts/build.ts') && run('playwright', 'test', '--workers=1', ...asked);
}

if (asked.length > 0) {
  process.exitCode = runAsked() ? 0 : 1;
} else {
  const selection = [
    ...QUICK_TESTS,
    '--ignoreProjects=android',
    `--testPathIgnorePatterns=${LONG_SIMULATIONS}`,
  ];
  void Promise.all([
    check('Types', 'tsc', '--noEmit'),
    check('Quick tests', 'jest', JEST_WORKERS, ...selection),
  ]).then(() => reportChecks());
}
