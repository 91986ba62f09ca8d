import { formatClock, parseClock } from '../../text/clockTime';
import { daysUntil } from '../countdown';
import { gainKind, normalisationGainDb, peakDbfsOf } from '../../audio/gain';
import { shorten } from '../../text/text';
import { findTrimProblem } from '../trims';

test.each([
  [-9, 6, 'normalised'],
  [0, -3, 'normalised'],
  [-3, 0, 'normalised'],
  [-30, 12, 'limit'],
  [25, -20, 'limit'],
  [peakDbfsOf(0), 0, 'silent'],
  [null, 0, 'unmeasured'],
])('a peak of %s dBFS gets %s dB (%s)', (peakDbfs, gainDb, kind) => {
  expect(normalisationGainDb(peakDbfs)).toBe(gainDb);
  expect(gainKind({ peakDbfs, gainDb })).toBe(kind);
});

test.each([
  ['0:45', 45_000],
  ['45', 45_000],
  ['00:45', 45_000],
  [':45', 45_000],
  [' 1 : 05 ', 65_000],
  ['１：０５', 65_000],
  ['90', 90_000],
  ['75:00', 4_500_000],
  ['1:02:03', 3_723_000],
  ['0:45.5', 45_500],
  ['0:45,25', 45_250],
  ['0.45', null],
  ['1:5', null],
  ['1:75', null],
  ['-3', null],
  ['', null],
])('the typed time %j is %s ms', (text, ms) => expect(parseClock(text)).toBe(ms));

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [184_000, '3:04'],
  [3_723_000, '1:02:03'],
])('%i ms reads %s', (ms, text) => expect(formatClock(ms)).toBe(text));

test.each([
  [45_000, 30_000, 'trimOrder'],
  [30_000, 30_000, 'trimOrder'],
  [0, 180_001, 'trimOutside'],
  [30_000, 30_999, 'trimTooShort'],
  [30_000, 31_000, null],
])('trims at %i and %i ms of 3:00: %s', (trimStartMs, trimEndMs, problem) =>
  expect(findTrimProblem({ trimStartMs, trimEndMs, durationMs: 180_000 })).toBe(problem),
);

test('the countdown counts calendar days, whatever the hour', () => {
  const counts = [new Date(2027, 2, 20, 0, 1), new Date(2027, 2, 20, 23, 59)].map((now) =>
    daysUntil('2027-03-30', now),
  );
  expect(counts).toEqual([10, 10]);
  expect(daysUntil(null, new Date())).toBeNull();
});

test('shortened text never ends in half an emoji', () => expect(shorten('We💍', 3)).toBe('We'));
