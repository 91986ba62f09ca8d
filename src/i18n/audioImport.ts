import { quoted } from './names';

const CONVERT = 'Convert it to MP3, M4A, WAV or AIFF and try again.';
const UNZIP = 'Unzip it, and choose from its songs.';

export const importText = {
  untitled: 'Untitled',
  refused: (fileName: string, cause: string): string => `${quoted(fileName)} ${cause}`,
  refusals: {
    empty: (): string => 'is empty (0 bytes). Download or copy it again.',
    tooLarge: (): string => 'is too large. The limit is 1 GB a file.',
    tooShort: (): string => 'is too short. A track must last at least 1 second.',
    cutOff: (): string => 'is incomplete: its end was cut off. Download or copy it again.',
    protected: (): string =>
      'is copy-protected, so only the app it came from can play it. Use an unprotected copy.',
    webPage: (): string => 'is a web page, not audio. Download the music itself and try again.',
    notAudio: (): string => 'is not audio. Choose an MP3, M4A, WAV or AIFF file.',
    otherFormat: (format: string): string => `is in a format that is not supported (${format}). ${CONVERT}`,
    zip: (): string => `is a zip, not one song. ${UNZIP}`,
    lockedZip: (): string => `needs a password, or is packed in a way that the app can’t read. ${UNZIP}`,
    noSongs: (): string => 'holds no MP3, M4A, WAV or AIFF files.',
    tooManySongs: (limit: string): string => `holds too many songs. The limit is ${limit} a zip.`,
    damaged: (): string => 'is damaged, or its audio can’t be decoded on this device. Try another copy.',
    unreadable: (): string => 'could not be read. Check that it is on this device and try again.',
    storageFull: (): string =>
      'could not be saved because the storage is full. Free some space and try again.',
    storageFailed: (): string =>
      'could not be saved, because the storage on this device refused it. The file itself is not at fault. Try again, and in a browser use an ordinary window, not a private one.',
    notLoaded: (): string =>
      'was not added, because the importer could not be loaded. Go online and try again.',
    stopped: (): string => 'was not added, because the import was stopped.',
  },
};
