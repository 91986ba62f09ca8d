import { aWedding } from '../../../__tests__/support/fixtures';
import { liveRig, moment, tone } from '../../../__tests__/support/liveRig';
import { currentIndex, playedIndexes, startingFrom } from '../../../playback/live/history';
import { carryOn, interruptedWeddingId, savedHistory, saveLive, useSavedRuns } from '../savedLive';
import { savedRunsSchema } from '../savedRun';

const HOUR_MS = 3_600_000;
const day = () => [
  moment('Entrance', [tone('A', 20)]),
  moment('Party', [tone('B', 20), tone('Dud', 20), tone('C', 20)]),
  moment('Last dance', [tone('D', 20)]),
];

/** Runs Live Mode, then exits. A step is a control, the time after it, and the moment that it chooses. */
async function exitAfter(...steps) {
  const rig = await liveRig(day());
  for (const [control, ms, momentIndex] of steps) await rig.tap(control, ms, { momentIndex });
  await rig.tap('exit', 1100);
  saveLive(rig.wedding, rig.seen.bookmark, true);
  return rig.wedding;
}
const inParty = (ms: number) => exitAfter(['playPause', 21_000], ['playPause', ms]);

async function carriedOn(wedding) {
  const { status, session } = await liveRig(wedding.moments, { from: carryOn(wedding).from });
  const { trackId, elapsedSec, momentIndex } = session.state;
  return [status(), wedding.moments[momentIndex].tracks.find(({ id }) => id === trackId).title, elapsedSec];
}

const without = (wedding, title: string) => ({
  ...wedding,
  moments: wedding.moments.map((one) => ({
    ...one,
    tracks: one.tracks.filter((track) => track.title !== title),
  })),
});

beforeEach(() => {
  jest.useFakeTimers();
  useSavedRuns.setState({}, true);
});

test('each wedding keeps its own run', async () => {
  const ours = await inParty(5500);
  await exitAfter(['playPause', 3000]);
  expect([await carriedOn(ours), interruptedWeddingId()]).toEqual([['paused Party', 'B', 5], null]);
});

test('a run-through the evening before is no longer under way after 3 hours, and is gone after 12', async () => {
  const wedding = await inParty(5000);
  const offers = [2.9, 0.2, 8.8, 0.2].map((hours) => {
    jest.advanceTimersByTime(hours * HOUR_MS);
    return carryOn(wedding)?.isUnderWay;
  });
  expect(offers).toEqual([true, false, false, undefined]);
});

test('a changed order can be carried on, back at the first moment or past the last', async () => {
  const atFirst = await exitAfter(['choose', 0, 2], ['playPause', 21_000], ['choose', 0, 0]);
  const atEnd = await exitAfter(['playPause', 21_000], ['choose', 0, 2], ['playPause', 21_000]);
  expect([playedIndexes(carryOn(atFirst).from), await carriedOn(atFirst)]).toEqual([
    [2],
    ['cued Entrance', 'A', 0],
  ]);
  expect(await carriedOn(atEnd)).toEqual(['cued Party', 'B', 0]);
});

test('a finished day is not under way, but a last moment that was faded keeps its place', async () => {
  const wedding = await exitAfter(
    ['playPause', 21_000],
    ['playPause', 61_000],
    ['playPause', 4500],
    ['fadeOut', 6000],
  );
  expect([carryOn(wedding).isUnderWay, await carriedOn(wedding)]).toEqual([
    false,
    ['paused Last dance', 'D', 4],
  ]);
});

test('a removed song gives way to the one after it, or to the next moment', async () => {
  expect(await carriedOn(without(await inParty(25_000), 'Dud'))).toEqual(['paused Party', 'C', 0]);
  expect(await carriedOn(without(await inParty(45_000), 'C'))).toEqual(['cued Last dance', 'D', 0]);
});

test('a removed moment gives way to the next that has not played', async () => {
  const wedding = await inParty(5000);
  expect(await carriedOn({ ...wedding, moments: wedding.moments.toSpliced(1, 1) })).toEqual([
    'cued Last dance',
    'D',
    0,
  ]);
});

test('"Start from…" clears that moment and all later ones', async () => {
  const wedding = await exitAfter(
    ['playPause', 21_000],
    ['playPause', 5000],
    ['next', 6000],
    ['playPause', 5000],
  );
  const history = startingFrom(savedHistory(wedding), wedding.moments, 1);
  expect([currentIndex(history), playedIndexes(history), history.waiting]).toEqual([1, [0], {}]);
});

test('what format 2 saved opens with its ticks, places and level', async () => {
  const wedding = aWedding({ moments: day() });
  const [entrance, party] = wedding.moments;
  const placeIn = ({ tracks }, offsetMs) => ({
    trackId: tracks[0].id,
    startMs: 0,
    joinInMs: 0,
    isRepeat: false,
    offsetMs,
  });
  const saved = {
    ...{
      weddingId: wedding.id,
      momentId: party.id,
      place: placeIn(party, 7000),
      at: Date.now(),
      hasExited: false,
    },
    ...{
      isLowered: true,
      isRepeating: true,
      played: [entrance.id],
      otherPlaces: { [entrance.id]: placeIn(entrance, 12_000) },
    },
  };
  useSavedRuns.setState(savedRunsSchema.parse({ saved }));
  const rig = await liveRig(wedding.moments, { from: savedHistory(wedding) });
  expect(interruptedWeddingId()).toBe(wedding.id);
  expect(rig.session.state).toMatchObject({
    momentIndex: 1,
    elapsedSec: 7,
    isLowered: true,
    isRepeating: true,
  });
  await rig.tap('previous');
  expect(rig.session.state).toMatchObject({ momentIndex: 0, elapsedSec: 12, isLowered: false, played: [0] });
  expect(savedRunsSchema.parse({ saved: null })).toEqual({});
});
