import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';

import { LIMITS } from '../../src/domain/limits';
import type { Database } from '../database/tables';
import { megabytes, messageOf } from '../errors';
import type { TrackDetails } from './originals';

const MAX_BYTES = 100 * 1024 ** 2;

/** By container and codec: what iOS, Android and browsers all play. */
const PLAYABLE = [
  { extension: 'mp3', format: /^MPEG MPEG [\d.]+ Layer 3$/ },
  { extension: 'm4a', format: /MPEG-4\/AAC$/ },
  { extension: 'wav', format: /^WAVE (PCM|IEEE_FLOAT|non-PCM \(65534\))$/ },
];

export interface NewTrack {
  id: string;
  fileName: string;
  audio: Buffer;
  details: TrackDetails;
}

/** Details that are not given come from the file's tags, and the title at last from its name. */
export async function readNewTrack(path: string, given: Partial<TrackDetails>): Promise<NewTrack> {
  const refuse = (cause: string) => new Error(`Cannot publish ${path}: ${cause}`);
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw refuse('there is no such file.');
  if (file.size > MAX_BYTES) throw refuse(`it is over the limit of ${megabytes(MAX_BYTES)}.`);
  const audio = await readFile(path);
  const { parseBuffer } = await import('music-metadata');
  const { format, common } = await parseBuffer(audio, undefined, { duration: true, skipCovers: true }).catch(
    (error: unknown) => {
      throw refuse(`it is not audio that can be read (${messageOf(error)}).`);
    },
  );

  const playable = PLAYABLE.find((kind) => kind.format.test(`${format.container} ${format.codec}`));
  if (!playable || format.hasVideo) throw refuse('it is not an MP3, M4A (AAC) or WAV file.');
  const durationMs = Math.round((format.duration ?? 0) * 1000);
  if (durationMs < LIMITS.shortestSectionMs) throw refuse('it holds less than a second of sound.');

  const id = `orig_${createHash('sha256').update(audio).digest('hex').slice(0, 16)}`;
  const title = given.title || common.title || parse(path).name;
  const composer = given.composer || common.composer?.[0] || common.artist;
  if ([title, composer ?? ''].some((text) => text.length > LIMITS.trackText)) {
    throw refuse(`its title or composer is over the limit of ${LIMITS.trackText} characters.`);
  }
  return {
    id,
    fileName: `${id}.${playable.extension}`,
    audio,
    details: { ...given, title, composer, durationMs },
  };
}

/** The audio goes in the database, where every server finds it. Publishing a file again corrects its details. */
export async function publishTrack(db: Database, { id, fileName, audio, details }: NewTrack): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const listing = { added_at: 0, details: JSON.stringify(details) };
    await trx
      .insertInto('published_tracks')
      .values({ id, file_name: fileName, audio, ...listing })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(listing))
      .execute();
    // Stamped after the slow upload, so that it is not older than a track that became visible meanwhile.
    await trx.updateTable('published_tracks').set({ added_at: Date.now() }).where('id', '=', id).execute();
  });
}
