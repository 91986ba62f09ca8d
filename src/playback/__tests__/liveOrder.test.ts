import * as fc from 'fast-check';
import { liveRig, moment, tone } from '../../__tests__/support/liveRig';
import { backIndex, recentlyJumpedOver } from '../live/history';

const NAMES = ['Prelude', 'Entrance', 'Signing', 'Exit', 'Dinner', 'Dance'];
const day = () => NAMES.map((name) => moment(name, [tone(name, 100)], { fadeOutSec: 2 }));

async function operator(moments = day()) {
  const rig = await liveRig(moments);
  return {
    ...rig,
    /** Plays the cued moment, and fades it. */
    async walk(ms = 70_000) {
      await rig.tap('playPause', ms);
      await rig.tap('fadeOut', 2100);
    },
    choose: (name: string) => rig.tap('choose', 2100, { momentIndex: NAMES.indexOf(name) }),
    played: () => rig.session.state.played.map((index) => NAMES[index]),
    jumpedOver: () => recentlyJumpedOver(rig.session.state.history).map((index) => NAMES[index]),
  };
}

describe('a changed order', () => {
  test.each([70_000, 12_000])('after a swap of two moments of %i ms, neither is cued again', async (ms) => {
    const rig = await operator();
    await rig.walk(ms);
    await rig.choose('Signing');
    await rig.walk(ms);
    expect([rig.status(), rig.jumpedOver()]).toEqual(['cued Exit', ['Entrance']]);
    await rig.choose('Entrance');
    await rig.walk(ms);
    expect([rig.status(), rig.played(), rig.jumpedOver()]).toEqual(['cued Exit', NAMES.slice(0, 3), []]);
  });

  test('a dropped moment is named until two more have played, and never cued', async () => {
    const rig = await operator();
    await rig.choose('Entrance');
    await rig.walk();
    expect(rig.jumpedOver()).toEqual(['Prelude']);
    await rig.walk();
    expect(rig.jumpedOver()).toEqual([]);
    for (const _name of NAMES.slice(3)) await rig.walk(3000);
    expect([rig.status(), rig.played()]).toEqual(['finished', NAMES.slice(1)]);
  });

  test('"Back to" retraces the steps, and then the running order', async () => {
    const rig = await operator();
    for (const name of ['Dinner', 'Entrance', 'Dance']) await rig.choose(name);
    const steps = [];
    while (backIndex(rig.session.state.history, rig.wedding.moments) >= 0) {
      await rig.tap('previous');
      steps.push(rig.status());
    }
    expect(steps).toEqual(['cued Entrance', 'cued Dinner', 'cued Prelude']);
  });
});

describe('a false start', () => {
  test.each([
    ['Back to', (rig) => rig.tap('previous', 1100)],
    ['the running order', (rig) => rig.choose('Prelude')],
    [
      'a fade and two steps back',
      (rig) =>
        rig
          .tap('fadeOut', 2100)
          .then(() => rig.tap('previous'))
          .then(() => rig.tap('previous')),
    ],
  ])('for a late bride, put right by %s, leaves her opening', async (_way, goBack) => {
    const rig = await operator();
    await rig.walk(30_000);
    await rig.tap('playPause', 3000);
    await goBack(rig);
    expect([rig.status(), rig.played()]).toEqual(['paused Prelude', ['Prelude']]);
    await rig.walk(5000);
    expect([rig.status(), rig.session.state.elapsedSec]).toEqual(['cued Entrance', 0]);
  });

  test.each([
    [59_000, 'cued Entrance'],
    [61_000, 'cued Signing'],
  ])('after %i ms of a moment, going back and fading leaves %s', async (ms, status) => {
    const rig = await operator();
    await rig.walk(3000);
    await rig.tap('playPause', ms);
    await rig.tap('previous');
    await rig.walk(3000);
    expect(rig.status()).toBe(status);
  });

  test('is not ticked after Restart and Next Moment', async () => {
    const rig = await operator();
    await rig.walk(3000);
    await rig.tap('previous');
    await rig.tap('restart');
    await rig.tap('next');
    expect([rig.status(), rig.played()]).toEqual(['cued Entrance', []]);
  });

  test('is not what a 12 s processional is, even after a later one is put right', async () => {
    const rig = await operator();
    await rig.walk();
    await rig.walk(12_000);
    await rig.tap('playPause', 2000);
    await rig.tap('previous');
    expect([rig.status(), rig.played()]).toEqual(['paused Entrance', ['Prelude', 'Entrance']]);
  });
});

test('a moment that is gone back to is still lowered, and still kept playing', async () => {
  const rig = await operator([moment('Dinner', [tone('A', 20), tone('B', 20)], { fadeOutSec: 2 }), ...day()]);
  await rig.tap('playPause', 1000);
  await rig.tap('keepPlaying');
  await rig.tap('lower', 2000);
  await rig.tap('fadeOut', 2100);
  await rig.tap('previous');
  await rig.tap('playPause');
  await rig.wait(5000, () => expect(rig.levels().A ?? 0).toBeLessThan(0.18));
  await rig.wait(60_000);
  expect(rig.status()).toBe('playing Dinner');
});

test('a moment with no music takes no tap, is not called passed over, and is not gone back to', async () => {
  const [prelude, entrance] = day();
  const rig = await operator([prelude, moment('Vows', [], { noMusic: true }), entrance]);
  await rig.walk(3000);
  expect([rig.status(), rig.session.state.passedOver]).toEqual(['cued Entrance', []]);
  await rig.tap('previous');
  expect(rig.status()).toBe('paused Prelude');
});

const step = fc.record({
  control: fc.constantFrom(
    'playPause',
    'playPause',
    'playPause',
    'fadeOut',
    'next',
    'next',
    'previous',
    'restart',
    'choose',
  ),
  momentIndex: fc.nat(3),
  thenMs: fc.constantFrom(2200, 2200, 2200, 2200, 5000, 62_000),
});

test('through changed orders and false starts, the ticks and the cue agree with what was heard', async () => {
  const reached = new Set<string>();
  const days = fc.array(fc.constantFrom(4, 100), { minLength: 2, maxLength: 4 });
  const property = fc.asyncProperty(
    days,
    fc.array(step, { minLength: 10, maxLength: 20 }),
    async (lengths, steps) => {
      const rig = await liveRig(
        lengths.map((seconds, at) => moment(`${at}`, [tone(`${at}`, seconds)], { fadeOutSec: 2 })),
      );
      /** By the speaker alone: how far each moment has been heard, in seconds. */
      const heard = new Map<number, number>();
      const listen = () =>
        rig.device
          .sounding()
          .forEach(({ uri, currentTime }) => heard.set(+uri, Math.max(heard.get(+uri) ?? 0, currentTime)));

      for (const { control, momentIndex, thenMs } of steps) {
        const before = rig.session.state;
        const heardBefore = new Map(heard);
        const isTaken = await rig.press(control, { ...(control === 'choose' && { momentIndex }) });
        rig.session.confirm();
        await rig.wait(thenMs, listen);
        const { phase, played, momentIndex: at, elapsedSec } = rig.session.state;

        if (isTaken && control === 'restart') {
          if (before.phase === 'finished') heard.clear();
          heard.delete(before.momentIndex);
        }
        const isAsked = isTaken && ['previous', 'choose'].includes(control);
        for (const index of isAsked ? heard.keys() : []) {
          // A fade is heard beyond the place that is kept.
          const mayBeFalseStart = index !== at && heardBefore.get(index) < 60 + 2.1;
          if (mayBeFalseStart && !played.includes(index) && heard.delete(index)) reached.add('false start');
        }
        expect(played).toEqual([...heard.keys()].sort());
        if (!isAsked && at !== before.momentIndex) expect(heard.has(at)).toBe(false);
        if (!isAsked && at > before.momentIndex + 1) reached.add('passed a played moment');
        if (!heard.has(at) && phase !== 'finished') expect([phase, elapsedSec]).toEqual(['cued', 0]);
        if (phase === 'finished') reached.add(played.length === lengths.length ? 'all played' : 'some left');
      }
      rig.session.dispose();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 150 });
  expect([...reached].sort()).toEqual(['all played', 'false start', 'passed a played moment', 'some left']);
}, 120_000);
