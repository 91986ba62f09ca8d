import { audioKey } from '../../domain/audio/audioKey';
import { replaceSong } from '../../domain/audio/replaceAudio';
import { looksAlike, sharesName, type ConfirmCopies } from '../../domain/audio/sameSong';
import { plain, withoutExtension } from '../../domain/text/text';
import type { TrackRef } from '../../domain/wedding/schemas';
import { withCleanUpPaused, identifyAudioFile, importAudioFile, ImportError } from '../../music/import';
import type { IdentifiedAudio, SongFile } from '../../music/import';
import { keepOwnCopy } from '../../music/own-copies';
import type { WorkOptions } from '../../shared/hooks/useLongWork';
import { editWedding } from '../weddings/weddingEdits';

/** `same`: another copy of the song, for this device alone. `replace`: another song, which is an edit. */
export type Verdict = 'same' | 'replace';

const isSameFile = (track: TrackRef, { sourceId }: IdentifiedAudio): boolean =>
  audioKey(track) === audioKey({ source: 'file', sourceId });

const stemOf = ({ fileName }: { fileName: string }): string => plain(withoutExtension(fileName));

/**
 * Tries one file for one track. An identical file is accepted at once. For any other `judge` decides, and null
 * imports nothing.
 */
export async function tryFile(
  { weddingId, track, file }: { weddingId: string; track: TrackRef; file: SongFile },
  judge: (song: IdentifiedAudio) => Promise<Verdict | null>,
  options: WorkOptions,
): Promise<{ song: IdentifiedAudio; verdict: Verdict | null }> {
  const song = await identifyAudioFile(file, options.signal);
  const verdict = isSameFile(track, song) ? 'same' : await judge(song);
  if (!verdict) return { song, verdict };
  await withCleanUpPaused(async () => {
    const audio = await importAudioFile(file, options);
    if (verdict === 'same') return keepOwnCopy(track, audio);
    const result = editWedding(weddingId, replaceSong([track.id], { ...audio, source: 'file' }));
    if (!result.ok) throw new Error(result.message);
  });
  return { song, verdict };
}

export interface Matching {
  foundCount: number;
  /** The names of the files that were tried and are none of the songs. */
  unmatched: string[];
  /** Why some files could not be tried. */
  failures: string[];
}

/**
 * Imports the files that are identical to missing ones, then asks about look-alikes for the rest. No wedding is
 * edited. Files imported before a cancel or a full disk are kept.
 */
export function matchFiles(
  tracks: TrackRef[],
  picked: SongFile[],
  confirm: ConfirmCopies,
  { signal, onProgress }: WorkOptions,
): Promise<Matching> {
  const missing = new Set(tracks);
  const others: { file: SongFile; song: IdentifiedAudio }[] = [];
  const failures: string[] = [];

  async function attempt(step: () => Promise<void>): Promise<void> {
    await step().catch((error: unknown) => {
      if (signal.aborted || !(error instanceof ImportError) || error.reason === 'storageFull') throw error;
      failures.push(error.message);
    });
  }
  async function take(track: TrackRef, file: SongFile): Promise<void> {
    await keepOwnCopy(track, await importAudioFile(file, { signal }));
    missing.delete(track);
  }
  async function check(file: SongFile): Promise<void> {
    const song = await identifyAudioFile(file, signal);
    const owner = tracks.find((track) => isSameFile(track, song));
    if (owner) await take(owner, file);
    else others.push({ file, song });
  }

  return withCleanUpPaused(async () => {
    // Files with a likely name go first, since the search ends when nothing is missing.
    const likely = picked.filter(({ name }) =>
      tracks.some((track) => sharesName(track, { title: '', fileName: name })),
    );
    for (const [index, file] of [...new Set([...likely, ...picked])].entries()) {
      onProgress(index / picked.length);
      if (missing.size > 0) await attempt(() => check(file));
    }

    const lookAlikes = [...missing].flatMap((track) =>
      others
        .filter(({ song }) => looksAlike(track, song))
        .map((other) => ({ ...other, track, isSuggested: stemOf(track) === stemOf(other.song) })),
    );
    const confirmed = lookAlikes.length > 0 ? await confirm(lookAlikes) : null;
    for (const [index, lookAlike] of lookAlikes.entries()) {
      onProgress(index / lookAlikes.length);
      if (confirmed?.includes(lookAlike)) await attempt(() => take(lookAlike.track, lookAlike.file));
    }
    const offered = new Set(lookAlikes.map(({ file }) => file));
    const unmatched = others.flatMap(({ file }) => (offered.has(file) ? [] : file.name));
    return { foundCount: tracks.length - missing.size, unmatched, failures };
  });
}
