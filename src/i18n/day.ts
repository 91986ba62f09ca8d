import { quoted } from './names';

const minutes = (count: number): string =>
  [count >= 60 && `${Math.floor(count / 60)} h`, (count < 60 || count % 60 > 0) && `${count % 60} min`]
    .filter(Boolean)
    .join(' ');

interface Shortage {
  musicMin: number;
  lastsMin: number;
}

const amount = ({ musicMin, lastsMin }: Shortage): string => `${musicMin || '<1'} of ${lastsMin} min`;

/** Words for the day's times and lengths, which several features show. */
export const dayText = {
  about: 'about',
  afterMidnight: 'After midnight',
  outOfOrder: 'Time out of order',
  noMusic: 'No music here',
  noMusicUse: 'For a reading, the vows or the speeches.',
  minutes,
  /** In words, because "12:15" reads as a time of day. */
  length: (ms: number): string =>
    ms > 0 && ms < 59_500 ? `${Math.round(ms / 1000)} s` : minutes(Math.round(ms / 60_000)),
  loops: (playCount: number | null): string => {
    if (playCount === null || playCount < 2) return 'Loops';
    return `Loops about ${playCount === 2 ? 'twice' : `${playCount.toLocaleString('en')} times`}`;
  },
  shortage: {
    amount,
    title: (moment: string, shortage: Shortage): string =>
      `${quoted(moment)} has music for ${amount(shortage)}`,
    message: ({ musicMin, lastsMin }: Shortage): string =>
      `The last ${minutes(lastsMin - musicMin)} would be silent.`,
    repeat: 'Repeat the music',
    addTracks: 'Add tracks',
    repeated: (moment: string): string => `${quoted(moment)} now repeats until it is faded out.`,
  },
};
