import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, press, relaunchApp, typeInto } from '../../../__tests__/support/renderApp';
import { NOW, openSetting, pass, PRO, startWithPlan } from '../../../__tests__/support/tiers';
import { restoredCopy } from '../../../domain/backups/backups';
import { removeMoment } from '../../../domain/wedding/changes';
import { reminders } from '../../../shared/services/reminders';
import { updateSettings, useSettings } from '../../../stores/persistence/settingsStore';
import { checkEdit, editWedding } from '../../../stores/weddings/weddingEdits';
import { getWedding, getWeddings, putWedding } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();

const made = (year, name, date, moments = [aMoment({ name: `${name} entrance` })]) =>
  aWedding({ name, date, moments }, new Date(year, 0));
const [empty, past] = [made(2020, 'Empty', null, []), made(2021, 'Past', '2022-06-01')];
const [ours, other] = [made(2025, 'Ours', '2027-06-01'), made(2026, 'Other', '2027-03-01')];
const editable = () =>
  getWeddings().flatMap(({ id, name }) => (checkEdit(id, (same) => same).ok ? name : []));

test('when Pro lapses the open wedding stays editable, whatever is opened or edited next', async () => {
  const proExpiresAt = new Date(NOW.getTime() + 60_000).toISOString();
  await startWithPlan({ ...PRO, renewal: undefined, proExpiresAt }, [other, empty, past, ours]);
  act(() => updateSettings({ activeWeddingId: ours.id }));
  await pass(61_000);
  expect(editable()).toEqual(['Ours']);
  await act(async () => {
    updateSettings({ activeWeddingId: other.id });
    editWedding(ours.id, removeMoment(ours.moments[0].id));
  });
  await relaunchApp();
  expect(editable()).toEqual(['Ours']);
});

test.each([
  [empty, ours],
  [past, ours],
  [ours, empty],
  [ours, other],
])('when pairing brings a second wedding, the one in use is editable (%#)', async (here, arriving) => {
  await startWithPlan({ tier: 'full', ownsFullAccess: true }, [here]);
  await act(async () => putWedding(arriving));
  expect(editable()).toEqual(['Ours']);
});

test.each([
  ['Carry on with the copy', 'Ours (restored)'],
  ['Cancel', 'Ours'],
])('after a restore on Free, "%s" leaves one wedding open, editable and reminding', async (answer, name) => {
  await startWithPlan({}, [ours]);
  await openSetting('Backups');
  await press('Restore as copy');
  await answerDialog(answer);
  await pass(2000);
  const { id } = getWeddings().find((wedding) => wedding.name === name);
  expect([editable(), useSettings.getState().activeWeddingId]).toEqual([[name], id]);
  expect((await reminders.pending()).map(({ weddingId }) => weddingId)).toEqual([id, id, id]);
});

test.each([
  ['Carry on with the copy', 'Ours (restored)'],
  ['Cancel', 'Ours'],
])(
  'a copy that was restored elsewhere is offered once as it arrives, and "%s" is obeyed',
  async (answer, name) => {
    await startWithPlan({ tier: 'full', ownsFullAccess: true }, [ours]);
    await act(async () => putWedding(restoredCopy(other, ' (restored)', randomUUID, new Date())));
    expect(screen.queryByTestId('dialog')).toBeNull();
    await act(async () => putWedding(restoredCopy(ours, ' (restored)', randomUUID, new Date())));
    await answerDialog(answer);
    await relaunchApp();
    expect(screen.queryByTestId('dialog')).toBeNull();
    expect([editable(), getWedding(useSettings.getState().activeWeddingId).name]).toEqual([[name], name]);
  },
);

test("choosing a client in the Pro Summary closes another's editor", async () => {
  await startWithPlan(PRO, [ours, other]);
  await press(/^Ours entrance/);
  await press('Weddings', 'tab');
  await press('Pro Summary');
  await press(/^Other/);
  await press('Timeline', 'tab');
  expect(await screen.findByRole('button', { name: /^Other entrance/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add Tracks' })).toBeNull();
});

test('a search that was left in Weddings does not hide a restored copy', async () => {
  await startWithPlan(PRO, [ours, other, past, empty, made(2026, 'Fifth', null), made(2026, 'Sixth', null)]);
  await press('Weddings', 'tab');
  await typeInto('Search weddings', 'Past');
  await openSetting('Backups');
  await press('Restore as copy');
  await answerDialog('Cancel');
  expect(await screen.findByRole('button', { name: /^Ours \(restored\)/ })).toBeVisible();
});

test.each(['Restore a backup', 'Sync from another device'])(
  'Back from "%s" returns to Weddings',
  async (name) => {
    await startWithPlan({}, []);
    await press('Weddings', 'tab');
    await press(name);
    await press('Back');
    expect(screen.getByText('No weddings yet')).toBeVisible();
  },
);
