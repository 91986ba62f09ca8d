import { liveRig, moment, tone } from '../../__tests__/support/liveRig';

const day = () => [
  moment('Prelude', [tone('A', 100)], { fadeOutSec: 4 }),
  moment('Entrance', [tone('B', 100)], { fadeOutSec: 4 }),
  moment('Signing', [tone('C', 100)]),
];

/** Brings "Entrance" to a phase. */
async function reach(phase: string, options = {}) {
  const rig = await liveRig(day(), options);
  await rig.tap('next', 500);
  if (phase === 'finished') for (const _moment of [1, 2]) await rig.tap('next', 500);
  else if (phase !== 'cued') await rig.tap('playPause', 10_000);
  if (phase === 'paused') await rig.tap('playPause', 500);
  if (phase === 'fading') await rig.tap('fadeOut', 500);
  if (phase === 'interrupted') {
    rig.device.startCall();
    await rig.wait(500);
    rig.device.endCall();
  }
  expect(rig.session.state.phase).toBe(phase);
  return rig;
}

describe('the state table', () => {
  const whilePaused = ['playing Entrance', null, 'cued Signing', 'cued Prelude', 'cued Entrance', null, null];
  const controls = [
    'playPause',
    'fadeOut',
    'next',
    'previous',
    'restart',
    'bringBack',
    'silenceNow',
  ] as const;
  const table = {
    cued: ['playing Entrance', null, 'cued Signing', 'cued Prelude', null, null, null],
    playing: [
      'paused Entrance',
      'fading Entrance',
      'fading Entrance',
      'cued Prelude',
      'cued Entrance',
      null,
      null,
    ],
    paused: whilePaused,
    interrupted: whilePaused,
    fading: [null, null, null, null, null, 'playing Entrance', 'cued Signing'],
    finished: [null, null, null, 'cued Signing', 'cued Prelude', null, null],
  };
  const cells = Object.entries(table).flatMap(([phase, row]) =>
    controls.map((control, i) => [phase, control, row[i]]),
  );

  test.each(cells)('%s, then %s: %s', async (phase, control, expected) => {
    const rig = await reach(phase);
    const before = rig.status();
    await rig.tap(control, 1100);
    expect(rig.status()).toBe(expected ?? before);
    expect(rig.device.sounding()).toHaveLength(/^(playing|fading)/.test(rig.status()) ? 1 : 0);
  });

  test.each(['next', 'previous', 'restart', 'exit'] as const)(
    '%s does nothing until it is confirmed',
    async (control) => {
      const rig = await reach('playing');
      rig.session.press(control);
      await rig.wait(2000);
      expect(rig.session.state.dialog).toBe(control);
      rig.session.cancel();
      await rig.wait(2000);
      expect([rig.status(), rig.levels()]).toEqual(['playing Entrance', { B: 1 }]);
    },
  );

  test('Resume carries on from the pause, and Restart from the beginning', async () => {
    const rig = await reach('paused');
    await rig.wait(60_000);
    await rig.tap('playPause', 1080);
    expect(rig.positionOf('B')).toBeCloseTo(10.92, 0);
    await rig.tap('restart', 500);
    await rig.tap('playPause', 1080);
    expect(rig.positionOf('B')).toBeCloseTo(1, 1);
  });

  test('there is no way back from the first moment', async () => {
    const rig = await liveRig(day());
    expect(rig.session.press('previous')).toBe(false);
  });
});

describe('Ask before fading', () => {
  const asking = { askBeforeFading: true };

  test('leaves the music untouched under its dialog, then fades on confirming', async () => {
    const rig = await reach('playing', asking);
    rig.session.press('fadeOut');
    await rig.wait(5000);
    expect([rig.session.state.dialog, rig.levels()]).toEqual(['fadeOut', { B: 1 }]);
    rig.session.confirm();
    await rig.wait(2000);
    expect(rig.levels().B).toBeCloseTo(0.5, 1);
  });

  test('gives Next Moment no second dialog', async () => {
    const rig = await reach('playing', asking);
    await rig.tap('next', 100);
    expect(rig.session.state).toMatchObject({ phase: 'fading', dialog: null });
  });

  test('does not ask before a fade into an end trim', async () => {
    const rig = await liveRig([moment('Entrance', [tone('A', 100, { trimEndMs: 10_000 })])], asking);
    await rig.tap('playPause', 7580);
    expect(rig.levels().A).toBeCloseTo(0.5, 1);
    expect(rig.seen.states.some((state) => state.dialog)).toBe(false);
  });
});

describe('stray taps', () => {
  /** Whether a press is taken this long from now. */
  async function isTakenAfter(rig, ms: number, control: string) {
    await rig.wait(ms);
    return rig.session.press(control);
  }
  const untilCued = async (rig) => {
    while (rig.session.state.phase !== 'cued') await rig.wait(1);
  };

  test('a dialog closes when its moment ends beneath it, and a late confirmation does nothing', async () => {
    const rig = await reach('playing');
    rig.session.press('next');
    await rig.wait(95_000);
    expect(rig.session.state.dialog).toBeNull();
    rig.session.confirm();
    expect(rig.status()).toBe('cued Signing');
  });

  test.each([
    ['cued', 'Pause', 600],
    ['playing', 'Resume', 1000],
  ])('when %s, the first button becomes %s and is dimmed for %i ms', async (phase, _label, ms) => {
    const rig = await reach(phase);
    await rig.tap('playPause');
    expect(await isTakenAfter(rig, ms - 1, 'playPause')).toBe(false);
    expect(rig.session.state).toMatchObject({ coolingDown: ['playPause'], ignored: 'tooSoon' });
    await rig.wait(20);
    expect(rig.session.state.coolingDown).toEqual([]);
    expect([rig.session.press('playPause'), rig.session.state.ignored]).toEqual([true, null]);
  });

  test('a new dialog ignores presses for 0.6 s', async () => {
    const rig = await reach('playing');
    await rig.press('next');
    await rig.wait(599);
    expect([rig.session.answer('confirm'), rig.session.answer('cancel')]).toEqual([false, false]);
    await rig.wait(1);
    expect([rig.session.answer('confirm'), rig.status()]).toEqual([true, 'fading Entrance']);
  });

  test('a press on a dimmed button is answered for a while, and is not queued', async () => {
    const rig = await reach('fading');
    expect([rig.session.press('playPause'), rig.session.state.ignored]).toEqual([false, 'playPause']);
    await rig.wait(3020);
    expect(rig.session.state).toMatchObject({ phase: 'fading', ignored: null });
    await rig.wait(2000);
    expect(rig.status()).toBe('cued Signing');
  });

  test('a Pause that comes just after the song has ended does not start the next moment', async () => {
    const rig = await reach('playing');
    await rig.wait(89_000);
    await untilCued(rig);
    expect(await isTakenAfter(rig, 500, 'playPause')).toBe(false);
    expect(await isTakenAfter(rig, 490, 'playPause')).toBe(false);
    expect(await isTakenAfter(rig, 10, 'playPause')).toBe(true);
  });

  test.each([
    ['cued', 'confirm', 'playPause'],
    ['cued', 'cancel', 'playPause'],
    ['playing', 'cancel', 'fadeOut'],
    ['playing', 'confirm', 'bringBack'],
    ['playing', 'confirm', 'silenceNow'],
  ])('when %s, a slow double tap on a dialog’s %s does not reach %s', async (phase, answer, beneath) => {
    const rig = await reach(phase);
    await rig.press('next');
    await rig.wait(2000);
    rig.session[answer]();
    expect(await isTakenAfter(rig, 550, beneath)).toBe(false);
    expect(await isTakenAfter(rig, 450, beneath)).toBe(true);
  });

  test('Play answers at once at the end of a countdown', async () => {
    const rig = await reach('fading');
    await untilCued(rig);
    expect([rig.session.state.countdown, rig.session.press('playPause')]).toEqual([0, true]);
  });

  test('Raise music has a cooldown after Lower music', async () => {
    const rig = await reach('playing');
    await rig.tap('lower');
    expect(await isTakenAfter(rig, 599, 'lower')).toBe(false);
    expect(await isTakenAfter(rig, 1, 'lower')).toBe(true);
  });

  test('a press that began during a fade does not play the next moment', async () => {
    const rig = await reach('fading');
    const beganIn = rig.session.state;
    await rig.wait(4000);
    rig.session.press('playPause', { beganIn });
    expect(rig.status()).toBe('cued Signing');
  });
});

describe('a clicker', () => {
  /** The status after each click, with these times before them. */
  async function clicks(rig, ...gapsMs: number[]) {
    const statuses = [];
    for (const ms of gapsMs) {
      await rig.wait(ms);
      rig.session.click();
      statuses.push(rig.session.state.dialog ?? rig.session.state.phase);
    }
    return statuses;
  }

  test('confirms Ask before fading, but never within 1 s of its last press', async () => {
    const rig = await reach('playing', { askBeforeFading: true });
    expect(await clicks(rig, 0, 900, 900, 1000)).toEqual(['fadeOut', 'fadeOut', 'fadeOut', 'fading']);
  });

  test('pressed again and again through a fade does not start the next moment', async () => {
    const rig = await reach('playing');
    const statuses = await clicks(rig, 0, 3500, 900, 900, 1000, 700);
    expect(statuses).toEqual(['fading', 'fading', 'cued', 'cued', 'playing', 'playing']);
  });

  test('answers no other dialog', async () => {
    const rig = await reach('playing');
    await rig.press('exit');
    expect([await clicks(rig, 2000), rig.session.state.ignored]).toEqual([['exit'], 'clicker']);
  });
});

describe('the end', () => {
  test('the last moment finishes without wrapping or leaving', async () => {
    const rig = await liveRig([moment('Only', [tone('A', 5)])]);
    await rig.tap('playPause', 60_000);
    expect([rig.status(), rig.levels(), rig.seen.hasLeft]).toEqual(['finished', {}, false]);
  });

  test.each(['playing', 'fading'])('Exit while %s ramps down over 1 s and then leaves', async (phase) => {
    const rig = await reach(phase);
    await rig.press('exit');
    const level = rig.levels().B;
    rig.session.confirm();
    await rig.wait(500);
    expect(rig.levels().B).toBeCloseTo(level / 2, 1);
    expect(rig.seen.hasLeft).toBe(false);
    await rig.wait(520);
    expect([rig.seen.hasLeft, rig.device.decks()]).toEqual([true, []]);
  });

  test('leaves at once from silence, and says nothing more', async () => {
    const rig = await reach('playing');
    await rig.tap('restart', 2000);
    await rig.tap('exit');
    const published = rig.seen.states.length;
    await rig.wait(5000);
    expect([rig.seen.hasLeft, rig.seen.states.length]).toEqual([true, published]);
  });

  test('warns in the last 30 s of a moment, unless it loops', async () => {
    const tracks = () => [tone('A', 40), tone('B', 10)];
    const rig = await liveRig([
      moment('Once', tracks()),
      moment('Looping', tracks(), { loopMode: 'moment' }),
    ]);
    await rig.tap('playPause', 19_500);
    expect(rig.session.state.isEndingSoon).toBe(false);
    await rig.wait(1000);
    expect(rig.session.state.isEndingSoon).toBe(true);
    await rig.wait(31_000);
    await rig.tap('playPause', 45_000);
    expect(rig.session.state).toMatchObject({ phase: 'playing', isEndingSoon: false });
  });
});

describe('reopening', () => {
  test('comes back paused at the same place, inside a crossfade too', async () => {
    const moments = [moment('Prelude', [tone('A', 20), tone('B', 20)], { crossfadeSec: 10 })];
    const before = await liveRig(moments);
    await before.tap('playPause', 14_500);
    const after = await liveRig(moments, { from: before.seen.bookmark });
    expect([after.status(), after.levels()]).toEqual(['paused Prelude', {}]);
    await after.tap('playPause', 1080);
    expect([after.positionOf('A'), after.positionOf('B')]).toEqual([
      expect.closeTo(15, 1),
      expect.closeTo(5, 1),
    ]);
    expect(after.levels()).toEqual({ A: expect.closeTo(0.5, 1), B: expect.closeTo(0.5, 1) });
  });

  test('counts a fade that was under way as done', async () => {
    const { seen } = await reach('fading');
    expect((await liveRig(day(), { from: seen.bookmark })).status()).toBe('cued Signing');
  });
});
