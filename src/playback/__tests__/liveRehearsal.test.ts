import { liveRig, moment, tone } from '../../__tests__/support/liveRig';

const day = () => [
  moment('Prelude', [tone('A', 60), tone('B', 100)], { fadeOutSec: 3 }),
  moment('Entrance', [tone('C', 90)]),
];

async function rehearsing() {
  const rig = await liveRig(day(), { isRehearsal: true, askBeforeFading: true });
  await rig.tap('playPause', 12_000);
  return rig;
}

test.each(['fadeOut', 'next', 'exit'] as const)('%s does not ask', async (control) => {
  const rig = await rehearsing();
  rig.session.press(control);
  expect(rig.session.state.dialog).toBeNull();
  expect(rig.session.state.phase).not.toBe('playing');
});

test.each(['again', 'nextTrack', 'hearStart', 'hearEnding', 'seek'] as const)(
  'Live Mode has no %s',
  async (control) => {
    const rig = await liveRig(day());
    await rig.tap('playPause', 2000);
    expect(rig.session.press(control)).toBe(false);
  },
);

test('the stopwatch runs from Play to Fade Out, without pauses, and keeps its reading', async () => {
  const rig = await rehearsing();
  await rig.tap('playPause', 30_000);
  await rig.tap('playPause', 3500);
  await rig.tap('fadeOut', 10_000);
  expect([rig.status(), rig.session.state.stopwatch]).toEqual(['cued Entrance', 15]);
  await rig.tap('playPause', 2500);
  expect(rig.session.state.stopwatch).toEqual(2);
});

test.each([1000, 5000])(
  '%i ms after Fade Out, one tap plays the same moment again from its start',
  async (ms) => {
    const rig = await rehearsing();
    await rig.tap('fadeOut', ms);
    await rig.tap('again', 1200);
    expect([rig.status(), rig.levels(), rig.session.state.stopwatch]).toEqual([
      'playing Prelude',
      { A: 1 },
      1,
    ]);
    expect(rig.positionOf('A')).toBeCloseTo(1, 0);
  },
);

test.each([
  ['hearEnding', 'playing Prelude', 'B'],
  ['nextTrack', 'paused Prelude', 'B'],
  ['seek', 'paused Prelude', 'A'],
] as const)(
  'after a walk, %s means the moment just walked, and keeps its time',
  async (control, status, song) => {
    const rig = await rehearsing();
    await rig.tap('fadeOut', 5000);
    await rig.tap(control, 2000, { momentMs: 5000 });
    const { stopwatch, trackId } = rig.session.state;
    const { title } = rig.wedding.moments[0].tracks.find(({ id }) => id === trackId);
    expect([rig.status(), title, stopwatch]).toEqual([status, song, 12]);
  },
);

test('Next track goes to the next one’s start, until there is none', async () => {
  const rig = await rehearsing();
  await rig.tap('nextTrack', 1200);
  expect(rig.levels()).toEqual({ B: 1 });
  expect(rig.positionOf('B')).toBeCloseTo(1, 0);
  expect(rig.session.press('nextTrack')).toBe(false);
});

test('the seek bar moves the music, and starts none from a pause', async () => {
  const rig = await rehearsing();
  await rig.tap('seek', 1200, { momentMs: 100_000 });
  expect(rig.positionOf('B')).toBeCloseTo(41, 0);
  await rig.tap('playPause', 500);
  await rig.tap('seek', 1000, { momentMs: 5000 });
  expect([rig.status(), rig.levels(), rig.session.state.elapsedSec]).toEqual(['paused Prelude', {}, 5]);
});

test('any moment’s start or ending is two taps away, and two moments never sound together', async () => {
  const rig = await rehearsing();
  const alone = () => expect(rig.device.sounding().length).toBeLessThan(2);
  await rig.press('runningOrder');
  await rig.press('hearEnding', { momentIndex: 1 });
  await rig.wait(1000, alone);
  expect([rig.status(), rig.session.state.dialog]).toEqual(['playing Entrance', null]);
  expect(rig.positionOf('C')).toBeGreaterThan(75);
  await rig.press('runningOrder');
  await rig.press('hearStart', { momentIndex: 1 });
  await rig.wait(1200, alone);
  expect([rig.session.state.dialog, rig.positionOf('C')]).toEqual([null, expect.closeTo(1, 0)]);
});
