import type { Page } from '@playwright/test';

import { storedApp } from '../../src/__tests__/support/stored';

/** Opens the app on weddings that are already stored. A reload keeps later edits. */
export async function openWith(page: Page, ...contents: Parameters<typeof storedApp>): Promise<void> {
  await page.addInitScript(
    (stored) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, JSON.stringify(value));
    },
    storedApp(...contents),
  );
  await page.goto('/');
}
