import { LIMITS } from '../../domain/wedding/limits';
import { allTracks } from '../../domain/wedding/records';
import { audioKey } from '../../domain/audio/audioKey';
import type { WeddingRecord } from '../../domain/wedding/schemas';
import {
  decodeManifest,
  findManifest,
  leadsOutside,
  measurementNames,
  songFinder,
  type Song,
} from '../../domain/formats/weddingFile';
import { weddingFileText } from '../../i18n/weddingFile';
import type { SentAudio } from '../../music/import/types';
import { decodeText } from '../../shared/services/documents';
import { files, type OutsideFile } from '../../shared/services/files';
import type { ZippedFile } from '../../shared/services/zip/readZip';
import { describeLimit } from '../../shared/utils/describeRules';

const text = weddingFileText.refusals;

/** Its message is for the user, and names the cause. */
export class WeddingFileError extends Error {}

export interface WeddingFile {
  wedding: WeddingRecord;
  /** `zipped` is undefined for a song that the manifest lists but the zip lacks. */
  songs: (Song & { zipped: ZippedFile | undefined; sent?: SentAudio })[];
}

export const fileNameOf = (path: string): string => path.replace(/.*[\\/]/, '');

function refuse(message: string): never {
  throw new WeddingFileError(message);
}

async function listZipped(file: OutsideFile): Promise<ZippedFile[]> {
  const { readZip, startsAsZip } = await import('../../shared/services/zip/readZip');
  const source = await files.openOutsideBytes(file);
  if (!(await startsAsZip(source))) refuse(source.size === 0 ? text.cutOff : text.notZip);
  return readZip(source).catch(() => refuse(text.cutOff));
}

/** Checks all that can be checked without unpacking the music. It writes nothing. */
export async function readWeddingFile(file: OutsideFile): Promise<WeddingFile> {
  const entries = await listZipped(file);
  if (entries.some(leadsOutside)) refuse(text.leadsOutside);
  const manifest = findManifest(entries) ?? refuse(text.noWedding);
  if (!manifest.isReadable) refuse(text.locked);
  if (manifest.size > LIMITS.backupFileBytes) refuse(text.planTooLarge(LIMITS.backupFileBytes));

  const decoded = decodeManifest(
    await manifest
      .bytes()
      .then(decodeText)
      .catch(() => ''),
  );
  if (!decoded.ok) {
    const { reason } = decoded;
    refuse(reason === 'damaged' || reason === 'newer' ? text[reason] : text.overLimit(describeLimit(reason)));
  }
  const wedding = { ...decoded.value.payload, isDemo: false };
  const unpacked = new Set(allTracks(wedding).map(audioKey));
  const findSong = songFinder(entries, manifest);
  const byFileName = new Map(entries.map((entry) => [fileNameOf(entry.name), entry]));
  function findSent(hash: string): SentAudio {
    const { record, waveform } = measurementNames(hash);
    return {
      hash,
      record: byFileName.get(fileNameOf(record)),
      waveform: byFileName.get(fileNameOf(waveform)),
    };
  }
  const songs = decoded.value.songs
    .filter((song) => unpacked.delete(audioKey(song)))
    .map((song) => ({ ...song, zipped: findSong(song), sent: song.hash ? findSent(song.hash) : undefined }));
  for (const { name, zipped } of songs) {
    if (zipped && !zipped.isReadable) refuse(text.locked);
    if (zipped && zipped.size > LIMITS.audioFileBytes) refuse(text.songTooLarge(name, LIMITS.audioFileBytes));
  }
  return { wedding, songs };
}
