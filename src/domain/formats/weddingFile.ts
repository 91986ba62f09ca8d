import { z } from 'zod';
import { atMost, TRACK_VALUES, weddingSchema } from '../wedding/schemas';
import { LIMITS } from '../wedding/limits';
import { FORMAT_VERSION } from './storedFormat';
import { decodeDocument, encodeDocument, SAVED_INDENT, type DecodedDocument } from './weddingDocument';

export const MANIFEST_NAME = 'wedding.json';
const FILE_FORMAT = 'wedding-music-playlist-wedding';

const songSchema = z.object({
  source: TRACK_VALUES.plan.source,
  sourceId: TRACK_VALUES.plan.sourceId,
  /** Its name in the zip, which starts with a number of its own. */
  name: z.string().regex(/^\d+ /),
  bytes: z.int().positive(),
  /** The content hash. Null for the demo's audio, which is never imported. */
  hash: z.string().nullable(),
});

const manifestSchema = z.object({
  payload: weddingSchema,
  songs: atMost(LIMITS.tracks, z.array(songSchema)),
});

export type Song = z.infer<typeof songSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export const encodeManifest = (manifest: Manifest): string =>
  encodeDocument({ format: FILE_FORMAT, version: FORMAT_VERSION, ...manifest }, SAVED_INDENT);

export const decodeManifest = (text: string): DecodedDocument<Manifest> =>
  decodeDocument(text, manifestSchema);

interface Entry {
  name: string;
  size: number;
}

export const leadsOutside = ({ name }: Entry): boolean =>
  /^[\\/]|^[a-z]:[\\/]|(^|[\\/])\.\.([\\/]|$)/i.test(name);

/** Finds the least deeply nested manifest. A file that was unzipped and zipped again has it inside a folder. */
export function findManifest<Item extends Entry>(entries: Item[]): Item | undefined {
  return entries
    .filter(({ name }) => name.split(/[\\/]/).at(-1) === MANIFEST_NAME)
    .sort((a, b) => a.name.length - b.name.length)[0];
}

/** The paths in the zip of the sender's measurements for a song. */
export const measurementNames = (hash: string): { record: string; waveform: string } => ({
  record: `measurements/${hash}.json`,
  waveform: `measurements/${hash}.bars`,
});

const numberOf = (name: string): number => Number(/^(\d+) /.exec(name)?.[1]);

/** Finds a song by its number, the one part of a name that every system's zip program leaves as it was. */
export function songFinder<Item extends Entry>(
  entries: Item[],
  manifest: Item,
): (song: Song) => Item | undefined {
  const folder = manifest.name.slice(0, -MANIFEST_NAME.length);
  const byNumber = new Map<number, Item[]>();
  for (const entry of entries) {
    if (!entry.name.startsWith(folder) || entry.size === 0) continue;
    const number = numberOf(entry.name.slice(folder.length));
    byNumber.set(number, byNumber.get(number) ?? []);
    byNumber.get(number)?.push(entry);
  }
  return ({ name, bytes }) => {
    const candidates = byNumber.get(numberOf(name)) ?? [];
    return candidates.find(({ size }) => size === bytes) ?? candidates[0];
  };
}
