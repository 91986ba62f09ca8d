import { expect, type Page } from '@playwright/test';
import { FADE_OUT_SEC } from '../../src/domain/wedding/limits';
import { addMoment, button, createWedding, goBack, importFiles } from './steps';
import type { ToneFile } from './tones';

export interface MomentSetup {
  name: string;
  files: ToneFile[];
  fadeOutSec?: number;
  crossfadeSec?: number;
  loops?: boolean;
}

async function step(page: Page, what: string, by: number): Promise<void> {
  for (let count = 0; count < Math.abs(by); count++) {
    await button(page, `${by > 0 ? 'Longer' : 'Shorter'} ${what}`).click();
  }
}

/** From a first launch, through the real screens, to a Timeline with these moments. */
export async function buildWedding(page: Page, moments: MomentSetup[]): Promise<void> {
  await createWedding(page);
  for (const { name, files, fadeOutSec = FADE_OUT_SEC.initial, crossfadeSec = 0, loops } of moments) {
    await addMoment(page, name);
    await step(page, 'fade-out', fadeOutSec - FADE_OUT_SEC.initial);
    if (loops) await page.getByRole('radio', { name: /moment/i }).click();
    await importFiles(page, files);
    await step(page, 'crossfade', crossfadeSec);
    await goBack(page);
  }
}

/** Presses a button, and gives the time of the click by `Date.now()`. */
export async function timedPress(page: Page, name: string): Promise<number> {
  const control = button(page, name);
  await expect(control).toBeEnabled();
  const click = await control.evaluateHandle((element) => ({
    at: new Promise<number>((resolve) =>
      element.addEventListener(
        'click',
        (event) => resolve(Date.now() - (performance.now() - event.timeStamp)),
        {
          once: true,
        },
      ),
    ),
  }));
  await control.click();
  return click.evaluate(({ at }) => at);
}

/** Starts watching the fade countdown. The returned function waits for 0 and gives each figure with its time. */
export async function watchCountdown(page: Page): Promise<() => Promise<{ shown: string; at: number }[]>> {
  const watch = await page.evaluateHandle(() => ({
    done: new Promise<{ shown: string; at: number }[]>((resolve) => {
      const seen = [];
      const observer = new MutationObserver(() => {
        const shown = document.querySelector('[role=timer][aria-label="Fade countdown"]')?.textContent;
        if (!shown || shown === seen.at(-1)?.shown) return;
        seen.push({ shown, at: Date.now() });
        if (shown !== '0') return;
        observer.disconnect();
        resolve(seen);
      });
      observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    }),
  }));
  return () => watch.evaluate(({ done }) => done);
}
