import { expect, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { COMMAND, type TestServer } from './server';
import { button, field, goBack, openTab, shown } from './steps';
import type { ToneFile } from './tones';

/** Short tracks, so that a whole timeline can be heard. */
export function publish({ dataDir }: TestServer, { name, buffer }: ToneFile) {
  writeFileSync(join(dataDir, name), buffer);
  const env = { PATH: process.env.PATH, DATA_DIR: dataDir };
  execFileSync(process.execPath, [COMMAND, 'publish', name], { cwd: dataDir, env });
}

export async function openSource(page: Page, tab: string) {
  await button(page, 'Add Tracks').click();
  await openTab(page, tab);
}

export async function addOriginal(page: Page, title: string) {
  await openSource(page, 'Originals');
  await field(page, 'Search Originals').fill(title);
  await button(page, `Add ${title}`).click();
  await expect(shown(page, 'In this moment')).toBeVisible();
  await expect(shown(page, 'Not downloaded')).toBeHidden({ timeout: 120_000 });
  await goBack(page);
}
