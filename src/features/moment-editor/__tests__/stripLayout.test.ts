import * as fc from 'fast-check';
import { aMoment, aTrack } from '../../../__tests__/support/fixtures';
import { passesToDraw, passOutline, stripPosition } from '../utils/stripLayout';

test('a longer crossfade is drawn as a proportionally wider overlap', () => {
  const overlap = (crossfadeSec) => {
    const [first, second] = passesToDraw(aMoment({ crossfadeSec, tracks: [aTrack(), aTrack()] })).map(
      passOutline,
    );
    return first.at(-1).x - (1 + second[0].x);
  };
  expect(overlap(0)).toBe(0);
  expect(overlap(1)).toBeGreaterThan(0);
  expect(overlap(10)).toBeCloseTo(overlap(1) * 10);
});

test('no outline doubles back or leaves the chart, however short its track', () => {
  const track = fc
    .record({ trimEndMs: fc.integer({ min: 1000, max: 40_000 }), fadeInSec: fc.integer({ min: 0, max: 10 }) })
    .map(aTrack);
  const moment = fc.record({
    tracks: fc.array(track, { minLength: 1, maxLength: 4 }),
    crossfadeSec: fc.integer({ min: 0, max: 10 }),
    fadeOutSec: fc.integer({ min: 2, max: 15 }),
    loopMode: fc.constantFrom('off', 'track', 'moment'),
  });
  const isDrawable = (outline) =>
    outline.every(
      ({ x, level }, index) => level >= 0 && level <= 1 && (index === 0 || x >= outline[index - 1].x - 1e-9),
    );
  fc.assert(
    fc.property(moment, (drawn) => passesToDraw(drawn).map(passOutline).every(isDrawable)),
    { seed: 1, numRuns: 500 },
  );
});

test('the playhead crosses a join exactly where its overlap is drawn', () => {
  const passes = passesToDraw(aMoment({ crossfadeSec: 8, tracks: [aTrack(), aTrack()] }));
  const [first, second] = passes.map(passOutline);
  expect(stripPosition(passes, 0)).toBe(0);
  expect(stripPosition(passes, 172_000)).toBeCloseTo(1 + second[0].x);
  expect(stripPosition(passes, 180_000)).toBeCloseTo(first.at(-1).x);
  expect(stripPosition(passes, 352_000)).toBeNull();
});
