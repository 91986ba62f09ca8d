import { openSource, playLive } from './support/sourceSteps';
import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { navigationRef } from '../navigation/navigationRef';
import { audioDevice } from './support/audioDevice';
import { aMoment, aTrack, aWedding } from './support/fixtures';
import { pressSystemBack } from './support/phoneSystem';
import { answerDialog, press, renderApp, typeInto } from './support/renderApp';
import { storedApp } from './support/stored';
import { openSetting, pass } from './support/tiers';

jest.useFakeTimers();

const shown = () => navigationRef.getCurrentRoute().name;
const openWedding = () => renderApp(storedApp([aWedding({ moments: [aMoment({ tracks: [aTrack()] })] })]));

async function openForm() {
  await renderApp();
  await press('Start my wedding');
  await typeInto('Wedding name', 'Ana & Bo');
}

test('Save stays above the keyboard, and takes the first tap', async () => {
  const [screenHeight, keyboardHeight] = [800, 300];
  const [opens, closes] = Platform.select({
    ios: ['keyboardWillShow', 'keyboardWillHide'],
    android: ['keyboardDidShow', 'keyboardDidHide'],
  });
  await openForm();
  const avoider = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find((view) => within(view).queryByRole('button', { name: 'Save' }));
  const [frame] = avoider.children;
  const roomBelow = () => StyleSheet.flatten(frame.props.style).paddingBottom;
  const layout = { x: 0, y: 0, width: 400, height: screenHeight };
  await act(async () => frame.props.onLayout({ nativeEvent: { layout }, persist() {} }));

  const endCoordinates = { screenY: screenHeight - keyboardHeight, height: keyboardHeight };
  await act(async () => DeviceEventEmitter.emit(opens, { endCoordinates }));
  expect(roomBelow()).toBe(keyboardHeight);
  // Otherwise a scroll view spends the first tap on closing the keyboard.
  expect(within(avoider).UNSAFE_getByType('RCTScrollView').props.keyboardShouldPersistTaps).toBe('handled');
  await act(async () => DeviceEventEmitter.emit(closes, {}));
  expect(roomBelow()).toBe(0);
});

if (Platform.OS === 'ios') {
  test('only a swipe from the edge goes back, on every screen of every stack', async () => {
    await openWedding();
    await press('Weddings', 'tab');
    await openSetting('Backups');
    await press('Timeline', 'tab');
    await press(/^Entrance/);
    await press(/^Canon/);
    expect(shown()).toBe('TrackEditor');
    const screens = screen.UNSAFE_getAllByType('RNSScreen').filter(({ props }) => props.screenId);
    expect(screens.length).toBeGreaterThanOrEqual(7);
    // Left undefined, it is on from iOS 26.
    for (const { props } of screens) expect(props.fullScreenSwipeEnabled).toBe('false');
  });
} else {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  beforeEach(() => exitApp.mockClear());

  test('Back leaves one screen at a time, and the app only from the Timeline', async () => {
    await openSource('Files');
    const visited = [];
    for (let presses = 0; presses < 2; presses++) {
      await pressSystemBack();
      visited.push(shown());
    }
    await press('Readiness', 'tab');
    await pressSystemBack();
    expect([...visited, shown()]).toEqual(['MomentEditor', 'TimelineHome', 'TimelineHome']);
    expect(exitApp).not.toHaveBeenCalled();
    await pressSystemBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('Back asks before typed text is lost, and a second Back keeps it', async () => {
    await openForm();
    await pressSystemBack();
    expect(screen.getByTestId('dialog')).toBeVisible();
    await pressSystemBack();
    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(screen.getByLabelText('Wedding name')).toHaveDisplayValue('Ana & Bo');
    await pressSystemBack();
    await answerDialog(/^Discard/);
    expect(shown()).toBe('Welcome');
  });

  test('however often Back is pressed in Live Mode, the music plays on', async () => {
    await openWedding();
    await playLive();
    for (let presses = 0; presses < 4; presses++) {
      await pressSystemBack();
      await pass(1500);
      expect([shown(), audioDevice.sounding().length]).toEqual(['Live', 1]);
    }
    expect(exitApp).not.toHaveBeenCalled();
  });
}
