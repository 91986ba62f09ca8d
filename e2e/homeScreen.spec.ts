import { expect, test } from './support/test';

test('the app can go on a home screen, is dark from the start, and asks to keep its storage', async ({
  page,
}) => {
  await page.addInitScript('navigator.storage.persist = async () => (window.askedToPersist = true)');
  await page.goto('/');
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);

  const widths = await page.evaluate(
    (addresses) =>
      Promise.all(
        addresses.map(async (src) => (await createImageBitmap(await (await fetch(src)).blob())).width),
      ),
    icons.map(({ src }) => src),
  );
  expect(widths).toEqual([192, 512]);
  await expect(page.locator('meta[name=color-scheme]')).toHaveAttribute('content', 'dark');
  await page.waitForFunction(() => window['askedToPersist']);
});
