import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { createApp } from '../app';
import type { Backend } from '../backend';
import { messageOf } from '../errors';

/** How long calls in progress get to finish once the server is told to stop. */
const GRACE_MS = 2_000;
/** Longer than a proxy keeps an idle connection, so it never reuses one that we are closing. */
const KEEP_ALIVE_MS = 75_000;

/** Serves until SIGINT or SIGTERM, and resolves once the server has closed. */
export async function serve(backend: Backend): Promise<void> {
  const { HOST, PORT, RENDER_AHEAD } = backend.settings;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(backend)).listen(PORT, HOST);
  await once(server, 'listening').catch((error: unknown) => {
    throw new Error(`Cannot listen (${messageOf(error)}). Set PORT or HOST to another value.`);
  });
  // npm passes Ctrl-C on, so the signal can come twice.
  const toldToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const { port } = server.address() as AddressInfo;
  console.log(`Wedding Music Playlist is running at http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`);
  if (RENDER_AHEAD)
    void backend.originals.renderAhead((error) => backend.log.warn(error, 'Rendering ahead failed'));

  await toldToStop;
  setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  await once(server.close(), 'close');
}
