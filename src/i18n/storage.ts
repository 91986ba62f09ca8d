import { formatBytes } from './bytes';
import { counted } from './common';
import { quoted } from './names';

const frees = (bytes: number): string => `This frees ${formatBytes(bytes)}.`;

export const storageText = {
  title: 'Storage',
  measuring: 'Measuring',
  failed: 'The storage could not be measured.',
  tryAgain: 'Try again',
  total: (bytes: number): string => `${formatBytes(bytes)} of music and backups`,
  about: 'Music that a backup or Undo could bring back is kept.',
  songs: (count: number, bytes: number): string => `${counted(count, 'song')}, ${formatBytes(bytes)}`,
  backups: (count: number, bytes: number): string => `${counted(count, 'backup')}, ${formatBytes(bytes)}`,
  actionOn: (action: string, name: string): string => `${action} of ${name}`,
  removed: (bytes: number): string => (bytes > 0 ? `${formatBytes(bytes)} was freed.` : 'Removed.'),
  removeFailed: 'Not everything could be removed. Try again.',
  obstacles: {
    otherTab: 'The app is open in another tab, which may need this music. Close that tab and try again.',
    busy: 'Songs are still coming in. Try again when they have finished.',
    unreadable: 'A wedding cannot be read, and it may need this music. Restore it or update the app first.',
  },
  downloads: 'Downloaded Originals',
  unused: 'Music that no wedding plays',
  removals: {
    music: {
      label: 'Remove music',
      title: (name: string): string => `Remove the music of ${quoted(name)}?`,
      message: (bytes: number): string =>
        `${frees(bytes)} Songs that your other weddings play stay. If you restore this one, Readiness asks for its files.`,
    },
    backups: {
      label: 'Remove backups',
      title: (name: string): string => `Remove the backups of ${quoted(name)}?`,
      message: (): string => 'The wedding can then never be restored, and its music is removed with it.',
    },
    olderBackups: {
      label: 'Remove older backups',
      title: (name: string): string => `Remove the older backups of ${quoted(name)}?`,
      message: (): string => 'The wedding and its latest backup stay.',
    },
    unusedDownloads: {
      label: 'Remove unused downloads',
      title: (): string => 'Remove the downloads that no wedding plays?',
      message: (bytes: number): string => `${frees(bytes)} You can download them again.`,
    },
    downloads: {
      label: 'Remove all downloads',
      title: (): string => 'Remove all downloads?',
      message: (bytes: number): string =>
        `${frees(bytes)} Your weddings play some of them, and cannot until you download them again in Readiness.`,
    },
    unused: {
      label: 'Remove unused music',
      title: (): string => 'Remove the music that no wedding plays?',
      message: (bytes: number): string =>
        `${frees(bytes)} If you restore an older backup that plays it, Readiness asks for its files.`,
    },
  },
};
