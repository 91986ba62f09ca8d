/* eslint no-empty-pattern: off -- Playwright reads a fixture's needs from its first parameter. */
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { startServer, type TestServer } from './server';

interface Fixtures {
  /** This test's own server; `page.goto('/')` opens it. */
  server: TestServer;
  /** Opens a page in a new browser profile, as a second device would. */
  newDevice: () => Promise<Page>;
  /** Fails the test if a page of the profile throws an uncaught error. */
  watchErrors: (context: BrowserContext) => void;
}

export const test = base.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.dispose();
    },
    { timeout: 60_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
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
  newDevice: async ({ browser, baseURL, viewport, watchErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext({ baseURL, viewport });
      contexts.push(context);
      watchErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
