import { download, playLive, seeText, tracksNow } from '../../../__tests__/support/sourceSteps';
import { screen } from '@testing-library/react-native';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { answerDialog, press, relaunchApp, renderApp, typeInto } from '../../../__tests__/support/renderApp';
import { standIn } from '../../../__tests__/support/standInServer';
import { pass } from '../../../__tests__/support/tiers';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();

async function tryDemo() {
  await renderApp();
  await press('Try demo');
  await seeText('Demo wedding');
}

test('the walkthrough leads through a crossfade and a loop to a Fade Out, with no network', async () => {
  await tryDemo();
  await seeText(/timeline of moments/);
  await press('Next tip');
  await seeText(/crossfade can last from 1 to 10/);
  await press('Next tip');
  await seeText(/tap Go Live/);
  await playLive('Prelude');
  await seeText(/then tap Fade Out/);
  const heard = () => audioDevice.sounding().map(({ uri }) => /([\w-]+)\.mp3/.exec(uri)[1]);
  await pass(11_000);
  expect(heard()).toEqual(['air-on-the-g-string', 'jesu-joy']);
  await pass(30_000);
  expect(heard()).toEqual(['air-on-the-g-string']);

  await press('Fade Out');
  await seeText(/The countdown shows/);
  await pass(6000);
  expect(heard()).toEqual([]);
  await seeText(/The next moment waits/);
  await press('Exit');
  await answerDialog('Exit');
  await seeText(/Ask before fading/);
  expect(standIn.calls()).toEqual([]);
});

test('a closed walkthrough stays closed, and the demo stays marked, after a relaunch', async () => {
  await tryDemo();
  await press('Close walkthrough');
  await relaunchApp();
  expect(screen.getByRole('button', { name: 'Exit demo' })).toBeVisible();
  expect(screen.queryByText(/timeline of moments/)).toBeNull();
  await press('Show walkthrough');
  await seeText(/timeline of moments/);
});

test('acceptance 12: Exit demo removes the sample tracks, keeps a download and opens an empty form', async () => {
  await tryDemo();
  expect(tracksNow()).toHaveLength(5);
  await press(/^Entrance/);
  await press('Add Tracks');
  await press('Originals', 'tab');
  await download('Signing Air');
  await press('Add Signing Air');
  expect(await localFiles.list('demo')).toHaveLength(5);

  await press('Exit demo');
  expect(await screen.findByLabelText('Wedding name')).toHaveDisplayValue('');
  await pass(61_000);
  expect(getWeddings()).toEqual([]);
  expect([...localFiles.stored.keys()].filter((path) => /^(demo|backups)/.test(path))).toEqual([]);
  expect(await localFiles.list('originals')).toHaveLength(1);
  await press('Cancel');
  await seeText('No weddings yet');
});

test('Exit demo spares a wedding made beside it', async () => {
  await tryDemo();
  await press('Weddings', 'tab');
  await press('Add wedding');
  await typeInto('Wedding name', 'Our Day');
  await press('Save');
  expect(screen.queryByRole('button', { name: 'Exit demo' })).toBeNull();
  await press('Weddings', 'tab');
  await press(/^Demo wedding/);
  await press('Exit demo');
  expect(getWeddings()).toMatchObject([{ name: 'Our Day' }]);
  expect(screen.queryByLabelText('Wedding name')).toBeNull();
});
