import { moment, tone } from '../../__tests__/support/liveRig';
import { beforeEnding, placeAt, trackEnding, trackFrom } from '../excerpts';
import { loudnessJumpLu } from '../loudness';
import { passAfter, planMoment } from '../plan';
import { playerRig, sound } from './playerRig';

/** A faint opening at 1 s, music from 3 to 50 s, and a file of 60 s. */
const song = (title: string, fields = {}) =>
  tone(title, 60, { ...sound(3, 50, { firstSoundMs: 1000 }), ...fields });
const spacer = () => tone('Spacer', 8, sound(0, 8, { loudnessLufs: null }));
const of = (tracks, fields = {}) => moment('Dinner', tracks, { crossfadeSec: 4, ...fields });
/** Each pass's first and last second in its file. */
const spans = (tracks, fields = {}) =>
  planMoment(of(tracks, fields)).passes.map(({ fromMs, lengthMs }) =>
    [fromMs / 1000, (fromMs + lengthMs) / 1000].join('-'),
  );

describe('the plan of measured songs', () => {
  test('starts at the first sound, joins music to music, and lets the last ending play out', () => {
    const tracks = [song('A'), song('B'), song('C')];
    expect(spans(tracks)).toEqual(['1-50', '3-50', '3-60']);
    expect(planMoment(of(tracks)).durationMs).toBe((49 + 47 + 57 - 8) * 1000);
  });

  test.each([{ crossfadeSec: 0 }, { closeGaps: false }])('with %j joins whole files', (fields) => {
    expect(spans([song('A'), song('B')], fields)).toEqual(['1-60', '0-60']);
  });

  test('obeys a trim exactly, at its own end only', () => {
    const tracks = [song('A', { trimStartMs: 200 }), song('B', { trimEndMs: 58_000 }), song('C')];
    expect(spans(tracks)).toEqual(['0.2-50', '3-58', '3-60']);
  });

  test('plays a trimmed section that lies wholly outside the music', () => {
    const tracks = [song('A', { trimStartMs: 52_000 }), song('B', { trimEndMs: 2000 }), song('C')];
    expect(spans(tracks)).toEqual(['52-60', '0-2', '3-60']);
  });

  test('gives a spacer its whole length of silence', () => {
    const { passes } = planMoment(of([song('A'), spacer(), song('B')]));
    expect(passes.map(({ startMs, joinOutMs }) => [startMs, joinOutMs])).toEqual([
      [0, 0],
      [59_000, 0],
      [67_000, null],
    ]);
  });

  test('plays an unmeasured song whole', () => {
    expect(spans([tone('A', 60), song('B'), tone('C', 60)])).toEqual(['0-60', '3-50', '0-60']);
  });

  test('comes round to a loop’s music, not to its faint opening', () => {
    const looping = of([song('A')], { loopMode: 'track' });
    const [first] = planMoment(looping).passes;
    expect([first.fromMs, passAfter(looping, first)]).toMatchObject([
      1000,
      { fromMs: 3000, lengthMs: 47_000 },
    ]);
  });

  test('shortens a crossfade to half of a middle song’s music', () => {
    const { passes } = planMoment(of([song('A'), song('B', sound(20, 26)), song('C')], { crossfadeSec: 10 }));
    expect(passes.map(({ joinOutMs }) => joinOutMs)).toEqual([3000, 3000, null]);
  });

  test.each([
    ['later, to cover a rest', 5, 8, '6-50'],
    ['earlier, where that is the smaller move', 8.5, 11, '2.5-50'],
    ['nowhere for a rest that the other song covers', 3.5, 5, '3-50'],
    ['nowhere if 5 s would not do', 5, 12, '3-50'],
    ['back from a rest before the last chord', 45, 48, '3-47'],
  ])('moves a join %s', (_how, from, until, span) => {
    const resting = song('B', sound(3, 50, { rests: [{ fromMs: from * 1000, untilMs: until * 1000 }] }));
    expect(spans([song('A'), resting, song('C')])[1]).toBe(span);
  });

  test('is what the decks play', async () => {
    const rig = await playerRig(of([song('A'), song('B')]));
    await rig.play(47_080);
    expect(rig.device.history.map(({ heard }) => heard.fromPositionMs)).toEqual([1000, 3000]);
    expect([rig.positionOf('A'), rig.positionOf('B')]).toEqual([expect.closeTo(48, 1), expect.closeTo(5, 1)]);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.5, 1), B: expect.closeTo(0.5, 1) });
  });
});

describe('loudness', () => {
  const at = (loudnessLufs: number, gainDb = 0) => song('A', { gainDb, ...sound(0, 60, { loudnessLufs }) });
  const cuts = (tracks, fields) =>
    planMoment(of(tracks, fields)).passes.map(({ volume }) => Math.round(20 * Math.log10(volume)) + 0);

  test('is matched down to the quietest song after its gain, by 9 dB at most', () => {
    const tracks = [at(-8), at(-12, -3), at(-20), spacer(), tone('Unmeasured', 60)];
    expect(cuts(tracks, { matchLoudness: true })).toEqual([-9, -5, 0, 0, 0]);
    expect(cuts(tracks, { matchLoudness: true, volumeDb: -20 })).toEqual([-29, -25, -20, -20, -20]);
    expect(cuts(tracks, {})).toEqual([0, 0, 0, 0, 0]);
  });

  test('jumps are counted between neighbours, and round a loop', () => {
    const tracks = [at(-10), at(-13), spacer(), at(-16)];
    expect([loudnessJumpLu(of(tracks)), loudnessJumpLu(of(tracks, { loopMode: 'moment' }))]).toEqual([3, 6]);
    expect(loudnessJumpLu(of([]))).toBe(0);
  });
});

describe('places to listen from', () => {
  test('a time inside a crossfade is a place in the outgoing song', () => {
    const two = of([song('A'), song('B')]);
    expect(placeAt(two, 47_000)).toMatchObject({ trackId: two.tracks[0].id, offsetMs: 47_000 });
    expect(placeAt(two, 50_000)).toMatchObject({ trackId: two.tracks[1].id, offsetMs: 5000 });
    expect(placeAt(of([]), 0)).toBeNull();
  });

  test('an ending is heard from 8 s before the music stops or begins to fade', () => {
    expect(beforeEnding(of([song('A')])).offsetMs).toBe(41_000);
    expect(trackEnding(song('A', { trimEndMs: 30_000, loop: true }), 5).from.offsetMs).toBe(16_000);
  });

  test.each([
    [0, '0-30'],
    [45_000, '45-60'],
  ])('a track plays from %i ms, whatever its trims', (fileMs, span) => {
    const { moment: alone } = trackFrom(song('A', { trimStartMs: 10_000, trimEndMs: 30_000 }), 5, fileMs);
    expect(spans(alone.tracks)).toEqual([span]);
  });
});
