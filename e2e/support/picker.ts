import type { Locator } from '@playwright/test';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A path, or a file that a test has made. */
type PickedFile = string | { name: string; buffer: Buffer };
export type PickedFiles = PickedFile | PickedFile[];

const scratch = mkdtempSync(join(tmpdir(), 'wedding-picked-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** Playwright sends a buffer to the page as base64, which takes longer than importing it. */
function onDisk(file: PickedFile): string {
  if (typeof file === 'string') return file;
  const path = join(mkdtempSync(join(scratch, 'file-')), file.name);
  writeFileSync(path, file.buffer);
  return path;
}

/** Presses a control that opens the system picker, and picks these files. */
export async function pickFiles(control: Locator, files: PickedFiles): Promise<void> {
  const paths = [files].flat().map(onDisk);
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(paths);
}
