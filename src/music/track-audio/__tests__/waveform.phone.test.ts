import { readTrackSound, readTrackWaveform } from '..';
import { BUNDLED_IDS, BUNDLED_TRACKS, demoAudio } from '../../bundled';

test.each(BUNDLED_IDS)('the demo’s %s is measured without being imported', async (id) => {
  const track = { source: 'original', sourceId: demoAudio.sourceIdOf(id) };
  const { durationMs } = BUNDLED_TRACKS[id];
  const bars = await readTrackWaveform(track);
  expect(durationMs / bars.length).toBeCloseTo(50, 0);
  expect(Math.max(...bars)).toBe(100);
  expect(durationMs - (await readTrackSound(track)).musicEndMs).toBeGreaterThan(1000);
});
