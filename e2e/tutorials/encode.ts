import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { colors } from '../../src/shared/constants/colors';
import { SAMPLE_RATE } from '../support/sound';
import { STAGE, type Footage, type Still } from './camera';

const CAPTION_HEIGHT = 92;
const FRAMES_PER_SECOND = 25;
/** Main profile in 4:2:0 with the index first: what every phone and browser starts at once. */
const PICTURE = '-c:v libx264 -profile:v main -pix_fmt yuv420p -crf 25 -preset slow -movflags +faststart';
const SOUND = '-c:a aac -b:a 64k';

function inScratchFolder(work: (ffmpeg: (options: string, output: string) => void, folder: string) => void) {
  const folder = mkdtempSync(join(tmpdir(), 'wedding-tutorial-'));
  try {
    work(
      (options, output) =>
        execFileSync('ffmpeg', [...`-v error -y ${options}`.split(' '), output], { cwd: folder }),
      folder,
    );
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

async function drawCaptions(page: Page, captions: Footage['captions']): Promise<Still[]> {
  await page.setViewportSize({ width: STAGE.width, height: CAPTION_HEIGHT });
  await page.setContent(`<body style="margin:0;padding:0 14px;height:100vh;display:grid;place-items:center;
    text-align:center;font:700 21px/26px sans-serif;color:${colors.onFill};background:${colors.accentDarkest}">`);
  const stills: Still[] = [];
  for (const { at, text } of captions) {
    await page.evaluate((words) => (document.body.textContent = words), text);
    stills.push({ at, png: await page.screenshot() });
  }
  return stills;
}

/** Writes the stills, and the list by which ffmpeg holds each until the next. Gives the options that read it. */
function writeSlides(folder: string, name: string, stills: Still[], from: number, to: number): string {
  const ordered = stills.toSorted((a, b) => a.at - b.at);
  const starts = [...ordered.map(({ at }, index) => (index === 0 ? from : Math.max(from, at))), to];
  // The last is listed twice, because ffmpeg ignores the duration of a list's last entry.
  const lines = [...ordered, ordered.at(-1)].map(({ png }, index) => {
    writeFileSync(join(folder, `${name}${index}.png`), png);
    const heldMs = Math.max(1, (starts[index + 1] ?? to) - starts[index]);
    return `file ${name}${index}.png\nduration ${(heldMs / 1000).toFixed(4)}`;
  });
  writeFileSync(join(folder, `${name}.txt`), lines.join('\n'));
  return `-f concat -i ${name}.txt`;
}

/** Captions go above the screen, where a player's controls do not hide them. Gives the length in seconds. */
export async function writeVideo(blankPage: Page, footage: Footage, path: string): Promise<number> {
  const { frames, sound, endedAt } = footage;
  const captions = await drawCaptions(blankPage, footage.captions);
  const seconds = (endedAt - sound.startedAt) / 1000;
  inScratchFolder((ffmpeg, folder) => {
    writeFileSync(join(folder, 'sound.raw'), sound.samples);
    const options = [
      writeSlides(folder, 'caption', captions, sound.startedAt, endedAt),
      writeSlides(folder, 'screen', frames, sound.startedAt, endedAt),
      `-f f32le -ar ${SAMPLE_RATE} -i sound.raw -af afade=out:st=${seconds - 1}:d=1`,
      `-filter_complex [0]fps=${FRAMES_PER_SECOND}[caption];[1]fps=${FRAMES_PER_SECOND}[screen];[caption][screen]vstack`,
      `-t ${seconds} ${PICTURE} ${SOUND}`,
    ];
    ffmpeg(options.join(' '), path);
  });
  return seconds;
}

/** Sets screenshots side by side, in 256 colours to keep the file small. */
export async function writeComposite(blankPage: Page, screens: Buffer[], path: string): Promise<void> {
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}"
      style="height:736px;border:6px solid ${colors.input};border-radius:28px">`,
  );
  await blankPage.setViewportSize({ width: 1200, height: 900 });
  await blankPage.setContent(`<main style="display:inline-flex;gap:24px;padding:24px;background:${colors.sheet}">
    ${images.join('')}</main>`);
  const png = await blankPage.locator('main').screenshot();
  inScratchFolder((ffmpeg, folder) => {
    writeFileSync(join(folder, 'full.png'), png);
    ffmpeg('-i full.png -filter_complex split[a][b];[a]palettegen[colours];[b][colours]paletteuse', path);
  });
}
