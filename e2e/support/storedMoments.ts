import type { Page } from '@playwright/test';
import type { Moment } from '../../src/domain/wedding/schemas';

/** Changes the only wedding's moments while the app is closed, and opens it again outside Live Mode. */
export async function changeStoredMoments(
  page: Page,
  change: (moments: Moment[]) => Moment[],
): Promise<Moment[]> {
  await page.goto('/favicon.ico');
  const [key, text] = await page.evaluate(() => {
    for (const name of Object.keys(localStorage)) if (name.startsWith('live')) localStorage.removeItem(name);
    return Object.entries(localStorage).find(([name]) => name.startsWith('wedding:'));
  });
  const stored = JSON.parse(text);
  stored.data.moments = change(stored.data.moments);
  await page.evaluate(([name, value]) => localStorage.setItem(name, value), [key, JSON.stringify(stored)]);
  await page.goto('/');
  return stored.data.moments;
}
