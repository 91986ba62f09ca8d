import { liveRig, moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';
import { total } from './playerRig';

const signing = () => moment('Signing', [tone('Z', 100)]);
const countdownOf = ({ seen }) => [...new Set(seen.states.map((state) => state.countdown))].slice(1);

describe.each(PLATFORMS)('Fade Out on %s', (os) => {
  async function playing(tracks, fields, forMs: number) {
    const rig = await liveRig([moment('Entrance', tracks, { fadeOutSec: 8, ...fields }), signing()], { os });
    await rig.tap('playPause', forMs);
    return rig;
  }

  test('counts 8 to 0 along an S-curve, then cues the next moment in silence', async () => {
    const rig = await playing([tone('A', 100)], {}, 5000);
    await rig.tap('fadeOut');
    expect(rig.session.state.countdown).toBe(8);
    for (const level of [0.854, 0.5, 0.146]) {
      await rig.wait(2000);
      expect(rig.levels().A).toBeCloseTo(level, 2);
    }
    await rig.wait(1990);
    expect(rig.session.state.countdown).toBe(1);
    await rig.wait(30);
    expect([rig.status(), rig.levels()]).toEqual(['cued Signing', {}]);
    expect(countdownOf(rig)).toEqual([8, 7, 6, 5, 4, 3, 2, 1, 0]);
    await rig.wait(60_000);
    expect([rig.session.state.countdown, rig.levels()]).toEqual([null, {}]);
  });

  test('lets Play through while the 0 is still showing', async () => {
    const rig = await playing([tone('A', 100)], {}, 5000);
    await rig.tap('fadeOut', 8100);
    expect(rig.session.state.countdown).toBe(0);
    await rig.tap('playPause');
    expect([rig.session.state.countdown, rig.levels()]).toEqual([null, { Z: 1 }]);
  });

  test('is not restarted by a second tap', async () => {
    const rig = await playing([tone('A', 100)], {}, 5000);
    await rig.tap('fadeOut', 4000);
    await rig.tap('fadeOut', 4020);
    expect(rig.status()).toBe('cued Signing');
  });

  test.each([0, 1])('takes its whole length over a join, with a crossfade of %i s', async (crossfadeSec) => {
    const rig = await playing([tone('A', 20), tone('B', 20)], { crossfadeSec }, 18_000);
    await rig.tap('fadeOut', 4000);
    expect(rig.levels()).toEqual({ B: expect.closeTo(0.5, 1) });
    await rig.wait(4100);
    expect(countdownOf(rig)).toEqual([8, 7, 6, 5, 4, 3, 2, 1, 0]);
  });

  test('is shortened only by the moment’s own end', async () => {
    const rig = await playing([tone('A', 20), tone('B', 2)], {}, 19_200);
    await rig.tap('fadeOut', 3000);
    expect(countdownOf(rig)).toEqual([3, 2, 1, 0]);
  });

  test.each([0, 1])('lets a track keep looping under it, with a crossfade of %i s', async (crossfadeSec) => {
    const rig = await playing([tone('A', 3)], { loopMode: 'track', crossfadeSec }, 1000);
    await rig.tap('fadeOut', 6000);
    expect(total(rig.levels())).toBeCloseTo(0.146, 2);
    expect(rig.device.history.length).toBeGreaterThan(2);
  });

  test('lets a crossfade go on beneath it', async () => {
    const rig = await playing([tone('A', 20), tone('B', 30)], { crossfadeSec: 10 }, 13_050);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.7, 1), B: expect.closeTo(0.3, 1) });
    await rig.tap('fadeOut', 4000);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.15, 1), B: expect.closeTo(0.35, 1) });
    expect(total(rig.levels())).toBeCloseTo(0.5, 2);
  });

  test('does not let a fade-in go on rising', async () => {
    const rig = await playing([tone('A', 100, { fadeInSec: 10 })], {}, 2000);
    const atTap = rig.levels().A;
    await rig.tap('fadeOut', 1000);
    expect(rig.levels().A).toBeLessThan(atTap);
  });
});
