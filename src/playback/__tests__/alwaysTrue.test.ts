import * as fc from 'fast-check';
import { liveRig, moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';
import { nextWithMusic, previousWithMusic } from '../liveState';

const RUNS = 3000;
const between = (min: number, max: number) => fc.integer({ min, max });
const rarely = fc.nat(5).map((roll) => roll === 5);

const trackShape = fc.record({
  lengthMs: between(1000, 7000),
  trimStartMs: fc.constantFrom(0, 0, 1300),
  tailMs: fc.constantFrom(0, 0, 2000),
  fadeInSec: fc.constantFrom(0, 0, 0.5, 10),
  loop: rarely,
  isBroken: rarely,
});
const momentShape = fc.record({
  tracks: fc.array(trackShape, { maxLength: 4 }),
  fadeOutSec: between(2, 6),
  crossfadeSec: fc.constantFrom(0, 0, 1, 2, 10),
  loopMode: fc.constantFrom('off', 'off', 'track', 'moment'),
});
const TAPS = ['playPause', 'fadeOut', 'next', 'previous', 'restart', 'exit'];
const MISHAPS = ['startCall', 'endCall', 'remotePause', 'remotePlay', 'stall', 'breakDown'];
const action = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom('playPause', 'fadeOut', 'confirm') },
  { weight: 2, arbitrary: fc.constantFrom(...TAPS, 'cancel') },
  { weight: 2, arbitrary: fc.constantFrom(...MISHAPS) },
);
const scenario = fc.record({
  os: fc.constantFrom(...PLATFORMS),
  moments: fc.array(momentShape, { minLength: 1, maxLength: 4 }),
  askBeforeFading: rarely,
  isLocked: rarely,
  startDelayMs: between(10, 250),
  /** Cycled through: on time, late, doubled or lost. */
  deliveries: fc.array(fc.constantFrom([1], [1], [120], [1, 30], []), { maxLength: 6 }),
  steps: fc.array(fc.tuple(action, fc.oneof(between(0, 450), between(0, 4000))), {
    minLength: 6,
    maxLength: 16,
  }),
});

const momentOf = (uri: string) => Number(uri.split(':')[0]);

async function start({ moments, deliveries, isLocked, ...options }) {
  const broken = [];
  const built = moments.map(({ tracks, ...fields }, at) =>
    moment(
      `Moment ${at}`,
      tracks.map(({ lengthMs, tailMs, isBroken, ...track }, index) => {
        if (isBroken) broken.push(`${at}:${index}`);
        const trimEndMs = track.trimStartMs + lengthMs;
        return tone(`${at}:${index}`, 0, { ...track, trimEndMs, durationMs: trimEndMs + tailMs });
      }),
      fields,
    ),
  );
  let sent = 0;
  const cycle = [[1], ...deliveries];
  const rig = await liveRig(built, { ...options, broken, deliver: () => cycle[sent++ % cycle.length] });
  if (isLocked && options.os === 'android') rig.lock();
  return { rig, built };
}

function perform({ session, device }, name: string) {
  if (TAPS.includes(name)) session.press(name);
  else if (name in session) session[name]();
  else if (name in device) device[name]();
  else device.sounding()[0]?.[name]();
}

/** Plain throws, since this runs millions of times. */
function insist(holds: boolean, rule: string) {
  if (!holds) throw new Error(`Broken: ${rule}`);
}

test(`what is always true holds through ${RUNS} sequences of taps and mishaps`, async () => {
  const reached = new Set<string>();
  const property = fc.asyncProperty(scenario, async ({ steps, ...setup }) => {
    const { rig, built } = await start(setup);
    let maySound = false;
    let last = { state: rig.session.state, levels: new Map<string, number>() };

    function watch() {
      const { state } = rig.session;
      const sounding = rig.device.sounding();
      const isLive = ['playing', 'fading', 'leaving'].includes(state.phase);
      insist(maySound || !isLive || state.phase === 'leaving', 'only Play or Resume starts sound');
      insist(isLive || sounding.length === 0, 'nothing sounds unless the screen says so');
      if (!isLive && state.step !== last.state.step) maySound = false;
      insist(sounding.length <= 2, 'at most two tracks sound');
      insist(
        sounding.every(({ uri }) => momentOf(uri) === state.momentIndex),
        'only this moment sounds',
      );

      const { momentIndex: from } = last.state;
      const isRestart = last.state.phase === 'finished' && state.momentIndex === nextWithMusic(built, 0);
      const neighbours = [from, nextWithMusic(built, from + 1), previousWithMusic(built, from)];
      insist(isRestart || neighbours.includes(state.momentIndex), 'one action moves one moment at most');

      // At a gapless seam one track is briefly on two decks, each at its level.
      const combine = built[state.momentIndex]?.crossfadeSec ? (a, b) => a + b : Math.max;
      const levels = new Map<string, number>();
      for (const { uri, volume } of rig.device.decks())
        levels.set(uri, combine(levels.get(uri) ?? 0, volume));
      if (state.fadeMs !== null) {
        for (const [uri, level] of levels) {
          insist(
            level <= (last.levels.get(uri) ?? 0) + 1e-9,
            'no level rises, and no other track starts, under a fade',
          );
        }
      }
      reached.add(`${state.phase} ${sounding.length}`);
      last = { state, levels };
    }

    for (const [name, waitMs] of [['playPause', 600], ...steps] as [string, number][]) {
      if (rig.seen.hasLeft) break;
      const { phase, dialog } = rig.session.state;
      const isResume = name === 'remotePlay' && phase !== 'cued' && phase !== 'paused';
      if (isResume || (name === 'playPause' && !dialog)) maySound = true;
      perform(rig, name);
      await rig.wait(waitMs, watch);
    }
    rig.session.dispose();
    await rig.wait(100);
    insist(rig.device.decks().length === 0 && rig.seen.openFiles === 0, 'every player is released');
  });
  await fc.assert(property, { seed: 2027, numRuns: RUNS });
  expect([...reached]).toEqual(
    expect.arrayContaining(['playing 2', 'fading 2', 'interrupted 0', 'paused 0', 'finished 0', 'leaving 1']),
  );
}, 300_000);
