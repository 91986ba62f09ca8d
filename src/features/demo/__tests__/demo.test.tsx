import { download, playLive, seeText, tracksNow } from '../../../__tests__/support/sourceSteps';
import { act, screen } from '@testing-library/react-native';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, press, relaunchApp, renderApp, typeInto } from '../../../__tests__/support/renderApp';
import { standIn } from '../../../__tests__/support/standInServer';
import { openSetting, pass, PRO, startWithPlan } from '../../../__tests__/support/tiers';
import { removeMoment, updateMoment, updateWedding } from '../../../domain/wedding/changes';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { useSettings } from '../../../stores/persistence/settingsStore';
import { checkEdit, editWedding } from '../../../stores/weddings/weddingEdits';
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
  await press('Keep it as a wedding', 'switch');
  await answerDialog('Discard my work');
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

const demo = () => getWeddings().find(({ isDemo }) => isDemo);
const edit = (change) => act(async () => void editWedding(demo().id, change));
const inFirstMoment = (change) => (wedding) =>
  updateMoment(wedding.moments[0].id, change(wedding.moments[0]))(wedding);

test.each([
  ['a new name', updateWedding({ name: 'Ana & Bo' })],
  ['a new date', updateWedding({ date: '2040-05-01' })],
  ['a deleted moment', (wedding) => removeMoment(wedding.moments[3].id)(wedding)],
  ['a note', inFirstMoment(() => ({ note: 'Wait for Gran' }))],
  ['a new order of tracks', inFirstMoment(({ tracks }) => ({ tracks: [...tracks].reverse() }))],
])('after %s and a relaunch, Exit demo asks first, and Cancel changes nothing', async (_name, change) => {
  await tryDemo();
  await edit(change);
  await relaunchApp();
  await press('Exit demo');
  await answerDialog('Cancel');
  expect(demo()).toBeDefined();
});

test('kept work becomes a wedding that is backed up, without the made-up date, and outlives another demo', async () => {
  await tryDemo();
  await edit(inFirstMoment(() => ({ note: 'Wait for Gran' })));
  await press('Exit demo');
  await answerDialog('Keep my work');
  await typeInto('Wedding name', 'Ana & Bo');
  await press('Save');
  await pass(61_000);
  expect(getWeddings()).toMatchObject([{ name: 'Ana & Bo', date: null, isDemo: false }]);
  expect(getWeddings()[0].moments[0].note).toBe('Wait for Gran');
  expect([...localFiles.stored.keys()].filter((path) => path.startsWith('backups'))).not.toEqual([]);

  await openSetting('Practise with the demo');
  await press('Exit demo');
  await pass(1000);
  expect(getWeddings()).toHaveLength(1);
  expect(await localFiles.list('demo')).toHaveLength(5);
});

test('Settings opens the demo again, and leaving it returns to the wedding that was open', async () => {
  await startWithPlan(PRO, [aWedding({ name: 'First' }), aWedding({ name: 'Today’s' })]);
  await press('Weddings', 'tab');
  await press(/^Today’s/);
  const { activeWeddingId } = useSettings.getState();
  await openSetting('Practise with the demo');
  await seeText(/timeline of moments/);
  await openSetting('Practise with the demo');
  await relaunchApp();
  await press('Exit demo');
  expect(getWeddings()).toHaveLength(2);
  expect(useSettings.getState().activeWeddingId).toBe(activeWeddingId);
  expect(screen.queryByLabelText('Wedding name')).toBeNull();
});

test('a demo kept over the cap leaves the couple’s wedding editable', async () => {
  const ours = aWedding({ moments: [aMoment()] });
  await startWithPlan({}, [ours]);
  await openSetting('Practise with the demo');
  await edit(updateWedding({ name: 'Practice', date: '2040-05-01' }));
  await press('Exit demo');
  await answerDialog('Keep my work');
  expect(screen.getByRole('button', { name: /^Practice.*2040.*Read-only/ })).toBeVisible();
  expect(checkEdit(ours.id, updateWedding({ name: 'Still ours' })).ok).toBe(true);
  expect(useSettings.getState().activeWeddingId).toBe(ours.id);
});
