import type { FileChooser, Page } from '@playwright/test';

import { button } from './steps';

/** From the Timeline to the download of the wedding file, where every track can travel. */
export async function sendWithMusic(page: Page) {
  await button(page, 'Share').click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    button(page, 'Send with music').click(),
  ]);
  return download;
}

/** From Welcome or Weddings, hands a file to the system picker. */
export async function openWeddingFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Open a wedding file').click(),
  ]);
  await chooser.setFiles(file);
}
