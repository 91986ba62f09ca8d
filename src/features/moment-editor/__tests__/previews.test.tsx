import { screen, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { press, renderApp } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { pass } from '../../../__tests__/support/tiers';

jest.useFakeTimers();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('../../../music/track-audio', () => ({
  ...jest.requireActual('../../../music/track-audio'),
  checkTrackAudio: async () => 'ready',
  openTrackAudio: async ({ title }) => ({ uri: title, volume: 1, close() {} }),
}));

async function openEditor(fields) {
  const tracks = ['Air', 'Canon', 'Gigue'].map((title) => aTrack({ title }));
  await renderApp(storedApp([aWedding({ moments: [aMoment({ tracks, ...fields })] })]));
  await press(/^Entrance/);
}

const heard = () => audioDevice.sounding().map(({ uri }) => uri);

test('Hear the crossfade plays the chosen join from just before it, then stops by itself', async () => {
  await openEditor({ crossfadeSec: 4 });
  await press('Next join');
  await press('Hear the crossfade');
  await pass(1500);
  expect(heard()).toEqual(['Canon']);
  await pass(3500);
  expect(heard()).toEqual(['Canon', 'Gigue']);
  await pass(8000);
  expect(heard()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Hear the crossfade' })).toBeVisible();
});

test('the screen stays awake for as long as a preview plays', async () => {
  await openEditor({});
  jest.clearAllMocks();
  await press('Play moment');
  await pass(5000);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Stop');
  await pass(500);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("Hear the fade falls to silence over the moment's fade-out", async () => {
  await openEditor({ fadeOutSec: 10 });
  await press('Hear the fade');
  await pass(8100);
  expect(audioDevice.sounding()[0].volume).toBeCloseTo(0.5, 1);
  await pass(5500);
  expect(heard()).toEqual([]);
});

test.each([
  ['Stop', 'button'],
  ['Longer crossfade', 'button'],
  ['Back', 'button'],
  ['Readiness', 'tab'],
])('Play moment falls silent on %s', async (name, role) => {
  await openEditor({});
  await press('Play moment');
  await pass(1000);
  expect(heard()).toEqual(['Air']);
  await press(name, role);
  await pass(500);
  expect(heard()).toEqual([]);
});

test('the playing track is marked with its time, from wherever it was started', async () => {
  await openEditor({ loopMode: 'moment' });
  await press('Options for Gigue');
  await press('Play from here');
  await pass(5600);
  const mark = (title) => within(screen.getByRole('button', { name: title })).queryByText(/^Playing/);
  expect(mark(/^Gigue/)).toHaveTextContent('Playing · 0:05 of 3:00');
  expect(mark(/^Air/)).toBeNull();
});
