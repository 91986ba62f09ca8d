import { moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';
import { placeAt } from '../excerpts';
import { playerRig, sound, stepsOf } from './playerRig';

const LOWERED = 10 ** (-15 / 20);

describe.each(PLATFORMS)('the operator’s hand on %s', (os) => {
  async function playing(forMs: number, tracks = [tone('A', 100)], fields = {}) {
    const rig = await playerRig(moment('Entrance', tracks, fields), { os });
    await rig.play(forMs);
    return rig;
  }

  test.each([0, 1, 4])('no join of %i s raises the level under a fade', async (crossfadeSec) => {
    const tracks = [tone('A', 10), tone('B', 4, { fadeInSec: 3 }), tone('C', 30)];
    const rig = await playing(5000, tracks, { crossfadeSec });
    rig.player.fadeOut(12_000);
    const { rise, fall } = stepsOf(await rig.trace(12_040));
    expect(rise).toBeLessThan(1e-9);
    // With no crossfade, A stops and B's fade-in begins from silence, as they would untouched.
    if (crossfadeSec) expect(fall).toBeLessThan(0.03);
    expect([rig.titles(), rig.told.ending]).toEqual(['ABC', 'faded']);
  });

  test('the true length of a fade is known beforehand', async () => {
    const { player, wait } = await playing(8000, [tone('A', 10), tone('B', 10)], { crossfadeSec: 1 });
    expect(player.fadeLengthMs(8000)).toBe(8000);
    await wait(8080);
    expect(player.fadeLengthMs(8000) / 1000).toBeCloseTo(3, 0);
  });

  test('Bring it back returns to full level over 1.5 s, on the same deck', async () => {
    const rig = await playing(5000);
    rig.player.fadeOut(8000);
    await rig.wait(4000);
    rig.player.bringBack();
    const levels = await rig.trace(1540);
    expect([levels[0], levels[37], levels.at(-1)]).toEqual([
      expect.closeTo(0.5, 1),
      expect.closeTo(0.75, 1),
      1,
    ]);
    expect(stepsOf(levels)).toEqual({ rise: expect.closeTo(0.007, 1), fall: expect.closeTo(0) });
    await rig.wait(10_000);
    expect([rig.player.fade, rig.titles(), rig.levels()]).toEqual([null, 'A', { A: 1 }]);
  });

  test('Silence now ends a fade within 0.3 s, and not at once', async () => {
    const rig = await playing(5000);
    rig.player.fadeOut(15_000);
    rig.player.silenceNow();
    await rig.wait(100);
    expect(rig.levels().A).toBeGreaterThan(0.3);
    await rig.wait(130);
    expect([rig.told.ending, rig.levels()]).toEqual(['faded', {}]);
  });

  test('Lower music takes 15 dB off over 1 s, across joins, and Raise gives it back', async () => {
    const rig = await playing(5000, [tone('A', 10), tone('B', 30)]);
    rig.player.setLowered(true);
    await rig.wait(500);
    expect(20 * Math.log10(rig.levels().A)).toBeCloseTo(-7.5, 0);
    await rig.wait(10_000);
    expect(rig.levels()).toEqual({ B: expect.closeTo(LOWERED) });
    rig.player.setLowered(false);
    await rig.wait(1050);
    expect(rig.levels()).toEqual({ B: 1 });
  });

  test('a fade stops a Raise that is under way, and Bring it back keeps lowered music low', async () => {
    const rig = await playing(1000);
    rig.player.setLowered(true);
    await rig.wait(2000);
    rig.player.setLowered(false);
    await rig.wait(200);
    rig.player.fadeOut(8000);
    expect(stepsOf(await rig.trace(2000)).rise).toBe(0);
    rig.player.setLowered(true);
    rig.player.bringBack();
    await rig.wait(2000);
    expect(rig.levels().A).toBeCloseTo(LOWERED);
  });

  test.each([300, 1000])('stopping ramps down over %i ms, and then frees every deck', async (rampMs) => {
    const rig = await playing(5000);
    const onSilent = jest.fn();
    rig.player.stop(rampMs, onSilent);
    await rig.wait(rampMs / 2);
    expect(Math.abs(rig.levels().A - 0.5)).toBeLessThan(0.1);
    expect(onSilent).not.toHaveBeenCalled();
    await rig.wait(rampMs / 2 + 20);
    expect([onSilent.mock.calls.length, rig.device.decks(), rig.told.ending]).toEqual([1, [], null]);
  });

  test('music resumed inside a track comes up over 0.3 s', async () => {
    const entrance = moment('Entrance', [tone('A', 100)]);
    const rig = await playerRig(entrance, { os, from: placeAt(entrance, 40_000) });
    rig.player.play();
    const levels = await rig.trace(500);
    expect([levels[0] < 0.15, levels.at(-1)]).toEqual([true, 1]);
    expect(stepsOf(levels).rise).toBeLessThan(0.15);
  });

  test('Volume and Match loudness turn the decks down', async () => {
    const tracks = [tone('A', 5, sound(0, 5, { loudnessLufs: -10 })), tone('B', 5, sound(0, 5))];
    const rig = await playing(1000, tracks, { volumeDb: -6, matchLoudness: true });
    expect(20 * Math.log10(rig.levels().A)).toBeCloseTo(-10);
    await rig.wait(5000);
    expect(20 * Math.log10(rig.levels().B)).toBeCloseTo(-6);
  });

  describe('Keep playing', () => {
    const dying = () => [tone('A', 40, sound(2, 30))];

    test('crossfades the music’s end into its start, even with the crossfade off', async () => {
      const rig = await playing(15_000, dying(), { closeGaps: false });
      const { lengthMs, elapsedMs } = rig.player.progress();
      expect(lengthMs - elapsedMs + rig.player.msAfterTrack()).toBeCloseTo(23_080, -2);
      rig.player.keepPlaying();
      expect(rig.player.msAfterTrack()).toBe(Infinity);
      expect(Math.min(...(await rig.trace(60_000)))).toBeGreaterThan(0.95);
      const [first, second] = rig.device.history;
      expect((second.heard.from - first.heard.from) / 1000).toBeCloseTo(26, 1);
      expect([second.heard.fromPositionMs, rig.titles()]).toEqual([2000, 'AAA']);
    });

    test.each([27_000, 33_000, 37_900])(
      'brings the music back at once when tapped %i ms in',
      async (atMs) => {
        const rig = await playing(atMs, dying());
        rig.player.keepPlaying();
        await rig.wait(1600);
        const [deck] = rig.device.sounding();
        expect([rig.titles(), rig.levels(), rig.told.ending]).toEqual(['AA', { A: 1 }, null]);
        expect(deck.heard.fromPositionMs).toBe(2000);
      },
    );

    test('undoes a closing fade with no jump', async () => {
      const rig = await playing(35_000, [tone('A', 60, { trimEndMs: 40_000 })], { fadeOutSec: 10 });
      const before = rig.levels().A;
      rig.player.keepPlaying();
      const levels = [before, ...(await rig.trace(10_000))];
      expect([before, levels.at(-1)]).toEqual([expect.closeTo(0.5, 1), 1]);
      expect(Math.max(...Object.values(stepsOf(levels)))).toBeLessThan(0.03);
    });
  });
});
