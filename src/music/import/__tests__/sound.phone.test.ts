// Recordings as people have them, from import to the plan of a moment.
import { aMoment } from '../../../__tests__/support/fixtures';
import { planMoment } from '../../../playback/plan';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { encodeMp3, heard, importBytes, importTrack, peakDbfs } from './importing';
import { noise, RATE, wav } from './makeAudio';

const SILENT = -Infinity;

/** A tone whose level, in dB under its top, is a function of the time in seconds. */
const tone = (seconds, levelAt, { hz = 440, rate = RATE } = {}) =>
  Float32Array.from(
    { length: seconds * rate },
    (_, index) => 0.8 * 10 ** (levelAt(index / rate) / 20) * Math.sin((2 * Math.PI * hz * index) / rate),
  );
const asWav = (samples) => wav(Array.from({ length: samples.length * 2 }, (_, index) => samples[index >> 1]));
const asMp3 = (samples, rate = RATE) => encodeMp3([samples, samples], rate, { vbrQuality: 4 });
const importTone = async (seconds, levelAt) => importTrack(asWav(tone(seconds, levelAt)));
const plan = (tracks, fields = {}) => planMoment(aMoment({ tracks, ...fields }));
const expectNear = (actualMs, expectedMs, withinMs = 100) =>
  expect(Math.abs(actualMs - expectedMs)).toBeLessThanOrEqual(withinMs);

const dyingEnding = (time) => (time < 14 ? 0 : time < 20 ? (14 - time) * 10 : SILENT);
const lateOpening = (time) => (time < 2.2 ? SILENT : 0);
const steady = () => 0;

beforeEach(() => localFiles.reset());

test('a crossfade from a dying ending to a late opening overlaps music with music', async () => {
  const tracks = [await importTone(23, dyingEnding), await importTone(10, lateOpening)];
  const [outgoing, incoming] = plan(tracks, { crossfadeSec: 3 }).passes;
  // The ending is 12 dB down at 15.2 s.
  expectNear(outgoing.lengthMs, 15_200);
  expectNear(incoming.startMs, 12_200);
  expect([incoming.fromMs, incoming.joinInMs]).toEqual([2200, 3000]);
});

test('with the crossfade off, or the gaps left open, the same files play whole', async () => {
  const tracks = [await importTone(23, dyingEnding), await importTone(10, lateOpening)];
  expect(plan(tracks).durationMs).toBe(33_000);
  expect(plan(tracks, { crossfadeSec: 3, closeGaps: false }).durationMs).toBe(30_000);
});

test('a late opening that is first in its moment is heard at once', async () => {
  const track = await importTrack(await asMp3(tone(6, lateOpening, { rate: 32_000 }), 32_000));
  const [{ fromMs }] = plan([track]).passes;
  expectNear(fromMs, 2200, 50);
  expect(peakDbfs((await heard(track, fromMs)).slice(0, 32 * 30))).toBeGreaterThan(-10);
});

test('a faint opening is played at Play, and passed over by a crossfade', async () => {
  const track = await importTone(10, (time) => (time < 1 ? SILENT : time < 4 ? -35 : 0));
  const { passes } = plan([track, track], { crossfadeSec: 2 });
  expect(passes.map(({ fromMs }) => fromMs)).toEqual([1000, 4000]);
});

describe('Play starts', () => {
  const tickAt = (from, db) => (time) => (time >= from && time < from + 0.003 ? db : SILENT);
  test.each([
    ['after a tick', tickAt(0.1, -12), 2520],
    ['after a loud tick that straddles two readings', tickAt(0.0485, 0), 2520],
    ['after a hum 45 dB down', () => -45, 2520],
    ['on a count-in of dry clicks', (time) => (time < 0.5 ? SILENT : tickAt(0, 0)(time % 0.5)), 500],
  ])('%s', async (_where, leadIn, startMs) => {
    const track = await importTone(6, (time) => (time < 2.52 ? leadIn(time) : 0));
    expectNear(plan([track]).passes[0].fromMs, startMs - 25, 25);
  });

  test.each([
    ['hiss', (byte) => (byte / 255 - 0.5) * 0.008],
    ['a DC offset', () => 0.05],
  ])('after %s', async (_what, sampleOf) => {
    const bytes = noise(RATE * 6);
    const samples = tone(6, lateOpening).map((sample, index) => sample + sampleOf(bytes[index]));
    expectNear(plan([await importTrack(asWav(samples))]).passes[0].fromMs, 2175, 25);
  });
});

test('a moment ends with its sound, unless a trim says otherwise', async () => {
  const track = await importTone(16, (time) => (time < 6 ? 0 : time < 8 ? -35 : time < 12 ? -50 : SILENT));
  expectNear(plan([track]).durationMs, 8000);
  expect(plan([{ ...track, trimEndMs: 15_000 }]).durationMs).toBe(15_000);
});

test('a join moves just clear of a rest', async () => {
  const isResting = (time) => (time >= 2 && time < 4) || (time >= 23 && time < 25);
  const track = await importTone(30, (time) => (isResting(time) ? SILENT : 0));
  const joinOf = (crossfadeSec, fields = {}) => {
    const [outgoing, incoming] = plan([track, { ...track }], { crossfadeSec, ...fields }).passes;
    return [outgoing.lengthMs, incoming.fromMs].map((ms) => Math.round(ms / 500) / 2);
  };
  expect([joinOf(1), joinOf(4), joinOf(10)]).toEqual([
    [30, 3.5],
    [25, 2],
    [28, 0],
  ]);
  expect(joinOf(1, { closeGaps: false })).toEqual([30, 0]);
});

test('a faint opening that keeps falling quiet is passed over to its last rest', async () => {
  const track = await importTone(20, (time) => (time >= 9 ? 0 : time % 2 < 1 ? -15 : SILENT));
  const { passes } = plan([track, { ...track }], { crossfadeSec: 1 });
  expect(passes[0].fromMs).toBe(0);
  expectNear(passes[1].fromMs, 7900);
});

test('no more than 15 s of a faint opening or ending is passed over, beside any silence', async () => {
  const levelAt = (time) => (time < 2 || time >= 50 ? SILENT : time < 22 || time >= 30 ? -35 : 0);
  expect((await importTone(53, levelAt)).sound).toMatchObject({ musicStartMs: 17_000, musicEndMs: 35_000 });
});

test('a rest inside a song is played', async () => {
  const [other, track] = [
    await importTone(5, steady),
    await importTone(16, (time) => (time >= 6 && time < 10 ? SILENT : 0)),
  ];
  expect(plan([other, track, other], { crossfadeSec: 2 }).passes[1]).toMatchObject({
    fromMs: 0,
    lengthMs: 16_000,
  });
});

test('a silent spacer between two songs gives its 8 s of silence', async () => {
  const [song, spacer] = [await importTone(5, steady), await importTone(8, () => SILENT)];
  expect(spacer.sound.loudnessLufs).toBeNull();
  const [first, , last] = plan([song, spacer, song], { crossfadeSec: 2 }).passes;
  expect(last.startMs - first.lengthMs).toBe(8000);
});

test('a title in another encoding is not guessed at, and the file’s name is kept beside it', async () => {
  const tag = Buffer.alloc(128);
  tag.write('TAG\xc2\xe0\xeb\xfc\xf1', 'latin1');
  const track = await importBytes(Buffer.concat([await asMp3(tone(2, steady)), tag]), 'Вальс.mp3');
  expect(track).toMatchObject({ title: 'Âàëüñ', fileName: 'Вальс.mp3' });
});

describe('loudness', () => {
  const loudnessOf = async (samples, rate) =>
    (await importBytes(await asMp3(samples, rate))).sound.loudnessLufs;

  // BS.1770: a full-scale 1 kHz tone in both channels reads 0 LUFS, and other pitches differ by the K-weighting.
  test.each([
    [50, -4.6],
    [100, -1.8],
    [1000, 0],
    [2000, 2.4],
    [8000, 3.3],
  ])('of a tone at %i Hz is the standard’s', async (hz, weightDb) => {
    const lufs = await loudnessOf(
      tone(3, () => -18, { hz, rate: 48_000 }),
      48_000,
    );
    expect(Math.abs(lufs - (20 * Math.log10(0.8) - 18 + weightDb))).toBeLessThan(0.5);
  });

  test('leaves out silence and passages far under the rest', async () => {
    const [plain, gappy] = [steady, (time) => (time < 10 ? 0 : time < 15 ? -30 : SILENT)];
    const lufs = [
      (await importTone(20, plain)).sound.loudnessLufs,
      (await importTone(20, gappy)).sound.loudnessLufs,
    ];
    expect(lufs[1]).toBeCloseTo(lufs[0], 0);
  });

  test.each([0, 0.01, 0.025, 0.04])('of a strict beat is the same %f s later', async (delay) => {
    const hiss = noise(RATE * 30);
    const drum = (shareOn) =>
      tone(30, steady).map((_, index) =>
        (index / RATE + delay) % 0.1 < 0.1 * shareOn ? hiss[index] / 255 - 0.5 : 0,
      );
    const [beat, roll] = [await importTrack(asWav(drum(0.1))), await importTrack(asWav(drum(1)))];
    expect(Math.abs(beat.sound.loudnessLufs - (roll.sound.loudnessLufs - 10))).toBeLessThan(1);
  });
});
