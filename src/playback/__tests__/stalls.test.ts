import { moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';
import { playerRig } from './playerRig';

describe.each(PLATFORMS)('a stall on %s', (os) => {
  const two = (fields = {}) => moment('Entrance', [tone('A', 40), tone('B', 20)], fields);
  async function playing(forMs: number, fields = {}, options = {}) {
    const rig = await playerRig(two(fields), { os, ...options });
    await rig.play(forMs);
    return rig;
  }
  const untroubled = { failed: [], interruptions: 0, ending: null };

  test.each([500, 3000, 6000])('of the output for %i ms costs neither the song nor its place', async (ms) => {
    const rig = await playing(28_080);
    rig.device.stallOutput(ms);
    await rig.wait(ms + 2000);
    expect([rig.levels(), rig.positionOf('A')]).toEqual([{ A: 1 }, expect.closeTo(29.9, 0)]);
    expect(rig.told).toMatchObject(untroubled);
  });

  test('inside a crossfade brings both tracks back where they were', async () => {
    const rig = await playing(33_080, { crossfadeSec: 10 });
    rig.device.stallOutput(3000);
    await rig.wait(5100);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.5, 1), B: expect.closeTo(0.5, 1) });
  });

  test('is waited out while the player buffers', async () => {
    const rig = await playing(5080);
    rig.device.sounding()[0].buffer(6000);
    await rig.wait(7000);
    // A browser's player does not say that it is buffering, so it is reopened and loses less time.
    expect([rig.titles(), rig.levels()]).toEqual([os === 'web' ? 'AA' : 'A', { A: 1 }]);
    expect(rig.told).toMatchObject(untroubled);
  });

  test.each(['stall', 'breakDown'])('is mended by reopening the track, after a %s', async (fault) => {
    const rig = await playing(5080);
    rig.device.sounding()[0][fault]();
    await rig.wait(3000);
    expect([rig.titles(), rig.levels()]).toEqual(['AA', { A: 1 }]);
    expect(Math.abs(rig.device.history[1].heard.fromPositionMs - 5000)).toBeLessThan(120);
    expect(rig.told).toMatchObject(untroubled);
  });

  test.each([
    ['the output stays dead', ({ device }) => device.stallOutput(60_000)],
    ['the file has gone', ({ device }) => (device.brokenFiles.add('A'), device.sounding()[0].breakDown())],
  ])('ends in Resume at the same place if %s', async (_cause, fault) => {
    const rig = await playing(28_080);
    fault(rig);
    await rig.wait(10_000);
    expect(rig.told).toMatchObject({ failed: [], interruptions: 1 });
    expect(Math.abs(rig.told.place.offsetMs - 28_000)).toBeLessThan(120);
  });

  test('in which a good file is refused once costs nothing', async () => {
    const rig = await playing(1000);
    rig.device.refusedOnce.add('B');
    await rig.wait(40_080);
    expect([rig.device.refusedOnce.size, rig.positionOf('B')]).toEqual([0, expect.closeTo(1, 1)]);
    expect(rig.told).toMatchObject(untroubled);
  });

  test('under a Fade Out leaves the fade its length', async () => {
    const rig = await playing(5000);
    rig.player.fadeOut(8000);
    rig.device.sounding()[0].breakDown();
    await rig.wait(4000);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.5, 1) });
    await rig.wait(4050);
    expect([rig.told.ending, rig.levels()]).toEqual(['faded', {}]);
  });

  test.each([
    ['A', 'moment', 'BAB'],
    ['B', 'moment', 'AAB'],
    ['A', 'track', 'BAA'],
  ])(
    'that keeps %s from opening is tried again on the next pass of a %s loop',
    async (title, loopMode, heard) => {
      const short = moment('Prelude', [tone('A', 12), tone('B', 12)], { loopMode });
      const rig = await playerRig(short, { os, broken: [title] });
      await rig.play(title === 'A' ? 100 : 6000);
      rig.device.brokenFiles.clear();
      await rig.wait(25_000);
      expect([rig.told.failed, rig.titles()]).toEqual([[title], heard]);
    },
  );
});
