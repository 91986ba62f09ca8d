import { counted } from './common';
import { quoted } from './names';

export const backupsText = {
  title: 'Backups',
  about: (kept: number): string =>
    `Backups are automatic, and the latest ${kept} are kept. They hold no music: for that, use Share on the Timeline.`,
  loading: 'Loading backups',
  none: 'No backups yet',
  noneHint: 'The first is made a minute after you change a wedding.',
  listFailed: 'The backups could not be listed.',
  tryAgain: 'Try again',
  unnamedWedding: 'A wedding',
  deleted: 'Deleted',
  backupsOf: (name: string, isDeleted: boolean): string =>
    `Backups of ${name}${isDeleted ? ', deleted' : ''}`,
  timePattern: 'EEE d MMM yyyy, HH:mm',
  triggers: {
    daily: 'Daily backup',
    change: 'After changes',
    manual: 'Made by you',
    preDeleteMoment: 'Before a moment was deleted',
    preDeleteWedding: 'Before the wedding was deleted',
    preReplace: 'Before a wedding file replaced it',
    syncConflict: "Before another device's edit replaced one of yours",
  },
  contents: (moments: number, tracks: number): string =>
    `${counted(moments, 'moment')}, ${counted(tracks, 'track')}`,
  restore: 'Restore as copy',
  restoreFile: 'Restore from a file',
  save: 'Save to Files',
  backUpNow: 'Back up now',
  backedUp: (name: string): string => `${quoted(name)} is backed up.`,
  notCurrent: 'A backup of your latest changes could not be made. Free some space and try again.',
  fileEnding: (time: string): string => ` backup ${time}.json`,
  carryOn: {
    title: (name: string): string => `Carry on with ${quoted(name)}?`,
    message: 'It becomes the wedding that you edit and play. Either way, both stay in Weddings.',
    action: 'Carry on with the copy',
  },
  overLimit: (rule: string): string => `This backup can't be restored. ${rule}`,
  restoredSuffix: ' (restored)',
  restored: 'The copy has been added to your weddings.',
  unreadable: {
    damaged: "This backup can't be read.",
    newer: "This backup can't be read. It was made by a newer version of the app, so update this one.",
  },
  tooLarge: (megabytes: number): string =>
    `This backup can't be read. A backup file is at most ${megabytes} MB.`,
  saveFailed: 'The backup could not be saved to Files. Free some space and try again.',
  nothingDeleted:
    'Nothing was deleted, because a backup could not be made first. Free some space in Settings, under Storage, and try again.',
  storage: {
    loadFailed: 'Your weddings could not be opened',
    loadFailedHint: "This device's storage did not answer. Nothing has been changed.",
    writeFailed: 'Your last change is not saved yet',
    writeFailedHint: 'Keep the app open and free some space. Saving is tried again every few seconds.',
    backupFailed: 'A backup could not be made',
    backupFailedHint: 'Free some space. It is tried again in a minute.',
    wedding: (name: string | null): string => `${name ? quoted(name) : 'A wedding'} can't be read`,
    otherData: "Some saved settings can't be read",
    kept: {
      damaged: 'The damaged data has been kept.',
      newer:
        'A newer version of the app saved this, and it has been left as it is. Update the app to open it.',
    },
    latestBackup: (time: string): string => `The latest backup is from ${time}.`,
    noBackup: 'There is no backup of it that can be read.',
    notSaving: 'For now, changes to these settings are not saved.',
    notSavingWedding: 'Changes to the copy that is open are not being saved.',
    restoreLatest: 'Restore latest backup',
    setAside: 'Set it aside',
    setAsideFailed: 'The damaged data could not be set aside. Free some space and try again.',
    later: 'Not now',
  },
};
