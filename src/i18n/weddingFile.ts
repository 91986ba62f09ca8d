import { formatBytes } from './bytes';
import { counted } from './common';
import { quoted } from './names';

const NOT_OPENED = 'Nothing was opened.';

export const weddingFileText = {
  fileEnding: ' - wedding.zip',
  send: {
    title: 'Send with music',
    waiting: 'Waiting for your songs to come in',
    withoutRefused: 'The wedding file holds only the songs that did.',
    checking: 'Gathering the music',
    contents: (songs: number, bytes: number): string =>
      `The running order and ${counted(songs, 'song')}${songs > 0 ? `, ${formatBytes(bytes)}` : ''}`,
    leftBehind: (count: number): string => `${counted(count, 'track')} cannot travel`,
    leftBehindHint: 'They keep their places, and Readiness asks for them on the other device.',
    why: {
      streaming: 'It belongs to the streaming library',
      original: 'It is not downloaded on this device',
      file: 'Its file is missing on this device',
    },
    sendAnyway: 'Send without them',
    packing: 'Making the wedding file',
    ready: 'The wedding file is ready',
    howToOpen: 'Pass it to the other device, and choose “Open a wedding file” there.',
    again: 'Send it again',
    done: 'Done',
    retry: 'Try again',
    full: 'There is no room to make the wedding file. Free some space in Settings, under Storage, and try again.',
    failed: 'The wedding file could not be made. Try again.',
  },
  open: {
    short: 'Open',
    title: 'Open a wedding file',
    headline: 'A wedding, with its music',
    hint: 'Choose the zip file that “Send with music” made. It opens ready to play, with no network.',
    choose: 'Choose a file',
    reading: 'Reading the file',
    unpacking: 'Bringing in the music',
    earlierCopy: (name: string): string => `Replace ${quoted(name)}?`,
    earlierCopyHint:
      'The copy on this device has changes that the file lacks. Replace it with the file, or keep the changes of both. A backup is made first.',
    replace: 'Replace wedding',
    keepBoth: 'Keep the changes of both',
    opened: (name: string): string => `${quoted(name)} is on this device, with its music.`,
    openedWithout: (name: string): string => `${quoted(name)} is open, but some of its music is not here.`,
    damaged: ([first = '', ...others]: string[]): string =>
      `${quoted(first)}${others.length > 0 ? ` and ${others.length} more` : ''} could not be read from the file. Ask for it to be sent again.`,
    openReadiness: 'Open Readiness',
  },
  refusals: {
    notZip:
      'This is not a wedding file. Choose the zip file that “Send with music” made. A backup opens from Backups in Settings.',
    noWedding:
      'This zip file holds no wedding: its wedding.json is missing. Choose the file that “Send with music” made.',
    cutOff: `This file is incomplete: its end was cut off. ${NOT_OPENED} Download or copy it again.`,
    leadsOutside: `This file holds paths that lead outside itself, which no wedding file does. ${NOT_OPENED}`,
    locked: `This file needs a password, or is compressed in an unusual way. ${NOT_OPENED} Use the file as it was first sent.`,
    damaged: `The wedding in this file is damaged. ${NOT_OPENED} Ask for it to be sent again.`,
    newer: 'This file was made by a newer version of the app, so update this one.',
    overLimit: (rule: string): string => `This wedding is too large. ${rule} ${NOT_OPENED}`,
    planTooLarge: (bytes: number): string =>
      `This wedding is too large. The limit for a running order is ${formatBytes(bytes)}. ${NOT_OPENED}`,
    songTooLarge: (name: string, bytes: number): string =>
      `${quoted(name)} is too large. The limit is ${formatBytes(bytes)} a song. ${NOT_OPENED}`,
    full: `The storage is full. ${NOT_OPENED} Free some space and try again.`,
    noBackup:
      'Nothing was replaced, because a backup could not be made first. Free some space and try again.',
    unreadable: `The file could not be read. ${NOT_OPENED} Check that it is on this device and try again.`,
  },
};
