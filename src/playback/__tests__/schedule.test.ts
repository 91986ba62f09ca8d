import { aMoment, aTrack } from '../../__tests__/support/fixtures';
import { momentProblems } from '../../domain/wedding/readiness';
import type { Moment } from '../../domain/wedding/schemas';
import { startTimes, timingOf } from '../schedule';

const music = (minutes: number) => [aTrack({ durationMs: Math.round(minutes * 60_000) })];
const pad = (value: number) => String(value).padStart(2, '0');

/** "~" marks an estimate and "!" a time out of order. Hours run on past 24. */
const shown = (...moments: Partial<Moment>[]) =>
  startTimes(moments.map(aMoment)).map(
    (start) =>
      start &&
      `${start.isEstimate ? '~' : ''}${pad(Math.floor(start.minutes / 60))}:${pad(start.minutes % 60)}${start.isOutOfOrder ? '!' : ''}`,
  );

test('a start follows from the start and the length of the moment before', () => {
  expect(
    shown(
      { tracks: music(3) },
      { startsAt: '13:30', lastsMin: 30, tracks: music(5) },
      { tracks: music(2.4) },
      { tracks: music(2.4) },
      { tracks: music(4), loopMode: 'moment' },
      { lastsMin: 10 },
      { startsAt: '15:00', noMusic: true },
      {},
    ),
  ).toEqual([null, '13:30', '~14:00', '~14:02', '~14:05', null, '15:00', null]);
});

test.each([
  ['18:00 00:30 05:59', '18:00 24:30 29:59'],
  ['17:59 00:30', '17:59 00:30!'],
  ['23:00 06:00', '23:00 06:00!'],
  ['23:00 01:00 00:30 23:30', '23:00 25:00 24:30! 23:30!'],
  ['05:00 05:30 05:30', '05:00 05:30 05:30'],
  ['13:30 02:00 15:00', '13:30 02:00! 15:00'],
])('the times %s are read as %s', (typed, read) => {
  expect(shown(...typed.split(' ').map((startsAt) => ({ startsAt }))).join(' ')).toBe(read);
});

test('an estimate can lead past midnight, but puts no time out of order', () => {
  const dinner = { startsAt: '17:00', lastsMin: 120 };
  expect(shown(dinner, {}, { startsAt: '00:30' })).toEqual(['17:00', '~19:00', '24:30']);
  expect(shown(dinner, {}, { startsAt: '18:45' })).toEqual(['17:00', '~19:00', '18:45']);
});

test.each([
  [20, 120, true],
  [95.9, 120, true],
  [96, 120, false],
  [3, 5, false],
  [2.9, 5, true],
])('%d minutes of music for %d is a shortage: %s', (minutes, lastsMin, isShort) => {
  expect(timingOf(aMoment({ tracks: music(minutes), lastsMin })).shortage !== null).toBe(isShort);
});

test('music that repeats is never short, and says how often it is heard', () => {
  const looped = aMoment({ tracks: music(20), lastsMin: 120, loopMode: 'moment' });
  const loopedTrack = aMoment({ tracks: [aTrack({ loop: true })], lastsMin: 9 });
  expect(timingOf(looped)).toMatchObject({ shortage: null, playCount: 6 });
  expect(timingOf(loopedTrack)).toMatchObject({ shortage: null, playCount: 3 });
});

test('No music here counts only while the moment has no tracks', () => {
  const kinds = (fields: Partial<Moment>) => momentProblems(aMoment(fields)).map(({ kind }) => kind);
  expect(kinds({})).toEqual(['emptyMoment']);
  expect(kinds({ noMusic: true })).toEqual([]);
  expect(kinds({ noMusic: true, tracks: [aTrack({ offlineState: 'missing' })] })).toEqual(['missing']);
  expect(timingOf(aMoment({ noMusic: true, lastsMin: 30 })).shortage).toBeNull();
});
