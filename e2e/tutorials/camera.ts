import type { Locator, Page } from '@playwright/test';

import type { Studio } from '../support/recorder';
import type { Recording } from '../support/sound';

/** A small phone, so that its text can be read inside the app on another phone. */
export const STAGE = { width: 392, height: 700 };
export const SCALE = 1.5;
const READING_MS_PER_LETTER = 55;
const PAUSE_BEFORE_ACTING_MS = 1200;
const TOUCH_MS = 300;

/** One for each caption: what is done while it shows. */
export type Shot = (page: Page) => Promise<unknown>;

/** A picture, and when it appears on the epoch clock. */
export interface Still {
  at: number;
  png: Buffer;
}

export interface Footage {
  frames: Still[];
  captions: { at: number; text: string }[];
  sound: Recording;
  endedAt: number;
}

/** Draws a fingertip wherever the pointer is held down. */
const FINGERTIP = `{
  const dot = document.createElement('div');
  dot.style.cssText = 'position:fixed;z-index:99999;width:52px;height:52px;margin:-26px;border-radius:50%;' +
    'background:#fff6;border:3px solid #fff;box-sizing:border-box;pointer-events:none;opacity:0';
  const follow = ({ clientX, clientY, buttons }) =>
    Object.assign(dot.style, { left: clientX + 'px', top: clientY + 'px', opacity: buttons ? 1 : 0 });
  for (const type of ['pointerdown', 'pointermove', 'pointerup']) addEventListener(type, follow, true);
  document.documentElement.append(dot);
}`;

/** Presses slowly enough to be followed. */
export async function tap(control: Locator, thenWaitMs = 900): Promise<void> {
  await control.click({ delay: TOUCH_MS });
  await control.page().waitForTimeout(thenWaitMs);
}

export async function scrollTo(control: Locator): Promise<void> {
  await control.evaluate((element) => element.scrollIntoView({ behavior: 'smooth', block: 'end' }));
  await control.page().waitForTimeout(900);
}

/** Records the screen and the sound through the shots, holding each until its caption can have been read. */
export async function film(
  studio: Studio,
  page: Page,
  texts: readonly string[],
  shots: Shot[],
): Promise<Footage> {
  if (texts.length !== shots.length) throw new Error(`${texts.length} captions for ${shots.length} shots`);
  const frames: Still[] = [];
  const captions: Footage['captions'] = [];
  await page.evaluate(FINGERTIP);
  const devTools = await page.context().newCDPSession(page);
  devTools.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    frames.push({ at: metadata.timestamp * 1000, png: Buffer.from(data, 'base64') });
    devTools.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await devTools.send('Page.startScreencast', { format: 'png' });
  const sound = await studio.record(async () => {
    for (const [index, text] of texts.entries()) {
      captions.push({ at: Date.now(), text });
      const read = page.waitForTimeout(PAUSE_BEFORE_ACTING_MS + text.length * READING_MS_PER_LETTER);
      await Promise.all([read, page.waitForTimeout(PAUSE_BEFORE_ACTING_MS).then(() => shots[index](page))]);
    }
  });
  const endedAt = Date.now();
  await devTools.detach();
  return { frames, captions, sound, endedAt };
}
