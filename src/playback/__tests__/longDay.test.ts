import { liveRig, moment, tone } from '../../__tests__/support/liveRig';

test.each(['android', 'web'] as const)(
  'a 12-hour day on %s never stalls, drifts or leaves a player open',
  async (os) => {
    const names = Array.from({ length: 12 }, (_, hour) => `Hour ${hour}`);
    const tracks = () => [tone('A', 187.3), tone('B', 240.1, { trimStartMs: 5000, trimEndMs: 200_000 })];
    const rig = await liveRig(
      names.map((name) => moment(name, tracks(), { loopMode: 'moment', crossfadeSec: 4 })),
      { os },
    );
    if (os === 'android') rig.lock();
    for (const name of names) {
      expect(rig.status()).toBe(`cued ${name}`);
      rig.device.history = [];
      await rig.tap('playPause', 3_594_000);
      const { history } = rig.device;
      expect(history).toHaveLength(20);
      for (const [index, { heard }] of history.slice(1).entries()) {
        const plannedMs = index % 2 ? 191_000 : 183_300;
        expect(Math.abs(heard.from - history[index].heard.from - plannedMs)).toBeLessThanOrEqual(40);
      }
      expect(rig.positionOf('B') - 5 - rig.session.state.elapsedSec).toBeGreaterThan(-0.1);
      expect(rig.positionOf('B') - 5 - rig.session.state.elapsedSec).toBeLessThan(1.1);
      expect(rig.device.players.size).toBeLessThanOrEqual(3);
      await rig.tap('fadeOut', 6000);
    }
    await rig.tap('exit');
    expect([rig.device.decks(), rig.seen.openFiles, rig.seen.failures]).toEqual([[], 0, []]);
  },
  300_000,
);
