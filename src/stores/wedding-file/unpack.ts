import { audioKey } from '../../domain/audio/audioKey';
import { isSameLength, type ConfirmCopies, type LookAlike } from '../../domain/audio/sameSong';
import { allTracks } from '../../domain/wedding/records';
import type { TrackRecord } from '../../domain/wedding/schemas';
import { checkStoredAudio, importAudioFile, ImportError, type ImportedAudio } from '../../music/import';
import type { ImportOptions } from '../../music/import/pacing';
import { hashOf } from '../../music/stored-files';
import { storedPathOf } from '../../music/track-audio';
import { fileNameOf, type WeddingFile } from './read';

type Song = WeddingFile['songs'][number];

export type OpenOptions = Required<ImportOptions> & { confirmCopies: ConfirmCopies };

/** Failures that are not about one song, and so stop the whole file from opening. */
const FATAL_REASONS: ImportError['reason'][] = ['storageFull', 'storageFailed', 'stopped', 'notLoaded'];

/** Null if the song is damaged or taken out, or this device cannot play it. */
async function importSong(song: Song, options: ImportOptions): Promise<ImportedAudio | null> {
  const { zipped, sent } = song;
  if (!zipped) return null;
  return importAudioFile({ name: fileNameOf(zipped.name), zipped, sent }, options).catch((error: unknown) => {
    if (!(error instanceof ImportError) || FATAL_REASONS.includes(error.reason)) throw error;
    // The song may have been swapped, not damaged. Try again without the sender's hash, checking the zip's CRC instead.
    return sent ? importSong({ ...song, sent: undefined }, options) : null;
  });
}

/**
 * Whether this is exactly the track's audio. A file's `sourceId` holds its hash; for an Original, only the manifest
 * does.
 */
function isTrueAudio(song: Song, hash: string): boolean {
  if (song.source === 'file') return hash === hashOf(song.sourceId);
  return song.source === 'original' && (song.hash ? hash === song.hash : song.zipped?.size === song.bytes);
}

/** Whether the song need not be imported. A confirmed look-alike counts, unless the zip has the track's exact file. */
async function isAlreadyHere(song: Song): Promise<boolean> {
  const path = (await storedPathOf(song)) ?? '';
  const bringsTrueFile = path !== song.sourceId && song.hash === hashOf(song.sourceId);
  return !bringsTrueFile && checkStoredAudio(path);
}

/** Imports the songs that this device lacks. `arrived` has each one's audio, keyed by a track that plays it. */
export async function unpackSongs(
  { wedding, songs }: WeddingFile,
  { signal, onProgress, confirmCopies }: OpenOptions,
): Promise<{ arrived: Map<TrackRecord, ImportedAudio>; damaged: TrackRecord[] }> {
  const tracks = new Map(allTracks(wedding).map((track) => [audioKey(track), track]));
  const total = songs.reduce((sum, { bytes }) => sum + bytes, 0);
  const arrived = new Map<TrackRecord, ImportedAudio>();
  const lookAlikes: (LookAlike & { song: ImportedAudio })[] = [];
  const damaged: TrackRecord[] = [];
  let before = 0;
  for (const song of songs) {
    const track = tracks.get(audioKey(song));
    const report = (done: number): void => onProgress((before + done * song.bytes) / total);
    if (track && !(await isAlreadyHere(song))) {
      const audio = await importSong(song, { signal, onProgress: report });
      const hash = hashOf(audio?.sourceId ?? '');
      if (audio && isTrueAudio(song, hash)) arrived.set(track, audio);
      // Either the sender plays a copy, or the song was changed in the unzipped folder.
      else if (audio && isSameLength(track, audio))
        lookAlikes.push({ track, song: audio, isSuggested: hash === song.hash });
      else damaged.push(track);
    }
    report(1);
    before += song.bytes;
  }
  const confirmed = lookAlikes.length > 0 ? await confirmCopies(lookAlikes) : null;
  for (const lookAlike of lookAlikes)
    if (confirmed?.includes(lookAlike)) arrived.set(lookAlike.track, lookAlike.song);
  return { arrived, damaged };
}
