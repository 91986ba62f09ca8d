import { z } from 'zod';

/** Of everything that the app stores on a device, backups and wedding files included. The schemas read all earlier ones. */
export const FORMAT_VERSION = 3;

export type Unreadable = 'damaged' | 'newer';
export type Decoded<Value> = { ok: true; value: Value } | { ok: false; reason: Unreadable };

const versionSchema = z.object({ version: z.int().positive() });

/** Reads JSON that carries a `version`, telling a later version of the app's work from damage. */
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
