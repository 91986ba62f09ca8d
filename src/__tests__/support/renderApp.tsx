import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { App } from '../../../App';
import { navigationRef } from '../../navigation/navigationRef';
import { localFiles } from '../../shared/services/files/localFileStore';
import { closeLive } from '../../stores/live/liveStore';
import { seededAudio } from './seededAudio';

/** Shows the app in a process that is already running, as Android does with a new activity. */
export async function mountApp() {
  render(<App />);
  // The first render of a file loads the app, which on real timers outlasts the usual second.
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 30_000 });
}

/** Starts the real app on whatever storage holds, as a second launch does. */
export async function launchApp() {
  closeLive();
  await mountApp();
}

/** Starts the real app on storage that holds only `stored` (key to value). */
export async function renderApp(stored = {}) {
  await AsyncStorage.clear();
  localFiles.reset();
  for (const [path, text] of seededAudio(stored)) await localFiles.write(path, text);
  for (const [key, value] of Object.entries(stored)) await AsyncStorage.setItem(key, JSON.stringify(value));
  await launchApp();
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Presses a button of the open dialog, once its cooldown is over. */
export async function answerDialog(name) {
  const dialog = await screen.findByTestId('dialog');
  const button = await within(dialog).findByRole('button', { name });
  await waitFor(() => expect(button).toBeEnabled());
  await act(async () => fireEvent.press(button));
}

export async function typeInto(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** The accessible names of the buttons that match, in screen order. */
export const buttonNames = (name) =>
  screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);

/** Closes the app and opens it again on the same storage. Needs fake timers. */
export async function relaunchApp() {
  await act(() => jest.advanceTimersByTimeAsync(2000));
  screen.unmount();
  await launchApp();
}
