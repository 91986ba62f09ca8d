import { expect, type Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import tracks from '../../assets/demo/tracks.json';
import { ROOT } from '../../scripts/support/run';
import type { TutorialId } from '../../src/i18n/tutorials';
import { dragByMouse } from '../support/dragging';
import { chooseFiles } from '../support/importing';
import { addMoment, button, createWedding, field, goBack, importFiles, row, shown } from '../support/steps';
import { scrollTo, tap, type Shot } from './camera';

export interface Scene {
  /** Brings a new device to the first picture, off camera. */
  prepare(page: Page): Promise<unknown>;
  shots: Shot[];
}

const music = (...ids: (keyof typeof tracks)[]) =>
  ids.map((id) => ({
    name: `${tracks[id].title}.mp3`,
    mimeType: 'audio/mpeg',
    buffer: readFileSync(join(ROOT, `assets/demo/${id}.mp3`)),
  }));

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const wait =
  (ms: number): Shot =>
  (page) =>
    page.waitForTimeout(ms);
const untilCued = (page: Page) => expect(button(page, 'Play Entrance')).toBeEnabled({ timeout: 20_000 });
const startWedding = (page: Page) =>
  createWedding(page, 'Our Day', format(addDays(new Date(), 41), 'yyyy-MM-dd'));

async function planCeremony(page: Page) {
  await startWedding(page);
  for (const [name, startsAt, note, files] of [
    ['Prelude', '1.30pm', 'Fade when the guests are seated.', music('air-on-the-g-string', 'canon-in-d')],
    ['Entrance', '2pm', 'Start when the doors open.', music('bridal-chorus')],
    ['Vows', '', 'They end with the kiss.', []],
    ['Signing', '2.20pm', '', music('jesu-joy')],
    ['Recessional', '2.30pm', '', music('wedding-march')],
  ] as const) {
    await addMoment(page, name);
    await field(page, 'Note for Live Mode').fill(note);
    await field(page, 'Starts at').fill(startsAt);
    await field(page, 'Starts at').blur();
    if (files.length > 0) await importFiles(page, [...files]);
    else await page.getByRole('switch', { name: 'No music here' }).click();
    await goBack(page);
  }
  await shown(page, /^Added \d/).waitFor({ state: 'hidden' });
}

/** Trims the first track, so that the join falls in the midst of its music rather than in its last chord. */
export async function planJoin(page: Page) {
  await planCeremony(page);
  await row(page, 'Prelude').click();
  await row(page, 'Air on the G String').click();
  await field(page, 'End trim').fill('1:00');
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'hidden' });
  await goBack(page);
}

export const SCENES: Record<TutorialId, Scene> = {
  timeline: {
    prepare: startWedding,
    shots: [
      async (page) => {
        await tap(button(page, 'Use a typical running order'), 1500);
        await tap(button(page, 'Ceremony'), 1500);
      },
      (page) =>
        dragByMouse(page, 'Processional', 'Prelude')
          .then(() => page.waitForTimeout(1000))
          .then(() => dragByMouse(page, 'Processional', 'Prelude'))
          .then(() => page.waitForTimeout(1000)),
      async (page) => {
        await tap(row(page, 'Prelude'));
        await field(page, 'Starts at').pressSequentially('1.30pm', { delay: 120 });
        await field(page, 'Starts at').blur();
      },
      (page) => page.waitForTimeout(1000).then(() => tap(button(page, 'Add Tracks'), 0)),
      async (page) => {
        await tap(tab(page, 'Originals'), 1600);
        await tap(tab(page, 'Files'));
        await chooseFiles(page, music('air-on-the-g-string', 'canon-in-d'));
        await button(page, 'Delete moment').waitFor();
        await page.waitForTimeout(3000);
        await tap(button(page, 'Back'), 0);
      },
      wait(0),
      async (page) => {
        await tap(button(page, 'Add moment'));
        await field(page, 'Moment name').pressSequentially('Cutting the cake', { delay: 70 });
        await tap(button(page, 'Save'), 1800);
      },
    ],
  },
  crossfade: {
    prepare: planJoin,
    shots: [
      (page) => tap(row(page, 'Prelude'), 1500).then(() => scrollTo(button(page, 'Hear the crossfade'))),
      async (page) => {
        for (let second = 0; second < 6; second++) await tap(button(page, 'Longer crossfade'), 250);
      },
      (page) => tap(button(page, 'Hear the crossfade'), 2000),
      (page) => button(page, 'Hear the crossfade').waitFor(),
      async (page) => {
        for (let second = 0; second < 6; second++) await tap(button(page, 'Shorter crossfade'), 0);
        await page.waitForTimeout(2000);
      },
    ],
  },
  live: {
    prepare: planCeremony,
    shots: [
      (page) => tap(tab(page, 'Go Live'), 3000).then(() => tap(button(page, 'Start Live Mode'), 0)),
      (page) => page.waitForTimeout(1000).then(() => tap(button(page, 'Play Prelude'), 4000)),
      (page) => tap(button(page, 'Lower music'), 2500).then(() => tap(button(page, 'Raise music'), 1000)),
      (page) => page.waitForTimeout(2800).then(() => tap(button(page, 'Fade Out'), 0)),
      (page) => page.waitForTimeout(1200).then(() => tap(button(page, 'Bring it back'), 2000)),
      (page) => tap(button(page, 'Fade Out'), 0).then(() => untilCued(page)),
      (page) => page.waitForTimeout(2500).then(() => tap(button(page, 'Play Entrance'), 3000)),
      async (page) => {
        await tap(button(page, 'Back to Prelude'), 3000);
        await tap(button(page.getByRole('alertdialog'), 'Back to Prelude'), 2000);
      },
    ],
  },
  ask: {
    prepare: planCeremony,
    shots: [
      async (page) => {
        await tap(tab(page, 'Go Live'), 1200);
        await tap(page.getByRole('switch', { name: 'Ask before fading' }), 2000);
        await tap(button(page, 'Start Live Mode'), 0);
      },
      (page) => tap(button(page, 'Play Prelude'), 2000).then(() => tap(button(page, 'Fade Out'))),
      (page) => page.waitForTimeout(1500).then(() => tap(button(page, 'Cancel'), 1500)),
      async (page) => {
        await tap(button(page, 'Fade Out'), 1200);
        await tap(button(page.getByRole('alertdialog'), 'Fade Out'));
        await untilCued(page);
        await page.waitForTimeout(2000);
      },
    ],
  },
};
