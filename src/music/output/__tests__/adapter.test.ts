import { liveRig, moment, PLATFORMS, tone } from '../../../__tests__/support/liveRig';

const day = () => [
  moment('Prelude', [tone('A', 20), tone('B', 60)], { crossfadeSec: 4, fadeOutSec: 8 }),
  moment('Entrance', [tone('C', 10), tone('D', 10)]),
];

describe.each(PLATFORMS)('expo-audio on %s', (os) => {
  async function playing(forMs: number, options = {}) {
    const rig = await liveRig(day(), { os, ...options });
    await rig.tap('playPause', forMs);
    return rig;
  }
  async function call({ device, wait }) {
    device.startCall();
    await wait(30_000);
    device.endCall();
    await wait(30_000);
  }

  test('sets the whole audio mode, once', async () => {
    const { device } = await playing(30_000);
    expect(device.modes).toEqual([
      { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' },
    ]);
  });

  test('holds the lock screen across a crossfade and a change of moment, with play and pause only', async () => {
    const rig = await playing(30_000);
    await rig.tap('fadeOut', 9000);
    expect(rig.device.lockScreen.owner.isRunning).toBe(true);
    await rig.tap('playPause', 1000);
    expect(rig.device.lockScreen).toMatchObject({
      activations: 1,
      owner: { isRunning: true, loop: true },
      metadata: { title: 'Entrance', artist: 'Our Day' },
      options: { isLiveStream: true, showSeekForward: false, showSeekBackward: false },
    });
  });

  test('does not resume by itself after a call, and Resume carries on mid-crossfade', async () => {
    const rig = await playing(18_000);
    await call(rig);
    expect(rig.status()).toBe('interrupted Prelude');
    expect(rig.device.decks().filter((player) => player.isRunning)).toEqual([]);
    await rig.tap('playPause', 480);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.4, 1), B: expect.closeTo(0.6, 1) });
  });

  test('notices a call even when its events are lost', async () => {
    const rig = await playing(5000);
    rig.device.deliver = () => [];
    await call(rig);
    expect([rig.status(), rig.levels(), rig.seen.failures]).toEqual(['interrupted Prelude', {}, []]);
  });

  test('counts an interrupted Fade Out as done', async () => {
    const rig = await playing(5000);
    await rig.tap('fadeOut', 1000);
    await call(rig);
    expect([rig.status(), rig.levels()]).toEqual(['cued Entrance', {}]);
  });

  test('obeys the lock screen’s Pause and Play, for both sides of a crossfade', async () => {
    const rig = await playing(18_000);
    rig.device.remotePause();
    await rig.wait(5000);
    expect(rig.levels()).toEqual({});
    rig.device.remotePlay();
    await rig.wait(100);
    expect(Object.keys(rig.levels())).toEqual(['A', 'B']);
  });

  test('never lets the lock screen start a cued moment', async () => {
    const rig = await playing(5000);
    await rig.tap('fadeOut', 1000);
    rig.device.remotePause();
    await rig.wait(1000);
    rig.device.remotePlay();
    await rig.wait(1000);
    expect([rig.status(), rig.levels()]).toEqual(['cued Entrance', {}]);
    expect(rig.device.lockScreen.owner.isRunning).toBe(true);
  });

  test('stops its silent player after the last moment, and holds the lock screen again if one is played', async () => {
    const rig = await liveRig([moment('Only', [tone('A', 5)])], { os });
    await rig.tap('playPause', 6000);
    expect([...rig.device.players].filter((player) => player.isRunning)).toEqual([]);
    await rig.tap('previous');
    await rig.tap('playPause', 1000);
    expect([rig.levels(), rig.device.lockScreen.owner.isRunning]).toEqual([{ A: 1 }, true]);
  });

  test.each([0, 18])('undoes a headset’s seek to %i s', async (seconds) => {
    const rig = await playing(10_080);
    await rig.device.sounding()[0].seekTo(seconds, 0, 0);
    await rig.wait(1000);
    expect(rig.positionOf('A')).toBeCloseTo(11, 0);
    expect(rig.levels()).toEqual({ A: 1 });
  });

  test('undoes a headset’s Play on a cued deck, unheard', async () => {
    const rig = await liveRig(day(), { os });
    const [deck] = rig.device.decks();
    deck.play();
    await rig.wait(2000, () => expect(rig.levels()).toEqual({}));
    expect([deck.isRunning, deck.currentTime]).toEqual([false, 0]);
  });

  test('releases every player and file on Exit, but keeps iOS’s one lock-screen player', async () => {
    const rig = await playing(18_000);
    await rig.tap('exit', 1100);
    const kept = os === 'ios' ? 1 : 0;
    expect([rig.device.players.size, rig.device.registered.size, rig.seen.openFiles]).toEqual([
      kept,
      kept,
      0,
    ]);
  });
});

describe('a locked Android, whose timers have stopped', () => {
  test('crossfades, fades out and joins on status events alone', async () => {
    const rig = await liveRig(day(), { os: 'android' });
    rig.lock();
    await rig.tap('playPause', 18_080);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.5, 1), B: expect.closeTo(0.5, 1) });
    await rig.wait(5000);
    await rig.tap('fadeOut', 8060);
    expect([rig.status(), rig.levels()]).toEqual(['cued Entrance', {}]);
    await rig.tap('playPause', 15_000);
    const [first, second] = rig.device.history.slice(-2);
    expect(first.heard.until - second.heard.from).toBeGreaterThanOrEqual(0);
    expect(first.heard.until - second.heard.from).toBeLessThanOrEqual(70);
  });

  test('still mends a stall', async () => {
    const rig = await liveRig(day(), { os: 'android' });
    rig.lock();
    await rig.tap('playPause', 5000);
    rig.device.sounding()[0].stall();
    await rig.wait(3500);
    expect([rig.levels(), rig.positionOf('A')]).toEqual([{ A: 1 }, expect.closeTo(6, 0)]);
  });
});

describe('iOS', () => {
  test('sets the audio mode again for the next use, since a video may have changed it', async () => {
    const { output, device, tap } = await liveRig(day());
    await tap('exit');
    output.openDeck(tone('A', 20), 0, null).dispose();
    expect(device.modes).toHaveLength(2);
  });

  test('shows Resume again if it refuses to start during a call', async () => {
    const rig = await liveRig(day());
    rig.device.startCall();
    await rig.tap('playPause', 1000);
    expect([rig.status(), rig.seen.failures]).toEqual(['interrupted Prelude', []]);
  });

  test('pauses when a reset of its media services forgets the volume', async () => {
    const rig = await liveRig(day());
    await rig.tap('playPause', 5000);
    rig.device.sounding()[0].resetMediaServices();
    await rig.wait(100);
    expect([rig.status(), rig.levels()]).toEqual(['interrupted Prelude', {}]);
  });

  test('stays paused though the app hears of a call only after the library has resumed', async () => {
    const rig = await liveRig(day());
    await rig.tap('playPause', 5000);
    rig.device.startCall();
    rig.device.endCall();
    await rig.wait(100);
    expect([rig.status(), rig.levels()]).toEqual(['interrupted Prelude', {}]);
  });
});
