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

/** These are no fault of the song's, and would stop the next one too. */
const STOPS_ALL: ImportError['reason'][] = ['storageFull', 'storageFailed', 'stopped', 'notLoaded'];

/** Null if the song is damaged or taken out, or this device cannot play it. */
async function importSong(song: Song, options: ImportOptions): Promise<ImportedAudio | null> {
  const { zipped, sent } = song;
  if (!zipped) return null;
  return importAudioFile({ name: fileNameOf(zipped.name), zipped, sent }, options).catch((error: unknown) => {
    if (!(error instanceof ImportError) || STOPS_ALL.includes(error.reason)) throw error;
    // A song that is not the one that was sent may still be whole, which its checksum will tell.
    return sent ? importSong({ ...song, sent: undefined }, options) : null;
  });
}

/** A file's track names its content. For an Original, only the sender's list does. */
function isTrueAudio(song: Song, hash: string): boolean {
  if (song.source === 'file') return hash === hashOf(song.sourceId);
  return song.source === 'original' && (song.hash ? hash === song.hash : song.zipped?.size === song.bytes);
}

/** A confirmed copy will do, unless the wedding file brings the true one. */
async function isAlreadyHere(song: Song): Promise<boolean> {
  const path = (await storedPathOf(song)) ?? '';
  const bringsTrueFile = path !== song.sourceId && song.hash === hashOf(song.sourceId);
  return !bringsTrueFile && checkStoredAudio(path);
}

/** Imports the songs that this device lacks, and gives each under a track that plays it. */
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
