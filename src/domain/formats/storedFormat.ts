import { z } from 'zod';

/**
 * The format version of all stored data, backups and wedding files included. The schemas also read every earlier
 * one.
 */
export const FORMAT_VERSION = 3;

export type Unreadable = 'damaged' | 'newer';
export type Decoded<Value> = { ok: true; value: Value } | { ok: false; reason: Unreadable };

const versionSchema = z.object({ version: z.int().positive() });

/** Reads JSON that has a `version`. A failure says whether the data is damaged or comes from a newer app. */
export function decodeVersioned<Value>(text: string, read: (json: unknown) => Value): Decoded<Value> {
  try {
    const json: unknown = JSON.parse(text);
    if (versionSchema.parse(json).version > FORMAT_VERSION) return { ok: false, reason: 'newer' };
    return { ok: true, value: read(json) };
  } catch {
    return { ok: false, reason: 'damaged' };
  }
}

const envelopeSchema = z.object({ data: z.unknown() });

export const encodeEnvelope = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

export const decodeEnvelope = <Value>(text: string, schema: z.ZodType<Value>): Decoded<Value> =>
  decodeVersioned(text, (json) => schema.parse(envelopeSchema.parse(json).data));
