import * as fc from 'fast-check';
import { moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';
import { playerRig, sound, stepsOf } from './playerRig';

/** Its music ends at 20 s, its sound at 24 s and its file at 27 s. */
const dying = (title = 'A', fields = {}) =>
  tone(title, 27, { ...sound(0, 20, { lastSoundMs: 24_000 }), ...fields });
const trimmed = (fields) => tone('A', 60, { ...sound(0, 55), trimEndMs: 24_000, ...fields });

describe.each(PLATFORMS)('a Fade Out of 8 s near a join on %s', (os) => {
  async function playing(first, fields, forMs: number) {
    const rig = await playerRig(moment('Dinner', [first, tone('B', 60)], fields), { os });
    await rig.play(forMs + 80);
    return rig;
  }

  test.each([
    ['a dying ending', dying, {}, 21_000, 3000],
    ['the silence after an ending', dying, {}, 25_000, 200],
    ['an ending whose crossfade has not begun', dying, { crossfadeSec: 2 }, 17_000, 7000],
    ['the ending of a song that loops', dying, { loopMode: 'track' }, 21_000, 3000],
    ['an end trim that fades', () => trimmed({ fadeAtEnd: true }), {}, 18_000, 6000],
    ['a silent spacer', () => tone('A', 24, sound(0, 24, { loudnessLufs: null })), {}, 21_000, 3000],
  ])(
    'ends with %s, says so beforehand and brings in no song',
    async (_what, first, fields, atMs, lengthMs) => {
      const rig = await playing(first(), fields, atMs);
      expect(rig.player.fadeLengthMs(8000)).toBeCloseTo(lengthMs, -2);
      rig.player.fadeOut(8000);
      await rig.wait(lengthMs - 100);
      expect(rig.told.ending).toBeNull();
      await rig.wait(200);
      expect([rig.told.ending, rig.titles()]).toEqual(['faded', 'A']);
    },
  );

  test.each([
    ['a hard trim', () => trimmed({ fadeAtEnd: false }), {}, 'AB'],
    ['a loop’s seam', () => trimmed({ fadeAtEnd: true, loop: true }), {}, 'AA'],
    ['a file that ends at full level', () => tone('A', 24, sound(0, 23.95)), {}, 'AB'],
    ['a crossfade that has begun', () => tone('A', 30, sound(0, 24)), { crossfadeSec: 4 }, 'AB'],
  ])('takes its whole length over %s', async (_what, first, fields, titles) => {
    const rig = await playing(first(), fields, 21_000);
    expect(rig.player.fadeLengthMs(8000)).toBe(8000);
    rig.player.fadeOut(8000);
    await rig.wait(4000);
    expect([rig.titles(), rig.levels()]).toEqual([titles, { [titles[1]]: expect.closeTo(0.5, 1) }]);
  });

  test.each([
    [0, 1000],
    [2, 500],
    [2, 2000],
    [2, 5000],
  ])(
    'is brought back into the playlist, with a crossfade of %i s, after %i ms',
    async (crossfadeSec, afterMs) => {
      const rig = await playing(dying(), { crossfadeSec }, 17_000);
      rig.player.fadeOut(8000);
      const before = await rig.trace(afterMs);
      rig.player.bringBack();
      const { rise, fall } = stepsOf([before.at(-1), ...(await rig.trace(12_000))]);
      expect(Math.max(rise, fall)).toBeLessThan(0.05);
      expect([rig.levels(), rig.told.ending]).toEqual([{ B: 1 }, null]);
    },
  );
});

const trackShape = fc.record({
  seconds: fc.integer({ min: 2, max: 6 }),
  fadeInSec: fc.constantFrom(0, 1, 8),
  end: fc.constantFrom('full', 'full', 'cut', 'fade', 'dying'),
});
const scenario = fc.record({
  os: fc.constantFrom(...PLATFORMS),
  shapes: fc.array(trackShape, { minLength: 2, maxLength: 3 }),
  crossfadeSec: fc.constantFrom(0, 0, 1, 4),
  fadeOutSec: fc.integer({ min: 2, max: 8 }),
  tapMs: fc.integer({ min: 500, max: 6000 }),
  bringBackMs: fc.option(fc.integer({ min: 0, max: 3000 }), { freq: 2 }),
});

function trackOf({ seconds, fadeInSec, end }, index: number) {
  const trim = { trimEndMs: seconds * 1000, fadeAtEnd: end === 'fade' };
  const ends = {
    full: {},
    cut: trim,
    fade: trim,
    dying: sound(0, seconds, { lastSoundMs: seconds * 1000 + 500 }),
  };
  return tone('ABC'[index], seconds + 1, { fadeInSec, ...ends[end] });
}

test('no song comes in louder after a Fade Out than it would have untouched', async () => {
  let songsHeard = 0;
  const property = fc.asyncProperty(scenario, async ({ os, shapes, tapMs, bringBackMs, ...fields }) => {
    const dinner = moment('Dinner', shapes.map(trackOf), fields);
    const [faded, untouched] = [await playerRig(dinner, { os }), await playerRig(dinner, { os })];
    await Promise.all([faded.play(tapMs), untouched.play(tapMs)]);
    const [begun, cameIn] = [faded.titles(), new Set()];
    faded.player.fadeOut(fields.fadeOutSec * 1000);
    for (let ms = 0; ms < fields.fadeOutSec * 1000 && !faded.told.ending; ms += 50) {
      if (faded.player.fade && ms >= (bringBackMs ?? Infinity)) faded.player.bringBack();
      await Promise.all([faded.wait(50), untouched.wait(50)]);
      const allowed = untouched.levels();
      for (const [title, level] of Object.entries(faded.levels())) {
        // A song that ends the fade plays the ending that its crossfade would have passed over.
        if (begun.includes(title) || untouched.titles().at(-1) > title) continue;
        cameIn.add(title);
        // The two players tick at different times.
        if (level > (allowed[title] ?? 0) + 0.05) throw new Error(`${title} is at ${level} after ${ms} ms`);
      }
    }
    songsHeard += cameIn.size;
  });
  await fc.assert(property, { seed: 2027, numRuns: 60 });
  expect(songsHeard).toBeGreaterThan(15);
}, 60_000);
