import { withoutAudioStates } from '../../domain/audio/audioStates';
import { allTracks } from '../../domain/wedding/records';
import { audioKey } from '../../domain/audio/audioKey';
import type { TrackRef, Wedding } from '../../domain/wedding/schemas';
import { encodeManifest, MANIFEST_NAME, measurementNames, type Song } from '../../domain/formats/weddingFile';
import { weddingFileText as text } from '../../i18n/weddingFile';
import { demoAudio } from '../../music/bundled';
import { checkStoredAudio } from '../../music/import';
import { createCheckpoint, type ImportOptions } from '../../music/import/pacing';
import { sidecarsOf } from '../../music/import/storage/storedAudio';
import { hashOf } from '../../music/stored-files';
import { storedPathOf } from '../../music/track-audio';
import { fileNameFrom, prepareDocument } from '../../shared/services/documents';
import { files } from '../../shared/services/files';

export interface WeddingFilePlan {
  wedding: Wedding;
  songs: { song: Song; path: string }[];
  bytes: number;
  /** The tracks whose audio cannot be included, because it is streamed or not on this device. */
  leftBehind: TrackRef[];
}

async function findAudio(track: TrackRef): Promise<{ path: string; hash: string | null } | null> {
  const imported = await storedPathOf(track);
  const demoId = demoAudio.idOf(track.sourceId);
  if (imported === null) {
    return demoId && (await demoAudio.tryToKeep(demoId))
      ? { path: demoAudio.pathOf(demoId), hash: null }
      : null;
  }
  // A `sourceId` from a backup could name any file, so only paths that import made are sent.
  return (await checkStoredAudio(imported)) ? { path: imported, hash: hashOf(imported) } : null;
}

/** What a wedding's file would hold. Songs are numbered in playing order, so the zip is also a plain music folder. */
export async function planWeddingFile(wedding: Wedding): Promise<WeddingFilePlan> {
  const plan: WeddingFilePlan = { wedding, songs: [], bytes: 0, leftBehind: [] };
  const seen = new Set<string>();
  const digits = Math.max(2, String(allTracks(wedding).length).length);
  for (const moment of wedding.moments) {
    for (const track of moment.tracks) {
      if (seen.has(audioKey(track))) continue;
      seen.add(audioKey(track));
      const audio = await findAudio(track);
      if (!audio) {
        plan.leftBehind.push(track);
        continue;
      }
      const { path, hash } = audio;
      const number = String(plan.songs.length + 1).padStart(digits, '0');
      const title = [moment.name, track.title, track.artist].filter(Boolean).join(' - ');
      const name = `${number} ${fileNameFrom(title, path.slice(path.lastIndexOf('.')))}`;
      const { size: bytes } = await files.openBytes(path);
      plan.songs.push({
        path,
        song: { source: track.source, sourceId: track.sourceId, name, bytes, hash },
      });
      plan.bytes += bytes;
    }
  }
  return plan;
}

/** These spare the other device from measuring the songs again. */
async function listMeasurements({ songs }: WeddingFilePlan): Promise<{ name: string; path: string }[]> {
  const members = [];
  for (const original of new Set(songs.map(({ path }) => path))) {
    for (const kind of ['record', 'waveform'] as const) {
      const path = sidecarsOf(original)?.[kind];
      if (path && (await files.exists(path)))
        members.push({ name: measurementNames(hashOf(original))[kind], path });
    }
  }
  return members;
}

/** Writes the wedding file, and gives the function that hands it to the user. */
export async function packWeddingFile(
  plan: WeddingFilePlan,
  options: ImportOptions,
): Promise<() => Promise<void>> {
  const { writeZip } = await import('../../shared/services/zip/writeZip');
  const { wedding, songs } = plan;
  const manifest = encodeManifest({
    payload: withoutAudioStates(wedding),
    songs: songs.map(({ song }) => song),
  });
  const members = [
    { name: MANIFEST_NAME, text: manifest },
    ...songs.map(({ song, path }) => ({ name: song.name, path })),
    ...(await listMeasurements(plan)),
  ];
  const checkpoint = createCheckpoint(options);
  let packed = 0;
  return prepareDocument({
    name: fileNameFrom(wedding.name, text.fileEnding),
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
    pieces: writeZip(members, (bytes) => checkpoint(Math.min(1, (packed += bytes) / plan.bytes))),
  });
}
