import { counted } from './common';
import { isolated, quoted } from './names';

export const timelineText = {
  title: 'Timeline',
  noWedding: { title: 'No wedding is open', hint: 'Choose or create a wedding to plan its music.' },
  openWeddings: 'Open Weddings',
  editDetails: 'Change name or date',
  allReady: 'All ready',
  toFix: (problems: number): string => `${problems.toLocaleString('en')} to fix`,
  runShort: (moments: number): string => `${moments} ${moments === 1 ? 'runs' : 'run'} short`,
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
  options: {
    addAfter: 'Add after this',
    rename: 'Rename',
    renameTitle: 'Rename moment',
    duplicate: 'Duplicate',
    copySuffix: ' (copy)',
  },
  chart: {
    title: 'The day to scale',
    picture: (bars: [name: string, length: string][]): string =>
      `The day to scale. ${bars.map(([name, length]) => `${isolated(name)}: ${length}`).join('. ')}`,
    noLength: 'No length',
    legend: { music: 'Music', repeats: 'Repeated', silence: 'Needs music', spoken: 'None needed' },
    noTimes: 'Choose a moment to open its music, or to give it a time.',
  },
  runningOrder: 'Running order',
  dragHint: {
    numbered: 'Hold a number to drag its moment',
    timed: 'Hold a time or a dot to drag its moment',
  },
  addMoment: 'Add moment',
  newMoment: 'New moment',
  newMomentAfter: (name: string): string => `New moment after ${quoted(name)}`,
  namePlaceholder: 'e.g. Entrance',
  empty: {
    title: 'No moments yet',
    hint: 'A moment is one part of the day with its own music, such as the entrance or the first dance.',
  },
  typical: {
    use: 'Use a typical running order',
    title: 'What are you planning?',
    ceremony: { label: 'Ceremony', detail: 'From the guests arriving to the walk back up the aisle' },
    wholeDay: { label: 'Ceremony and reception', detail: 'With drinks, dinner, the speeches and the party' },
    moments: {
      prelude: 'Prelude',
      processional: 'Processional',
      entrance: 'Entrance',
      vows: 'Vows',
      signing: 'Signing',
      recessional: 'Recessional',
      drinks: 'Drinks reception',
      dinner: 'Dinner',
      speeches: 'Speeches',
      firstDance: 'First dance',
      party: 'Party',
      lastSong: 'Last song',
    },
  },
  card: {
    tracks: (count: number): string => counted(count, 'track'),
    fade: (seconds: number): string => `Fade ${seconds} s`,
    crossfade: (seconds: number): string => `Crossfade ${seconds} s`,
    songs: (titles: string[], others: number): string =>
      titles.map(isolated).join(', ') + (others > 0 ? ` and ${others.toLocaleString('en')} more` : ''),
    volume: (db: number): string => `${db} dB`,
    neverPlay: (count: number): string =>
      `${count.toLocaleString('en')} never ${count === 1 ? 'plays' : 'play'}`,
    spokenFor: (length: string): string => `${length}, no music`,
    lasts: (length: string): string => `Lasts about ${length}`,
    ready: 'Ready',
    noMusic: 'No music',
    notReady: (count: number): string => `${count} not ready`,
  },
};
