import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Keeps Expo's tools from asking questions or calling its servers. */
const OFFLINE_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
};

export const TOOL_OPTIONS = {
  cwd: ROOT,
  env: {
    ...process.env,
    ...OFFLINE_EXPO,
    // With more room for new objects, the compilers and Jest collect garbage less often.
    NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
    PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  },
  // npm's commands are batch files on Windows.
  shell: process.platform === 'win32',
};

/** Runs one of the project's tools on this terminal, and says whether it succeeded. */
export function run(tool: string, ...args: string[]): boolean {
  const { status, error } = spawnSync(tool, args, { ...TOOL_OPTIONS, stdio: 'inherit' });
  if (error) console.error(`Cannot run ${tool}: ${error.message}`);
  return status === 0;
}
