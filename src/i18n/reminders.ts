import { isolated } from './names';

const count = (amount: number, one: string, many: string): string =>
  amount === 1 ? one : `${amount} ${many}`;

export const remindersText = {
  title: 'Reminders',
  checkNow: 'Check now',
  checked: 'Reminders are up to date.',
  scheduled: 'Scheduled',
  none: 'Nothing is scheduled',
  whyNone: {
    notAllowed: 'Reminders are scheduled only while notifications are allowed.',
    tooNear: 'The wedding is so near that the time for its last reminder has passed.',
    undated: 'Give a wedding a date, and its countdown arrives 30, 7 and 1 days before.',
    past: 'A wedding that has passed gets no reminders.',
    noWedding: 'Create a wedding of your own, and its countdown arrives 30, 7 and 1 days before.',
  },
  kinds: {
    countdown: 'Countdown',
    offline: 'Offline check',
    emptyMoment: 'Music check',
    authLost: 'Library check',
    dayBefore: 'Day-before summary',
    proSummary: 'Pro Summary',
  },
  listOnly: 'A browser cannot deliver reminders. This is what the app schedules on a phone or tablet.',
  notAllowed: 'Notifications are off for this app, so no reminder can reach you.',
  allow: 'Allow notifications',
  openSettings: 'Open device settings',
  failed: 'Reminders could not be scheduled. Press “Check now” to try again.',
  upgrade: 'Full Access adds reminders for music that is not ready, and a summary the day before.',
  seePlans: 'See plans',
  issues: {
    offline: (tracks: number): string => `${count(tracks, '1 track is', 'tracks are')} not ready offline.`,
    emptyMoment: (moments: number): string => `${count(moments, '1 moment has', 'moments have')} no music.`,
    authLost: (tracks: number): string =>
      `${count(tracks, '1 track needs', 'tracks need')} access to your streaming library again.`,
  },
  noMoments: 'There are no moments yet.',
  allReady: 'Every moment has music, ready to play offline.',
  tomorrow: (name: string): string => `${isolated(name)} is tomorrow`,
  weeklySummary: 'Your weekly summary',
  needAttention: (weddings: number): string =>
    weddings === 0
      ? 'No wedding needs attention'
      : `${count(weddings, '1 wedding needs', 'weddings need')} attention`,
  startingWith: (name: string): string => `. The nearest is ${isolated(name)}`,
};
