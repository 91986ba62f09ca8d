import { dayText } from './day';

export const runningOrderSheetText = {
  title: 'Running order sheet',
  print: 'Print or save PDF',
  copy: 'Copy as text',
  copied: 'Copied. Paste it into a message or an email.',
  printFailed: 'The sheet could not be printed. Try again, or copy it as text.',
  copyFailed: 'The text could not be copied here. Print the sheet, or save it as a PDF.',
  empty: { title: 'No moments yet', hint: 'Add moments on the Timeline, and they appear here.' },
  heading: 'Running order',
  continued: (moment: string): string => `${moment}, continued`,
  noMusicYet: 'No music chosen yet',
  music: (length: string): string => `${length} of music`,
  shortage: (amount: string): string => `Music for only ${amount}`,
  fadeOut: (seconds: number): string => `Fade Out ${seconds} s`,
  crossfade: (seconds: number): string => `Crossfade ${seconds} s`,
  volume: (db: number): string => `Volume ${db} dB`,
  loops: 'Repeats until faded',
  song: {
    from: (start: string): string => `from ${start}`,
    fadeIn: (seconds: number): string => `fades in over ${seconds} s`,
    repeats: 'repeats',
    neverPlays: 'never plays',
    length: (ms: number): string => {
      const total = Math.round(ms / 1000);
      const [minutes, seconds] = [Math.floor(total / 60), total % 60];
      return [minutes > 0 && dayText.minutes(minutes), (seconds > 0 || minutes === 0) && `${seconds} s`]
        .filter(Boolean)
        .join(' ');
    },
  },
  liveMode: {
    heading: 'Working Live Mode',
    lines: [
      'Tap Go Live, then Start Live Mode. Nothing plays until you press the green Play button.',
      'When a moment is over, press the amber Fade Out once. It counts down to silence, and the next moment waits for Play.',
      'Faded too soon? Press Bring it back. Already silent, or the next one started by mistake? Press “Back to”, then the green button.',
      'For a speech, press Lower music, not Fade Out. If the music will end too soon, press Keep playing.',
      'After a call or a lost speaker, press Resume. If the order changes, tap the list button at the top and choose the moment.',
    ],
  },
};
