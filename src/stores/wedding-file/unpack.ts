import { allTracks } from '../../domain/wedding/records';
import { audioKey } from '../../domain/audio/audioKey';
import { isSameLength } from '../../domain/audio/sameSong';
import type { TrackRecord } from '../../domain/wedding/schemas';
import { checkStoredAudio, ImportError } from '../../music/import';
import { createCheckpoint, stageOf, type Checkpoint, type ImportOptions } from '../../music/import/pacing';
import { hashOf } from '../../music/stored-files';
import type { Trial, TrialAudio } from '../../music/stored-files/withTrialImports';
import { storedPathOf } from '../../music/track-audio';
import { files } from '../../shared/services/files';
import type { ZippedFile } from '../../shared/services/zip/readZip';
import { newId } from '../../shared/utils/newId';
import { UNPACKING_FOLDER } from '../backups/audioCleanUp';
import type { WeddingFile } from './read';

const UNZIPPING_SHARE = 0.1;
/** These are no fault of the song's, and would stop the next one too. */
const STOPS_ALL: ImportError['reason'][] = ['storageFull', 'storageFailed', 'stopped', 'notLoaded'];

class DamagedSong extends Error {}

async function* unzip(zipped: ZippedFile, checkpoint: Checkpoint): AsyncIterable<Uint8Array> {
  const pieces = zipped.pieces()[Symbol.asyncIterator]();
  const read = (): Promise<IteratorResult<Uint8Array>> =>
    pieces.next().catch(() => Promise.reject(new DamagedSong()));
  let done = 0;
  try {
    for (let next = await read(); !next.done; next = await read()) {
      await checkpoint((done += next.value.length) / zipped.size);
      yield next.value;
    }
  } finally {
    await pieces.return?.();
  }
}

/** Null if the song is damaged, or this device cannot play it. */
async function importZipped(
  zipped: ZippedFile,
  trial: Trial,
  options: Required<ImportOptions>,
): Promise<TrialAudio | null> {
  const path = `${UNPACKING_FOLDER}/${newId()}`;
  const onProgress = (done: number): void =>
    options.onProgress(UNZIPPING_SHARE + done * (1 - UNZIPPING_SHARE));
  try {
    await files.write(path, unzip(zipped, stageOf(createCheckpoint(options), 0, UNZIPPING_SHARE)));
    return await trial.importFile(
      { ...(await files.lend(path)), name: zipped.name },
      { ...options, onProgress },
    );
  } catch (error) {
    if (error instanceof DamagedSong || (error instanceof ImportError && !STOPS_ALL.includes(error.reason)))
      return null;
    throw error;
  } finally {
    await files.remove(path).catch(() => undefined);
  }
}

/** A file of another size has had its tags edited. One of the same size and another hash is damaged. */
function isWhole(song: WeddingFile['songs'][number], track: TrackRecord, audio: TrialAudio): boolean {
  const isUntouched = song.hash !== null && song.zipped?.size === song.bytes;
  return isUntouched ? hashOf(audio.sourceId) === song.hash : isSameLength(track, audio);
}

/** Imports the songs that this device lacks, and gives each under a track that plays it. */
export async function unpackSongs(
  { wedding, songs }: WeddingFile,
  trial: Trial,
  { signal, onProgress }: Required<ImportOptions>,
): Promise<{ arrived: Map<TrackRecord, TrialAudio>; damaged: TrackRecord[] }> {
  const tracks = new Map(allTracks(wedding).map((track) => [audioKey(track), track]));
  const total = songs.reduce((sum, { bytes }) => sum + bytes, 0);
  const arrived = new Map<TrackRecord, TrialAudio>();
  const damaged: TrackRecord[] = [];
  let before = 0;
  for (const song of songs) {
    const track = tracks.get(audioKey(song));
    const report = (done: number): void => onProgress((before + done * song.bytes) / total);
    if (track && !(await checkStoredAudio((await storedPathOf(track)) ?? ''))) {
      const audio = song.zipped && (await importZipped(song.zipped, trial, { signal, onProgress: report }));
      if (audio && isWhole(song, track, audio)) arrived.set(track, audio);
      else damaged.push(track);
    }
    report(1);
    before += song.bytes;
  }
  return { arrived, damaged };
}
