import { moment, tone } from '../../__tests__/support/liveRig';
import { aroundJoin, withFadeOut } from '../excerpts';
import { fadeLevel, passAfter, passLevel, planMoment } from '../plan';

const plan = (tracks, fields = {}) => planMoment(moment('Entrance', tracks, fields));
const joins = (tracks, fields) => plan(tracks, fields).passes.map((pass) => pass.joinOutMs);

describe('a moment’s plan', () => {
  test('starts with the crossfade off, so tracks meet end to end', () => {
    expect(plan([tone('A', 60), tone('B', 30)]).passes.map((pass) => pass.startMs)).toEqual([0, 60_000]);
  });

  test('counts trims and overlaps in its duration', () => {
    const tracks = [
      tone('A', 60, { trimStartMs: 10_000 }),
      tone('B', 30),
      tone('C', 30, { trimEndMs: 20_000 }),
    ];
    expect(plan(tracks, { crossfadeSec: 4 })).toMatchObject({ durationMs: 92_000, loops: false });
    expect(plan([])).toMatchObject({ durationMs: 0, passes: [] });
  });

  test('ramps a crossfade linearly, the two sides adding up to full level', () => {
    const [first, second] = plan([tone('A', 60), tone('B', 60)], { crossfadeSec: 4 }).passes;
    expect(second.startMs).toBe(56_000);
    expect([0, 1000, 2000, 4000].map((ms) => passLevel(second, ms))).toEqual([0, 0.25, 0.5, 1]);
    expect([0, 1000, 2000, 4000].map((ms) => passLevel(first, 56_000 + ms))).toEqual([1, 0.75, 0.5, 0]);
  });

  test('shortens a crossfade for one join only, and gives each end of a middle track half at most', () => {
    const tracks = [tone('A', 60), tone('B', 6), tone('C', 60), tone('D', 60), tone('E', 7)];
    expect(joins(tracks, { crossfadeSec: 10 })).toEqual([3000, 3000, 10_000, 7000, null]);
  });

  test('treats the wrap to the first track and a track’s own repeat as joins', () => {
    expect(joins([tone('A', 6), tone('B', 60)], { crossfadeSec: 4, loopMode: 'moment' })).toEqual([
      3000, 3000,
    ]);
    expect(joins([tone('A', 60)], { crossfadeSec: 4, loopMode: 'track' })).toEqual([4000]);
    expect(joins([tone('A', 60)], { loopMode: 'moment' })).toEqual([0]);
  });

  test('fades a track in on its first pass only', () => {
    const looping = moment('Prelude', [tone('A', 60, { fadeInSec: 3 })], { loopMode: 'moment' });
    const [first] = planMoment(looping).passes;
    expect(passLevel(first, 1500)).toBe(0.5);
    expect(passLevel(passAfter(looping, first), 0)).toBe(1);
  });

  test.each([
    [2, 4000],
    [6, 6000],
  ])('lets the longer ramp win where a %i s fade-in meets a 4 s crossfade', (fadeInSec, rampInMs) => {
    expect(plan([tone('A', 60), tone('B', 60, { fadeInSec })], { crossfadeSec: 4 }).passes[1].rampInMs).toBe(
      rampInMs,
    );
  });

  test('names the tracks that a repeating track hides', () => {
    const tracks = [tone('A', 60), tone('B', 60, { loop: true }), tone('C', 60)];
    expect(plan(tracks)).toMatchObject({ loops: true, unreachable: [{ title: 'C' }], durationMs: 120_000 });
    expect(plan(tracks, { loopMode: 'track' }).unreachable).toHaveLength(2);
  });

  test('fades into an end trim that closes the moment, and lets a true ending play out', () => {
    const [trimmed] = plan([tone('A', 60, { trimEndMs: 40_000 })], { fadeOutSec: 8 }).passes;
    expect([32_000, 36_000, 40_000].map((ms) => passLevel(trimmed, ms))).toEqual([1, expect.closeTo(0.5), 0]);
    expect(passLevel(plan([tone('A', 60)]).passes[0], 59_999)).toBe(1);
  });

  const streaming = { source: 'streaming' };
  test.each([
    ['fade', 'another song follows', { fadeAtEnd: true }, [{}], {}],
    ['fade', 'only it is a streaming track', { fadeAtEnd: true, ...streaming }, [{}], {}],
    ['cut', 'another song follows and the switch was never stored', { fadeAtEnd: undefined }, [{}], {}],
    ['fade', 'it is last and the switch was never stored', { fadeAtEnd: undefined }, [], {}],
    ['cut', 'the switch is off', { fadeAtEnd: false }, [], {}],
    ['crossfade', 'one covers it', { fadeAtEnd: true }, [{}], { crossfadeSec: 2 }],
    ['repeat', 'the track loops', { fadeAtEnd: true, loop: true }, [{}], {}],
    ['repeat', 'it is all of a looped moment', { fadeAtEnd: true }, [], { loopMode: 'moment' }],
    ['gapless', 'both are streaming tracks', { fadeAtEnd: true, ...streaming }, [streaming], {}],
  ])('makes an end trim a %s where %s', (endTrim, _where, track, others, fields) => {
    const tracks = [
      tone('A', 60, { trimEndMs: 40_000, ...track }),
      ...others.map((next) => tone('B', 60, next)),
    ];
    const [pass] = plan(tracks, { fadeOutSec: 8, ...fields }).passes;
    expect(pass).toMatchObject({ endTrim, lengthMs: 40_000, closingFadeMs: endTrim === 'fade' ? 8000 : 0 });
  });

  test('shrinks fades that overrun a short track', () => {
    const [pass] = plan([tone('A', 60, { trimEndMs: 5000, fadeInSec: 4 })], { fadeOutSec: 6 }).passes;
    expect(pass).toMatchObject({ rampInMs: 2000, closingFadeMs: 3000 });
  });

  test('fades out on an S-curve', () => {
    expect([0, 0.25, 0.5, 0.75, 1].map((progress) => fadeLevel(progress).toFixed(3))).toEqual([
      '1.000',
      '0.854',
      '0.500',
      '0.146',
      '0.000',
    ]);
  });
});

describe('previews', () => {
  test('of a crossfade start 3 s before the join and need one', () => {
    const two = moment('Entrance', [tone('A', 60), tone('B', 60)], { crossfadeSec: 4 });
    expect(aroundJoin(two)).toMatchObject({ from: { offsetMs: 53_000 }, fade: { afterMs: 10_000 } });
    expect(aroundJoin(two, 1)).toBeNull();
  });

  test('of a fade leave room for all of it', () => {
    const { from, fade } = withFadeOut(moment('Entrance', [tone('A', 9), tone('B', 20)], { fadeOutSec: 15 }));
    expect(from.startMs).toBe(9000);
    expect(from.offsetMs + fade.afterMs + fade.lengthMs).toBeLessThanOrEqual(20_000);
    expect(fade).toEqual({ afterMs: 3000, lengthMs: 15_000 });
  });
});
