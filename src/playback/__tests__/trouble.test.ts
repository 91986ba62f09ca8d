import { liveRig, moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';

describe.each(PLATFORMS)('trouble on %s', (os) => {
  const start = (tracks, fields = {}, broken = []) =>
    liveRig([moment('Entrance', tracks, fields), moment('Signing', [tone('Z', 60)])], { os, broken });
  const three = () => [tone('A', 20), tone('B', 20), tone('C', 20)];

  test('an empty moment is passed over, by name', async () => {
    const rig = await liveRig([moment('Seating', []), moment('Entrance', three()), moment('Vows', [])], {
      os,
    });
    expect([rig.status(), rig.session.state.passedOver]).toEqual(['cued Entrance', ['Seating']]);
    await rig.tap('next');
    expect([rig.status(), rig.session.state.passedOver]).toEqual(['finished', ['Vows']]);
  });

  test('a first track that will not load is replaced before Play is pressed', async () => {
    const rig = await start(three(), {}, ['A']);
    expect([rig.session.state.failedTitles, rig.levels()]).toEqual([['A'], {}]);
    await rig.tap('playPause');
    expect(rig.levels()).toEqual({ B: 1 });
  });

  test('the crossfade goes around a broken track, on time', async () => {
    const rig = await start(three(), { crossfadeSec: 4 }, ['B']);
    await rig.tap('playPause', 18_050);
    expect(rig.levels()).toEqual({ A: expect.closeTo(0.5, 1), C: expect.closeTo(0.5, 1) });
  });

  test('a broken last track lets the one before play out at full level', async () => {
    const rig = await start([tone('A', 20), tone('B', 20)], { crossfadeSec: 4 }, ['B']);
    await rig.tap('playPause', 19_000);
    expect(rig.levels()).toEqual({ A: 1 });
    await rig.wait(2000);
    expect([rig.status(), rig.session.state.failedTitles]).toEqual(['cued Signing', ['B']]);
  });

  test.each([
    ['a closing fade', () => [tone('A', 60, { trimEndMs: 40_000 }), tone('B', 20)], { fadeOutSec: 15 }],
    ['a longer crossfade', () => [tone('A', 40), tone('B', 2), tone('C', 60)], { crossfadeSec: 10 }],
  ])('%s that a broken next track brings on starts from the present level', async (_ramp, tracks, fields) => {
    const rig = await start(tracks(), fields, ['B']);
    await rig.tap('playPause', 1000);
    const levels = [];
    await rig.wait(38_500, () => levels.push(rig.levels().A));
    expect(levels.at(-1)).toBeLessThan(0.1);
    expect(Math.max(...levels.slice(1).map((level, at) => levels[at] - level))).toBeLessThan(0.02);
  });

  test('a speaker that takes 3 s to wake is not taken for a stall', async () => {
    const rig = await liveRig([moment('Entrance', three())], { os, startDelayMs: 3000 });
    await rig.tap('playPause', 10_000);
    expect([rig.levels(), rig.session.state.failedTitles]).toEqual([{ A: 1 }, []]);
  });

  test('with nothing left to play it stays silent on the same moment, says so, and Play tries again', async () => {
    const rig = await start([tone('A', 20)], { loopMode: 'moment' }, ['A']);
    await rig.tap('playPause', 1000);
    expect([rig.status(), rig.session.state.isUnplayable, rig.levels()]).toEqual(['cued Entrance', true, {}]);
    rig.device.brokenFiles.clear();
    await rig.tap('playPause', 1000);
    expect([rig.session.state.isUnplayable, rig.levels()]).toEqual([false, { A: 1 }]);
  });
});
