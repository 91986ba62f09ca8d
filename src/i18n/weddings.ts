import { counted } from './common';
import { quoted } from './names';

export const weddingsText = {
  title: 'Weddings',
  add: 'Add wedding',
  create: 'Create wedding',
  empty: {
    title: 'No weddings yet',
    hint: 'Give your wedding a name, then plan its music moment by moment.',
  },
  fromSync: 'Sync from another device',
  fromBackup: 'Restore a backup',
  search: 'Search weddings',
  searchPlaceholder: 'Name, month or year',
  noMatch: { title: 'No wedding matches', hint: 'Try part of a name, or a month.' },
  proSummary: { label: 'Pro Summary', detail: 'Client weddings that need attention' },
  moments: (count: number): string => counted(count, 'moment'),
  active: 'Active',
  demo: 'Demo',
  readOnly: 'Read-only',
  overCap:
    'Without a Professional Licence one wedding can be edited at a time. All of them still play in Live Mode.',
  rename: 'Rename',
  renameDetail: 'Change the name or the date',
  duplicate: 'Duplicate',
  duplicateDetail: 'Start a new wedding from this one',
  duplicateWithoutMusic: {
    label: 'Duplicate without music',
    detail: 'The same moments and times, for another couple’s songs',
  },
  sync: {
    label: 'Sync this wedding',
    on: 'While Sync is on, changes reach your other devices.',
    off: 'Changes stay on this device.',
  },
  delete: 'Delete',
  confirmDelete: {
    title: (name: string): string => `Delete ${quoted(name)}?`,
    message: 'A backup is made first. You can restore it from Backups in Settings.',
    action: 'Delete wedding',
  },
  form: {
    titles: { create: 'Create Wedding', rename: 'Rename Wedding', duplicate: 'Duplicate Wedding' },
    name: 'Wedding name',
    namePlaceholder: 'e.g. Our wedding',
    copySuffix: ' (copy)',
    copyHint: {
      whole: (name: string): string => `The copy gets every moment, track and timing of ${quoted(name)}.`,
      withoutMusic: (name: string): string =>
        `The copy gets the moments, times, notes and settings of ${quoted(name)}, and none of its songs.`,
    },
    date: 'Wedding date',
    dateHint: 'Optional. It sets your countdown and reminders.',
    // A browser does not tell 31 February from a date that is half typed.
    noSuchDay: 'That month has no such day, or the date is unfinished. Correct it, or leave it empty.',
    shortYear: 'Enter a four-digit year.',
    discard: {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard',
    },
  },
};
