import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const COMMAND = join(__dirname, '../../bin/wedding-music-playlist.js');

export interface TestServer {
  url: string;
  dataDir: string;
  /** Ends the process and keeps its data. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Starts again at the same address, on the same data. */
  restart(): Promise<void>;
  /** Starts again at the same address, with no data. */
  reset(): Promise<void>;
  /** Stops, and deletes the data. */
  dispose(): Promise<void>;
}

async function launch(dataDir: string, settings: Record<string, string>) {
  // Only these settings reach the server, so a developer's own DATABASE_URL or .env is never touched.
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: dataDir,
    LOG_LEVEL: 'warn',
    RENDER_AHEAD: 'off',
    ...settings,
  };
  const child = spawn(process.execPath, [COMMAND], { cwd: dataDir, env });
  const closed = once(child, 'close');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('close', () => process.off('exit', killChild));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      const address = /running at (http:\S+)\n/.exec((output += text))?.[1];
      if (address) resolve(address);
    });
    void closed.then(([code]) => reject(new Error(`The server ended with code ${code}:\n${output}`)));
  });
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await closed;
  }
  return { url, stop };
}

/** Starts the real command on a free loopback port, with a new data folder. */
export async function startServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'wedding-server-'));
  const deleteData = () => rmSync(dataDir, { recursive: true, force: true });
  let running = await launch(dataDir, { ...settings, PORT: '0' }).catch((error) => {
    deleteData();
    throw error;
  });
  const { url } = running;
  async function restart() {
    await running.stop();
    running = await launch(dataDir, { ...settings, PORT: new URL(url).port });
  }
  async function dispose() {
    await running.stop('SIGKILL');
    deleteData();
  }
  async function reset() {
    await dispose();
    mkdirSync(dataDir);
    await restart();
  }
  return { url, dataDir, stop: (signal) => running.stop(signal), restart, reset, dispose };
}
