import { act, screen } from '@testing-library/react-native';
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
import { storedApp } from '../../../__tests__/support/stored';
import { updateMoment } from '../../../domain/changes';
import { navigationRef } from '../../../navigation/navigationRef';
import { editWedding } from '../../../stores/weddings/weddingEdits';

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
    open: async ({ title }) => ({ uri: title, volume: 1, close() {} }),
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
const signing = () => moment('Signing', [tone('Jesu', 90)]);

async function goLive({ moments = [entrance(), signing()], settings = {} } = {}) {
  const wedding = aWedding({ moments });
  await renderApp(storedApp([wedding], { settings }));
  await act(async () => navigationRef.navigate('GoLive'));
  await press('Start Live Mode');
  await wait(500);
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
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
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
  await wait(10_000);
  expect(levels()).toEqual({});
  expect(screen.getByRole('button', { name: 'Play Signing' })).toBeEnabled();
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('with Ask before fading on, Fade Out asks, and Cancel leaves the volume unchanged', async () => {
  await playing({ settings: { askBeforeFading: true } });
  await press('Fade Out');
  expect(screen.getByText(/fade over 8 seconds.*“Signing”/)).toBeOnTheScreen();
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
    'Pause',
    'Fade Out',
    'Next Moment',
    'Previous Moment',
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
  expect(screen.getByText('Leave Live Mode?')).toBeOnTheScreen();
});

test('Next Moment says so when the moment has not played, and the last one ends the day', async () => {
  await goLive({ moments: [moment('Seating', []), signing()] });
  expect(screen.getByText('Passed over “Seating”: it has no music.')).toBeOnTheScreen();
  await press('Next Moment');
  expect(screen.getByText(/“Signing” has not played yet/)).toBeOnTheScreen();
  await answerDialog('Next Moment');
  expect(screen.getByText('All moments played')).toBeOnTheScreen();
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
