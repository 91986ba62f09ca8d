import type { PrepareDocument } from './types';

/** A browser may still be reading the object URL well after the click. */
const KEEP_ADDRESS_MS = 60_000;

export const prepareDocument: PrepareDocument = async ({ name, mimeType, pieces }) => {
  const parts: BlobPart[] = [];
  for await (const piece of pieces) parts.push(piece as BlobPart);
  const blob = new Blob(parts, { type: mimeType });
  return async () => {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  };
};
