import { FakeAudioDevice } from '../../../__tests__/support/fakeAudioDevice';
import { tone } from '../../../__tests__/support/liveRig';
import { createAudioOutput } from '../createAudioOutput';

test('a deck on a cut of its track starts without a seek, and reports in the track’s own time', async () => {
  jest.useFakeTimers();
  const after = (delayMs, run) => clearTimeout.bind(null, setTimeout(run, delayMs));
  const device = new FakeAudioDevice({ os: 'ios', clock: { now: Date.now, after }, startDelayMs: 0 });
  device.durations.set('cut', 20_000);
  device.onSeek = jest.fn();
  const output = createAudioOutput({
    ...device,
    now: Date.now,
    wakeAfter: after,
    openTrackAudio: async (_track, fromMs) => ({ uri: 'cut', volume: 1, startsAtMs: fromMs, close() {} }),
  });
  const listener = { onReady: jest.fn(), onPosition: jest.fn() };
  const deck = output.openDeck(tone('A', 60), 40_000, listener);
  await jest.advanceTimersByTimeAsync(100);
  deck.play();
  await jest.advanceTimersByTimeAsync(2010);

  expect(listener.onReady).toHaveBeenCalledWith(60_000);
  expect(listener.onPosition).toHaveBeenLastCalledWith(42_000);
  expect(device.onSeek).not.toHaveBeenCalled();
});
