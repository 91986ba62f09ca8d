import { counted } from './common';
import { isolated } from './names';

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
  rehearse: 'Rehearse',
  share: {
    title: 'Share',
    send: { label: 'Send with music', detail: 'One file that opens ready to play on another phone' },
    sheet: {
      label: 'Running order sheet',
      detail: 'A page to print for the venue, or for whoever holds the phone',
    },
  },
  options: { rename: 'Rename', renameTitle: 'Rename moment', duplicate: 'Duplicate', copySuffix: ' (copy)' },
  choose: { title: 'Choose a moment', hint: 'Its music and its fades open here.' },
  runningOrder: 'Running order',
  dragHint: 'Hold a number to drag',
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
    songs: (titles: string[], others: number): string =>
      titles.map(isolated).join(', ') + (others > 0 ? ` and ${others.toLocaleString('en')} more` : ''),
    volume: (db: number): string => `${db} dB`,
    neverPlay: (count: number): string =>
      `${count.toLocaleString('en')} never ${count === 1 ? 'plays' : 'play'}`,
    loops: 'Loops',
    ready: 'Ready',
    noMusic: 'No music',
    notReady: (count: number): string => `${count} not ready`,
  },
};
