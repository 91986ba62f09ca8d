import * as fc from 'fast-check';
import { liveRig, moment, PLATFORMS, tone } from '../../__tests__/support/liveRig';
import { backIndex, hasMusic } from '../live/history';

const RUNS = 600;
/** A phone sets levels once a frame, so a seam can dip and recover by this much. */
const HAND_OVER_WOBBLE = 0.005;
const LONGEST_RAMP_MS = 1150;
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
const TAPS = ['playPause', 'fadeOut', 'next', 'previous', 'restart', 'exit', 'runningOrder', 'choose'];
const RESCUES = ['bringBack', 'silenceNow', 'lower', 'keepPlaying'];
const MISHAPS = [
  'startCall',
  'endCall',
  'remotePause',
  'remotePlay',
  'stall',
  'breakDown',
  'buffer',
  'stallOutput',
];
const action = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom('playPause', 'fadeOut', 'confirm') },
  { weight: 3, arbitrary: fc.constantFrom(...TAPS, 'cancel') },
  { weight: 3, arbitrary: fc.constantFrom(...RESCUES) },
  { weight: 2, arbitrary: fc.constantFrom(...MISHAPS) },
);
/** Picks a moment of the running order, or the length of a mishap. */
const amount = between(0, 3500);
const scenario = fc.record({
  os: fc.constantFrom(...PLATFORMS),
  moments: fc.array(momentShape, { minLength: 1, maxLength: 4 }),
  askBeforeFading: rarely,
  isLocked: rarely,
  startDelayMs: between(10, 250),
  /** Cycled through: on time, late, doubled or lost. */
  deliveries: fc.array(fc.constantFrom([1], [1], [120], [1, 30], []), { maxLength: 6 }),
  steps: fc.array(fc.tuple(action, fc.oneof(between(0, 1100), between(0, 4000)), amount), {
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

function perform({ session, device, wedding }, name: string, amount: number) {
  if (name === 'choose') return session.press(name, { momentIndex: amount % wedding.moments.length });
  if (TAPS.includes(name) || RESCUES.includes(name)) return session.press(name);
  if (name in session) session[name]();
  else if (name in device) device[name](amount);
  else device.sounding()[0]?.[name](amount);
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
    let mayGoTo = null;
    let lastChosen = null;
    let isMending = false;
    let last = { state: rig.session.state, level: 0, loudest: 0 };
    /** The moment that the screen last said was sounding, and until when its ramp may last. */
    let heard = { momentIndex: -1, until: 0 };

    function watch() {
      const { state } = rig.session;
      const sounding = rig.device.sounding();
      const isLive = ['playing', 'fading'].includes(state.phase);
      insist(maySound || !isLive, 'only Play or Resume starts sound');
      if (!isLive && state.step !== last.state.step) maySound = false;
      if (['playing', 'fading'].includes(last.state.phase)) heard.until = rig.now() + LONGEST_RAMP_MS;
      insist(isLive || sounding.length === 0 || rig.now() < heard.until, 'silence follows within a ramp');
      insist(sounding.length <= 2, 'at most two tracks sound');
      const moments = new Set(sounding.map(({ uri }) => momentOf(uri)));
      if (isLive && moments.has(state.momentIndex)) heard = { ...heard, momentIndex: state.momentIndex };
      insist(moments.size <= 1, 'two moments never sound together');
      insist(moments.size === 0 || moments.has(heard.momentIndex), 'only the moment that was played sounds');

      const { momentIndex: from, phase, upNext } = last.state;
      const hasEnded = ['playing', 'fading'].includes(phase) && state.momentIndex === upNext;
      insist(
        [from, mayGoTo].includes(state.momentIndex) || hasEnded,
        'only an ending or a confirmed choice changes the moment',
      );
      const isUnasked = state.momentIndex !== from && ![mayGoTo, lastChosen].includes(state.momentIndex);
      insist(
        !isUnasked || !state.played.includes(state.momentIndex),
        'what has played is never cued unasked',
      );
      insist(!isUnasked || state.phase !== 'paused', 'no moment loses its opening');

      // At a gapless seam one deck takes over from the other, so there only the louder one counts.
      const [one = 0, other = 0] = rig.device.decks().flatMap(({ volume }) => volume || []);
      const [level, loudest] = [one + other, Math.max(one, other)];
      const isSeam = !built[state.momentIndex]?.crossfadeSec && other > 0 && loudest <= last.loudest + 1e-9;
      const isFading = state.phase === 'fading' && phase === 'fading';
      // Decks that are reopened after a breakdown come back one at a time.
      isMending &&= state.phase === 'fading' || state.phase === 'playing';
      insist(
        !isFading || isMending || isSeam || last.level === 0 || level <= last.level + HAND_OVER_WOBBLE,
        'no level rises under a fade',
      );
      reached.add(`${state.phase} ${sounding.length}`);
      const lowest = isFading && last.level > 0 ? Math.min(last.level, level) : level;
      // Between two decks there can be an instant with neither.
      last = isFading && level === 0 ? { ...last, state } : { state, level: lowest, loudest };
    }

    for (const [name, waitMs, amount] of [['playPause', 600, 0], ...steps] as [string, number, number][]) {
      if (rig.seen.hasLeft) break;
      const { phase, dialog, momentIndex, chosen, upNext, history } = rig.session.state;
      const asked = {
        next: upNext,
        previous: backIndex(history, built),
        restart: phase === 'finished' ? built.findIndex(hasMusic) : momentIndex,
        choose: chosen,
      };
      isMending ||= ['stall', 'breakDown', 'buffer', 'stallOutput'].includes(name);
      mayGoTo = name === 'confirm' ? asked[dialog] : null;
      if (name === 'confirm' && dialog === 'choose') lastChosen = chosen;
      if (name === 'remotePlay' && phase !== 'cued' && phase !== 'paused') maySound = true;
      if (perform(rig, name, amount)) {
        reached.add(name);
        if (name === 'playPause' && phase !== 'playing') maySound = true;
      }
      await rig.wait(waitMs, watch);
    }
    rig.session.dispose();
    await rig.wait(100);
    insist(rig.device.decks().length === 0 && rig.seen.openFiles === 0, 'every player is released');
  });
  await fc.assert(property, { seed: 2027, numRuns: RUNS });
  expect([...reached]).toEqual(
    expect.arrayContaining([
      ...['playing 2', 'fading 2', 'interrupted 0', 'paused 1', 'finished 0', 'leaving 1'],
      ...TAPS,
      ...RESCUES,
    ]),
  );
}, 300_000);

/** The control in each place of the screen. */
const PLACES = {
  first: () => 'playPause',
  second: () => 'fadeOut',
  third: ({ phase }) => (phase === 'fading' ? 'bringBack' : 'next'),
  left: () => 'previous',
  right: ({ phase }) => (phase === 'fading' ? 'silenceNow' : 'restart'),
  corner: () => 'exit',
};

/** What a tap at a place is aimed at: the words there, and the moment that they are about. */
function aimOf(place: string, state) {
  if (state.dialog) return `answer ${state.dialog} ${state.momentIndex}`;
  if (place !== 'first') return `${PLACES[place](state)} ${state.momentIndex}`;
  if (state.phase === 'fading') return `play ${state.upNext}`;
  const does = { playing: 'pause', paused: 'resume', interrupted: 'resume' }[state.phase] ?? 'play';
  return `${does} ${state.momentIndex}`;
}

const lateTap = fc.record({
  place: fc.constantFrom('first', 'first', 'first', 'second', ...Object.keys(PLACES)),
  /** Which of a dialog's buttons lies over that place. */
  answer: fc.constantFrom('confirm', 'confirm', 'cancel'),
  lateMs: between(0, 999),
  secondTapMs: fc.option(between(0, 999), { freq: 2 }),
  thenMs: fc.oneof(between(0, 1000), between(0, 3000)),
});

test('a tap aimed up to 1 s earlier never starts sound or changes the moment, unless it was aimed at that', async () => {
  const reached = new Set<string>();
  const taps = fc.array(lateTap, { minLength: 8, maxLength: 16 });
  const property = fc.asyncProperty(scenario, taps, async (setup, lateTaps) => {
    const { rig } = await start(setup);
    const { session } = rig;

    function land(place: string, answer, aimed: string) {
      const before = session.state;
      if (!before.dialog) session.press(PLACES[place](before));
      else session.answer(answer);
      const { phase, momentIndex } = session.state;
      const isStale = aimed !== aimOf(place, before);
      if (isStale) reached.add(`${aimed.split(' ')[0]} on ${aimOf(place, before).split(' ')[0]}`);
      const starts = phase === 'playing' && !['playing', 'fading'].includes(before.phase);
      const endsMoment =
        phase === 'fading' && (before.phase !== 'fading' || session.state.fadeMs !== before.fadeMs);
      // A dialog that the same aim has opened does what that aim was for.
      const isOwnDialog = aimed === `${before.dialog} ${before.momentIndex}`;
      // Pause in the last instant of the music finds it already over.
      const isOver = place === 'first' && before.phase === 'playing' && before.leftSec <= 1;
      const moves = momentIndex !== before.momentIndex && !isOver;
      insist(
        !isStale || isOwnDialog || !(starts || endsMoment || moves),
        `${aimed} acted as ${aimOf(place, before)}`,
      );
    }

    for (const { place, answer, lateMs, secondTapMs, thenMs } of lateTaps) {
      const aimedAt = rig.now();
      const aimed = aimOf(place, session.state);
      const landings = [lateMs, secondTapMs ?? lateMs].sort((a, b) => a - b);
      for (const ms of new Set(landings)) {
        await rig.wait(aimedAt + ms - rig.now());
        land(place, answer, aimed);
      }
      await rig.wait(thenMs);
    }
    session.dispose();
  });
  await fc.assert(property, { seed: 2027, numRuns: RUNS / 2 });
  expect([...reached]).toEqual(
    expect.arrayContaining(['pause on play', 'answer on play', 'answer on fadeOut', 'bringBack on next']),
  );
}, 300_000);
