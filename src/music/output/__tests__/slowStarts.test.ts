import { FakeAudioDevice } from '../../../__tests__/support/fakeAudioDevice';
import { moment, tone } from '../../../__tests__/support/liveRig';
import { Latency } from '../../../playback/latency';
import { MomentPlayer } from '../../../playback/momentPlayer';
import { createAudioOutput } from '../createAudioOutput';
import { ElementPool } from '../web/elementPool';

test.each([
  [12_000, 'A'],
  [60_000, 'B'],
])('where A’s audio takes %i ms to prepare, %s is heard', async (preparingMs, title) => {
  jest.useFakeTimers();
  const after = (delayMs, run) => clearTimeout.bind(null, setTimeout(run, delayMs));
  const device = new FakeAudioDevice({ os: 'android', clock: { now: Date.now, after } });
  const output = createAudioOutput({
    ...device,
    now: Date.now,
    wakeAfter: after,
    openTrackAudio: ({ title: uri }) =>
      new Promise((resolve) =>
        after(uri === 'A' ? preparingMs : 0, () => resolve({ uri, volume: 1, close() {} })),
      ),
  });
  const listener = { onProgress() {}, onTrackFailed() {} };
  const player = new MomentPlayer(
    moment('Party', [tone('A', 60), tone('B', 60)]),
    null,
    output,
    new Latency(),
    listener,
  );
  player.play();
  await jest.advanceTimersByTimeAsync(25_000);

  expect(device.sounding().map(({ uri }) => uri)).toEqual([title]);
  player.dispose();
});

test('in WebKit, a first preview that opens long after its tap is heard', () => {
  globalThis.Audio = class {
    load() {}
  };
  // WebKit lifts its restriction for good when a context is first started during a tap.
  const context = { isInTap: true, isAllowed: false, isRunning: false };
  const pool = new ElementPool(() => ({
    connect: () => ({}),
    wake: () => (context.isRunning = context.isAllowed ||= context.isInTap),
    sleep: () => (context.isRunning = false),
  }));
  pool.unlock();
  context.isInTap = false;
  expect(context.isRunning).toBe(false);

  pool.lend();
  expect(context.isRunning).toBe(true);
});
