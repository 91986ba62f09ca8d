import { act, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { returnToApp } from '../../../__tests__/support/phoneSystem';
import { launchApp, press } from '../../../__tests__/support/renderApp';
import { openSetting, pass, PRO, startWithPlan } from '../../../__tests__/support/tiers';
import { updateWedding } from '../../../domain/wedding/changes';
import { navigationRef } from '../../../navigation/navigationRef';
import { fileSource } from '../../../music/track-audio/fileSource';
import { useIsLive } from '../../../stores/liveGate';
import { useSettings } from '../../../stores/persistence/settingsStore';
import { editWedding } from '../../../stores/weddings/weddingEdits';
import { useWeddings } from '../../../stores/weddings/weddingsStore';
import { startProcess } from '../../../stores/startUp';
import { centre, notificationsModule, resetCentre } from './notificationCentre';

jest.unmock('../../../shared/services/reminders/deviceReminders');
jest.mock('expo-notifications', () => jest.requireActual('./notificationCentre').notificationsModule);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));
jest.useFakeTimers();
startProcess();

const UNASKED = {
  status: Platform.OS === 'android' ? 'denied' : 'undetermined',
  granted: false,
  canAskAgain: true,
};
const undated = aWedding({ name: 'Undated' });
const dated = aWedding({ name: 'Dated', date: '2027-01-16', moments: [aMoment()] });

const pending = (kind) => [...centre.requests.values()].filter(({ content }) => content.data.kind === kind);
const tapOn = (kind) => ({ notification: { request: pending(kind)[0] } });
const shown = () => [navigationRef.getCurrentRoute().name, useSettings.getState().activeWeddingId];

async function start(weddings = [undated, dated]) {
  await startWithPlan(PRO, weddings);
  await pass(2000);
}

beforeEach(() => {
  AppState.currentState = 'active';
  resetCentre();
});

test('permission is asked when a wedding first has a date, and reminders are silent', async () => {
  resetCentre({ permission: UNASKED });
  await start([undated]);
  expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
  await act(async () => editWedding(undated.id, updateWedding({ date: '2027-01-10' })));
  await pass(2000);
  expect(notificationsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(pending('countdown')).toMatchObject([
    {
      content: { title: 'Undated', body: '1 day to go', sound: false },
      trigger: { type: 'date', date: new Date(2027, 0, 9, 9), channelId: 'reminders' },
    },
  ]);
  const channel = notificationsModule.setNotificationChannelAsync.mock.lastCall;
  expect(channel).toEqual(
    Platform.select({ android: ['reminders', expect.objectContaining({ sound: null })] }),
  );
});

test('a refusal is not asked again unprompted, and the screen offers the way out', async () => {
  resetCentre({ permission: UNASKED, answer: { ...UNASKED, status: 'denied' } });
  await start();
  await openSetting('Reminders');
  expect(notificationsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  centre.answer = { status: 'denied', granted: false, canAskAgain: false };
  await press('Allow notifications');
  expect(screen.getByRole('button', { name: 'Open device settings' })).toBeVisible();
  expect(centre.requests.size).toBe(0);
});

test('reminders follow a change of permission in the system’s settings', async () => {
  await start();
  const { permission: granted, requests } = centre;
  const scheduled = [...requests.keys()];
  expect(scheduled).not.toEqual([]);
  for (const [permission, expected] of [
    [{ status: 'denied', granted: false, canAskAgain: false }, []],
    [granted, scheduled],
  ]) {
    centre.permission = permission;
    await returnToApp();
    await pass(2000);
    expect([...requests.keys()]).toEqual(expected);
  }
  expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the system never holds more than 60, even while they are being replaced', async () => {
  const weddings = Array.from({ length: 30 }, () => aWedding({ date: '2027-06-01' }));
  await start(weddings);
  await act(async () => editWedding(weddings[29].id, updateWedding({ date: '2027-03-01' })));
  await pass(2000);
  expect(pending('dayBefore')).toHaveLength(1);
  expect(centre.mostPending).toBe(60);
});

test('a tap opens the wedding or the summary, from any screen', async () => {
  await start();
  await openSetting(/^Purchase/);
  await act(async () => centre.onResponse(tapOn('emptyMoment')));
  expect(shown()).toEqual(['TimelineHome', dated.id]);
  await act(async () => centre.onResponse(tapOn('proSummary')));
  expect(shown()[0]).toBe('ProSummary');
});

test('a tap on the reminder of a wedding that has gone leaves the open wedding open', async () => {
  await start();
  const tap = tapOn('countdown');
  screen.unmount();
  await start([undated]);
  await act(async () => centre.onResponse(tap));
  expect(shown()[1]).toBe(undated.id);
});

test('a tap that launches the app is followed once', async () => {
  await start();
  screen.unmount();
  centre.lastResponse = tapOn('proSummary');
  await launchApp();
  expect(await screen.findByRole('heading', { name: 'Pro Summary' })).toBeVisible();
  expect(centre.lastResponse).toBeNull();
});

test('in Live Mode no banner shows, and a tap waits for Exit', async () => {
  await start();
  await act(async () => useIsLive.setState(true));
  expect(await centre.handler.handleNotification()).toMatchObject({ shouldShowBanner: false });
  await act(async () => centre.onResponse(tapOn('countdown')));
  expect(useSettings.getState().activeWeddingId).toBe(undated.id);
  await act(async () => useIsLive.setState(false));
  expect(shown()).toEqual(['TimelineHome', dated.id]);
});

test('the background task loads what it needs, and leaves a late reminder to arrive', async () => {
  await start();
  screen.unmount();
  useWeddings.setState({ byId: {} });
  jest.setSystemTime(new Date(2027, 0, 7, 9, 5));
  const [name, task] = defineTask.mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 720 });
  await task();
  expect(pending('emptyMoment').map(({ trigger }) => trigger.date.getDate())).toEqual([
    7, 8, 9, 10, 11, 12, 13, 14,
  ]);
});

test('the background task notices a file that has gone since the app was last open', async () => {
  const check = jest.spyOn(fileSource, 'check').mockResolvedValue('ready');
  await start([aWedding({ date: '2027-01-16', moments: [aMoment({ tracks: [aTrack()] })] })]);
  screen.unmount();
  expect(pending('offline')).toEqual([]);
  check.mockResolvedValue('missing');
  await defineTask.mock.calls[0][1]();
  expect(pending('offline')).toMatchObject(
    Array(7).fill({ content: { body: '1 track is not ready offline.' } }),
  );
  check.mockRestore();
});
