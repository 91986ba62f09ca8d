import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as wait } from 'node:timers/promises';
import { launch } from 'puppeteer-core';
import { PHONE } from '../support/browser';
import type { Room } from '../support/recorder';

/** The little that is asked of a browser that Playwright cannot drive. Taps and keys are real input. */
export interface Driver {
  open(url: string): Promise<unknown>;
  /** Evaluates an expression in the page, and waits for it if it is a promise. */
  read<Value>(expression: string): Promise<Value>;
  tap(x: number, y: number): Promise<unknown>;
  type(text: string): Promise<unknown>;
  close(): Promise<unknown>;
}

export async function openFirefox({ env, folder }: Room, executablePath: string): Promise<Driver> {
  const browser = await launch({
    browser: 'firefox',
    executablePath,
    env: { ...env, HOME: folder },
    extraPrefsFirefox: { 'datareporting.policy.dataSubmissionEnabled': false, 'media.autoplay.default': 1 },
  });
  const page = await browser.newPage();
  await page.setViewport(PHONE);
  // Live Mode asks before a reload.
  page.on('dialog', (dialog) => dialog.accept());
  return {
    open: (url) => page.goto(url),
    read: (expression) => page.evaluate(expression),
    tap: (x, y) => page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    close: () => browser.close(),
  };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs a WebKitGTK program on a screen of its own. */
function startOnDesktop({ env, folder }: Room, ...command: string[]) {
  const group = spawn('xvfb-run', ['-a', 'dbus-run-session', ...command], {
    // GStreamer's own PulseAudio output starts seconds late.
    env: { GST_PLUGIN_FEATURE_RANK: 'pulsesink:0,alsasink:300', ...env, HOME: folder },
    stdio: ['pipe', 'pipe', 'ignore'],
    detached: true,
  });
  function stop(): void {
    process.off('exit', stop);
    if (group.exitCode === null) process.kill(-group.pid);
  }
  process.once('exit', stop);
  return { group, stop };
}

/** WebKitGTK's own small browser, in a private window. */
export async function openWebKit(room: Room, driverPath: string): Promise<Driver> {
  const port = await freePort();
  const { group, stop } = startOnDesktop(room, driverPath, `--port=${port}`);
  group.stdout.resume();

  async function send(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKit: ${value.error}: ${value.message}`);
    return value;
  }
  while (!(await send('/status').catch(() => null))) {
    if (group.exitCode !== null) throw new Error('WebKitWebDriver did not start');
    await wait(200);
  }
  const session = `/session/${(await send('/session', { capabilities: {} })).sessionId}`;
  const act = (type: string, actions: object[]) =>
    send(`${session}/actions`, { actions: [{ type, id: type, actions }] });
  return {
    open: (url) => send(`${session}/url`, { url }),
    read: (expression) => send(`${session}/execute/sync`, { script: `return ${expression}`, args: [] }),
    tap: (x, y) =>
      act('pointer', [
        { type: 'pointerMove', x: Math.round(x), y: Math.round(y) },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ]),
    type: (text) =>
      act(
        'key',
        [...text].flatMap((value) => ['keyDown', 'keyUp'].map((type) => ({ type, value }))),
      ),
    close: () => send(session, undefined, 'DELETE').finally(stop),
  };
}

/** WebKitGTK with its profile on disk. Each `read` counts as a tap there, so it cannot test the rules on autoplay. */
export async function openWebKitOnDisk(room: Room, gjsPath: string): Promise<Driver> {
  const script = join(__dirname, 'webkitWindow.gjs');
  const { group, stop } = startOnDesktop(room, gjsPath, script, `${PHONE.width}`, `${PHONE.height}`);
  const lines = createInterface(group.stdout)[Symbol.asyncIterator]();

  async function send(...command: unknown[]) {
    group.stdin.write(`${JSON.stringify(command)}\n`);
    let line = await lines.next();
    // The desktop's services also print here.
    while (!line.done && !line.value.startsWith('{')) line = await lines.next();
    if (line.done) throw new Error('The WebKit window has closed');
    const { value, error } = JSON.parse(line.value);
    if (error) throw new Error(`WebKit: ${error}`);
    return value;
  }
  return {
    open: (url) => send('open', url),
    read: (expression) => send('read', expression),
    tap: (x, y) => send('tap', x, y),
    type: (text) => send('type', text),
    close: async () => stop(),
  };
}
