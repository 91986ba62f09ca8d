import { audioOf } from '../../domain/backups/backupIndex';
import { allTracks } from '../../domain/wedding/records';
import { audioKey, type AudioAddress } from '../../domain/audio/audioKey';
import { listDownloads } from '../../music/originals';
import { hashOf, measureStoredAudio, removeStoredAudio } from '../../music/stored-files';
import { storedPathOf } from '../../music/track-audio';
import { recheckReadiness } from '../music/readiness';
import { refreshDeviceQueries } from '../music/useDeviceQuery';
import { useStorageHealth } from '../persistence/storageHealth';
import { saveNow } from '../persistence/writeQueue';
import { getWedding, getWeddings, weddingIdOf } from '../weddings/weddingsStore';
import { listBackedUpWeddings, measureBackups, readIndex } from '../persistence/backupFiles';

export interface Music {
  hashes: string[];
  bytes: number;
}

export interface WeddingUse {
  id: string;
  name: string | null;
  isDeleted: boolean;
  /** All that it plays or, once it is deleted, what it alone kept. */
  music: Music;
  backups: { count: number; bytes: number };
}

export interface StorageUse {
  bytes: number;
  weddings: WeddingUse[];
  downloads: { all: Music; unused: Music };
  /** Taken out of every wedding, and kept for older backups. */
  unused: Music;
}

async function hashesOf(tracks: AudioAddress[]): Promise<string[]> {
  const distinct = new Map(tracks.map((track) => [audioKey(track), track]));
  const paths = await Promise.all([...distinct.values()].map(storedPathOf));
  return paths.filter((path) => path !== null).map(hashOf);
}

export async function measureStorage(): Promise<StorageUse> {
  const [sizes, backedUp, downloads] = await Promise.all([
    measureStoredAudio(),
    listBackedUpWeddings(),
    listDownloads(),
  ]);
  const music = (hashes: Iterable<string>, ...spared: Set<string>[]): Music => {
    const stored = [...new Set(hashes)].filter(
      (hash) => sizes.has(hash) && !spared.some((set) => set.has(hash)),
    );
    return { hashes: stored, bytes: stored.reduce((total, hash) => total + (sizes.get(hash) ?? 0), 0) };
  };
  const played = new Set(await hashesOf(getWeddings().flatMap(allTracks)));
  const downloaded = new Set(downloads.map(({ path }) => hashOf(path)));
  // A wedding that cannot be read has not been deleted, and what it plays is unknown.
  const unreadable = Object.keys(useStorageHealth.getState().unreadable).flatMap(
    (key) => weddingIdOf(key) ?? [],
  );

  const weddings: WeddingUse[] = [];
  for (const [id, name] of new Map([...backedUp, ...getWeddings()].map((one) => [one.id, one.name]))) {
    const [wedding, index] = [getWedding(id), await readIndex(id)];
    const hashes = await hashesOf(wedding ? allTracks(wedding) : audioOf(index));
    const isDeleted = !wedding && !unreadable.includes(id);
    const backups = { count: index.entries.length, bytes: await measureBackups(id, index) };
    weddings.push({
      id,
      name,
      isDeleted,
      backups,
      music: isDeleted ? music(hashes, played, downloaded) : music(hashes),
    });
  }
  const listed = new Set(weddings.flatMap((wedding) => wedding.music.hashes));
  const bytesOf = (wedding: WeddingUse): number => wedding.music.bytes + wedding.backups.bytes;
  return {
    bytes: weddings.reduce((total, { backups }) => total + backups.bytes, music(sizes.keys()).bytes),
    weddings: weddings.sort((a, b) => Number(b.isDeleted) - Number(a.isDeleted) || bytesOf(b) - bytesOf(a)),
    downloads: { all: music(downloaded), unused: music(downloaded, played) },
    unused: music(unreadable.length > 0 ? [] : sizes.keys(), listed, downloaded),
  };
}

/** Never removes what a wedding plays, unless `includesDownloads` and it can be downloaded again. */
export async function removeMusic({ hashes }: Music, includesDownloads = false): Promise<void> {
  await removeStoredAudio(async () => {
    const tracks = getWeddings().flatMap(allTracks);
    const spared = new Set(
      await hashesOf(tracks.filter(({ source }) => !includesDownloads || source !== 'original')),
    );
    return hashes.filter((hash) => !spared.has(hash));
  });
  refreshDeviceQueries();
  await Promise.all([saveNow(), recheckReadiness()]);
}
