// Records the tutorials and the manual's pictures from the built app. Arguments choose some: `live screens`.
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
import { photographScreens } from './pictures';
import { SCENES } from './scenes';

const PICTURES = 'screens';
const SUBJECTS = [...Object.keys(SCENES), PICTURES];

async function recordVideo(studio: Studio, page: Page, id: TutorialId): Promise<string[]> {
  const path = join(ROOT, `assets/tutorials/${id}.mp4`);
  await SCENES[id].prepare(page);
  const footage = await film(studio, page, tutorialsText.tutorials[id].captions, SCENES[id].shots);
  await page.goto('about:blank');
  lengths[id] = Math.round(await writeVideo(page, footage, path));
  writeFileSync(join(ROOT, 'assets/tutorials/seconds.json'), `${JSON.stringify(lengths, null, 2)}\n`);
  return [path];
}

async function takePictures(page: Page): Promise<string[]> {
  await page.setViewportSize(PHONE);
  const pictures = await photographScreens(page);
  await page.goto('about:blank');
  const paths: string[] = [];
  for (const [name, screens] of Object.entries(pictures)) {
    const path = join(ROOT, `docs/images/${name}.png`);
    await writeComposite(page, screens, path);
    paths.push(path);
  }
  return paths;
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
      const paths = await (subject === PICTURES
        ? takePictures(page)
        : recordVideo(studio, page, subject as TutorialId));
      for (const path of paths) console.log(`${path}: ${Math.round(statSync(path).size / 1000)} KB`);
      await page.close();
    }
  } finally {
    await studio.close();
    await server.dispose();
  }
}

void record(process.argv.length > 2 ? process.argv.slice(2) : SUBJECTS);
