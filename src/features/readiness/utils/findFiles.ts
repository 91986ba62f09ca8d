import { audioKey } from '../../../domain/audio/audioKey';
import { replaceSong } from '../../../domain/audio/replaceAudio';
import { isSameSong, sharesName } from '../../../domain/audio/sameSong';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { ImportError, type IncomingFile } from '../../../music/import';
import { keepOwnCopy } from '../../../music/own-copies';
import { withTrialImports, type TrialAudio } from '../../../music/stored-files/withTrialImports';
import type { WorkOptions } from '../../../shared/hooks/useLongWork';
import { editWedding } from '../../../stores/weddings/weddingEdits';

export type PickedSong = TrialAudio & { source: 'file' };

/** `same`: another copy of the song, for this device alone. `replace`: another song, which is an edit. */
export type Verdict = 'same' | 'replace';

const songOf = (audio: TrialAudio): PickedSong => ({ ...audio, source: 'file' });

const isSameFile = (track: TrackRef, song: PickedSong): boolean => audioKey(track) === audioKey(song);

/** Tries one file for one track. The very same file needs no verdict, and with none the file is not kept. */
export function tryFile(
  { weddingId, track, file }: { weddingId: string; track: TrackRef; file: IncomingFile },
  judge: (song: PickedSong) => Promise<Verdict | null>,
  options: WorkOptions,
): Promise<{ song: PickedSong; verdict: Verdict | null }> {
  return withTrialImports(async ({ importFile, keep }) => {
    const song = songOf(await importFile(file, options));
    const verdict = isSameFile(track, song) ? 'same' : await judge(song);
    if (verdict === 'same') await keepOwnCopy(track, song);
    if (verdict === 'replace') {
      const result = editWedding(weddingId, replaceSong([track.id], song));
      if (!result.ok) throw new Error(result.message);
    }
    if (verdict) keep(song);
    return { song, verdict };
  });
}

export interface Matching {
  foundCount: number;
  /** The names of the files that were tried and are none of the songs. */
  unmatched: string[];
  /** Why some files could not be tried. */
  failures: string[];
}

/**
 * Matches files to missing tracks and keeps only those that match. No wedding is edited. Files with a likely name
 * go first, since it stops when nothing is missing. What it found before a cancel or a full disk stays.
 */
export async function matchFiles(
  tracks: TrackRef[],
  picked: IncomingFile[],
  { signal, onProgress }: WorkOptions,
): Promise<Matching> {
  const missing = new Set(tracks);
  const isLikely = ({ name }: IncomingFile): boolean =>
    tracks.some((track) => sharesName(track, { title: '', fileName: name }));
  const likely = new Set(picked.filter(isLikely));
  const [unmatched, failures]: [string[], string[]] = [[], []];
  for (const [index, file] of [...new Set([...likely, ...picked])].entries()) {
    if (missing.size === 0) break;
    try {
      await withTrialImports(async ({ importFile, keep }) => {
        const report = (done: number): void => onProgress((index + done) / picked.length);
        report(0);
        const song = songOf(await importFile(file, { signal, onProgress: report }));
        const exact = tracks.filter((track) => isSameFile(track, song));
        const matches = exact.length > 0 ? exact : [...missing].filter((track) => isSameSong(track, song));
        if (matches.length === 0) unmatched.push(file.name);
        for (const track of matches) {
          await keepOwnCopy(track, song);
          keep(song);
          missing.delete(track);
        }
      });
    } catch (error) {
      if (signal.aborted) break;
      if (!(error instanceof ImportError)) throw error;
      failures.push(error.message);
      if (error.reason === 'storageFull') break;
    }
  }
  return { foundCount: tracks.length - missing.size, unmatched, failures };
}
