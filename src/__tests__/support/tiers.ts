import { act } from '@testing-library/react-native';
import { press, renderApp } from './renderApp';
import { storedApp } from './stored';

/** A Wednesday, at local noon. */
export const NOW = new Date(2027, 0, 6, 12);

export const PRO = {
  tier: 'pro',
  trialUsed: true,
  renewal: 'monthly',
  proExpiresAt: '2027-02-01T12:00:00.000Z',
};

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the real app at `NOW` with these weddings, the first one active. Needs fake timers. */
export async function startWithPlan(entitlement, weddings) {
  jest.setSystemTime(NOW);
  const stored = storedApp(weddings);
  Object.assign(stored.entitlement.data, entitlement);
  await renderApp(stored);
}

export async function openSetting(name) {
  await press('Settings', 'tab');
  await press(name);
}
