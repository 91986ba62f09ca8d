import { aMoment, aTrack } from '../../../__tests__/support/fixtures';
import { firstPassOf } from '../../../playback/plan';
import { describeEnding, describeOpening } from '../utils/describePass';
import { namesFromFile } from '../utils/namesFromFile';
import { nudged } from '../utils/trimMoves';
import { parseSeconds, parseTrimEnd } from '../utils/trimText';

test.each(['0:45', '45', '00:45', ' 0:45 '])('a trim of "%s" is 45 seconds', (typed) => {
  expect(parseTrimEnd(typed, 180_000)).toBe(45_000);
});

test.each([
  [179_967, '3:00'],
  [179_967, '2:59.9'],
  [180_046, '3:00'],
])('the length of a %i ms track as it is shown, %s, means its very end', (durationMs, typed) => {
  expect(parseTrimEnd(typed, durationMs)).toBe(durationMs);
});

test.each([
  [' 30 s', 30_000],
  ['30 Seconds', 30_000],
  ['22,5', 22_500],
  ['1:10', 70_000],
  ['-5', null],
  ['soon', null],
])('a walk of "%s" is %s ms', (typed, ms) => {
  expect(parseSeconds(typed)).toBe(ms);
});

test('a nudge of a trim that lies beyond the other moves it one step, and never further away', () => {
  const crossed = { trimStartMs: 45_000, trimEndMs: 30_000, durationMs: 180_000 };
  expect([nudged(crossed, 'trimStartMs', -1), nudged(crossed, 'trimStartMs', 1)]).toEqual([44_900, 45_000]);
});

test.each([
  [{}, {}, 'Starts at once', 'Plays to its end'],
  [{ fadeInSec: 2, trimEndMs: 60_000, fadeAtEnd: true }, {}, 'Fades in over 2 s', 'Fades out over 5 s'],
  [{ fadeInSec: 2, trimEndMs: 60_000 }, { crossfadeSec: 4 }, 'Blends in over 4 s', 'Blends out over 4 s'],
  [{ trimEndMs: 60_000, fadeAtEnd: true, loop: true }, {}, 'Starts at once', 'Starts over'],
])('a middle track with %j, in a moment with %j: %s, %s', (fields, settings, start, ending) => {
  const moment = aMoment({ ...settings, tracks: [aTrack(), aTrack(fields), aTrack()] });
  const pass = firstPassOf(moment, 1);
  expect([describeOpening(pass), describeEnding(moment, pass)]).toEqual([start, ending]);
});

test.each([
  ['Свадебный марш.mp3', { title: 'Свадебный марш' }],
  ['03 - Etta James - At Last.MP3', { title: 'At Last', artist: 'Etta James' }],
  ['99 Luftballons.wav', { title: '99 Luftballons' }],
  ['Jay-Z.aiff', { title: 'Jay-Z' }],
])('the file name %s gives %j', (fileName, names) => {
  expect(namesFromFile(fileName)).toEqual(names);
});
