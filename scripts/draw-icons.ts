// Draws the app's icons and splash mark into assets/ and public/: two wedding rings as the heads of a pair of notes.
import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { findChromium } from './support/programs';
import { ROOT } from './support/run';

const SIDE = 1024;

const GROUND = `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#a855f7"/><stop offset="1" stop-color="#581c87"/></linearGradient>
  <rect width="${SIDE}" height="${SIDE}" fill="url(#ground)"/>`;

const mark = (color: string, scale: number): string => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none" stroke="${color}" stroke-width="38">
    <circle cx="412" cy="664" r="152"/>
    <circle cx="600" cy="626" r="152"/>
    <path d="M564 664V262M752 626V218"/>
    <path d="M564 240 752 202v56l-188 38z" fill="${color}" stroke-linejoin="round"/>
  </g>`;

const PICTURES = [
  { file: 'assets/icon.png', side: SIDE, body: GROUND + mark('#fff', 1), opaque: true },
  // Android may crop everything outside the middle 61%.
  { file: 'assets/adaptive-icon.png', side: SIDE, body: mark('#fff', 0.68) },
  { file: 'assets/splash.png', side: 512, body: mark('#c084fc', 1.2) },
  { file: 'assets/favicon.png', side: 64, body: GROUND + mark('#fff', 1.15), opaque: true },
  { file: 'public/icon-192.png', side: 192, body: GROUND + mark('#fff', 1), opaque: true },
  // A home screen may crop everything outside the middle 80%.
  { file: 'public/icon-512.png', side: 512, body: GROUND + mark('#fff', 0.9), opaque: true },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { file, side, body, opaque } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`<svg viewBox="0 0 ${SIDE} ${SIDE}" style="position:fixed;inset:0">${body}</svg>`);
    await page.screenshot({ path: join(ROOT, file), omitBackground: !opaque });
  }
  await browser.close();
}

void drawIcons();
