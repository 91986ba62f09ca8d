import { act, screen } from '@testing-library/react-native';
import { aWedding } from '../../../__tests__/support/fixtures';
import { launchApp, press } from '../../../__tests__/support/renderApp';
import { NOW, openSetting, pass, PRO, startWithPlan } from '../../../__tests__/support/tiers';
import { updateWedding } from '../../../domain/wedding/changes';
import { rulesText } from '../../../i18n/rules';
import { currentTier } from '../../../stores/billing/entitlementStore';
import { useIsLive } from '../../../stores/liveGate';
import { checkEdit, createWedding } from '../../../stores/weddings/weddingEdits';

jest.useFakeTimers();

const older = aWedding({ name: 'Older' }, new Date(2026, 0, 1));
const newer = aWedding({ name: 'Newer' }, new Date(2026, 5, 1));
const ENDING_PRO = { ...PRO, renewal: undefined, proExpiresAt: new Date(+NOW + 60_000).toISOString() };

const editable = () =>
  [older, newer].filter(({ id }) => checkEdit(id, updateWedding({ name: 'X' })).ok).map(({ name }) => name);

async function openPurchase(entitlement = {}, weddings = [older]) {
  await startWithPlan(entitlement, weddings);
  await openSetting(/^Purchase/);
}

test('Full Access is bought once, without payment, and is still there after a restart', async () => {
  await openPurchase();
  expect(screen.getByText(/This build takes no payment/)).toBeVisible();
  await press('Unlock Full Access');
  expect(screen.getByText('Your plan: Full Access')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Unlock Full Access' })).toBeNull();
  screen.unmount();
  await launchApp();
  await openSetting('Restore purchase');
  expect(screen.getByText('Full Access restored.')).toBeVisible();
});

test('a Pro can buy Full Access, and falls back to it', async () => {
  await openPurchase(PRO);
  await press('Unlock Full Access');
  expect(currentTier()).toBe('pro');
  expect(screen.queryByRole('button', { name: 'Unlock Full Access' })).toBeNull();
  await press('Let Pro lapse now');
  expect(screen.getByText('Your plan: Full Access')).toBeVisible();
});

test('restoring with nothing bought says so', async () => {
  await openPurchase();
  await press('Restore purchase');
  expect(screen.getByText('No purchase was found to restore.')).toBeVisible();
});

test.each(['Refused', 'Cancelled'])(
  'a purchase that is %s changes nothing, and keeps the free month',
  async (outcome) => {
    await openPurchase();
    await press(outcome, 'radio');
    await press('Start Pro yearly');
    expect(
      screen.getByText(`The purchase was ${outcome.toLowerCase()}. Your plan has not changed.`),
    ).toBeVisible();
    expect(currentTier()).toBe('free');
    await press('Start Pro yearly');
    expect(screen.getByText('Renews yearly from 6 February 2027.')).toBeVisible();
  },
);

test('a cancelled Pro runs on, and after a lapse there is no second free month', async () => {
  await openPurchase();
  await press('Start Pro monthly');
  await press('Cancel subscription');
  expect(screen.getByText('Cancelled. Pro ends on 6 February 2027.')).toBeVisible();
  expect(currentTier()).toBe('pro');
  await press('Let Pro lapse now');
  expect(screen.getByText('Your plan: Free')).toBeVisible();
  expect(screen.queryByText(/first month is free/)).toBeNull();
});

test.each([
  ['free', {}, false],
  ['full', { tier: 'full', ownsFullAccess: true }, false],
  ['pro', PRO, true],
])(
  'only Pro can add a second wedding (%s), and the demo is never counted',
  async (_tier, entitlement, canAdd) => {
    await startWithPlan(entitlement, [aWedding({ isDemo: true })]);
    await act(async () => {
      expect(createWedding({ name: 'First', date: null }).ok).toBe(true);
      expect(createWedding({ name: 'Second', date: null })).toMatchObject(
        canAdd ? { ok: true } : { message: rulesText.weddingCap },
      );
    });
  },
);

test('after a lapse every wedding is listed, and the user chooses the one to edit', async () => {
  await startWithPlan({ ...ENDING_PRO, proExpiresAt: '2027-01-01T00:00:00.000Z' }, [older, newer]);
  expect(editable()).toEqual(['Older']);
  await press('Weddings', 'tab');
  expect(screen.getByRole('button', { name: /^Newer.*Read-only/ })).toBeVisible();
  await press(/^Options.*Newer/);
  await press(/^Make .*editable/);
  expect(editable()).toEqual(['Newer']);
});

test.each([
  ['free', {}],
  ['full', { ownsFullAccess: true }],
  ['pro', { renewal: 'monthly' }],
])('a period that ends while the app is open leaves %s (%j)', async (tier, fields) => {
  await startWithPlan({ ...ENDING_PRO, ...fields }, [older]);
  expect(currentTier()).toBe('pro');
  await pass(61_000);
  expect(currentTier()).toBe(tier);
});

test('an expiry during Live Mode waits for Exit', async () => {
  await startWithPlan(ENDING_PRO, [older, newer]);
  await act(async () => useIsLive.setState(true));
  await pass(120_000);
  expect(editable()).toEqual(['Older', 'Newer']);
  await act(async () => useIsLive.setState(false));
  expect(editable()).toEqual(['Older']);
});
