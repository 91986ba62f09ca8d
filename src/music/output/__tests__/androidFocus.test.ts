import { liveRig, moment, tone } from '../../../__tests__/support/liveRig';

const MINUTE = 60_000;

async function playing() {
  const day = [moment('Prelude', [tone('A', 600)]), moment('Entrance', [tone('B', 10)])];
  const rig = await liveRig(day, { os: 'android' });
  await rig.tap('playPause', 5000);
  rig.lock();
  return rig;
}

describe('on Android, another music app', () => {
  test.each([
    ['while music plays', 0, 'interrupted Prelude'],
    ['between moments', 9000, 'cued Entrance'],
  ])('does not get the speakers back after a call %s', async (_when, fadedMs, status) => {
    const rig = await playing();
    if (fadedMs) await rig.tap('fadeOut', fadedMs);
    rig.device.startCall();
    await rig.wait(30_000);
    rig.device.endCall();
    await rig.wait(30_000, () => expect(rig.device.focus).toBe('ours'));
    expect([rig.status(), rig.levels()]).toEqual([status, {}]);
  });

  test('is kept out through a long silence, but not for hours', async () => {
    const rig = await playing();
    await rig.tap('fadeOut', 59 * MINUTE);
    expect(rig.device.focus).toBe('ours');
    await rig.wait(2 * MINUTE);
    expect(rig.device.lockScreen.owner.isRunning).toBe(false);
    await rig.tap('playPause', 1000);
    expect([rig.levels(), rig.device.lockScreen.owner.isRunning]).toEqual([{ B: 1 }, true]);
  });
});

describe('on Android, a headset', () => {
  const reaching = {
    'the lock screen’s player': ({ device }) => device.lockScreen.owner,
    'a deck': ({ device }) => device.decks()[0],
  };
  const targets = Object.keys(reaching);

  test.each(targets.flatMap((pause) => targets.map((play) => [pause, play])))(
    'whose Pause reaches %s and whose Play reaches %s is obeyed',
    async (pause, play) => {
      const rig = await playing();
      reaching[pause](rig).pause();
      await rig.wait(5000);
      expect([rig.status(), rig.levels()]).toEqual(['interrupted Prelude', {}]);
      reaching[play](rig).play();
      await rig.wait(2000);
      expect([rig.status(), rig.levels()]).toEqual(['playing Prelude', { A: 1 }]);
      expect(rig.positionOf('A')).toBeCloseTo(6.9, 0);
    },
  );

  test('cannot start music that a call stopped', async () => {
    const rig = await playing();
    rig.device.startCall();
    await rig.wait(1000);
    rig.device.endCall();
    await rig.wait(1000);
    rig.device.decks()[0].play();
    await rig.wait(1000);
    expect([rig.status(), rig.levels()]).toEqual(['interrupted Prelude', {}]);
  });
});
