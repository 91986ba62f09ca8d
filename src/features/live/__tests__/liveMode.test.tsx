import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { aWedding } from '../../../__tests__/support/fixtures';
import { moment, tone } from '../../../__tests__/support/liveRig';
import {
  answerDialog,
  buttonNames,
  mountApp,
  press,
  relaunchApp,
  renderApp,
} from '../../../__tests__/support/renderApp';
import { holdSlider } from '../../../__tests__/support/sliding';
import { storedApp } from '../../../__tests__/support/stored';
import { removeTrack, updateMoment } from '../../../domain/wedding/changes';
import { navigationRef } from '../../../navigation/navigationRef';
import { editWedding } from '../../../stores/weddings/weddingEdits';
import { getWedding } from '../../../stores/weddings/weddingsStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('../../../music/track-audio/fileSource', () => ({
  fileSource: {
    open: async ({ title }) =>
      title === 'Dud' ? Promise.reject(new Error('Gone')) : { uri: title, volume: 1, close() {} },
    check: async () => 'ready',
    storedPath: async () => null,
  },
}));

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const levels = () => Object.fromEntries(audioDevice.sounding().map(({ uri, volume }) => [uri, volume]));
const countdown = () => screen.getByRole('timer', { name: 'Fade countdown' });

const entrance = () =>
  moment('Entrance', [tone('Canon', 20), tone('Air', 120)], {
    crossfadeSec: 4,
    fadeOutSec: 8,
    note: 'Start when the doors open',
  });
const signing = () => moment('Signing', [tone('Jesu', 90)], { note: 'Once they are seated' });
const dinner = () => moment('Dinner', [tone('Waltz', 90)]);
const control = (name) => screen.getByRole('button', { name });
const shows = (words) => expect(screen.getByText(words)).toBeOnTheScreen();

async function pressDimmed(name) {
  let place = control(name);
  while (!place.props['aria-disabled']) place = place.parent;
  await act(async () => fireEvent(place, 'responderRelease'));
}

async function goLive({ moments = [entrance(), signing()], asks = false } = {}) {
  const wedding = aWedding({ moments });
  await renderApp(storedApp([wedding]));
  await act(async () => navigationRef.navigate('GoLive'));
  if (asks) await press('Ask before fading', 'switch');
  await press('Start Live Mode');
  await wait(1000);
  return wedding;
}

async function playing(options = {}) {
  const wedding = await goLive(options);
  await press('Play Entrance');
  await wait(2000);
  return wedding;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a cued moment is the headline, with its place, note, track and what comes next', async () => {
  await goLive();
  expect(screen.getByRole('heading', { name: 'Entrance' })).toBeOnTheScreen();
  for (const words of [
    'Our Day',
    '1 of 2',
    'Ready to play',
    'Start when the doors open',
    'Canon',
    '-0:20',
    'Next: Signing',
    'Jesu',
    'Once they are seated',
  ]) {
    shows(words);
  }
  expect(screen.getByRole('button', { name: 'Fade Out' })).toBeDisabled();
  expect(levels()).toEqual({});
});

test('with a crossfade of 4 s the second track begins 4 s before the first ends, on overlapping ramps', async () => {
  await playing();
  await wait(13_900);
  expect(levels()).toEqual({ Canon: 1 });
  await wait(1180);
  expect(levels()).toEqual({ Canon: expect.closeTo(0.75, 1), Air: expect.closeTo(0.25, 1) });
  await wait(2000);
  expect(levels()).toEqual({ Canon: expect.closeTo(0.25, 1), Air: expect.closeTo(0.75, 1) });
  await wait(1100);
  expect(levels()).toEqual({ Air: 1 });
});

test('Fade Out counts 8 to 0, ends silent, and leaves the next moment cued but not playing', async () => {
  await playing();
  await press('Fade Out');
  await wait(20);
  for (const seconds of [8, 7, 6, 5, 4, 3, 2, 1]) {
    expect(countdown()).toHaveTextContent(String(seconds));
    await wait(1000);
  }
  expect(countdown()).toHaveTextContent('0');
  expect(screen.getByRole('heading', { name: 'Entrance' })).toBeOnTheScreen();
  shows('Faded out');
  expect(control('Play Signing')).toBeEnabled();
  await wait(10_000);
  expect(levels()).toEqual({});
  expect(screen.getByRole('button', { name: 'Play Signing' })).toBeEnabled();
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('with Ask before fading on, Fade Out asks, and Cancel leaves the volume unchanged', async () => {
  await playing({ asks: true });
  await press('Fade Out');
  shows(/fade over 8 seconds.*“Signing”/);
  await answerDialog('Cancel');
  await wait(3000);
  expect(levels()).toEqual({ Canon: 1 });

  await press('Fade Out');
  await answerDialog('Fade Out');
  expect(countdown()).toHaveTextContent('8');
});

test('there is no skip control, and Exit asks before leaving', async () => {
  await playing();
  expect(buttonNames(/./)).toEqual([
    'Exit',
    'Running order',
    'Keep playing',
    'Pause',
    'Fade Out',
    'Next Moment',
    'Back to…',
    'Lower music',
    'Restart',
  ]);
  expect(screen.queryByText(/skip/i)).toBeNull();
  expect(
    screen
      .UNSAFE_getAllByType('Ionicons' as never)
      .map(({ props }) => props.name)
      .join(),
  ).not.toMatch(/skip|forward/);
  await press('Exit');
  await answerDialog('Cancel');
  expect(levels()).toEqual({ Canon: 1 });
  await wait(500);
  await press('Exit');
  await answerDialog('Exit');
  await wait(1100);
  expect(levels()).toEqual({});
  expect(screen.getByRole('button', { name: 'Add moment' })).toBeOnTheScreen();
});

test('the system’s Back opens the same dialog as Exit', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await goLive();
  await act(async () => expect(listen.mock.calls.at(-1)[1](null)).toBe(true));
  shows('Leave Live Mode?');
});

test('Next Moment says so when the moment has not played, and the last one ends the day', async () => {
  await goLive({ moments: [moment('Seating', []), signing()] });
  shows('Passed over “Seating”: it has no music.');
  await press('Next Moment');
  shows(/“Signing” has not played yet/);
  await answerDialog('Next Moment');
  shows('End of the running order');
  shows(/^Not played: “Seating” and 1 more./);
});

test('"All moments played" is said once they were', async () => {
  await goLive({ moments: [moment('Signing', [tone('Jesu', 3)])] });
  shows('This is the last moment');
  await press('Play Signing');
  await wait(4000);
  shows('All moments played');
});

test('a moment with only empty ones after it is not called the last', async () => {
  await goLive({ moments: [signing(), moment('Photos', [])] });
  shows('Nothing after this has music');
});

test('under a fade the first button names what will be cued, and Bring it back undoes the tap', async () => {
  await playing();
  await press('Fade Out');
  await wait(3000);
  for (const name of ['Signing is next', 'Fade Out', 'Lower music']) expect(control(name)).toBeDisabled();
  await pressDimmed('Signing is next');
  shows('Still fading. Wait for 0, or press Silence now.');
  expect(control('Silence now')).toBeEnabled();
  await press('Bring it back');
  await wait(1600);
  expect([levels(), screen.queryByRole('timer')]).toEqual([{ Canon: 1 }, null]);
});

test('the first button is dimmed during its cooldown', async () => {
  await goLive();
  await press('Play Entrance');
  await wait(500);
  expect(control('Pause')).toBeDisabled();
  await wait(150);
  expect(control('Pause')).toBeEnabled();
});

test('Lower music says so, and becomes Raise music', async () => {
  await playing();
  await press('Lower music');
  await wait(1100);
  shows('Playing, music lowered');
  await press('Raise music');
  await wait(1100);
  expect(levels()).toEqual({ Canon: 1 });
});

test('Keep playing is offered for the last 30 s, and leaves the wedding as it was', async () => {
  const { id } = await goLive({ moments: [moment('Signing', [tone('Jesu', 35)]), dinner()] });
  const before = getWedding(id);
  await press('Play Signing');
  await wait(4000);
  expect(buttonNames('Keep playing')).toEqual([]);
  await wait(2000);
  shows('Music ends in 30 s');
  await press('Keep playing');
  await wait(40_000);
  expect([levels(), buttonNames('Keep playing')]).toEqual([{ Jesu: 1 }, []]);
  shows('Repeats until you fade it');
  expect(getWedding(id)).toBe(before);
});

test('a moment of several songs says how long it lasts and what a speech needs, and can be kept playing', async () => {
  await goLive({ moments: [moment('Dinner', [tone('Waltz', 320), tone('Tango', 820)]), signing()] });
  shows('Music lasts 19 min');
  await press('Play Dinner');
  await wait(2000);
  for (const words of ['Music ends in 19 min', /speech.*Lower music, not Fade Out/, '5 s, then Signing'])
    shows(words);
  await press('Keep playing');
  shows('Repeats until you fade it');
});

test('going back after a false start says what will be next', async () => {
  await playing();
  await press('Fade Out');
  await wait(8100);
  await press('Play Signing');
  await wait(3000);
  await press('Back to Entrance');
  shows(/Then “Signing” is next, from its start./);
  await answerDialog('Back to Entrance');
  shows('Next: Signing');
});

test('moments with no music stand above the cued one or at the end, and are not counted', async () => {
  const silent = (name, note) => moment(name, [], { noMusic: true, note });
  const timed = moment('Signing', [tone('Jesu', 3)], { startsAt: '14:30' });
  await playing({
    moments: [entrance(), silent('Vows', 'Ends with the kiss'), timed, silent('Photos', 'On the lawn')],
  });
  shows(/2:30\sPM/);
  await press('Fade Out');
  await wait(10_000);
  for (const words of ['After Vows', 'Ends with the kiss', '2 of 2', /2:30\sPM/]) shows(words);
  await press('Play Signing');
  await wait(4000);
  for (const words of ['All moments played', 'Still to come: Photos', 'On the lawn']) shows(words);
  await press('Running order');
  shows('Vows');
  expect(screen.queryByRole('button', { name: /^Vows/ })).toBeNull();
});

test('any moment is three taps away, and the list ticks what has played', async () => {
  await playing({ moments: [entrance(), signing(), dinner()] });
  await press('Running order');
  await press('Dinner');
  shows(/fade over 8 seconds.*“Dinner” will be cued/);
  await answerDialog('Go to moment');
  await wait(10_000);
  expect(control('Play Dinner')).toBeEnabled();
  shows('Not played yet: “Signing”.');
  await press('Running order');
  expect(buttonNames(/./).slice(-3)).toEqual(['Entrance, Played', 'Signing', 'Dinner, Now']);
  await press('Entrance, Played');
  shows(/^“Entrance” has already played./);
});

test('a right-to-left name is isolated in buttons and dialogs', async () => {
  await goLive({ moments: [moment('חופה', [tone('Canon', 60)]), moment('الزفة', [tone('Air', 60)])] });
  expect(control('Play \u2068חופה\u2069')).toBeOnTheScreen();
  await press('Next Moment');
  expect(
    screen.getByText(/^“\u2068חופה\u2069” has not played yet. “\u2068الزفة\u2069” will/),
  ).toBeOnTheScreen();
});

describe('Go Live', () => {
  async function exitAndReturn() {
    await press('Exit');
    await answerDialog('Exit');
    await wait(1100);
    await relaunchApp();
    await act(async () => navigationRef.navigate('GoLive'));
  }

  test('names its wedding, and after an Exit carries on from the same place', async () => {
    await playing();
    await press('Fade Out');
    await wait(9000);
    await press('Play Signing');
    await wait(12_000);
    await exitAndReturn();
    expect(screen.getAllByRole('heading', { name: 'Our Day' }).at(-1)).toBeOnTheScreen();
    await press('Start Live Mode');
    shows(/had reached “Signing”/);
    await answerDialog('Cancel');
    await press('Carry on from Signing');
    await wait(1000);
    expect(screen.getByTestId('elapsed')).toHaveTextContent('0:12');
    await press('Resume');
    await press('Fade Out');
    await wait(7000);
    shows('All moments played');
  });

  test('after a dud song is removed, carries on with the one after it', async () => {
    const tracks = [tone('Canon', 3), tone('Dud', 60), tone('Air', 60)];
    const { id, moments } = await playing({ moments: [moment('Entrance', tracks)] });
    await wait(2000);
    await exitAndReturn();
    await act(async () => void editWedding(id, removeTrack(moments[0].id, tracks[1].id)));
    await press('Carry on from Entrance');
    await wait(1000);
    await press('Resume');
    await wait(1000);
    expect(levels()).toEqual({ Air: 1 });
  });

  test('warns of a moment that is short of music, and repeats it in one tap', async () => {
    await renderApp(storedApp([aWedding({ moments: [{ ...dinner(), lastsMin: 120 }] })]));
    await act(async () => navigationRef.navigate('GoLive'));
    shows('“Dinner” has music for 2 of 120 min');
    await press(/^Repeat the music/);
    await press('Start Live Mode');
    shows('Repeats until you fade it');
  });

  test('names three moments that are short of music, and leaves the rest to Readiness', async () => {
    const moments = Array.from({ length: 5 }, () => ({ ...dinner(), lastsMin: 120 }));
    await renderApp(storedApp([aWedding({ moments })]));
    await act(async () => navigationRef.navigate('GoLive'));
    expect(buttonNames(/^Repeat the music/)).toHaveLength(3);
    shows('And 2 more.');
    await press('Open Readiness');
    await screen.findByText('5 warnings to check');
  });

  test('offers no carrying on where nothing had happened, and starts from any moment', async () => {
    await goLive({ moments: [entrance(), signing(), dinner()] });
    await exitAndReturn();
    expect(buttonNames(/^Carry on/)).toEqual([]);
    await press('Start from…');
    await press('Dinner');
    await wait(1000);
    expect([control('Play Dinner').props.accessibilityState.disabled, levels()]).toEqual([false, {}]);
  });
});

test('a Live Mode that format 1 saved reopens at its place', async () => {
  const wedding = aWedding({ moments: [entrance(), signing()] });
  const [, { id: momentId, tracks }] = wedding.moments;
  const place = { trackId: tracks[0].id, startMs: 0, joinInMs: 0, isRepeat: false, offsetMs: 42_000 };
  const live = { version: 1, data: { saved: { weddingId: wedding.id, momentId, place, at: Date.now() } } };
  await renderApp({ ...storedApp([wedding]), live });
  expect(screen.getByRole('heading', { name: 'Signing' })).toBeOnTheScreen();
  expect(screen.getByTestId('elapsed')).toHaveTextContent('0:42');
});

test('a rehearsal is marked, starts at the chosen moment, and leaves no trace', async () => {
  const wedding = aWedding({ moments: [entrance(), signing(), dinner()] });
  await renderApp(storedApp([wedding]));
  const params = { weddingId: wedding.id, momentId: wedding.moments[1].id };
  await act(async () => navigationRef.navigate('Rehearsal', params));
  await wait(1000);
  shows('Rehearsal');
  await press('Play Signing');
  await wait(7500);
  await press('Fade Out');
  await wait(8000);
  expect(screen.getByRole('timer', { name: 'Stopwatch' })).toHaveTextContent('0:07');
  await press('Again from the start of Signing');
  await wait(1000);
  expect(levels()).toEqual({ Jesu: 1 });
  await press('Exit');
  await wait(1100);
  expect([levels(), navigationRef.getCurrentRoute().name]).toEqual([{}, 'TimelineHome']);
  expect(await AsyncStorage.getItem('live')).toBeNull();
});

test('a rehearsal seeks when the thumb of its seek bar is let go, and not before', async () => {
  const wedding = aWedding({ moments: [entrance()] });
  await renderApp(storedApp([wedding]));
  await act(async () => navigationRef.navigate('Rehearsal', { weddingId: wedding.id }));
  await wait(1000);
  await press('Play Entrance');
  const { release } = await holdSlider('Position in the moment', 0.5);
  await wait(2000);
  expect(levels()).toEqual({ Canon: 1 });
  await release();
  await wait(1000);
  expect(levels()).toEqual({ Air: 1 });
});

test('a call pauses the music and shows Resume, which screen readers hear', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await playing();
  audioDevice.startCall();
  await wait(1000);
  audioDevice.endCall();
  await wait(1000);
  expect(levels()).toEqual({});
  expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
  const spoken = Platform.OS === 'ios' ? ['Interrupted. Press Resume. Entrance'] : undefined;
  expect(announce.mock.calls.at(-1)).toEqual(spoken);
});

test('the screen stays awake from going live until Exit, through silence too', async () => {
  await goLive();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('live');
  jest.clearAllMocks();
  await wait(60_000);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Exit');
  await answerDialog('Exit');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('live');
});

test('an edit made meanwhile does not reach Live Mode', async () => {
  const { id, moments } = await playing();
  await act(async () =>
    expect(editWedding(id, updateMoment(moments[0].id, { fadeOutSec: 2 })).ok).toBe(true),
  );
  await press('Fade Out');
  expect(countdown()).toHaveTextContent('8');
});

test('a killed app reopens paused at the same place, but not after 12 hours', async () => {
  await playing();
  await wait(4500);
  await relaunchApp();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByTestId('elapsed')).toHaveTextContent('0:08');
  expect(levels()).toEqual({});

  jest.setSystemTime(Date.now() + 12 * 3_600_000);
  await relaunchApp();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('the music plays on when Android rebuilds the screens', async () => {
  await playing();
  screen.unmount();
  await mountApp();
  await wait(500);
  expect(levels()).toEqual({ Canon: 1 });
  await press('Fade Out');
  expect(countdown()).toHaveTextContent('8');
});

test('“Music ends in” leaves out a song that will not open', async () => {
  await goLive({ moments: [moment('Dinner', [tone('Waltz', 6), tone('Dud', 600), tone('Air', 175)])] });
  await press('Play Dinner');
  await wait(1500);
  shows('Music ends in 3 min');
});
