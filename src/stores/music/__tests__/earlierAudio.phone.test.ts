// Audio as version 1 of the record left it: every variable-rate MP3 beside a WAV copy, and no loudness.
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { decodeAudioData } from '../../../__tests__/support/nativeDecoder';
import { degradedTracks } from '../../../domain/wedding/readiness';
import { allTracks } from '../../../domain/wedding/records';
import {
  encodeMp3,
  given,
  heard,
  importTrack,
  peakDbfs,
  storedPaths,
} from '../../../music/import/__tests__/importing';
import { music, wav } from '../../../music/import/__tests__/makeAudio';
import { readTrackWaveform } from '../../../music/track-audio';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { openWith } from '../../__tests__/support/device';
import { useIsLive } from '../../liveGate';
import { getWedding } from '../../weddings/weddingsStore';
import { retryCopy, watchReadiness } from '../readiness';

const STEM = `audio/${'a'.repeat(32)}`;
const OLD_COPY = wav(music({ peak: 0.708 }));
let stopWatching = () => {};

const pause = (ms = 5) => new Promise((resolve) => setTimeout(resolve, ms));

async function deviceWith({ peak, hasCopy = true }) {
  const samples = Float32Array.from({ length: 64_000 }, (_, index) =>
    index < 16_000 ? 0 : peak * Math.sin(index / 9),
  );
  const original = await encodeMp3([samples, samples], 32_000, { vbrQuality: 2 });
  const { durationMs, peakDbfs, gainDb: wanted } = await importTrack(original);
  const measured = { durationMs, peakDbfs, gainDb: hasCopy ? wanted : 0 };
  const wedding = aWedding({
    moments: [aMoment({ tracks: [aTrack({ sourceId: `${STEM}.mp3`, ...measured })] })],
  });
  await openWith(wedding);
  const record = {
    version: 1,
    ...measured,
    copyGainDb: hasCopy ? wanted : null,
    originalPlays: true,
    waveform: [0, 100],
  };
  await localFiles.write(`${STEM}.mp3`, original);
  await localFiles.write(`${STEM}.info.json`, JSON.stringify(record));
  if (hasCopy) await localFiles.write(`${STEM}.play.wav`, OLD_COPY);
  decodeAudioData.mockClear();
  const track = () => allTracks(getWedding(wedding.id))[0];
  async function untilMeasured() {
    while (!track().sound) await pause();
  }
  return { wedding, track, untilMeasured };
}

afterEach(() => {
  stopWatching();
  useIsLive.setState(false, true);
  localFiles.reset();
});

test('it plays as before, is then measured once without an edit, and loses its needless copy', async () => {
  const { wedding, track, untilMeasured } = await deviceWith({ peak: 0.9 });
  expect(await given(track(), 500)).toMatchObject({ volume: 1, bytes: Uint8Array.from(OLD_COPY) });
  expect(await readTrackWaveform(track())).toEqual([0, 100]);

  stopWatching = watchReadiness();
  await untilMeasured();
  expect(Math.abs(track().sound.firstSoundMs - 500)).toBeLessThan(50);
  expect({ ...track(), sound: null }).toEqual(allTracks(wedding)[0]);
  expect(storedPaths().filter((path) => path.includes('.play.'))).toEqual([]);
  expect(peakDbfs(await heard(track()))).toBeCloseTo(-3, 1);

  stopWatching();
  stopWatching = watchReadiness();
  await pause(100);
  expect(decodeAudioData).toHaveBeenCalledTimes(1);
});

test('what version 2 measured is measured again, and plays from the same boosted audio', async () => {
  const samples = Float32Array.from({ length: 96_000 }, (_, index) =>
    index < 64_000 ? 0.3 * Math.sin(index / 9) : 0,
  );
  const imported = await importTrack(await encodeMp3([samples, samples], 32_000, { vbrQuality: 2 }));
  const { lastSoundMs: _end, rests: _rests, ...sound } = imported.sound;
  const recordPath = imported.sourceId.replace('.mp3', '.info.json');
  const record = { ...JSON.parse(await localFiles.readText(recordPath)), version: 2, sound };
  const stored = [...localFiles.stored];
  const wedding = aWedding({ moments: [aMoment({ tracks: [{ ...imported, sound }] })] });
  await openWith(wedding);
  for (const [path, bytes] of stored) await localFiles.write(path, bytes);
  await localFiles.write(recordPath, JSON.stringify(record));
  const track = () => allTracks(getWedding(wedding.id))[0];
  const played = async () => Buffer.from((await given(track(), 500)).bytes);
  const before = await played();

  stopWatching = watchReadiness();
  while (!track().sound.lastSoundMs) await pause();
  expect(track().sound).toEqual(imported.sound);
  expect(before.equals(await played())).toBe(true);
});

test('Live Mode stops the measuring, which changes nothing until Exit', async () => {
  const { track, untilMeasured } = await deviceWith({ peak: 0.9 });
  const before = new Map(localFiles.stored);
  const decode = decodeAudioData.getMockImplementation();
  decodeAudioData.mockImplementationOnce((buffer) => {
    useIsLive.setState(true, true);
    return decode(buffer);
  });
  stopWatching = watchReadiness();
  while (!useIsLive.getState()) await pause();
  await pause(300);
  expect([...localFiles.stored].filter(([path, bytes]) => before.get(path) !== bytes)).toEqual([]);
  expect(decodeAudioData).toHaveBeenCalledTimes(1);

  useIsLive.setState(false, true);
  await untilMeasured();
  expect((await given(track(), 500)).startsAtMs).toBe(500);
});

test('a boosted copy stays if its smaller successor does not fit', async () => {
  const { track, untilMeasured } = await deviceWith({ peak: 0.3 });
  localFiles.failWrites(/play\.mp3/);
  stopWatching = watchReadiness();
  await untilMeasured();
  expect(track().sound.lacks).toBeUndefined();
  expect(await given(track())).toMatchObject({ volume: 1, bytes: Uint8Array.from(OLD_COPY) });
});

test('a quiet file that was too long for a copy is boosted once there is room', async () => {
  const { wedding, track, untilMeasured } = await deviceWith({ peak: 0.3, hasCopy: false });
  localFiles.failWrites(/\.play\./);
  stopWatching = watchReadiness();
  await untilMeasured();
  expect(degradedTracks(getWedding(wedding.id))).toMatchObject([{ kind: 'unboosted' }]);

  localFiles.failWrites(null);
  await retryCopy(track());
  expect(degradedTracks(getWedding(wedding.id))).toEqual([]);
  expect(peakDbfs(await heard(track()))).toBeCloseTo(-3, 1);
});
