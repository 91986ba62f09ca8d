import { backupsText } from '../../i18n/backups';
import { storageText as text } from '../../i18n/storage';
import type { Obstacle } from '../../stores/backups/audioCleanUp';
import { removeBackups } from '../../stores/persistence/backupFiles';
import { removeMusic, type Music, type StorageUse, type WeddingUse } from '../../stores/backups/storageUse';

export interface Removal {
  label: string;
  /** The label, with the wedding's name where several buttons share it. */
  fullLabel: string;
  title: string;
  message: string;
  /** Resolves to the reason if the removal was blocked. */
  run: () => Promise<Obstacle | null | void>;
}

export interface StorageItem {
  key: string;
  name: string;
  isDeleted?: boolean;
  details: string[];
  removals: Removal[];
}

function removal(kind: keyof typeof text.removals, bytes: number, run: Removal['run'], name = ''): Removal {
  const { label, title, message } = text.removals[kind];
  return {
    label,
    fullLabel: name ? text.actionOn(label, name) : label,
    title: title(name),
    message: message(bytes),
    run,
  };
}

const describeMusic = ({ hashes, bytes }: Music): string => text.songs(hashes.length, bytes);

function weddingItem(wedding: WeddingUse): StorageItem {
  const { id, isDeleted, music, backups } = wedding;
  const name = wedding.name ?? backupsText.unnamedWedding;
  const removeAll: Removal['run'] = async () => (await removeMusic(music)) ?? removeBackups(id, 0);
  const removals = [
    isDeleted && music.bytes > 0 && removal('music', music.bytes, () => removeMusic(music), name),
    isDeleted && removal('backups', backups.bytes, removeAll, name),
    !isDeleted &&
      backups.count > 1 &&
      removal('olderBackups', backups.bytes, () => removeBackups(id, 1), name),
  ].filter((one) => one !== false);
  return {
    key: id,
    name,
    isDeleted,
    details: [describeMusic(music), text.backups(backups.count, backups.bytes)],
    removals,
  };
}

/** What Storage lists, with what can be removed from each. */
export function storageItems({ weddings, downloads, unused }: StorageUse): StorageItem[] {
  const { all, unused: spare } = downloads;
  const unusedItem = {
    key: 'unused',
    name: text.unused,
    details: [describeMusic(unused)],
    removals: unused.bytes > 0 ? [removal('unused', unused.bytes, () => removeMusic(unused))] : [],
  };
  const downloadsItem = {
    key: 'downloads',
    name: text.downloads,
    details: [describeMusic(all)],
    removals: [
      spare.bytes > 0 && removal('unusedDownloads', spare.bytes, () => removeMusic(spare)),
      all.bytes > spare.bytes && removal('downloads', all.bytes, () => removeMusic(all)),
    ].filter((one) => one !== false),
  };
  const removable = [unusedItem, downloadsItem].filter(({ removals }) => removals.length > 0);
  return [...removable, ...weddings.map(weddingItem)];
}
