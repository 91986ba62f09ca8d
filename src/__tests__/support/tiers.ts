import { act } from '@testing-library/react-native';
import { FREE_ENTITLEMENT } from '../../domain/tiers';
import { press, renderApp } from './renderApp';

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
  const activeWeddingId = weddings[0]?.id ?? null;
  const stored = [
    ['entitlement', { ...FREE_ENTITLEMENT, ...entitlement }],
    ['settings', { askBeforeFading: false, demoSeen: true, activeWeddingId, editableWeddingId: null }],
    ...weddings.map((wedding) => [`wedding:${wedding.id}`, wedding]),
  ];
  await renderApp(Object.fromEntries(stored.map(([key, data]) => [key, { version: 1, data }])));
}

export async function openSetting(name) {
  await press('Settings', 'tab');
  await press(name);
}
