import { act, fireEvent, screen } from '@testing-library/react-native';
import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, press } from '../../../__tests__/support/renderApp';
import { standIn } from '../../../__tests__/support/standInServer';
import { openSetting, pass, PRO, startWithPlan } from '../../../__tests__/support/tiers';
import { useEntitlement } from '../../../stores/billing/entitlementStore';
import { useSettings } from '../../../stores/persistence/settingsStore';
import { setSyncOn } from '../../../stores/sync/syncActions';
import { getWedding } from '../../../stores/weddings/weddingsStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function turnOnSync() {
  await startWithPlan({ tier: 'full', ownsFullAccess: true }, [aWedding()]);
  await press('Settings', 'tab');
  expect(screen.getByRole('switch', { name: 'Sync' })).not.toBeChecked();
  await press('Sync', 'switch');
  await pass(100);
}

async function openDevices() {
  await turnOnSync();
  await press('Paired devices');
  await screen.findByText('No other device is paired');
}

async function enterCode(typed) {
  fireEvent.changeText(screen.getByLabelText('Pairing code'), typed);
  await press('Pair devices');
}

test('the free tier has no switch, and is told what sync needs', async () => {
  await startWithPlan({}, [aWedding()]);
  await openSetting(/^Sync/);
  expect(screen.queryByRole('switch', { name: 'Sync', includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Sync comes with Full Access')).toBeOnTheScreen();
});

test('Settings shows "Sync paused" until the server answers again', async () => {
  standIn.failure = 'network';
  await turnOnSync();
  expect(screen.getByText('Sync paused')).toBeOnTheScreen();
  standIn.failure = null;
  await pass(5000);
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test("a wifi sign-in page in place of the server's reply is named", async () => {
  standIn.isBehindSignIn = true;
  await turnOnSync();
  await press('Paired devices');
  expect(await screen.findByText(/wifi seems to want you to sign in/)).toBeOnTheScreen();
});

test('pairing leaves an empty wedding for the one that arrives, and a later arrival changes nothing', async () => {
  await openDevices();
  const { id } = standIn.put(aWedding({ moments: [aMoment()] }));
  await enterCode('ABCD2345');
  await screen.findByText('Paired with 1 other device');
  const later = standIn.put(aWedding({ moments: [aMoment()] }));
  await pass(31_000);
  expect(getWedding(later.id)).toBeDefined();
  expect(useSettings.getState()).toMatchObject({ activeWeddingId: id, editableWeddingId: id });
});

test.each(['abcd2345', ' ABCD-2345\n', 'Abcd – 23 45.'])(
  'the code typed as %j pairs, and fetches',
  async (typed) => {
    await openDevices();
    const { id } = standIn.put(aWedding({ name: 'From the tablet' }));
    await enterCode(typed);
    await screen.findByText('Paired with 1 other device');
    expect(getWedding(id).name).toBe('From the tablet');
  },
);

test.each([
  ['ABCD', /Enter the 8 letters and digits/],
  ['ABCD-2346', /wrong, used or expired/],
])('the code %s is refused beside the field, and stays there', async (typed, reason) => {
  await openDevices();
  await enterCode(typed);
  await screen.findByText(reason);
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue(typed);
});

test('a code is shown until it is used, and the device can then unpair', async () => {
  await openDevices();
  await press('Show pairing code');
  await screen.findByText('WXYZ-6789');
  standIn.deviceCount = 2;
  await pass(2100);
  await screen.findByText('Paired with 1 other device');
  expect(screen.queryByText('WXYZ-6789')).toBeNull();

  await press('Unpair this device');
  await answerDialog('Unpair');
  await screen.findByText('No other device is paired');
});

test('a code goes when it expires', async () => {
  await openDevices();
  await press('Show pairing code');
  await screen.findByText('WXYZ-6789');
  await pass(600_100);
  expect(screen.queryByText('WXYZ-6789')).toBeNull();
});

test('the other tabs show "Sync paused" too, and it leads to the reason', async () => {
  standIn.failure = 'network';
  await turnOnSync();
  await press('Timeline', 'tab');
  await press('Sync paused');
  expect(screen.getByText(/They will sync when it answers/)).toBeOnTheScreen();
});

test('a wedding can be kept out of sync before sync is turned on', async () => {
  const wedding = aWedding();
  await startWithPlan({ tier: 'full', ownsFullAccess: true }, [wedding]);
  await press('Weddings', 'tab');
  await press('Options for Our Day');
  await press('Sync this wedding', 'switch');
  expect(getWedding(wedding.id).syncEnabled).toBe(false);
});

test('a lapse is shown on every tab, and the weddings can still be removed from the server', async () => {
  await startWithPlan(PRO, [aWedding()]);
  act(() => setSyncOn(true));
  await pass(100);
  expect(standIn.stored.size).toBe(1);
  act(() => useEntitlement.setState({ tier: 'free' }));
  await press('Sync paused');
  expect(screen.getByText('Sync stopped when your plan ended')).toBeOnTheScreen();

  await press('Remove weddings from the server');
  await answerDialog('Remove');
  await screen.findByText('Your weddings were removed from the server');
  expect(standIn.stored.size).toBe(0);
  expect(screen.queryByText('Sync paused')).toBeNull();
});

test('a wedding that this device never received leaves the server only after a second question', async () => {
  await startWithPlan(PRO, [aWedding()]);
  act(() => setSyncOn(true));
  await pass(100);
  act(() => useEntitlement.setState({ tier: 'free' }));
  standIn.put(aWedding({ name: 'Theirs' }));
  await press('Sync paused');

  await press('Remove weddings from the server');
  await answerDialog('Remove');
  await screen.findByText('Nothing was removed');
  expect(standIn.stored.size).toBe(2);
  await press('Remove anyway');
  await answerDialog('Remove');
  await screen.findByText('Your weddings were removed from the server');
  expect(standIn.stored.size).toBe(0);
});
