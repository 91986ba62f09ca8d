/** Browsers, Android and iOS each word a full disk differently, and none gives a code. */
const FULL_DISK = /quota|ENOSPC|no space left|disk is full|enough space|out of space|not enough free space/i;

export function isStorageFull(error: unknown): boolean {
  return FULL_DISK.test(String(error));
}

export function missingFileError(path: string): Error {
  return new Error(`No file at ${path}`);
}
