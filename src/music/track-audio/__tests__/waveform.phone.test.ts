import { readTrackWaveform } from '..';
import { BUNDLED_IDS, demoAudio } from '../../bundled';

test.each(BUNDLED_IDS)('the demo’s %s has a waveform without being imported', async (id) => {
  const bars = await readTrackWaveform({ source: 'original', sourceId: demoAudio.sourceIdOf(id) });
  expect([bars.length, Math.max(...bars)]).toEqual([240, 100]);
});
