import type { Page } from '@playwright/test';

import { pickFiles, type PickedFiles } from './picker';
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
export const openWeddingFile = (page: Page, file: PickedFiles) =>
  pickFiles(button(page, 'Open a wedding file'), file);
