import { screen } from '@testing-library/react-native';
import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { press } from '../../../__tests__/support/renderApp';
import { openSetting, PRO, startWithPlan } from '../../../__tests__/support/tiers';
import { useSettings } from '../../../stores/persistence/settingsStore';

jest.useFakeTimers();

const withIssue = (name, date) => aWedding({ name, date, moments: [aMoment()] });
const weddings = [
  withIssue('Client far', '2029-02-06'),
  withIssue('Client later', '2028-06-01'),
  withIssue('Client soon', '2027-02-01'),
];

beforeEach(async () => {
  await startWithPlan(PRO, weddings);
  await press('Weddings', 'tab');
  await press('Pro Summary');
});

test('weddings with issues are listed by date, but not one that is 25 months away', () => {
  const rows = screen.getAllByRole('button', { name: /^Client/ });
  expect(rows.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
    'Client soon',
    'Client later',
  ]);
  expect(rows[0]).toHaveTextContent(/26 days to go\s1 moment has no music/);
});

test('a row opens that wedding’s Readiness', async () => {
  await press('Client later');
  expect(useSettings.getState().activeWeddingId).toBe(weddings[1].id);
  expect(screen.getByRole('heading', { name: 'Readiness' })).toBeVisible();
});

test('the summary closes when Pro lapses', async () => {
  await openSetting(/^Purchase/);
  await press('Let Pro lapse now');
  await press('Back');
  await press('Weddings', 'tab');
  expect(screen.getByText('The Pro Summary needs a Professional Licence')).toBeVisible();
});
