// What the phone itself does to the app, sent the way that React Native's native side sends it.
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';

/** Android gives Back to an open modal's window, and otherwise to the app. */
export async function pressSystemBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** The user comes back from the system's settings or another app. */
export async function returnToApp() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const isListening = ([event], index) =>
    event === 'change' && results[index].value.remove.mock.calls.length === 0;
  await act(async () => calls.filter(isListening).forEach(([, listener]) => listener('active')));
}
