import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../navigation/navigationRef';
import { localFiles } from '../shared/services/files/localFileStore';
import { importedTrack, sent } from '../stores/wedding-file/__tests__/transfer';
import { getWeddings } from '../stores/weddings/weddingsStore';
import { aMoment, aWedding } from './support/fixtures';
import { answerDialog, press, renderApp } from './support/renderApp';
import { pass } from './support/tiers';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const names = () =>
  getWeddings()
    .map(({ name }) => name)
    .sort();
const zipOf = async (name) =>
  sent(aWedding({ name, moments: [aMoment({ tracks: [await importedTrack({ title: 'March' })] })] }));

test('a file that launches the app is opened, and one that comes in Live Mode waits for Exit', async () => {
  const [first, second] = [await zipOf('Ana'), await zipOf('Ben')];
  jest.useFakeTimers();
  Linking.getInitialURL.mockImplementation(async () => localFiles.placeOutside('first.zip', first));
  await renderApp();
  await pass(2000);
  expect(names()).toEqual(['Ana']);

  await act(async () => navigationRef.navigate('GoLive'));
  await press('Start Live Mode');
  const url = localFiles.placeOutside('second.zip', second);
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await pass(2000);
  expect([navigationRef.getCurrentRoute().name, names()]).toEqual(['Live', ['Ana']]);

  await press('Exit');
  await answerDialog('Exit');
  for (let step = 0; step < 2; step++) await pass(2000);
  expect(names()).toEqual(['Ana', 'Ben']);
});
