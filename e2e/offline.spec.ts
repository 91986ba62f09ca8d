import type { Page } from '@playwright/test';

import { addMoment, button, createWedding, goBack, goLive, importFiles, row } from './support/steps';
import { expect, offlineTest as test } from './support/test';
import { mp3Tone } from './support/tones';

const whenStored = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('after one visit the app opens, imports and plays with the server stopped', async ({ page, server }) => {
  await createWedding(page);
  await whenStored(page);
  await server.stop();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');

  await page.reload();
  await addMoment(page, 'Entrance');
  // The import's code is in chunks that the visit never loaded.
  await importFiles(page, [await mp3Tone({ title: 'Canon', seconds: 20 })]);
  await expect(row(page, 'Canon')).toBeVisible();
  await goBack(page);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(page.getByText('0:02').first()).toBeVisible();
  const fonts = await page.evaluate(() =>
    [...document.fonts].map(({ family, status }) => `${family} ${status}`),
  );
  expect(fonts).toContain('ionicons loaded');
});

test('the API is never answered from the cache', async ({ page, server }) => {
  await page.goto('/');
  await whenStored(page);
  const askApi = () => page.evaluate(() => fetch('/api/originals').then(({ status }) => status, String));
  expect(await askApi()).toBe(200);
  await server.stop();
  expect(await askApi()).toContain('Failed to fetch');
  await expect(page.goto('/api/health')).rejects.toThrow('ERR_CONNECTION_REFUSED');
});

test('a stored file answers a range request, as media elements need', async ({ page, server }) => {
  await page.goto('/');
  await whenStored(page);
  await server.stop();
  const answer = await page.evaluate(async () => {
    const response = await fetch('/index.html', { headers: { Range: 'bytes=2-8' } });
    return [response.status, await response.text()];
  });
  expect(answer).toEqual([206, 'doctype']);
});

test('an update waits, and leaves the open page alone', async ({ page }) => {
  await page.goto('/');
  await whenStored(page);
  const states = await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const before = serviceWorker.controller;
    // To the browser, another address is another version.
    const { installing } = await serviceWorker.register('/service-worker.js?next');
    await new Promise((resolve) => installing.addEventListener('statechange', resolve));
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return [installing.state, serviceWorker.controller === before];
  });
  expect(states).toEqual(['installed', true]);
});

test('the app asks for persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.hasAsked = true);
  });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => window.hasAsked)).toBe(true);
});
