import { counted } from './common';

export const readinessText = {
  title: 'Readiness',
  checking: 'Checking every track',
  ready: { title: 'No issues', hint: 'Every moment has music, and every track plays offline.' },
  noMoments: { title: 'No moments yet', hint: 'Add the moments of your day, then their music.' },
  openTimeline: 'Open Timeline',
  noWedding: { title: 'No wedding to check', hint: 'Create or choose a wedding first.' },
  openWeddings: 'Open Weddings',
  toFix: (count: number): string => `${counted(count, 'problem')} to fix`,
  inMoment: (moment: string): string => `In ${moment}`,
  downloadAll: 'Download all',
  addTracks: 'Add tracks',
  addTracksTo: (moment: string): string => `Add tracks to ${moment}`,
  grantAccess: 'Grant access',
  grantAccessFor: (title: string): string => `Grant access for ${title}`,
  findFile: 'Find file',
  findFileFor: (title: string): string => `Find file for ${title}`,
  importing: (title: string): string => `Adding the file for ${title}`,
  found: (title: string): string => `“${title}” is back, with its trims.`,
  foundShorter: (title: string, length: string): string =>
    `This file is only ${length} long, so the end trim of “${title}” has moved to its end.`,
  tooShortForTrims: (fileName: string, start: string): string =>
    `“${fileName}” is too short for this track, which is trimmed to start at ${start}. Choose the right file.`,
};
