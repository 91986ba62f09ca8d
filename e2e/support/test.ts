import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { startServer, type TestServer } from './server';

interface Fixtures {
  /** The server that `page.goto('/')` opens, for a test that stops or changes it. It is reset afterwards. */
  server: TestServer;
  /** Opens a page in a new browser profile, as a second device would. */
  newDevice: () => Promise<Page>;
  /** Fails the test if a page of the profile throws an uncaught error. */
  watchErrors: (context: BrowserContext) => void;
}

export const test = base.extend<Fixtures, { workerServer: TestServer }>({
  workerServer: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, provide) => {
    await provide(workerServer);
    await workerServer.reset();
  },
  baseURL: ({ workerServer }, provide) => provide(workerServer.url),
  // Storing the app costs each new profile over a second of CPU.
  serviceWorkers: 'block',
  watchErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide((context) => {
      context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
    });
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
  context: async ({ context, watchErrors }, provide) => {
    watchErrors(context);
    await provide(context);
  },
  newDevice: async ({ browser, baseURL, viewport, serviceWorkers, watchErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext({ baseURL, viewport, serviceWorkers });
      contexts.push(context);
      watchErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** A test whose profiles store the app for use offline, as a user's does. */
export const offlineTest = test.extend({ serviceWorkers: 'allow' });

export { expect };
