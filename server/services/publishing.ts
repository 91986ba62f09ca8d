import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { LIMITS } from '../../src/domain/wedding/limits';
import type { Database } from '../database/tables';
import { megabytes, messageOf } from '../errors';
import type { TrackDetails } from './originals';

const MAX_BYTES = 100 * 1024 ** 2;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export interface NewTrack {
  id: string;
  fileName: string;
  audio: Buffer;
  /** Details read from the file. */
  own: TrackDetails;
  /** Details given on the command line, which take priority. */
  given: Partial<TrackDetails>;
  /** Whether players can stream the file as it is. The app plays the others once it has imported them. */
  streams: boolean;
}

export async function readNewTrack(path: string, given: Partial<TrackDetails>): Promise<NewTrack> {
  const refuse = (cause: string) => new Error(`Cannot publish ${path}: ${cause}`);
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw refuse('there is no such file.');
  if (file.size > MAX_BYTES) throw refuse(`it is over the limit of ${megabytes(MAX_BYTES)}.`);
  const audio = await readFile(path);
  // Copies the bytes, because the import code expects `slice` to copy and a Buffer's `slice` does not.
  const read = async (start: number, length: number) => new Uint8Array(audio.subarray(start, start + length));
  const { inspectAudio } = await import('../../src/music/import/inspect');
  const { extension, plays, composer, ...own } = await inspectAudio(
    { size: audio.length, read },
    basename(path),
  ).catch((error: unknown) => {
    throw refuse(messageOf(error));
  });

  const title = given.title ?? own.title;
  if (!VISIBLE.test(title)) throw refuse('its title is blank. Give one with --title.');
  if ([title, given.composer ?? composer].some((text) => text.length > LIMITS.trackText)) {
    throw refuse(`its title or composer is over the limit of ${LIMITS.trackText} characters.`);
  }
  const id = `orig_${createHash('sha256').update(audio).digest('hex').slice(0, 16)}`;
  return {
    id,
    fileName: `${id}.${extension}`,
    audio,
    own: { ...own, composer: composer || undefined },
    given,
    streams: plays !== 'never',
  };
}

/** The audio goes in the database, where every server finds it. Publishing a file again changes only what is given. */
export function publishTrack(db: Database, track: NewTrack): Promise<TrackDetails> {
  const { id, fileName, audio, own, given } = track;
  return db.transaction().execute(async (trx) => {
    const row = await trx
      .selectFrom('published_tracks')
      .select('details')
      .where('id', '=', id)
      .executeTakeFirst();
    const earlier: Partial<TrackDetails> = row ? JSON.parse(row.details) : {};
    const details = { ...own, ...earlier, ...given, durationMs: own.durationMs };
    const listing = { added_at: 0, details: JSON.stringify(details) };
    await trx
      .insertInto('published_tracks')
      .values({ id, file_name: fileName, audio, ...listing })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(listing))
      .execute();
    // `added_at` is set after the slow upload. An earlier time could make a client that lists with `since` miss the
    // track.
    await trx.updateTable('published_tracks').set({ added_at: Date.now() }).where('id', '=', id).execute();
    return details;
  });
}
