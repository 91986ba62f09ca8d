import { PHONE } from './browser';
import { openStudio, type Studio } from './recorder';
import { expect, test as base } from './test';

/** Wide enough for a busy machine. `npm run bench` holds the close tolerances. */
export const SLACK_MS = 250;

/** A test whose page plays into a recorder. */
export const test = base.extend<object, { studio: Studio }>({
  studio: [
    async ({}, provide) => {
      const studio = await openStudio();
      await provide(studio);
      await studio.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ studio, baseURL, watchErrors }, provide) => {
    const page = await studio.browser.newPage({ baseURL, viewport: PHONE });
    watchErrors(page.context());
    await provide(page);
    await page.context().close();
  },
});

export const expectNear = (actualMs: number, expectedMs: number) =>
  expect(Math.abs(actualMs - expectedMs)).toBeLessThan(SLACK_MS);
