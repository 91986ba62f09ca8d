import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { COMMAND, startServer } from '../../../e2e/support/server';
import { createApp } from '../../app';
import { openBackend } from '../../backend';
import type { Score } from '../../originals/catalogue';
import { readSettings } from '../../settings';

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  jest.restoreAllMocks();
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export const afterTest = (cleanUp: () => unknown) => cleanUps.push(cleanUp);

/** Hidden, as a DATA_DIR under ~/.local would be. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), '.wedding-test-'));
  afterTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The real app and database inside the test's process, so that the test can move its clock. */
export async function openApp(env: Record<string, string>, { scores = [] as Score[], webFolder = '' } = {}) {
  const settings = readSettings({ DATA_DIR: scratchFolder(), LOG_LEVEL: 'silent', ...env });
  const backend = await openBackend(settings, scores);
  const server = createApp(backend, webFolder || scratchFolder()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterTest(async () => {
    server.closeAllConnections();
    server.close();
    await backend.close();
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, backend, dataDir: settings.DATA_DIR };
}

/** The real command, as a process of its own. */
export async function startProcess(env: Record<string, string>) {
  const server = await startServer(env);
  afterTest(server.dispose);
  return server;
}

export function runCommand(args: string[], env: Record<string, string> = {}, cwd = scratchFolder()) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, [COMMAND, ...args], { cwd, env, timeout: 50_000 }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}

export function moveClock(minutes: number) {
  const now = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(now + minutes * 60_000);
}
