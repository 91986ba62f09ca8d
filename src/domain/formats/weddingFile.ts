import { z } from 'zod';
import { LIMITS } from '../wedding/limits';
import { allRecords, allTracks, indexById } from '../wedding/records';
import { trackSchema, weddingSchema } from '../wedding/schemas';
import type { Wedding } from '../wedding/schemas';
import { stampChanges } from '../merge/stamps';
import { FORMAT_VERSION } from './storedFormat';
import { decodeDocument, encodeDocument, SAVED_INDENT, type DecodedDocument } from './weddingDocument';

export const MANIFEST_NAME = 'wedding.json';
const FILE_FORMAT = 'wedding-music-playlist-wedding';

const songSchema = z.object({
  source: trackSchema.shape.source,
  sourceId: trackSchema.shape.sourceId,
  /** Its name in the zip, which starts with a number of its own. */
  name: z.string().regex(/^\d+ /),
  bytes: z.int().positive(),
  /** What import calls these bytes. Null for the demo's audio, which is never imported. */
  hash: z.string().nullable(),
});

const manifestSchema = z.object({ payload: weddingSchema, songs: z.array(songSchema).max(LIMITS.tracks) });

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

/** Zipping the unzipped folder again puts everything one or more folders down. */
export function findManifest<Item extends Entry>(entries: Item[]): Item | undefined {
  return entries
    .filter(({ name }) => name.split(/[\\/]/).at(-1) === MANIFEST_NAME)
    .sort((a, b) => a.name.length - b.name.length)[0];
}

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

/**
 * Our wedding made to equal theirs, as an edit of ours, so that it wins on paired devices too. A delete is final
 * and a track stays in its moment, so a record that comes back or has moved gets a new id.
 */
export function replacedBy(ours: Wedding, theirs: Wedding, newId: () => string, now: Date): Wedding {
  const [known, ourTracks] = [indexById(allRecords(ours)), indexById(allTracks(ours))];
  const isFree = (id: string): boolean => !known.has(id) && !(id in ours.deletions);
  const moments = theirs.moments.map((moment) => {
    const id = moment.id in ours.deletions ? newId() : moment.id;
    const tracks = moment.tracks.map((track) => {
      const keepsId = isFree(track.id) || ourTracks.get(track.id)?.momentId === id;
      return keepsId ? track : { ...track, id: newId() };
    });
    return { ...moment, id, tracks };
  });
  return stampChanges(ours, { ...ours, name: theirs.name, date: theirs.date, moments }, now);
}

const BOOKKEEPING =
  /^(id|weddingId|momentId|position|createdAt|updatedAt|editedAt|deletions|syncEnabled|offlineState|sound)$/;

/** Whether two copies hold the same plan, whatever their ids and history. */
export function isSamePlan(first: Wedding, second: Wedding): boolean {
  const planOf = (wedding: Wedding): string => {
    const fields = new Set(allRecords(wedding).flatMap(Object.keys));
    return JSON.stringify(wedding, [...fields].filter((field) => !BOOKKEEPING.test(field)).sort());
  };
  return planOf(first) === planOf(second);
}
