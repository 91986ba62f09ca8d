import { liveRig, moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';

const LOWERED = 10 ** (-15 / 20);

const day = () => [
  moment('Prelude', [tone('A', 20), tone('B', 100)], { fadeOutSec: 8 }),
  moment('Entrance', [tone('C', 40)], { fadeOutSec: 4 }),
  moment('Vows', []),
  moment('Signing', [tone('D', 100)]),
];

async function playing(ms = 10_000, options = {}) {
  const rig = await liveRig(day(), options);
  await rig.tap('playPause', ms);
  return rig;
}

describe('a Fade Out by mistake', () => {
  test.each(PLATFORMS)(
    'on %s, Bring it back returns to full level over 1.5 s in the same song',
    async (os) => {
      const rig = await playing(5000, { os });
      await rig.tap('fadeOut', 4000);
      await rig.tap('bringBack', 750);
      expect(rig.session.state).toMatchObject({ phase: 'playing', countdown: null });
      expect(rig.levels().A).toBeCloseTo(0.75, 1);
      await rig.wait(5000);
      expect([rig.levels(), rig.device.history.length]).toEqual([{ A: 1 }, 1]);
    },
  );

  test('Silence now ends it within 0.3 s', async () => {
    const rig = await playing();
    await rig.tap('fadeOut', 1500);
    await rig.tap('silenceNow', 300);
    expect([rig.status(), rig.levels()]).toEqual(['cued Entrance', {}]);
  });

  test('once it is over, the moment waits where the fade began, and Restart goes to its start', async () => {
    const rig = await playing(30_000);
    await rig.tap('fadeOut', 9000);
    await rig.tap('previous', 2000);
    expect([rig.status(), rig.levels()]).toEqual(['paused Prelude', {}]);
    await rig.tap('playPause', 1000);
    expect(rig.positionOf('B')).toBeCloseTo(11, 0);
    await rig.tap('restart', 2000);
    await rig.tap('playPause', 1000);
    expect(rig.positionOf('A')).toBeCloseTo(1, 0);
  });

  test('a moment that played to its end starts afresh', async () => {
    const rig = await playing(125_000);
    await rig.tap('previous');
    expect(rig.status()).toBe('cued Prelude');
  });
});

describe('the seconds of a fade', () => {
  test('run 8 to 0 with 1 s of a track left and more to come', async () => {
    const rig = await playing(19_000);
    expect(rig.session.state.fadeSec).toBe(8);
    await rig.tap('fadeOut', 7900);
    expect([rig.status(), Object.keys(rig.levels())]).toEqual(['fading Prelude', ['B']]);
    await rig.wait(200);
    const shown = rig.seen.states.map(({ countdown }) => countdown).filter((figure) => figure !== null);
    expect([...new Set(shown)]).toEqual([8, 7, 6, 5, 4, 3, 2, 1, 0]);
  });

  test('are told beforehand where the moment’s own end shortens it', async () => {
    const rig = await playing(117_500);
    expect(rig.session.state.fadeSec).toBe(3);
    await rig.tap('fadeOut');
    expect(rig.session.state.countdown).toBe(3);
  });
});

describe('the running order', () => {
  test('a choice asks, fades the music and cues that moment', async () => {
    const rig = await playing();
    await rig.press('runningOrder');
    await rig.press('choose', { momentIndex: 3 });
    expect([rig.session.state.dialog, rig.status()]).toEqual(['choose', 'playing Prelude']);
    rig.session.confirm();
    await rig.wait(4000);
    expect(rig.levels().A).toBeCloseTo(0.5, 1);
    await rig.wait(4100);
    expect([rig.status(), rig.levels(), rig.session.state.played]).toEqual(['cued Signing', {}, [0]]);
  });

  test('Bring it back forgets the choice', async () => {
    const rig = await playing();
    await rig.tap('choose', 2000, { momentIndex: 3 });
    await rig.tap('bringBack', 2000);
    await rig.tap('fadeOut', 8100);
    expect(rig.status()).toBe('cued Entrance');
  });

  test('an empty moment cannot be chosen', async () => {
    const rig = await playing();
    expect(await rig.press('choose', { momentIndex: 2 })).toBe(false);
  });

  test('a moment that failed or was passed over is not ticked', async () => {
    const rig = await liveRig(day(), { broken: ['C'] });
    await rig.tap('next', 1500);
    await rig.tap('playPause', 1500);
    await rig.tap('next');
    await rig.tap('playPause', 101_000);
    expect([rig.status(), rig.session.state.played]).toEqual(['finished', [3]]);
  });
});

describe('Keep playing', () => {
  async function nearTheEnd() {
    const rig = await liveRig(day());
    await rig.tap('next');
    await rig.tap('playPause', 5000);
    expect(await rig.press('keepPlaying')).toBe(false);
    await rig.wait(30_000);
    await rig.tap('keepPlaying');
    return rig;
  }

  test('repeats the moment with no hole until it is faded', async () => {
    const rig = await nearTheEnd();
    await rig.wait(100_000, () => expect(rig.levels().C).toBeGreaterThan(0.99));
    expect(rig.session.state).toMatchObject({ phase: 'playing', isEndingSoon: false });
    await rig.tap('fadeOut', 4100);
    await rig.tap('playPause', 101_000);
    expect(rig.status()).toBe('finished');
  });

  test('outlasts a pause and a killed app', async () => {
    const before = await nearTheEnd();
    await before.tap('playPause', 1000);
    const rig = await liveRig(before.wedding.moments, { from: before.seen.bookmark });
    await rig.tap('playPause', 60_000);
    expect(rig.status()).toBe('playing Entrance');
  });
});

describe('Lower music', () => {
  test('takes the level down 15 dB over 1 s, and Raise music back', async () => {
    const rig = await playing(2000);
    await rig.tap('lower', 500);
    expect(rig.levels().A).toBeGreaterThan(LOWERED * 1.5);
    await rig.wait(550);
    expect(rig.levels().A).toBeCloseTo(LOWERED, 3);
    await rig.tap('lower', 1050);
    expect(rig.levels()).toEqual({ A: 1 });
  });

  test('outlasts a pause, and ends with the moment', async () => {
    const rig = await playing(2000);
    await rig.tap('lower', 2000);
    await rig.tap('playPause');
    await rig.tap('playPause', 1000);
    expect(rig.levels().A).toBeCloseTo(LOWERED, 3);
    await rig.tap('fadeOut', 8100);
    await rig.tap('playPause', 1000);
    expect([rig.levels(), rig.session.state.isLowered]).toEqual([{ C: 1 }, false]);
  });
});

describe('music never stops dead', () => {
  test.each([
    ['playPause', 300],
    ['restart', 1000],
    ['previous', 1000],
  ] as const)('%s ramps down over %i ms', async (control, rampMs) => {
    const rig = await liveRig(day(), { os: 'web' });
    await rig.tap('next');
    await rig.tap('playPause', 3000);
    await rig.tap(control, rampMs / 2);
    expect(rig.levels().C).toBeCloseTo(0.5, 1);
    await rig.wait(rampMs / 2 + 10);
    expect(rig.levels()).toEqual({});
  });

  test('Resume ramps up over 0.3 s', async () => {
    const rig = await playing();
    await rig.tap('playPause');
    await rig.tap('playPause', 200);
    expect(rig.levels().A).toBeLessThan(0.8);
    await rig.wait(300);
    expect(rig.levels()).toEqual({ A: 1 });
  });

  test('a call during a ramp leaves nothing for the system to resume', async () => {
    const rig = await playing();
    await rig.tap('restart', 200);
    rig.device.startCall();
    await rig.wait(300);
    rig.device.endCall();
    await rig.wait(100);
    expect([rig.status(), rig.levels()]).toEqual(['cued Prelude', {}]);
  });
});

test.each(PLATFORMS)('on %s the song carries on after the output stalls for 3 s', async (os) => {
  const rig = await playing(28_000, { os });
  rig.device.stallOutput(3000);
  await rig.wait(6000);
  expect([rig.status(), rig.session.state.failedTitles]).toEqual(['playing Prelude', []]);
  expect(Math.abs(rig.positionOf('B') - 11)).toBeLessThan(1);
});

test('Exit leaves a bookmark at the place, with what has played', async () => {
  const before = await playing();
  await before.tap('fadeOut', 8100);
  await before.tap('playPause', 12_000);
  await before.tap('exit', 1100);
  const rig = await liveRig(before.wedding.moments, { from: before.seen.bookmark });
  expect(rig.session.state).toMatchObject({
    phase: 'paused',
    momentIndex: 1,
    elapsedSec: 11,
    played: [0, 1],
  });
});
