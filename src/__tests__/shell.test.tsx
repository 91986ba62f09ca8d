import { screen } from '@testing-library/react-native';
import { press, renderApp } from './support/renderApp';

jest.useFakeTimers();

test('a tab opens its screen', async () => {
  await renderApp({
    settings: {
      version: 1,
      data: { askBeforeFading: false, demoSeen: true, activeWeddingId: null, editableWeddingId: null },
    },
  });
  await press('Settings', 'tab');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
