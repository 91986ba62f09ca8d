import type { Page } from '@playwright/test';

import { seededAudio } from '../../src/__tests__/support/seededAudio';
import { storedApp } from '../../src/__tests__/support/stored';

/** Opens the app on weddings that are already stored. A reload keeps later edits. */
export async function openWith(page: Page, ...contents: Parameters<typeof storedApp>): Promise<void> {
  const stored = storedApp(...contents);
  await page.addInitScript(
    ({ stored, audio }) => {
      if (location.href === 'about:blank' || localStorage.length > 0) return;
      for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, JSON.stringify(value));
      // This request comes before the app's, and so does its transaction.
      const opening = indexedDB.open('wedding-music-files');
      opening.addEventListener('upgradeneeded', () => {
        const store = opening.result.createObjectStore('files-v1');
        for (const [path, text] of audio) store.put(new Blob([text]), path);
      });
    },
    { stored, audio: seededAudio(stored) },
  );
  await page.goto('/');
}
