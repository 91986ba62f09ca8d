import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createApp } from '../app';
import type { Settings } from '../settings';

export async function serve(settings: Settings): Promise<void> {
  const server = createApp().listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  console.log(`Wedding Music Playlist is running at http://${settings.HOST}:${port}`);
}
