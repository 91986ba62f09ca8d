import { counted } from './common';
import { quoted } from './names';

export const SIGN_IN = 'This wifi seems to want you to sign in. Do that in a browser, or use mobile data.';

export const sourcesText = {
  add: 'Add',
  addTrack: (title: string): string => `Add ${title}`,
  inMoment: (count: number): string => (count === 1 ? 'In this moment' : `In this moment ${count} times`),
  preview: (title: string): string => `Preview ${title}`,
  stopPreview: (title: string): string => `Stop preview of ${title}`,
  stop: 'Stop',
  stopAnyPreview: 'Stop preview',
  previewing: (title: string): string => `Playing ${quoted(title)}`,
  preparingPreview: (title: string): string => `Getting ${quoted(title)} ready…`,
  previewFailed: (title: string): string =>
    `${quoted(title)} needs a connection until it is downloaded. Check it and try again.`,
  notDownloaded: 'Not downloaded',
  download: 'Download',
  downloadTrack: (title: string): string => `Download ${title}`,
  downloading: (title: string): string => `Downloading ${title}`,
  preparing: 'Preparing the download…',
  queued: 'Waiting for other downloads to finish',
  cancelDownload: (title: string): string => `Cancel download of ${title}`,
  downloadFailed: (title: string): string =>
    `${quoted(title)} could not be downloaded. Check the connection and try again.`,
  storageFull: (title: string): string =>
    `There is no room for ${quoted(title)}. Free some space and try again.`,
  withdrawn: (title: string): string =>
    `${quoted(title)} is no longer in the library. Replace it with another track.`,
  stalled: (title: string): string =>
    `${quoted(title)} stopped arriving, because the connection went quiet. Check it and try again.`,
  signInPage: (title: string): string => `A web page came in place of ${quoted(title)}. ${SIGN_IN}`,
  serverFault: (title: string): string =>
    `The library could not send ${quoted(title)} just now. Try again in a minute.`,
  accessFailed: 'Access to the library could not be changed. Try again.',
  tryAgain: 'Try again',
  noMatch: { title: 'No tracks match', hint: 'Try fewer or different words.' },
  originals: {
    search: 'Search Originals',
    placeholder: 'Title, mood, moment or instrument',
    occasion: 'Occasion',
    allOccasions: 'All',
    showAll: 'Look in all occasions',
    count: (count: number): string => `${counted(count, 'track')}, free to download and play offline`,
    loading: 'Loading the library',
    unreachable: "Can't reach library",
    intercepted: SIGN_IN,
    showingCached: 'This is the list from your last visit. Downloaded tracks still play.',
    nothingCached: 'Check the connection and try again. Your own files still work.',
    empty: { title: 'No tracks yet', hint: 'New tracks appear here as soon as they are published.' },
  },
  streaming: {
    search: 'Search library',
    placeholder: 'Title or artist',
    about: {
      sample: {
        title: 'Sample library',
        message:
          'Apple Music and Spotify are not connected, because they do not let an app fade their tracks.',
      },
      device: {
        title: 'Music on this device',
        message:
          'Downloads inside Spotify or YouTube Music are locked to those apps, so they are not listed.',
      },
    },
    access: 'Library access',
    allow: 'Allow access',
    undetermined: { title: 'Use your music library', hint: 'The app asks for audio only, never for photos.' },
    denied: {
      title: 'Library access is off',
      hint: 'Its tracks cannot be added or played until you allow it.',
    },
    loading: 'Reading your library',
    failed: 'Your library could not be read.',
    empty: { title: 'No music in your library', hint: 'Use the Files or Originals tab instead.' },
  },
};
