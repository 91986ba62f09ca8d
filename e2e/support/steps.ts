import { expect, type Locator, type Page } from '@playwright/test';

import { pickFiles } from './picker';
import type { ToneFile } from './tones';

/** Screens beneath the top one stay in the page, so only a visible control counts. */
export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function shown(within: Page | Locator, text: string | RegExp): Locator {
  return within.getByText(text, { exact: true }).filter({ visible: true });
}

export function field(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

/** A card or row, whose name starts with its wedding's, moment's or track's. */
export function row(page: Page, title: string): Locator {
  return button(page, new RegExp(`^${title.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`)).first();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).or(button(page, name)).last().click();
}

export async function goBack(page: Page): Promise<void> {
  await button(page, 'Back').last().click();
}

export async function openBackups(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await button(page, 'Backups').click();
}

/** Presses a button of the open dialog. */
export async function answerDialog(page: Page, name: string): Promise<void> {
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toBeVisible();
  await button(dialog, name).click();
}

/** From a first launch to the new wedding's Timeline. The date is yyyy-MM-dd. */
export async function createWedding(page: Page, name = 'Our Day', date?: string): Promise<void> {
  await page.goto('/');
  await button(page, 'Start my wedding').click();
  await field(page, 'Wedding name').fill(name);
  if (date) await field(page, 'Wedding date').fill(date);
  await button(page, 'Save').click();
  await expect(button(page, 'Add moment')).toBeVisible();
}

/** From the Timeline to the new moment's editor. */
export async function addMoment(page: Page, name: string): Promise<void> {
  await button(page, 'Add moment').click();
  await field(page, 'Moment name').fill(name);
  await button(page, 'Save').click();
  await expect(button(page, 'Add Tracks')).toBeVisible();
}

/** From the Moment Editor, through the system picker, and back. */
export async function importFiles(page: Page, files: ToneFile[]): Promise<void> {
  await button(page, 'Add Tracks').click();
  await openTab(page, 'Files');
  await pickFiles(button(page, 'Choose files'), files);
  await expect(button(page, 'Choose files')).toBeHidden();
  await expect(button(page, 'Add Tracks')).toBeVisible();
}

/** From any tab to Live Mode, with the first moment cued. */
export async function goLive(page: Page): Promise<void> {
  await openTab(page, 'Go Live');
  await button(page, 'Start Live Mode').click();
  await expect(button(page, 'Exit')).toBeVisible();
}

/** From an empty Timeline. */
export async function chooseTypicalOrder(page: Page, order = 'Ceremony'): Promise<void> {
  await button(page, 'Use a typical running order').click();
  await button(page, order).click();
  await expect(row(page, 'Prelude')).toBeVisible();
}
