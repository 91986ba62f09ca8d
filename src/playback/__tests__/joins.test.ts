import { liveRig, moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';
import { sound, total } from './playerRig';

/** For each join, how long both tracks were heard. Negative is silence. */
const overlapsOf = ({ history }) =>
  history
    .slice(1)
    .map((next, index) => history[index].heard.until - next.heard.from)
    .filter((ms) => ms > -1e4);
const titles = ({ history }) => history.map(({ uri }) => uri).join('');

describe.each(PLATFORMS)('joins on %s', (os) => {
  const play = async (tracks, fields, forMs: number, options = {}) => {
    const rig = await liveRig([moment('Entrance', tracks, fields), moment('Signing', [tone('Z', 60)])], {
      os,
      ...options,
    });
    await rig.tap('playPause', forMs);
    return rig;
  };

  test.each([1, 4, 10])(
    'a crossfade of %i s begins that long before the first track ends',
    async (crossfadeSec) => {
      const rig = await play([tone('A', 30), tone('B', 30)], { crossfadeSec }, 30_080 - crossfadeSec * 500);
      const [first, second] = rig.device.history;
      expect(Math.abs(second.heard.from - first.heard.from - (30 - crossfadeSec) * 1000)).toBeLessThan(20);
      expect(rig.levels().A + rig.levels().B).toBeCloseTo(1, 1);
      expect(Math.abs(rig.levels().A - 0.5)).toBeLessThan(0.1);
    },
  );

  test.each([20, 80, 250])(
    'with the crossfade off leave no silence, on a speaker %i ms late',
    async (startDelayMs) => {
      const tracks = [tone('A', 10), tone('B', 10, { trimStartMs: 3300, trimEndMs: 7000 }), tone('C', 10)];
      const overlaps = overlapsOf((await play(tracks, {}, 20_000, { startDelayMs })).device);
      expect(overlaps).toHaveLength(2);
      expect(Math.min(...overlaps)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...overlaps)).toBeLessThanOrEqual(30);
    },
  );

  test.each([false, true])(
    'a trimmed loop’s seams neither add up nor gape (locked: %s)',
    async (isLocked) => {
      const rig = await play(
        [tone('A', 60, { trimStartMs: 10_000, trimEndMs: 14_300, loop: true })],
        {},
        500,
      );
      if (isLocked && os === 'android') rig.lock();
      const totals = new Set();
      await rig.wait(18_000, () => {
        const heard = rig.device.sounding().filter((deck) => deck.heard.from <= rig.now());
        totals.add(total(heard.map(({ volume }) => volume)));
      });
      expect([titles(rig.device), ...totals]).toEqual(['AAAAA', 1]);
    },
  );

  test('a hard end trim is turned down before its player is stopped', async () => {
    const rig = await play([tone('A', 60, { trimEndMs: 10_000, fadeAtEnd: false })], {}, 10_130);
    expect(rig.device.history[0]).toMatchObject({ volume: 0, isRunning: true });
    await rig.wait(100);
    expect(rig.status()).toBe('cued Signing');
  });

  test('the next moment is cued as the sound ends, not the file', async () => {
    const rig = await play([tone('A', 16, sound(0, 5, { lastSoundMs: 6000 }))], {}, 6000);
    expect(rig.levels()).toEqual({ A: 1 });
    await rig.wait(300);
    expect(rig.status()).toBe('cued Signing');
  });

  test('one start that was held up for seconds does not bring the next join forward', async () => {
    const rig = await liveRig([moment('Entrance', [tone('A', 10), tone('B', 10)])], { os });
    rig.device.stallOutput(3000);
    await rig.tap('playPause', 15_000);
    const [first] = rig.device.history;
    expect(first.heard.until - first.heard.from).toBeGreaterThan(9950);
  });

  test('a trimmed track starts exactly at its trim, at its own gain', async () => {
    const rig = await play([tone('A', 60, { trimStartMs: 13_300, gainDb: -6 })], {}, 100);
    expect(rig.device.history[0].heard.fromPositionMs).toBeCloseTo(13_300);
    expect(rig.levels().A).toBeCloseTo(0.501, 3);
  });

  test.each([
    ['off', 'AB', 'cued Signing'],
    ['moment', 'ABAB', 'playing Entrance'],
    ['track', 'AAAA', 'playing Entrance'],
  ])('with loop %s the tracks run %s', async (loopMode, expected, status) => {
    const rig = await play([tone('A', 10), tone('B', 10)], { loopMode }, 35_000);
    expect([titles(rig.device), rig.status()]).toEqual([expected, status]);
  });

  test('a file that the player finds a little short still joins without silence', async () => {
    const rig = await liveRig([moment('Entrance', [tone('A', 10), tone('B', 10), tone('C', 10)])], { os });
    rig.device.durations.set('B', 9900);
    await rig.tap('playPause', 25_000);
    expect(Math.min(...overlapsOf(rig.device))).toBeGreaterThanOrEqual(0);
  });
});

test('in a browser, which can be asked at any time, a trimmed track covers for a next one that starts late', async () => {
  const tracks = [tone('A', 60, { trimEndMs: 20_000 }), tone('B', 10)];
  const rig = await liveRig([moment('Entrance', tracks)], { os: 'web', startDelayMs: 20 });
  await rig.tap('playPause', 19_000);
  rig.device.startDelayMs = 120;
  await rig.wait(2000);
  expect(overlapsOf(rig.device)[0]).toBeGreaterThanOrEqual(0);
  expect(overlapsOf(rig.device)[0]).toBeLessThan(10);
});
