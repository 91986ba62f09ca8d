import { renewed, withFullAccess, withoutRenewal, withPro } from '../subscription';
import { FREE_ENTITLEMENT, tierAt } from '../tiers';

const noon = (day: string) => new Date(`${day}T12:00`);
const trial = withPro(FREE_ENTITLEMENT, 'yearly', noon('2027-01-06'));

test('the first start is one free month, and a later one is the chosen period', () => {
  expect(trial.proExpiresAt).toBe(noon('2027-02-06').toISOString());
  expect(withPro({ ...trial, tier: 'free' }, 'yearly', noon('2027-05-01')).proExpiresAt).toBe(
    noon('2028-05-01').toISOString(),
  );
});

test('changing the period does not lengthen the free month', () => {
  expect(withPro(trial, 'monthly', noon('2027-02-01'))).toEqual({ ...trial, renewal: 'monthly' });
});

test('a subscription renews until it is cancelled, then runs to the end of its period', () => {
  const running = renewed(trial, noon('2028-03-01'));
  expect(running.proExpiresAt).toBe(noon('2029-02-06').toISOString());
  const cancelled = withoutRenewal(running);
  const tierOn = (day: string) => tierAt(renewed(cancelled, noon(day)), noon(day));
  expect([tierOn('2029-02-05'), tierOn('2029-02-06')]).toEqual(['pro', 'free']);
});

test('Full Access bought under Pro keeps Pro, and is what a lapse falls back to', () => {
  const both = withoutRenewal(withFullAccess(trial));
  expect([tierAt(both, noon('2027-01-07')), tierAt(both, noon('2027-03-01'))]).toEqual(['pro', 'full']);
});
