import { counted } from './common';

export const timelineText = {
  title: 'Timeline',
  noWedding: { title: 'No wedding is open', hint: 'Choose or create a wedding to plan its music.' },
  openWeddings: 'Open Weddings',
  editDetails: 'Change name or date',
  totals: { moments: 'Moments', tracks: 'Tracks', music: 'Total music' },
  /** In words, because "20:45" beside a date reads as a time of day. */
  musicLength: (ms: number): string => {
    if (ms > 0 && ms < 60_000) return `${Math.floor(ms / 1000)} s`;
    const minutes = Math.round(ms / 60_000);
    return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  },
  readiness: (problems: number): string =>
    problems === 0 ? 'All ready' : `${problems.toLocaleString('en')} to fix`,
  openReadiness: (state: string): string => `Open Readiness: ${state}`,
  goLive: 'Go Live',
  runningOrder: 'Running order',
  addMoment: 'Add moment',
  newMoment: 'New moment',
  namePlaceholder: 'e.g. Entrance',
  empty: {
    title: 'No moments yet',
    hint: 'A moment is one part of the day with its own music, such as the entrance or the first dance.',
  },
  useTypical: 'Use a typical running order',
  prelude: 'Prelude',
  afterPrelude: ['Processional', 'Entrance', 'Signing', 'Recessional', 'Drinks reception', 'First dance'],
  card: {
    tracks: (count: number): string => counted(count, 'track'),
    fade: (seconds: number): string => `Fade ${seconds} s`,
    crossfade: (seconds: number): string => (seconds === 0 ? 'No crossfade' : `Crossfade ${seconds} s`),
    loops: 'Loops',
    ready: 'Ready',
    noMusic: 'No music',
    notReady: (count: number): string => `${count} not ready`,
  },
};
