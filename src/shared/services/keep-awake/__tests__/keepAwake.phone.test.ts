import { AppState } from 'react-native';
import { keepAwake } from '..';
import { useLastTap } from '../../../utils/taps';
import { hideToast, useToast } from '../../toast';

// As on Android: the flag belongs to the activity's window, and is set only for the first tag.
const mockPhone = { tags: new Set(), staysOn: false };
let mockRefusals = 0;
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockRefusals-- > 0) throw new Error('NotAllowedError');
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

test('a refusal is asked again at each tap, and reported once a tap has failed too', async () => {
  const reports = [];
  mockRefusals = 2;
  const allowSleep = keepAwake('live', (isRefused) => reports.push(isRefused));
  for (const x of [1, 2, 3]) {
    await settle();
    expect(reports).toEqual([true, false].slice(0, x - 1));
    useLastTap.setState({ x, y: 0, offsetX: 0 }, true);
  }
  await settle();
  expect([reports, mockPhone.staysOn]).toEqual([[true, false], true]);
  allowSleep();
});

test('outside Live Mode, a toast says so once', async () => {
  const toasts = [];
  mockRefusals = 4;
  for (const x of [1, 2]) {
    const allowSleep = keepAwake('preview');
    await settle();
    useLastTap.setState({ x, y: 0, offsetX: 0 }, true);
    await settle();
    toasts.push(useToast.getState().toast?.message);
    hideToast();
    allowSleep();
  }
  expect(toasts).toEqual([expect.stringMatching(/^Screen may lock/), undefined]);
});
