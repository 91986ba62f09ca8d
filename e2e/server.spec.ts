import { expect, test } from './support/test';

test('the server comes back at the same address after a restart', async ({ page, server }) => {
  await page.goto('/api/health');
  await expect(page.getByText('"ok"')).toBeVisible();
  await server.stop();
  await expect(page.request.get('/api/health')).rejects.toThrow();
  await server.restart();
  await expect(await page.request.get('/api/health')).toBeOK();
});
