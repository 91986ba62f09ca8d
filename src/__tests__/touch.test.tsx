import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { getWeddings } from '../stores/weddings/weddingsStore';
import { aMoment, aTrack, aWedding } from './support/fixtures';
import { answerDialog, press, renderApp } from './support/renderApp';
import { storedApp } from './support/stored';

jest.useFakeTimers();

const nativeModals = () => screen.UNSAFE_queryAllByType(Modal);

describe('a dialog over a sheet', () => {
  beforeEach(async () => {
    await renderApp(storedApp([aWedding()]));
    await press('Weddings', 'tab');
    await press('Options for Our Day');
    await press(/^Delete/);
  });

  test('shares its native modal, so that the two are never dismissed together', async () => {
    expect(screen.getByTestId('dialog')).toBeVisible();
    expect(nativeModals()).toHaveLength(1);
    await answerDialog(/^Delete/);
    expect(getWeddings()).toEqual([]);
    expect(nativeModals()).toHaveLength(0);
  });

  test("hides the sheet from a screen reader, and is alone in closing on Android's Back", async () => {
    expect(screen.queryByRole('button', { name: /^Rename/ })).toBeNull();
    await act(async () => nativeModals()[0].props.onRequestClose());
    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(screen.getByRole('button', { name: /^Rename/ })).toBeVisible();
  });
});

test('a second tap is ignored only where the first fell, and only for 400 ms', async () => {
  await renderApp(storedApp([aWedding({ moments: [aMoment({ tracks: [aTrack()] })] })]));
  await press(/^Entrance/);
  await press(/^Canon/);
  const loop = () => screen.getByRole('switch', { name: 'Loop this track' });
  const tapAt = (pageX) => act(async () => fireEvent.press(loop(), { nativeEvent: { pageX, pageY: 500 } }));
  await tapAt(100);
  await act(() => jest.advanceTimersByTimeAsync(350));
  await tapAt(120);
  expect(loop()).toBeChecked();
  await act(() => jest.advanceTimersByTimeAsync(60));
  await tapAt(120);
  expect(loop()).not.toBeChecked();
  await tapAt(170);
  expect(loop()).toBeChecked();
});
