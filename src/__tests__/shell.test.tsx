import { screen } from '@testing-library/react-native';
import { press, relaunchApp, renderApp } from './support/renderApp';
import { storedApp } from './support/stored';

jest.useFakeTimers();

test('a first launch opens on Welcome', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Start my wedding' })).toBeVisible();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('Ask before fading starts off, and stays on after a restart', async () => {
  await renderApp(storedApp([]));
  await press('Settings', 'tab');
  expect(screen.getByRole('switch', { name: 'Ask before fading' })).not.toBeChecked();
  await press('Ask before fading', 'switch');
  await relaunchApp();
  await press('Settings', 'tab');
  expect(screen.getByRole('switch', { name: 'Ask before fading' })).toBeChecked();
});
