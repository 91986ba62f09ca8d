import { allTracks } from '../../domain/wedding/records';
import { measureStoredAudio } from '../../music/stored-files';
import { recheckReadiness } from '../music/readiness';
import { refreshDeviceQueries } from '../music/useDeviceQuery';
import { listBackedUpWeddings, measureBackups, readIndex } from '../persistence/backupFiles';
import { saveNow } from '../persistence/writeQueue';
import { getWedding, getWeddings } from '../weddings/weddingsStore';
import { removeUnusedAudio, unreadableWeddingIds, type Obstacle } from './audioCleanUp';
import { findAudioUses, hashesOf, isRemovable, type AudioUse } from './audioUses';

export interface Music {
  hashes: string[];
  bytes: number;
  /** The uses that the user gives up by removing it. */
  waived: AudioUse[];
}

export interface WeddingUse {
  id: string;
  name: string | null;
  isDeleted: boolean;
  /** All of the wedding's music. For a deleted wedding, only the music that nothing else uses. */
  music: Music;
  backups: { count: number; bytes: number };
}

export interface StorageUse {
  bytes: number;
  weddings: WeddingUse[];
  downloads: { all: Music; unused: Music };
  /** Music that no wedding uses any more, though an older backup may. */
  unused: Music;
}

export async function measureStorage(): Promise<StorageUse> {
  const [sizes, backedUp, { uses }] = await Promise.all([
    measureStoredAudio(),
    listBackedUpWeddings(),
    findAudioUses(),
  ]);
  function music(hashes: Iterable<string>, waived: AudioUse[] = []): Music {
    const stored = [...new Set(hashes)].filter((hash) => sizes.has(hash));
    return {
      hashes: stored,
      bytes: stored.reduce((total, hash) => total + (sizes.get(hash) ?? 0), 0),
      waived,
    };
  }
  const removable = (waived: AudioUse[], among = uses.keys()): Music =>
    music(
      [...among].filter((hash) => isRemovable(uses, hash, waived)),
      waived,
    );

  const weddings: WeddingUse[] = [];
  for (const [id, name] of new Map([...backedUp, ...getWeddings()].map((one) => [one.id, one.name]))) {
    const [wedding, index] = [getWedding(id), await readIndex(id)];
    weddings.push({
      id,
      name,
      isDeleted: !wedding && !unreadableWeddingIds().includes(id),
      backups: { count: index.entries.length, bytes: await measureBackups(id, index) },
      music: wedding ? music(await hashesOf(allTracks(wedding))) : removable([`deleted ${id}`]),
    });
  }
  const bytesOf = (wedding: WeddingUse): number => wedding.music.bytes + wedding.backups.bytes;
  return {
    bytes: weddings.reduce((total, { backups }) => total + backups.bytes, music(sizes.keys()).bytes),
    weddings: weddings.sort((a, b) => Number(b.isDeleted) - Number(a.isDeleted) || bytesOf(b) - bytesOf(a)),
    downloads: { all: removable(['download', 'playedDownload']), unused: removable(['download']) },
    unused: removable(['olderBackup'], sizes.keys()),
  };
}

export async function removeMusic({ waived }: Music): Promise<Obstacle | null> {
  const obstacle = await removeUnusedAudio(waived);
  refreshDeviceQueries();
  await Promise.all([saveNow(), recheckReadiness()]);
  return obstacle;
}
