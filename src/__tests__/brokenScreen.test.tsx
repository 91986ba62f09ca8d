import { act, screen } from '@testing-library/react-native';
import * as clockTime from '../domain/text/clockTime';
import { navigationRef } from '../navigation/navigationRef';
import * as crashReports from '../shared/services/crash-reports';
import { fileSource } from '../music/track-audio/fileSource';
import * as words from '../shared/utils/describeReminders';
import { audioDevice } from './support/audioDevice';
import { aMoment, aTrack, aWedding } from './support/fixtures';
import { press } from './support/renderApp';
import { pass, PRO, startWithPlan } from './support/tiers';

jest.useFakeTimers();

const failure = new Error('A fault in rendering');

function breakFunction(module, name) {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  return jest.spyOn(module, name).mockImplementation(() => {
    throw failure;
  });
}

afterEach(() => jest.restoreAllMocks());

test('a broken screen is reported, and can be left', async () => {
  await startWithPlan(PRO, [aWedding({ date: '2027-02-01' })]);
  const report = jest.spyOn(crashReports, 'reportFailure');
  await press('Weddings', 'tab');
  breakFunction(words, 'describeNeeds');
  await press('Pro Summary');
  expect(screen.getByText('This screen could not be shown')).toBeVisible();
  expect(report).toHaveBeenCalledWith('screen', failure);
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Weddings' })).toBeVisible();
});

test('the music plays on through a broken Live Mode, and trying again brings its controls back', async () => {
  await startWithPlan({}, [aWedding({ moments: [aMoment({ tracks: [aTrack()] })] })]);
  jest.spyOn(fileSource, 'open').mockResolvedValue({ uri: 'canon', volume: 1, close: () => undefined });
  await act(async () => navigationRef.navigate('GoLive'));
  await press('Start Live Mode');
  await pass(1000);
  await press('Play Entrance');
  await pass(1000);
  const [player] = audioDevice.sounding();
  expect(player).toBeDefined();

  const broken = breakFunction(clockTime, 'formatClock');
  await pass(2000);
  expect(screen.getByText(/The music has not been touched/)).toBeVisible();
  await act(async () => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Live');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  broken.mockRestore();
  await press('Try again');
  expect(audioDevice.sounding()).toEqual([player]);
  expect(player.currentTime).toBeGreaterThan(2.5);
  await press('Fade Out');
  await pass(6000);
  expect(audioDevice.sounding()).toEqual([]);
});
