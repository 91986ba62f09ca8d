import type { Page } from '@playwright/test';

import { PHONE, TABLET } from '../support/browser';
import { button, goBack, goLive, openTab, row, shown } from '../support/steps';
import { planJoin } from './scenes';

const SETTLE_MS = 1200;

/** Walks through one wedding, and gives the screens of each picture in docs/images by its name. */
export async function photographScreens(page: Page): Promise<Record<string, Buffer[]>> {
  const photograph = () => page.waitForTimeout(SETTLE_MS).then(() => page.screenshot());
  await planJoin(page);
  await row(page, 'Prelude').click();
  await button(page, 'Longer crossfade').click({ clickCount: 6 });
  await button(page, 'Longer fade-out').click({ clickCount: 3 });
  await row(page, 'Air on the G String').evaluate((track) => track.scrollIntoView({ block: 'end' }));
  const editor = await photograph();
  await row(page, 'Air on the G String').click();
  const trim = await photograph();
  await goBack(page);
  await button(page, 'Add Tracks').click();
  await openTab(page, 'Originals');
  await button(page, /^Preview /)
    .first()
    .waitFor();
  const originals = await photograph();
  await goBack(page);
  await goBack(page);
  const timeline = await photograph();
  await page.setViewportSize(TABLET);
  const tablet = await photograph();
  await page.setViewportSize(PHONE);

  await button(page, 'Rehearse').click();
  await button(page, 'Play Prelude').click();
  const rehearsal = await photograph();
  await button(page, 'Exit').click();
  await button(page, 'Share').click();
  const share = await photograph();
  await button(page, 'Running order sheet').click();
  const sheet = await photograph();
  await goBack(page);

  await goLive(page);
  const cued = await photograph();
  await button(page, 'Play Prelude').click();
  await shown(page, '0:03').waitFor();
  const playing = await photograph();
  await button(page, 'Fade Out').click();
  await page.getByRole('timer').filter({ hasText: '5' }).waitFor();
  const fading = await page.screenshot();
  return {
    screens: [timeline, editor, fading],
    day: [tablet],
    music: [originals, editor, trim],
    'handing-over': [rehearsal, share, sheet],
    live: [cued, playing, fading],
  };
}
