// npm runs this after an install in a clone, and before it packs a tarball or installs from git.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (!existsSync('node_modules/tsx')) {
  console.error('Nothing was built, since the build tools are not installed.');
} else if (!process.env.SKIP_BUILD) {
  // The build's output goes to stderr, because callers read the tarball's name from the stdout of `npm pack`.
  const { status } = spawnSync('npm run --silent build', { shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
