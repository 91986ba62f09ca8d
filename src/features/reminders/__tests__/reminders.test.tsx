import { act, screen } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { press } from '../../../__tests__/support/renderApp';
import { openSetting, pass, PRO, startWithPlan } from '../../../__tests__/support/tiers';
import { addTracks, updateWedding } from '../../../domain/wedding/changes';
import { reminders } from '../../../shared/services/reminders';
import { deleteWedding } from '../../../stores/weddings/deletions';
import { useIsLive } from '../../../stores/liveGate';
import { editWedding } from '../../../stores/weddings/weddingEdits';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const FULL = { tier: 'full', ownsFullAccess: true };
const wedding = aWedding({ date: '2027-01-16', moments: [aMoment()] });
const ALL_KINDS = ['countdown', 'countdown', 'dayBefore', ...Array(7).fill('emptyMoment')];
const kinds = async () => (await reminders.pending()).map(({ kind }) => kind).sort();

async function afterCheck(change = () => undefined) {
  await act(async () => change());
  await pass(2000);
}

test('an empty moment is reminded of only after the upgrade', async () => {
  await startWithPlan({}, [wedding]);
  await openSetting('Reminders');
  await press('Check now');
  expect(await kinds()).toEqual(['countdown', 'countdown']);

  await press('See plans');
  await press('Unlock Full Access');
  await press('Back');
  await press('Check now');
  expect(await kinds()).toEqual(ALL_KINDS);
  expect(
    screen.getByText(/1 moment has no music\.\sThu 7 Jan 2027, (09:00|9:00 AM) · Music check/),
  ).toBeVisible();
});

test('without Pro, two weddings on one day both have reminders', async () => {
  const other = aWedding({ name: 'The afternoon wedding', date: wedding.date });
  await startWithPlan(FULL, [wedding, other]);
  await afterCheck();
  const reminded = new Set((await reminders.pending()).map(({ weddingId }) => weddingId));
  expect(reminded).toEqual(new Set([wedding.id, other.id]));
});

test('a second check schedules nothing, and an edit leaves other weddings’ reminders alone', async () => {
  await startWithPlan(PRO, [aWedding({ name: 'Other', date: '2027-01-10' }), wedding]);
  await afterCheck();
  const schedule = jest.spyOn(reminders, 'schedule');
  await openSetting('Reminders');
  await press('Check now');
  expect(schedule).not.toHaveBeenCalled();

  await afterCheck(() => editWedding(wedding.id, updateWedding({ name: 'Renamed' })));
  // Null is the weekly summary, which names the wedding.
  expect(new Set(schedule.mock.calls.map((call) => call[2]))).toEqual(new Set([wedding.id, null]));
});

test('fixing an issue, moving the date and deleting the wedding each withdraw reminders', async () => {
  await startWithPlan(FULL, [wedding]);
  await afterCheck();
  await afterCheck(() =>
    editWedding(wedding.id, addTracks(wedding.moments[0].id, [aTrack({ source: 'original' })])),
  );
  expect(await kinds()).not.toContain('emptyMoment');

  await afterCheck(() => editWedding(wedding.id, updateWedding({ date: '2027-01-12' })));
  const dayBefore = (await reminders.pending()).filter(({ kind }) => kind === 'dayBefore');
  expect(dayBefore).toMatchObject([{ title: 'Our Day is tomorrow', fireAt: new Date(2027, 0, 11, 18) }]);

  await afterCheck(() => deleteWedding(wedding.id));
  expect(await kinds()).toEqual([]);
});

test('a check waits for Live Mode to end', async () => {
  await startWithPlan(FULL, [wedding]);
  await afterCheck();
  await afterCheck(() => {
    editWedding(wedding.id, updateWedding({ date: null }));
    useIsLive.setState(true);
  });
  expect(await kinds()).toEqual(ALL_KINDS);
  await afterCheck(() => useIsLive.setState(false));
  expect(await kinds()).toEqual([]);
});

test('a check that fails says so, and the next one makes up for it', async () => {
  await startWithPlan(FULL, [aWedding({ date: '2027-01-16' })]);
  const schedule = jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('Refused'));
  await openSetting('Reminders');
  expect(await screen.findByText(/could not be scheduled/)).toBeVisible();
  schedule.mockRestore();
  await press('Check now');
  expect(screen.queryByText(/could not be scheduled/)).toBeNull();
  expect(await kinds()).toEqual(ALL_KINDS);
});

test('a wedding with no moments has a reminder and a badge, and no row shows a kind’s code name', async () => {
  await startWithPlan(PRO, [aWedding({ date: '2027-01-16' })]);
  await openSetting('Reminders');
  expect(await screen.findByText(/^There are no moments yet\.\sThu 7 Jan/)).toBeVisible();
  expect(screen.queryAllByText(/[a-z][A-Z]/)).toEqual([]);
  await press('Weddings', 'tab');
  expect(screen.getByRole('button', { name: /^Our Day.*1 to fix/ })).toBeVisible();
});

test.each([
  [{ date: '2027-01-07' }, /so near/],
  [{ date: '2027-01-06' }, /so near/],
  [{ date: '2027-01-05' }, /wedding that has passed/],
  [{ date: null }, /Give a wedding a date/],
  [{ date: '2027-03-01', isDemo: true }, /wedding of your own/],
])('an empty list gives the true reason for %j', async (fields, reason) => {
  await startWithPlan({}, [aWedding(fields)]);
  await openSetting('Reminders');
  expect(await screen.findByText(reason)).toBeVisible();
});

test('an empty list does not blame the date when notifications are off', async () => {
  jest.spyOn(reminders, 'permission').mockResolvedValue('blocked');
  await startWithPlan({}, [wedding]);
  await openSetting('Reminders');
  expect(await screen.findByText(/only while notifications are allowed/)).toBeVisible();
});
