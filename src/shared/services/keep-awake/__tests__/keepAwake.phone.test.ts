import { AppState } from 'react-native';
import { keepAwake } from '..';

// As on Android: the flag belongs to the activity's window, and is set only for the first tag.
const mockPhone = { tags: new Set(), staysOn: false };
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockPhone.tags.size === 0) mockPhone.staysOn = true;
    mockPhone.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (mockPhone.tags.delete(tag) && mockPhone.tags.size === 0) mockPhone.staysOn = false;
  },
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('the screen stays on in a rebuilt activity, until it is released', async () => {
  const allowSleep = keepAwake('live');
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  mockPhone.staysOn = false;
  onChange?.('active');
  await settle();
  expect(mockPhone.staysOn).toBe(true);

  onChange?.('active');
  allowSleep();
  await settle();
  expect(mockPhone).toEqual({ tags: new Set(), staysOn: false });
});
