import { z } from 'zod';
import { decodeVersioned } from './storedFormat';
import type { Decoded } from './storedFormat';
import { findExceededLimit, type CountLimit } from '../wedding/weddingLimits';

/** Exported JSON is indented, because a mail program may wrap one long line and so break it. */
export const SAVED_INDENT = 2;

export type DecodedDocument<Value> = Decoded<Value> | { ok: false; reason: CountLimit };

const escapeCharacter = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Escapes everything but ASCII, so that names survive a text editor that saves in another encoding. */
export const encodeDocument = (document: object, indent: number): string =>
  `${JSON.stringify(document, null, indent).replace(/[^\n -~]/g, escapeCharacter)}\n`;

const outlineSchema = z.object({ payload: z.unknown() });

/** Reads a document from outside the app, whose `payload` is a wedding. The limits come before any other check. */
export function decodeDocument<Value>(text: string, schema: z.ZodType<Value>): DecodedDocument<Value> {
  // U+FFFD marks bytes that could not be decoded. One that is really in a title was escaped by `encodeDocument`.
  if (text.includes('\uFFFD')) return { ok: false, reason: 'damaged' };
  const decoded = decodeVersioned(text, (json): DecodedDocument<Value> => {
    const limit = findExceededLimit(outlineSchema.parse(json).payload);
    return limit ? { ok: false, reason: limit } : { ok: true, value: schema.parse(json) };
  });
  return decoded.ok ? decoded.value : decoded;
}
