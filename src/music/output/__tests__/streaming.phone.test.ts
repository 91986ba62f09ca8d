import { audioLatency, audioOutput } from '..';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { aMoment, aTrack } from '../../../__tests__/support/fixtures';
import { MomentPlayer } from '../../../playback/momentPlayer';
import { streamingLibrary } from '../../streaming-library';

jest.useFakeTimers();

test('the engine prepares and starts streaming tracks through the library, with no gap', async () => {
  jest.spyOn(streamingLibrary, 'authorisationStatus').mockResolvedValue('granted');
  const prepareNext = jest.spyOn(streamingLibrary, 'prepareNext');
  prepareNext.mockImplementation(async (uri) => ({ uri, close: () => undefined }));
  const play = jest.spyOn(streamingLibrary, 'play');
  const calls = () => [prepareNext, play].map(({ mock }) => mock.calls.map(([id]) => id).join(''));

  const tracks = ['A', 'B'].map((sourceId) => aTrack({ source: 'streaming', sourceId, durationMs: 20_000 }));
  const listener = {
    onInterrupted: jest.fn(),
    onProgress: jest.fn(),
    onTrackFailed: jest.fn(),
    onEnd: jest.fn(),
  };
  const player = new MomentPlayer(aMoment({ tracks }), null, audioOutput, audioLatency, listener);
  await jest.advanceTimersByTimeAsync(500);
  expect(calls()).toEqual(['A', '']);
  player.play();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(calls()).toEqual(['AB', 'A']);
  await jest.advanceTimersByTimeAsync(6000);
  expect(calls()).toEqual(['AB', 'AB']);
  const [first, second] = audioDevice.history;
  expect(first.heard.until - second.heard.from).toBeGreaterThanOrEqual(0);
  player.dispose();
});
