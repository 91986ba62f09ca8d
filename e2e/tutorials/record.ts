// Records the tutorials and the README's picture from the built app. Arguments choose some: `live screens`.
import type { Page } from '@playwright/test';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import lengths from '../../assets/tutorials/seconds.json';
import { findFfmpeg, hasPulseAudio } from '../../scripts/support/programs';
import { ROOT } from '../../scripts/support/run';
import { tutorialsText, type TutorialId } from '../../src/i18n/tutorials';
import { PHONE } from '../support/browser';
import { openStudio, type Studio } from '../support/recorder';
import { startServer } from '../support/server';
import { film, SCALE, STAGE } from './camera';
import { writeComposite, writeVideo } from './encode';
import { photographScreens, SCENES } from './scenes';

const PICTURE = 'screens';
const SUBJECTS = [...Object.keys(SCENES), PICTURE];

async function recordVideo(studio: Studio, page: Page, id: TutorialId): Promise<string> {
  const path = join(ROOT, `assets/tutorials/${id}.mp4`);
  await SCENES[id].prepare(page);
  const footage = await film(studio, page, tutorialsText.tutorials[id].captions, SCENES[id].shots);
  await page.goto('about:blank');
  lengths[id] = Math.round(await writeVideo(page, footage, path));
  writeFileSync(join(ROOT, 'assets/tutorials/seconds.json'), `${JSON.stringify(lengths, null, 2)}\n`);
  return path;
}

async function takePicture(page: Page): Promise<string> {
  const path = join(ROOT, 'docs/images/screens.png');
  await page.setViewportSize(PHONE);
  const screens = await photographScreens(page);
  await page.goto('about:blank');
  await writeComposite(page, screens, path);
  return path;
}

async function record(subjects: string[]): Promise<void> {
  const unknown = subjects.find((subject) => !SUBJECTS.includes(subject));
  if (unknown) throw new Error(`There is no “${unknown}”. Choose from ${SUBJECTS.join(', ')}.`);
  if (!findFfmpeg() || !hasPulseAudio()) throw new Error('Recording needs ffmpeg and PulseAudio.');
  const server = await startServer();
  // A screencast ignores a page's own scale factor.
  const studio = await openStudio([`--force-device-scale-factor=${SCALE}`]);
  try {
    for (const subject of subjects) {
      const page = await studio.browser.newPage({
        baseURL: server.url,
        viewport: STAGE,
        deviceScaleFactor: SCALE,
      });
      const path = await (subject === PICTURE
        ? takePicture(page)
        : recordVideo(studio, page, subject as TutorialId));
      console.log(`${path}: ${Math.round(statSync(path).size / 1000)} KB`);
      await page.close();
    }
  } finally {
    await studio.close();
    await server.dispose();
  }
}

void record(process.argv.length > 2 ? process.argv.slice(2) : SUBJECTS);
